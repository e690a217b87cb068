import type { AlertFilters } from '@lucarne/contracts';
import { sql, type Selectable } from 'kysely';

import { applyFilter, combineFilters, type Condition } from '../../database/filters';
import type { Opportunities } from '../../database/schema.generated';
import { selectDistanceKm } from '../cities/distance-sql';
import { matchesPlayerFilters } from '../players/player-filters';

type Opportunity = Selectable<Opportunities>;

function selectFilter(name: keyof AlertFilters) {
  return sql`(opportunity_alerts.filters -> ${sql.lit(name)})`;
}

/** A comparison with an absent filter is null, which does not exclude the alert. */
function isNotFalse(condition: Condition): Condition {
  return sql`(${condition}) is not false`;
}

function includesAny(name: keyof AlertFilters, values: (string | null)[]): Condition {
  return sql`nullif(${selectFilter(name)}, '[]') ?| ${values}::text[]`;
}

function overlapsAges(opportunity: Opportunity, currentDate: string): Condition {
  const { minBirthYear, maxBirthYear } = opportunity;
  const currentYear = Number(currentDate.slice(0, 4));
  const minAge = maxBirthYear === null ? opportunity.minAge : currentYear - maxBirthYear - 1;
  const maxAge = minBirthYear === null ? opportunity.maxAge : currentYear - minBirthYear;
  return combineFilters([
    applyFilter(minAge, (age) => sql`${selectFilter('maxAge')}::integer >= ${age}`),
    applyFilter(maxAge, (age) => sql`${selectFilter('minAge')}::integer <= ${age}`),
  ]);
}

function isNearVenue({ lat, lng }: Opportunity): Condition | undefined {
  if (lat === null || lng === null) return undefined;
  return sql`${selectDistanceKm('cities', { lat, lng })} <= ${selectFilter('radiusKm')}::float`;
}

function fitsProfile(opportunity: Opportunity, currentDate: string): Condition {
  const { genderCategory } = opportunity;
  const criteria = {
    minAge: opportunity.minAge ?? undefined,
    maxAge: opportunity.maxAge ?? undefined,
    minBirthYear: opportunity.minBirthYear ?? undefined,
    maxBirthYear: opportunity.maxBirthYear ?? undefined,
    genderCategory:
      genderCategory === null || genderCategory === 'mixed' ? undefined : [genderCategory],
  };
  return sql`(not ${selectFilter('fitsProfile')}::boolean
    or ${matchesPlayerFilters(criteria, currentDate)})`;
}

/**
 * True when `GET /opportunities` would list `opportunity` for the filters of the `opportunityAlerts`
 * row. The query must join that player's `playerProfiles` and `cities` rows.
 */
export function matchesAlert(opportunity: Opportunity, currentDate: string): Condition {
  const { positions } = opportunity;
  return isNotFalse(
    combineFilters([
      includesAny('country', [opportunity.country]),
      includesAny('type', [opportunity.type]),
      includesAny('level', opportunity.levels),
      includesAny('genderCategory', [opportunity.genderCategory]),
      positions.length > 0 ? includesAny('position', positions) : undefined,
      overlapsAges(opportunity, currentDate),
      fitsProfile(opportunity, currentDate),
      isNearVenue(opportunity),
    ]),
  );
}
