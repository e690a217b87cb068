import type { ClubOpportunity } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';

interface PlacesProgressProps {
  opportunity: ClubOpportunity;
  className?: string;
}

/** Renders nothing for an opportunity with unlimited places. */
export function PlacesProgress({ opportunity, className }: PlacesProgressProps) {
  const { t } = useTranslation();
  const { places, applicantCounts } = opportunity;
  if (places === null) return null;

  return (
    <View className={className}>
      <ProgressBar
        label={t('opportunities.owner.filledPlaces')}
        progress={applicantCounts.filledPlaceCount / places}
        valueText={`${applicantCounts.filledPlaceCount} / ${places}`}
      />
    </View>
  );
}
