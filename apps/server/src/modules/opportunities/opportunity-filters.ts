import {
  calculateAge,
  type Geo,
  type OpportunityQuery,
  type PlayerProfile,
} from '@lucarne/contracts';
import { expressionBuilder, sql } from 'kysely';

import { applyFilter, combineFilters, type Condition } from '../../database/filters';
import type { DB } from '../../database/schema.generated';
import { isWithinRadius } from '../cities/distance-sql';

const eb = expressionBuilder<DB, 'opportunities'>();

/** The range of the opportunity overlaps the requested one. An absent bound is no limit. */
function overlapsRange(
  unit: 'Age' | 'BirthYear',
  min: number | undefined,
  max: number | undefined,
): Condition {
  const minColumn = `opportunities.min${unit}` as const;
  const maxColumn = `opportunities.max${unit}` as const;
  return combineFilters([
    applyFilter(min, (value) => eb(maxColumn, '>=', value).or(maxColumn, 'is', null)),
    applyFilter(max, (value) => eb(minColumn, '<=', value).or(minColumn, 'is', null)),
  ]);
}

/**
 * A filter in one unit also applies to a range in the other. A player's age and birth year add up
 * to the current year, or to one less before their birthday.
 */
function matchesAgeFilters(filters: OpportunityQuery, currentDate: string): Condition {
  const { minAge, maxAge, minBirthYear, maxBirthYear } = filters;
  const currentYear = Number(currentDate.slice(0, 4));
  const convertMax = (max?: number) => (max === undefined ? max : currentYear - max - 1);
  const convertMin = (min?: number) => (min === undefined ? min : currentYear - min);
  return eb.and([
    overlapsRange('Age', minAge, maxAge),
    overlapsRange('Age', convertMax(maxBirthYear), convertMin(minBirthYear)),
    overlapsRange('BirthYear', minBirthYear, maxBirthYear),
    overlapsRange('BirthYear', convertMax(maxAge), convertMin(minAge)),
  ]);
}

/** A value that `profile` lacks excludes nothing. */
export function fitsPlayer(
  profile: Pick<PlayerProfile, 'birthDate' | 'genderCategory'>,
  currentDate: string,
): Condition {
  return combineFilters([
    applyFilter(profile.birthDate, (birthDate) => {
      const age = calculateAge(birthDate, currentDate);
      const birthYear = Number(birthDate.slice(0, 4));
      return eb.and([
        overlapsRange('Age', age, age),
        overlapsRange('BirthYear', birthYear, birthYear),
      ]);
    }),
    applyFilter(profile.genderCategory, (category) =>
      eb('opportunities.genderCategory', 'in', [category, 'mixed']),
    ),
  ]);
}

export function matchesOpportunityFilters(
  filters: OpportunityQuery,
  origin: Geo,
  currentDate: string,
): Condition {
  const acceptsAnyPosition = sql<boolean>`opportunities.positions = '{}'`;
  return combineFilters([
    applyFilter(filters.type, (types) => eb('opportunities.type', 'in', types)),
    applyFilter(filters.position, (positions) =>
      eb('opportunities.positions', '&&', eb.val(positions)).or(acceptsAnyPosition),
    ),
    matchesAgeFilters(filters, currentDate),
    applyFilter(filters.level, (levels) => eb('opportunities.levels', '&&', eb.val(levels))),
    applyFilter(filters.genderCategory, (categories) =>
      eb('opportunities.genderCategory', 'in', categories),
    ),
    applyFilter(filters.country, (countries) => eb('opportunities.country', 'in', countries)),
    applyFilter(filters.clubId, (clubId) => eb('opportunities.clubId', '=', clubId)),
    applyFilter(filters.radiusKm, (radiusKm) => isWithinRadius('opportunities', origin, radiusKm)),
  ]);
}
