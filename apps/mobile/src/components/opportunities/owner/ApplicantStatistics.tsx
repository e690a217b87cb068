import { type ClubOpportunity, countUndecidedApplicants } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';

export function ApplicantStatistics({ opportunity }: { opportunity: ClubOpportunity }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { totalCount, filledPlaceCount } = opportunity.applicantCounts;
  const unansweredCount = countUndecidedApplicants(opportunity);
  const placeCounts = [filledPlaceCount, opportunity.places].filter((count) => count !== null);

  const statistics = [
    {
      label: t('opportunities.owner.applicantLabel', { count: totalCount }),
      value: formatNumber(totalCount),
    },
    { label: t('opportunities.owner.unanswered'), value: formatNumber(unansweredCount) },
    {
      label: t('opportunities.owner.placeLabel', {
        count: opportunity.places ?? filledPlaceCount,
      }),
      value: placeCounts.join(' / '),
    },
  ];

  return (
    <View className="flex-row flex-wrap gap-y-2 px-1 py-2">
      {statistics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={`grow items-center border-border px-1 ${index > 0 ? 'border-l' : ''}`}
        >
          <Text variant="name">{value}</Text>
          <Text variant="caption" color="foreground-secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
