import type { AgeLimits } from '../schemas/opportunity';

/** Each reason is also the error code of a refused application. */
export const INELIGIBILITY_REASONS = [
  'opportunity_closed',
  'deadline_passed',
  'profile_incomplete',
  'age_out_of_range',
  'guardian_consent_required',
  'club_not_verified',
] as const;
export type IneligibilityReason = (typeof INELIGIBILITY_REASONS)[number];

function isInRange(value: number, min: number | null, max: number | null): boolean {
  return value >= (min ?? 0) && value <= (max ?? Infinity);
}

export function meetsAgeLimits(
  { age, birthYear }: { age: number; birthYear: number },
  limits: AgeLimits,
): boolean {
  return (
    isInRange(age, limits.minAge, limits.maxAge) &&
    isInRange(birthYear, limits.minBirthYear, limits.maxBirthYear)
  );
}

/**
 * The conditions of the opportunity itself; the server adds those of consent and verification.
 * `player.age` and `player.birthYear` are null until the profile is saved.
 */
export function findIneligibilityReason(
  opportunity: AgeLimits & { status: string; isDeadlinePassed: boolean },
  player: { age: number | null; birthYear: number | null },
): IneligibilityReason | null {
  if (opportunity.status !== 'open') return 'opportunity_closed';
  if (opportunity.isDeadlinePassed) return 'deadline_passed';
  const { age, birthYear } = player;
  if (age === null || birthYear === null) return 'profile_incomplete';
  if (!meetsAgeLimits({ age, birthYear }, opportunity)) return 'age_out_of_range';
  return null;
}
