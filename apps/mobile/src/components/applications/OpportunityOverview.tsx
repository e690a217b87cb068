import type { ApplicationOpportunity } from '@lucarne/contracts';
import compact from 'lodash/compact';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardHeading } from '@/components/opportunities/CardHeading';
import { DateTile } from '@/components/opportunities/DateTile';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { VerificationLabel } from '@/components/verification/VerificationLabel';
import { useFormatters } from '@/hooks/useFormatters';

export function OpportunityOverview({ opportunity }: { opportunity: ApplicationOpportunity }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { club, eventDate, city } = opportunity;

  return (
    <>
      <CardHeading
        opportunity={
          opportunity.isRemoved
            ? { ...opportunity, title: t('applications.statuses.removed') }
            : opportunity
        }
        leading={
          club ? (
            <Avatar variant="logo" name={club.name} uri={club.logoUrl} />
          ) : (
            <DateTile date={eventDate} />
          )
        }
        subtitle={club?.name ?? t('applications.statuses.club_unavailable')}
      >
        {club && <VerificationLabel isVerified={club.isVerified} />}
      </CardHeading>
      <View className="flex-row items-center gap-2">
        <Icon icon={CalendarDays} size={16} />
        <Text className="shrink font-medium">
          {compact([eventDate && formatDate(eventDate), city]).join(' · ')}
        </Text>
      </View>
    </>
  );
}
