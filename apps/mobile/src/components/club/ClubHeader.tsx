import { type Club, formatLocation } from '@lucarne/contracts';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Flag } from '@/components/geo/Flag';
import { Avatar } from '@/components/ui/Avatar';
import { StatisticsRow, StripedHeader } from '@/components/ui/StripedHeader';
import { Text } from '@/components/ui/Text';
import { VerificationLabel } from '@/components/verification/VerificationLabel';
import { useLanguage } from '@/i18n/useLanguage';

const LONG_NAME_LENGTH = 24;

export function ClubHeader({ club }: { club: Club }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, kind, level, responseRate } = club;
  const subtitle = compact([
    kind && t(`football.clubKinds.${kind}`),
    level && t(`football.levels.${level}`),
  ]);

  return (
    <View className="gap-2">
      <StripedHeader>
        <View className="flex-row items-center gap-4 p-4">
          <Avatar variant="logo" name={name} uri={club.logoUrl} size={72} />
          <View className="flex-1 gap-1.5">
            <Text
              role="heading"
              variant={name.length > LONG_NAME_LENGTH ? 'subtitle' : 'title'}
              color="pitch-foreground"
              className="font-bold"
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Text>
            {subtitle.length > 0 && (
              <Text variant="button" color="pitch-accent">
                {[...new Set(subtitle)].join(' · ')}
              </Text>
            )}
            <View className="flex-row items-center gap-2">
              <Flag decorative country={club.country} size={16} />
              <Text color="pitch-foreground" className="shrink">
                {formatLocation(club, language)}
              </Text>
            </View>
            <VerificationLabel variant="chip" isVerified={club.isVerified} />
          </View>
        </View>
        {responseRate !== null && (
          <StatisticsRow
            statistics={[
              {
                label: t('club.responseRate.label'),
                value: t('club.responseRate.value', { percentage: Math.round(responseRate * 100) }),
              },
            ]}
          />
        )}
      </StripedHeader>
      {responseRate !== null && (
        <Text variant="caption" color="foreground-secondary">
          {t('club.responseRate.hint')}
        </Text>
      )}
    </View>
  );
}
