import { ADULT_AGE } from '@lucarne/contracts';

import type { ClubActor } from '../../access/actor';
import type { AppContext } from '../../context';
import { reportScamToMinor } from '../safety-warnings/automatic-reports';
import type { StoredOpportunity } from './opportunity-lock';

/** The club's free text. `contactPhone` has its own access rule, and is no attempt to evade it. */
const TEXT_FIELDS = [
  'title',
  'description',
  'requirements',
  'venueAddress',
  'contactName',
  'cancellationReason',
] as const;

export function joinOpportunityTexts(
  opportunity: Partial<Record<(typeof TEXT_FIELDS)[number], string | null>>,
): string {
  return TEXT_FIELDS.map((field) => opportunity[field])
    .filter(Boolean)
    .join('\n');
}

/** A published opportunity reaches minors when its age range admits them. */
export function reportScamOpportunity(
  context: AppContext,
  club: ClubActor,
  opportunity: StoredOpportunity,
): Promise<void> {
  const { id: targetId, minAge, maxBirthYear } = opportunity;
  const earliestMinorBirthYear = context.clock.getTime().getUTCFullYear() - ADULT_AGE;
  const admitsMinors =
    (minAge ?? 0) < ADULT_AGE && (maxBirthYear ?? Infinity) >= earliestMinorBirthYear;
  return reportScamToMinor(
    context,
    { authorUserId: club.userId, text: joinOpportunityTexts(opportunity) },
    () => (admitsMinors ? { targetType: 'opportunity', targetId } : undefined),
  );
}
