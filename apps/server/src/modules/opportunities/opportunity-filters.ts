import type { Geo, OpportunityQuery } from '@lucarne/contracts';
import { expressionBuilder, sql } from 'kysely';

import { applyFilter, combineFilters, type Condition } from '../../database/filters';
import type { DB } from '../../database/schema.generated';
import { isWithinRadius } from '../cities/distance-sql';

const eb = expressionBuilder<DB, 'opportunities'>();

/** An age filter matches when the requested range and the opportunity's range overlap. */
export function matchesOpportunityFilters(filters: OpportunityQuery, origin: Geo): Condition {
  const acceptsAnyPosition = sql<boolean>`opportunities.positions = '{}'`;
  return combineFilters([
    applyFilter(filters.type, (types) => eb('opportunities.type', 'in', types)),
    applyFilter(filters.position, (positions) =>
      eb('opportunities.positions', '&&', eb.val(positions)).or(acceptsAnyPosition),
    ),
    applyFilter(filters.minAge, (age) =>
      eb('opportunities.maxAge', '>=', age).or('opportunities.maxAge', 'is', null),
    ),
    applyFilter(filters.maxAge, (age) =>
      eb('opportunities.minAge', '<=', age).or('opportunities.minAge', 'is', null),
    ),
    applyFilter(filters.level, (levels) => eb('opportunities.levels', '&&', eb.val(levels))),
    applyFilter(filters.genderCategory, (categories) =>
      eb('opportunities.genderCategory', 'in', categories),
    ),
    applyFilter(filters.country, (countries) => eb('opportunities.country', 'in', countries)),
    applyFilter(filters.clubId, (clubId) => eb('opportunities.clubId', '=', clubId)),
    applyFilter(filters.radiusKm, (radiusKm) => isWithinRadius('opportunities', origin, radiusKm)),
  ]);
}
