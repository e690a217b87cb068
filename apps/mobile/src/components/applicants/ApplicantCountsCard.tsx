import { APPLICATION_STATUSES, type ClubOpportunity } from '@lucarne/contracts';
import compact from 'lodash/compact';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_STYLES } from '@/components/applications/statusStyles';
import { CardHeading } from '@/components/opportunities/CardHeading';
import { DateTile } from '@/components/opportunities/DateTile';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { PlacesProgress } from './PlacesProgress';

export const ApplicantCountsCard = memo(function ApplicantCountsCard({
  opportunity,
}: {
  opportunity: ClubOpportunity;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { totalCount, statusCounts } = opportunity.applicantCounts;
  const closedLabel = opportunity.isCancelled
    ? t('opportunities.cancelled')
    : t('football.opportunityStatuses.closed');
  const facts = [
    t('applicants.count', { count: totalCount }),
    opportunity.status === 'closed' && closedLabel,
  ];

  return (
    <Card
      onPress={() =>
        navigation.navigate('OpportunityApplicants', { opportunityId: opportunity.id })
      }
    >
      <CardHeading
        opportunity={opportunity}
        leading={<DateTile date={opportunity.eventDate} />}
        subtitle={compact(facts).join(' · ')}
      />
      {totalCount > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {APPLICATION_STATUSES.filter((status) => statusCounts[status] > 0).map((status) => (
            <StatusChip
              key={status}
              {...STATUS_STYLES[status]}
              label={`${t(`applicants.tabs.${status}`)} · ${statusCounts[status]}`}
            />
          ))}
        </View>
      )}
      <PlacesProgress opportunity={opportunity} />
    </Card>
  );
});
