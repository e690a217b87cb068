import type { AgeLimits, OpportunitySummary } from '../schemas/opportunity';
import type { PlayerProfile } from '../schemas/player-profile';
import { ADULT_AGE } from './age';
import { meetsAgeLimits } from './eligibility';

export const CRITERIA = ['age', 'positions', 'levels', 'genderCategory'] as const;
export type Criterion = (typeof CRITERIA)[number];

/** `unknown` means that the profile lacks the value. */
export type CriterionResult = 'match' | 'mismatch' | 'unknown';

export type OpportunityCriteria = Pick<
  OpportunitySummary,
  keyof AgeLimits | 'positions' | 'levels' | 'genderCategory'
>;
export type ComparedPlayer = Pick<
  PlayerProfile,
  'age' | 'birthYear' | 'positions' | 'level' | 'genderCategory'
>;

function compareAge(
  { age, birthYear }: ComparedPlayer,
  criteria: OpportunityCriteria,
): CriterionResult {
  if (age === null || birthYear === null) return 'unknown';
  return meetsAgeLimits({ age, birthYear }, criteria) ? 'match' : 'mismatch';
}

/** Empty `acceptedValues` accept every player. */
function compareValues(acceptedValues: string[], playerValues: (string | null)[]): CriterionResult {
  if (acceptedValues.length === 0) return 'match';
  if (playerValues.every((value) => value === null)) return 'unknown';
  return acceptedValues.some((value) => playerValues.includes(value)) ? 'match' : 'mismatch';
}

/** The result only informs the player; `findIneligibilityReason` decides who can apply. */
export function compareCriteria(
  criteria: OpportunityCriteria,
  player: ComparedPlayer,
): Record<Criterion, CriterionResult> {
  const { genderCategory } = criteria;
  const categories = genderCategory === null || genderCategory === 'mixed' ? [] : [genderCategory];
  return {
    age: compareAge(player, criteria),
    positions: compareValues(criteria.positions, player.positions),
    levels: compareValues(criteria.levels, [player.level]),
    genderCategory: compareValues(categories, [player.genderCategory]),
  };
}

export function isMinorApplyingAbroad(
  player: Pick<PlayerProfile, 'age' | 'country'>,
  opportunity: Pick<OpportunitySummary, 'country'>,
): boolean {
  return player.age !== null && player.age < ADULT_AGE && player.country !== opportunity.country;
}
