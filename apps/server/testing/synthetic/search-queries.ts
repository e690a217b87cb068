import {
  CONTRACT_STATUSES,
  LEVELS,
  PLAYER_GENDER_CATEGORIES,
  POSITIONS,
  RADIUS_OPTIONS_KM,
  STRONG_FEET,
  type PlayerSearchQuery,
} from '@lucarne/contracts';
import { AFRICA_COUNTRY_CODES, EUROPE_COUNTRY_CODES, type City } from '@lucarne/geo';
import fc from 'fast-check';

import { includeInPercent, sampleFilters, selectOne, selectSome } from './arbitraries';
import { COMMON_SURNAMES, FIRST_NAMES } from './names';

export type SearchFilters = Omit<PlayerSearchQuery, 'cursor' | 'limit'>;

type FilterArbitrary = fc.Arbitrary<SearchFilters>;

/** A common or rare surname, a full name, or the first letters of a name. */
function createNameArbitrary(cities: City[]): fc.Arbitrary<string> {
  const surname = fc.oneof(selectOne(COMMON_SURNAMES), selectOne(cities.map((city) => city.name)));
  return fc.oneof(
    surname,
    surname.map((name) => name.slice(0, 3)),
    fc.tuple(selectOne(FIRST_NAMES), surname).map((names) => names.join(' ')),
  );
}

function createLocationArbitrary(cities: City[], countries: string[]): FilterArbitrary {
  const presets = [[...EUROPE_COUNTRY_CODES], [...AFRICA_COUNTRY_CODES]];
  const radius = fc
    .tuple(selectOne(cities), selectOne(RADIUS_OPTIONS_KM))
    .map(([{ lat, lng }, radiusKm]) => ({
      lat: Number(lat.toFixed(2)),
      lng: Number(lng.toFixed(2)),
      radiusKm,
    }));
  return fc.oneof(
    { weight: 3, arbitrary: fc.record({ country: selectSome(countries, 3) }) },
    { weight: 1, arbitrary: fc.record({ country: selectOne(presets) }) },
    { weight: 1, arbitrary: selectOne(cities).map((city) => ({ cityId: [city.id] })) },
    { weight: 3, arbitrary: radius },
  );
}

/** Random searches. Each filter is sampled independently, so some combinations match no row. */
export function sampleSearchFilters(cities: City[], count: number, seed: number): SearchFilters[] {
  const countries = cities.map((city) => city.country);
  const ageRange = fc
    .tuple(fc.integer({ min: 13, max: 26 }), fc.nat(6))
    .map(([minAge, yearCount]) => ({ minAge, maxAge: minAge + yearCount }));
  const birthYearRange = fc
    .tuple(fc.integer({ min: 2000, max: 2012 }), fc.nat(2))
    .map(([minBirthYear, yearCount]) => ({ minBirthYear, maxBirthYear: minBirthYear + yearCount }));
  const seasonEnd = selectOne(['2027-06-30', '2028-06-30']);
  const heightRange = fc
    .tuple(fc.integer({ min: 160, max: 190 }), fc.integer({ min: 5, max: 25 }))
    .map(([minHeightCm, rangeCm]) => ({ minHeightCm, maxHeightCm: minHeightCm + rangeCm }));

  const filterGroups = [
    includeInPercent(80, createLocationArbitrary(cities, countries)),
    includeInPercent(70, fc.record({ position: selectSome(POSITIONS, 2) })),
    includeInPercent(60, fc.oneof(ageRange, ageRange, birthYearRange)),
    includeInPercent(50, fc.record({ level: selectSome(LEVELS, 3) })),
    includeInPercent(30, fc.record({ strongFoot: selectSome(STRONG_FEET, 2) })),
    includeInPercent(25, fc.record({ genderCategory: selectSome(PLAYER_GENDER_CATEGORIES, 1) })),
    includeInPercent(25, fc.constant({ available: true })),
    includeInPercent(25, fc.constant({ hasVideo: true })),
    includeInPercent(20, heightRange),
    includeInPercent(20, fc.record({ nationality: selectSome(countries, 3) })),
    includeInPercent(15, fc.record({ displayName: createNameArbitrary(cities) })),
    includeInPercent(10, fc.record({ contractStatus: selectSome(CONTRACT_STATUSES, 2) })),
    includeInPercent(10, fc.record({ relocationCountry: selectSome(countries, 1) })),
    includeInPercent(5, fc.record({ contractEndsByDate: seasonEnd })),
    includeInPercent(5, fc.record({ availableByDate: seasonEnd })),
  ];
  return sampleFilters<SearchFilters>(filterGroups, count, seed);
}

/** Surnames and full names, each with a spelling that has one more letter in its last word. */
export function sampleMisspelledNames(count: number, seed: number) {
  const surname = selectOne(COMMON_SURNAMES);
  const fullName = fc.tuple(selectOne(FIRST_NAMES), surname).map((names) => names.join(' '));
  const misspelling = fc
    .tuple(
      fc.oneof(surname, fullName),
      fc.constantFrom(...'aehouz'),
      fc.integer({ min: -3, max: -1 }),
    )
    .map(([name, letter, index]) => ({
      name,
      misspelledName: name.slice(0, index) + letter + name.slice(index),
    }));
  return fc.sample(misspelling, { numRuns: count, seed });
}
