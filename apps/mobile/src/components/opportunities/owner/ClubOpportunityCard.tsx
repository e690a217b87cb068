import type { ClubOpportunity } from '@lucarne/contracts';
import Ban from 'lucide-react-native/icons/ban';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { CardHeading } from '../CardHeading';
import { DateTile } from '../DateTile';
import { DeadlineLabel } from '../DeadlineLabel';
import { ApplicantFigures } from './ApplicantFigures';

export const ClubOpportunityCard = memo(function ClubOpportunityCard({
  opportunity,
}: {
  opportunity: ClubOpportunity;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, status, isCancelled, eventDate, city } = opportunity;
  const routeName = status === 'draft' ? 'OpportunityEditor' : 'OpportunityDetail';

  return (
    <Card onPress={() => navigation.navigate(routeName, { opportunityId: id })}>
      <CardHeading
        opportunity={opportunity}
        leading={<DateTile date={eventDate} />}
        subtitle={city}
      />
      {status === 'open' && <DeadlineLabel opportunity={opportunity} />}
      {isCancelled && <StatusChip tone="error" icon={Ban} label={t('opportunities.cancelled')} />}
      {status !== 'draft' && (
        <View className="-mx-4 -mb-4 border-t border-border">
          <ApplicantFigures opportunity={opportunity} />
        </View>
      )}
    </Card>
  );
});
