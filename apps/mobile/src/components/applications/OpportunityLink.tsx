import type { ApplicationOpportunity } from '@lucarne/contracts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { OpportunityOverview } from './OpportunityOverview';

/** The opportunity of an application. It cannot be opened once its club is unavailable. */
export function OpportunityLink({ opportunity }: { opportunity: ApplicationOpportunity }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const overview = <OpportunityOverview opportunity={opportunity} />;
  if (opportunity.club === null) return <Card>{overview}</Card>;

  return (
    <Card
      onPress={() => navigation.navigate('OpportunityDetail', { opportunityId: opportunity.id })}
    >
      {overview}
      {opportunity.venueAddress !== null && (
        <View className="-mt-1 flex-row items-center gap-2">
          <Icon icon={MapPin} size={16} />
          <Text className="shrink">{opportunity.venueAddress}</Text>
        </View>
      )}
      <View className="flex-row items-center border-t border-border pt-3">
        <Text variant="strong" color="primary" className="flex-1">
          {t('applications.viewOpportunity')}
        </Text>
        <Icon icon={ChevronRight} color="primary" size={18} />
      </View>
    </Card>
  );
}
