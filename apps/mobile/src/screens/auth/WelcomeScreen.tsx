import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PitchBackground } from '@/components/auth/PitchBackground';
import { LanguageSwitch } from '@/components/settings/LanguageSwitch';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/store/hooks';
import { selectSessionStatus } from '@/store/sessionSlice';

import { useSignIn } from './useSignIn';

function SignInActions() {
  const { t } = useTranslation();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const { startSignIn, isBrowserOpen, isExchanging, failure } = useSignIn();

  return (
    <Card>
      {failure && (
        <Notice
          tone="error"
          message={failure.message}
          action={
            failure.retryExchange && {
              label: t('common.actions.retry'),
              onPress: failure.retryExchange,
            }
          }
        />
      )}
      {!failure && sessionStatus === 'expired' && (
        <Notice message={t('auth.welcome.sessionExpired')} />
      )}
      {!failure && sessionStatus === 'deleted' && (
        <Notice tone="success" message={t('settings.deletion.success')} />
      )}
      <Button
        label={t('auth.welcome.signUp')}
        disabled={isBrowserOpen || isExchanging}
        onPress={() => startSignIn('signUp')}
      />
      <Button
        variant="secondary"
        label={t('auth.welcome.signIn')}
        busy={isExchanging}
        disabled={isBrowserOpen}
        onPress={() => startSignIn('signIn')}
      />
    </Card>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ScrollScreen header={<View style={{ height: insets.top }} />}>
      <View className="w-52 self-end">
        <LanguageSwitch />
      </View>
      <PitchBackground>
        <View className="items-center gap-1">
          <BrandMark size={96} />
          <Text role="heading" variant="wordmark" maxFontSizeMultiplier={1.2}>
            {t('common.appName')}
          </Text>
          <Text color="foreground-secondary" className="max-w-64 text-center">
            {t('auth.welcome.tagline')}
          </Text>
        </View>
        <SignInActions />
      </PitchBackground>
    </ScrollScreen>
  );
}
