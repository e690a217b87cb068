import { compareCriteria, type OpportunitySummary, type PlayerProfile } from '@lucarne/contracts';
import compact from 'lodash/compact';
import Send from 'lucide-react-native/icons/send';
import Shirt from 'lucide-react-native/icons/shirt';
import Target from 'lucide-react-native/icons/target';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ApplicationStatusChip } from '@/components/applications/ApplicationStatusChip';
import { Flag } from '@/components/geo/Flag';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { CardHeading } from './CardHeading';
import { formatCriteria } from './criteriaText';
import { DateTile } from './DateTile';
import { DeadlineLabel } from './DeadlineLabel';

interface OpportunityCardProps {
  opportunity: OpportunitySummary;
  /** The signed-in player's profile, which the criteria are compared with. */
  profile: PlayerProfile | undefined;
  /** `date` replaces the club with the event date, for a list of one club's opportunities. */
  variant?: 'club' | 'date';
}

function PlayerMark({ opportunity, profile }: OpportunityCardProps) {
  const { t } = useTranslation();

  if (opportunity.application?.status === 'withdrawn') {
    return <ApplicationStatusChip status="withdrawn" />;
  }
  if (opportunity.application !== null) {
    return <StatusChip tone="info" icon={Send} label={t('opportunities.card.applied')} />;
  }
  if (profile === undefined || opportunity.isDeadlinePassed) return null;

  const results = compareCriteria(opportunity, profile);
  if (results.age === 'mismatch') {
    return (
      <Text variant="label" color="foreground-secondary">
        {t('opportunities.card.ageMismatch')}
      </Text>
    );
  }
  const isMatch = Object.values(results).every((result) => result === 'match');
  return (
    isMatch && <StatusChip tone="success" icon={Target} label={t('opportunities.card.match')} />
  );
}

export const OpportunityCard = memo(function OpportunityCard({
  opportunity,
  profile,
  variant = 'club',
}: OpportunityCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDistance } = useFormatters();
  const { id, club, city, country, distanceKm, eventDate } = opportunity;
  const criteria = formatCriteria(opportunity, t, 'positionAbbreviations');

  return (
    <Card
      className="pb-2.5"
      onPress={() => navigation.push('OpportunityDetail', { opportunityId: id })}
    >
      {variant === 'club' ? (
        <CardHeading
          opportunity={opportunity}
          leading={<Avatar variant="logo" name={club.name} uri={club.logoUrl} />}
          subtitle={club.name}
        />
      ) : (
        <CardHeading opportunity={opportunity} leading={<DateTile date={eventDate} />} />
      )}
      <View className="gap-1.5">
        <View className="flex-row items-center gap-2">
          {country !== null && <Flag country={country} />}
          <Text className="shrink font-medium">
            {compact([
              city,
              distanceKm !== null && distanceKm >= 1 && formatDistance(distanceKm),
            ]).join(' · ')}
          </Text>
        </View>
        <View className="flex-row gap-2">
          <Icon icon={Shirt} size={18} />
          <Text color="foreground-secondary" className="flex-1">
            {Object.values(criteria).join('\u00a0· ')}
          </Text>
        </View>
      </View>
      <View className="min-h-9 flex-row flex-wrap items-center justify-between gap-2 border-t border-border pt-2.5">
        <DeadlineLabel opportunity={opportunity} />
        <PlayerMark opportunity={opportunity} profile={profile} />
      </View>
    </Card>
  );
});
