import { getPositionName, type PlayerProfile } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/i18n/useLanguage';

import { LinkQrCode } from './LinkQrCode';

/** What the player holds up for someone to scan. */
export function ShareCard({ profile, url }: { profile: PlayerProfile | undefined; url: string }) {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Card className="items-center gap-4 border-t-[3px] border-t-primary">
      {profile && (
        <View className="flex-row items-center gap-3 self-stretch">
          <Avatar name={profile.displayName} uri={profile.photoUrl} size={52} />
          <View className="flex-1">
            <Text variant="subtitle" className="text-left">
              {profile.displayName}
            </Text>
            <Text color="foreground-secondary">
              {profile.positions
                .map((position) => getPositionName(position, profile.genderCategory, language))
                .join(' · ')}
            </Text>
          </View>
        </View>
      )}
      <LinkQrCode url={url} size={232} />
      <Text color="foreground-secondary" className="text-center">
        {t('share.description')}
      </Text>
    </Card>
  );
}
