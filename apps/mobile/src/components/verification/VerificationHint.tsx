import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/context/AccountContext';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const HINT_CLASSES = 'flex-row items-center gap-2 border-b border-border bg-header px-4 py-1.5';

/** One line above a list, which says whom the age rules leave out of it. */
export function VerificationHint({ list }: { list: 'search' | 'contacts' | 'applicants' }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { role, isVerified } = useAccount();
  const content = (
    <>
      <Icon icon={ShieldCheck} size={16} />
      <Text variant="caption" color="foreground-secondary" className="flex-1">
        {t(`verification.hints.${list}`)}
      </Text>
    </>
  );

  // Verification would not change an agent's results, so that line leads nowhere.
  if (role === 'agent') return list === 'search' && <View className={HINT_CLASSES}>{content}</View>;
  if (role === 'player' || isVerified) return null;
  return (
    <Pressable
      role="link"
      accessibilityHint={t('verification.action')}
      className={`min-h-11 active:opacity-60 ${HINT_CLASSES}`}
      onPress={() => navigation.navigate('Verification')}
    >
      {content}
      <Icon icon={ChevronRight} size={16} />
    </Pressable>
  );
}

/** Tells a club that is not verified who cannot apply to it. */
export function UnverifiedClubNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (useAccount().isVerified) return null;

  return (
    <Notice
      icon={ShieldCheck}
      message={t('verification.clubNotice')}
      action={{
        label: t('verification.action'),
        onPress: () => navigation.navigate('Verification'),
      }}
    />
  );
}
