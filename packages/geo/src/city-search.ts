import type { City } from './cities';
import { createIndexEntry, searchIndex, type IndexEntry } from './name-index';
import { normalizeSearchText } from './search-text';
import { createSpellingMatcher } from './spelling';

const MAX_RESULT_COUNT = 50;

const indexCache = new WeakMap<readonly City[], IndexEntry<City>[]>();

/**
 * Returns the best 50 matches, the most populous first among equals, or else the close spellings.
 * A blank `query` matches every city. The first call indexes `cities`: pass the same, unmodified
 * array to later calls.
 */
export function searchCities(cities: readonly City[], query: string): City[] {
  const index = indexCache.get(cities) ?? createCityIndex(cities);
  indexCache.set(cities, index);
  const matches = searchIndex(index, query);
  return (matches.length > 0 ? matches : findCloseCities(index, query)).slice(0, MAX_RESULT_COUNT);
}

function findCloseCities(index: readonly IndexEntry<City>[], query: string): City[] {
  const typedName = normalizeSearchText(query);
  const getDistance = createSpellingMatcher(typedName);
  const matches = index.flatMap(({ item: city }) =>
    city.searchNames.flatMap((name) => {
      // Requiring the first letter avoids thousands of edit distances at each keystroke.
      const distance = name[0] === typedName[0] ? getDistance(name) : null;
      return distance === null ? [] : { city, typoCount: Math.floor(distance) };
    }),
  );
  matches.sort((first, second) => first.typoCount - second.typoCount);
  return [...new Set(matches.map(({ city }) => city))];
}

function createCityIndex(cities: readonly City[]): IndexEntry<City>[] {
  return [...cities]
    .sort((first, second) => second.population - first.population)
    .map((city) => createIndexEntry(city, city.searchNames, city.aliases));
}
