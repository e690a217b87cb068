import {
  GENDER_CATEGORIES,
  LEVELS,
  OPPORTUNITY_TYPES,
  POSITIONS,
  RADIUS_OPTIONS_KM,
  type OpportunityQuery,
} from '@lucarne/contracts';
import { AFRICA_COUNTRY_CODES, EUROPE_COUNTRY_CODES, type City } from '@lucarne/geo';
import fc from 'fast-check';

import { includeInPercent, sampleFilters, selectOne, selectSome } from './arbitraries';

type OpportunityFilters = Omit<OpportunityQuery, 'cursor' | 'limit'>;

/** Random queries. Each filter is sampled independently, so some combinations match no row. */
export function sampleOpportunityFilters(
  cities: City[],
  count: number,
  seed: number,
): OpportunityFilters[] {
  const origin = selectOne(cities).map(({ lat, lng }) => ({ lat, lng }));
  const location = fc.oneof(
    fc.record({
      country: selectSome(
        cities.map((city) => city.country),
        3,
      ),
    }),
    fc.record({ country: selectOne([[...EUROPE_COUNTRY_CODES], [...AFRICA_COUNTRY_CODES]]) }),
    fc.record({ radiusKm: selectOne(RADIUS_OPTIONS_KM) }),
  );
  const ageRange = fc
    .integer({ min: 13, max: 26 })
    .map((age) => ({ minAge: age, maxAge: age + 1 }));

  const filterGroups = [
    origin,
    includeInPercent(80, location),
    includeInPercent(40, fc.record({ type: selectSome(OPPORTUNITY_TYPES, 2) })),
    includeInPercent(50, fc.record({ position: selectSome(POSITIONS, 3) })),
    includeInPercent(50, ageRange),
    includeInPercent(40, fc.record({ level: selectSome(LEVELS, 2) })),
    includeInPercent(30, fc.record({ genderCategory: selectSome(GENDER_CATEGORIES, 2) })),
  ];
  return sampleFilters<OpportunityFilters>(filterGroups, count, seed);
}
