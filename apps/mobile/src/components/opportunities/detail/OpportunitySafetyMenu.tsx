import type { Opportunity } from '@lucarne/contracts';

import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { useGetClubQuery } from '@/services/club/clubApi';

export function OpportunitySafetyMenu({ opportunity }: { opportunity: Opportunity }) {
  const { currentData: club } = useGetClubQuery(opportunity.clubId);
  if (club === undefined) return null;

  return (
    <SafetyMenu
      userId={club.ownerUserId}
      displayName={club.name}
      content={{ targetType: 'opportunity', targetId: opportunity.id }}
    />
  );
}
