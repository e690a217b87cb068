import type { City } from './cities';
import { createIndexEntry, searchIndex, type IndexEntry } from './name-index';

const MAX_RESULT_COUNT = 50;

const indexCache = new WeakMap<readonly City[], IndexEntry<City>[]>();

/**
 * Returns the best 50 matches, the most populous first among equals. A blank `query` matches
 * every city. The first call indexes `cities`: pass the same, unmodified array to later calls.
 */
export function searchCities(cities: readonly City[], query: string): City[] {
  const index = indexCache.get(cities) ?? createCityIndex(cities);
  indexCache.set(cities, index);
  return searchIndex(index, query).slice(0, MAX_RESULT_COUNT);
}

function createCityIndex(cities: readonly City[]): IndexEntry<City>[] {
  return [...cities]
    .sort((first, second) => second.population - first.population)
    .map((city) => createIndexEntry(city, city.searchNames, city.aliases));
}
