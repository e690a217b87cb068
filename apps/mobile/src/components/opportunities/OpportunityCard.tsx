import {
  compareCriteria,
  formatCriteriaSummary,
  getDisplayStatus,
  type OpportunitySummary,
  type PlayerProfile,
} from '@lucarne/contracts';
import compact from 'lodash/compact';
import Target from 'lucide-react-native/icons/target';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { STATUS_STYLES } from '@/components/applications/statusStyles';
import { Flag } from '@/components/geo/Flag';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { VerificationLabel } from '@/components/verification/VerificationLabel';
import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { DateTile } from './DateTile';
import { DeadlineLabel } from './DeadlineLabel';

interface OpportunityCardProps {
  opportunity: OpportunitySummary;
  /** The signed-in player's profile, which the criteria are compared with. */
  profile: PlayerProfile | undefined;
  /** `date` replaces the club with the event date, for a list of one club's opportunities. */
  variant?: 'club' | 'date';
  /** Published since the player last opened the list. */
  isNew?: boolean;
}

/** The player's application, or else how the profile compares with the criteria. */
function PlayerStatus({ opportunity, profile }: OpportunityCardProps) {
  const { t } = useTranslation();

  if (opportunity.application !== null) {
    const displayStatus = getDisplayStatus({ ...opportunity.application, opportunity });
    const label =
      displayStatus === 'submitted'
        ? t('opportunities.card.applied')
        : t(`applications.statuses.${displayStatus}`);
    return <StatusLabel {...STATUS_STYLES[displayStatus]} label={label} />;
  }
  if (profile === undefined || opportunity.isDeadlinePassed) return null;

  const results = compareCriteria(opportunity, profile);
  // The reasons that the player can least change come first.
  const [mismatch] = compact([
    results.genderCategory === 'mismatch' &&
      opportunity.genderCategory !== 'mixed' &&
      opportunity.genderCategory,
    results.age === 'mismatch' && 'age',
    results.positions === 'mismatch' && 'positions',
    results.levels === 'mismatch' && 'levels',
  ] as const);
  if (mismatch) return <StatusLabel label={t(`opportunities.card.mismatches.${mismatch}`)} />;

  const isMatch = Object.values(results).every((result) => result === 'match');
  return (
    isMatch && <StatusLabel tone="success" icon={Target} label={t('opportunities.card.match')} />
  );
}

export const OpportunityCard = memo(function OpportunityCard({
  opportunity,
  profile,
  variant = 'club',
  isNew = false,
}: OpportunityCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { formatDistance } = useFormatters();
  const { id, title, type, club, city, country, distanceKm, eventDate } = opportunity;
  const venueFacts = compact([
    city,
    distanceKm !== null && distanceKm >= 1 && formatDistance(distanceKm),
    opportunity.startTime,
  ]);

  return (
    <Card
      className="gap-2 p-3 pb-2"
      onPress={() => navigation.push('OpportunityDetail', { opportunityId: id })}
    >
      <View className="flex-row gap-3">
        {variant === 'club' ? (
          <Avatar variant="logo" name={club.name} uri={club.logoUrl} />
        ) : (
          <DateTile date={eventDate} />
        )}
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-start gap-2">
            <Text variant="heading" numberOfLines={3} className="flex-1">
              {title}
            </Text>
            {isNew && (
              <Text variant="label" color="background" className="bg-foreground px-1.5 py-0.5">
                {t('opportunities.card.new')}
              </Text>
            )}
          </View>
          {variant === 'club' && (
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text numberOfLines={2} className="shrink font-medium">
                {club.name}
              </Text>
              <VerificationLabel isVerified={club.isVerified} />
            </View>
          )}
          <View className="flex-row items-center gap-1.5">
            {country !== null && <Flag country={country} size={14} />}
            <Text className="shrink">{venueFacts.join(' · ')}</Text>
          </View>
          <Text variant="caption" color="foreground-secondary">
            {`${t(`football.opportunityTypes.${type}`)} · ${formatCriteriaSummary(opportunity, language)}`}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 border-t border-border pt-2">
        <DeadlineLabel opportunity={opportunity} />
        <PlayerStatus opportunity={opportunity} profile={profile} />
      </View>
    </Card>
  );
});
