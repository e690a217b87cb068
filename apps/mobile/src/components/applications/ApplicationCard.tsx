import { type ApplicationSummary, getDisplayStatus } from '@lucarne/contracts';
import { memo } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ApplicationStatusChip } from './ApplicationStatusChip';
import { AttendanceChip } from './AttendanceChip';
import { OpportunityOverview } from './OpportunityOverview';
import { SeenByClubLabel } from './SeenByClubLabel';

export const ApplicationCard = memo(function ApplicationCard({
  application,
}: {
  application: ApplicationSummary;
}) {
  const navigation = useAppNavigation();
  const displayStatus = getDisplayStatus(application);

  return (
    <Card
      onPress={() => navigation.navigate('ApplicationDetail', { applicationId: application.id })}
    >
      <OpportunityOverview opportunity={application.opportunity} />
      <View className="flex-row flex-wrap gap-2 border-t border-border pt-3">
        <ApplicationStatusChip status={displayStatus} />
        {displayStatus === 'accepted' && <AttendanceChip status={application.attendanceStatus} />}
        <SeenByClubLabel application={application} />
      </View>
    </Card>
  );
});
