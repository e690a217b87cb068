import type { ClubOpportunity } from '@lucarne/contracts';
import { memo } from 'react';
import { View } from 'react-native';

import { RosterButton } from '@/components/roster/RosterButton';
import { Card } from '@/components/ui/Card';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { CardHeading } from '../CardHeading';
import { DateTile } from '../DateTile';
import { DeadlineLabel } from '../DeadlineLabel';
import { OpportunityStatusChip } from '../OpportunityStatusChip';
import { ApplicantStatistics } from './ApplicantStatistics';

export const ClubOpportunityCard = memo(function ClubOpportunityCard({
  opportunity,
}: {
  opportunity: ClubOpportunity;
}) {
  const navigation = useAppNavigation();
  const { id, status, eventDate, city } = opportunity;
  const routeName = status === 'draft' ? 'OpportunityEditor' : 'OpportunityDetail';

  return (
    <View>
      <Card onPress={() => navigation.navigate(routeName, { opportunityId: id })}>
        <CardHeading
          opportunity={opportunity}
          leading={<DateTile date={eventDate} />}
          subtitle={city}
        />
        {status === 'open' && <DeadlineLabel opportunity={opportunity} />}
        <OpportunityStatusChip opportunity={opportunity} />
        {status !== 'draft' && (
          <View className="-mx-4 -mb-4 border-t border-border">
            <ApplicantStatistics opportunity={opportunity} />
          </View>
        )}
      </Card>
      <RosterButton opportunity={opportunity} className="border-t-0 border-border" />
    </View>
  );
});
