import {
  type ApplicationOpportunity,
  type ApplicationSummary,
  getApplicationStanding,
} from '@lucarne/contracts';
import compact from 'lodash/compact';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardHeading } from '@/components/opportunities/CardHeading';
import { DateTile } from '@/components/opportunities/DateTile';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ApplicationStatusChip } from './ApplicationStatusChip';
import { AttendanceChip } from './AttendanceChip';

export function OpportunityOverview({ opportunity }: { opportunity: ApplicationOpportunity }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { club, eventDate, city } = opportunity;

  return (
    <>
      <CardHeading
        opportunity={opportunity}
        leading={
          club ? (
            <Avatar variant="logo" name={club.name} uri={club.logoUrl} />
          ) : (
            <DateTile date={eventDate} />
          )
        }
        subtitle={club?.name ?? t('applications.standings.club_unavailable')}
      />
      <View className="flex-row items-center gap-2">
        <Icon icon={CalendarDays} size={16} />
        <Text className="shrink font-medium">
          {compact([eventDate && formatDate(eventDate), city]).join(' · ')}
        </Text>
      </View>
    </>
  );
}

export const ApplicationCard = memo(function ApplicationCard({
  application,
}: {
  application: ApplicationSummary;
}) {
  const navigation = useAppNavigation();
  const standing = getApplicationStanding(application);

  return (
    <Card
      onPress={() => navigation.navigate('ApplicationDetail', { applicationId: application.id })}
    >
      <OpportunityOverview opportunity={application.opportunity} />
      <View className="flex-row flex-wrap gap-2 border-t border-border pt-3">
        <ApplicationStatusChip status={standing} />
        {standing === 'accepted' && <AttendanceChip status={application.attendanceStatus} />}
      </View>
    </Card>
  );
});
