import { CONSENT_AGE } from './age';

/** Each reason is also the error code of a refused application. */
export const INELIGIBILITY_REASONS = [
  'opportunity_closed',
  'deadline_passed',
  'profile_incomplete',
  'age_out_of_range',
  'guardian_consent_required',
] as const;
export type IneligibilityReason = (typeof INELIGIBILITY_REASONS)[number];

interface AgeRange {
  minAge: number | null;
  maxAge: number | null;
}

export function isAgeInRange(age: number, { minAge, maxAge }: AgeRange): boolean {
  return age >= (minAge ?? 0) && age <= (maxAge ?? Infinity);
}

/** `player.age` is null until the profile is saved. */
export function findIneligibilityReason(
  opportunity: AgeRange & { status: string; isDeadlinePassed: boolean },
  player: { age: number | null; hasGuardianConsent: boolean },
): IneligibilityReason | null {
  if (opportunity.status !== 'open') return 'opportunity_closed';
  if (opportunity.isDeadlinePassed) return 'deadline_passed';
  if (player.age === null) return 'profile_incomplete';
  if (!isAgeInRange(player.age, opportunity)) return 'age_out_of_range';
  if (player.age < CONSENT_AGE && !player.hasGuardianConsent) return 'guardian_consent_required';
  return null;
}
