import { type Club, formatLocation } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Flag } from '@/components/geo/Flag';
import { FigureRow } from '@/components/profile/FigureRow';
import { Avatar } from '@/components/ui/Avatar';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { VerificationLabel } from '@/components/verification/VerificationLabel';
import { useLanguage } from '@/i18n/useLanguage';

const LONG_NAME_LENGTH = 24;

function ResponseRate({ rate }: { rate: number }) {
  const { t } = useTranslation();

  return (
    <View className="gap-2 border-t border-border p-3.5">
      <ProgressBar
        label={t('club.responseRate.label')}
        progress={rate}
        valueText={t('club.responseRate.value', { percentage: Math.round(rate * 100) })}
      />
      <Text variant="caption" color="foreground-secondary">
        {t('club.responseRate.hint')}
      </Text>
    </View>
  );
}

export function ClubHeader({ club }: { club: Club }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { name, kind, level, responseRate } = club;

  return (
    <View className="border border-t-[3px] border-border border-t-primary bg-surface">
      <View className="flex-row items-center gap-3.5 p-3.5">
        <Avatar variant="logo" name={name} uri={club.logoUrl} size={80} />
        <View className="flex-1 gap-1.5">
          <Text
            role="heading"
            variant={name.length > LONG_NAME_LENGTH ? 'subtitle' : 'name'}
            maxFontSizeMultiplier={1.3}
          >
            {name}
          </Text>
          <VerificationLabel variant="chip" isVerified={club.isVerified} />
          <View className="flex-row items-center gap-2">
            <Flag decorative country={club.country} />
            <Text color="foreground-secondary" className="shrink">
              {formatLocation(club, language)}
            </Text>
          </View>
        </View>
      </View>
      {kind !== null && level !== null && (
        <View className="border-t border-border">
          <FigureRow
            figures={[
              { label: t('club.editor.kind'), value: t(`football.clubKinds.${kind}`) },
              { label: t('club.editor.level'), value: t(`football.levels.${level}`) },
            ]}
          />
        </View>
      )}
      {responseRate !== null && <ResponseRate rate={responseRate} />}
    </View>
  );
}
