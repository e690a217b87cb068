import type { OpportunitySummary } from '@lucarne/contracts';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface CardHeadingProps {
  opportunity: Pick<OpportunitySummary, 'type' | 'startTime' | 'title'>;
  leading: ReactNode;
  subtitle?: string | null;
  children?: ReactNode;
}

export function CardHeading({ opportunity, leading, subtitle, children }: CardHeadingProps) {
  const { t } = useTranslation();
  const { type, startTime, title } = opportunity;

  return (
    <View className="flex-row gap-3">
      {leading}
      <View className="flex-1">
        <Text variant="label" color="foreground-secondary" className="font-semibold uppercase">
          {compact([t(`football.opportunityTypes.${type}`), startTime]).join(' · ')}
        </Text>
        <Text variant="heading" numberOfLines={3}>
          {title}
        </Text>
        {subtitle ? (
          <Text color="foreground-secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}
