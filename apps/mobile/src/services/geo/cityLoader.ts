import { parseCities, type City } from '@lucarne/geo';
import { CITY_ASSETS } from '@lucarne/geo/city-assets';

import type { AssetsAdapter } from '@/device/types/assets';

// Only the last country is kept: France's rows and their search index take several megabytes.
const cache = new WeakMap<AssetsAdapter, { country: string; cities: readonly City[] }>();

/** Reads the bundled cities of `country`, the most populous first. */
export async function loadCities(assets: AssetsAdapter, country: string): Promise<readonly City[]> {
  const cacheEntry = cache.get(assets);
  if (cacheEntry?.country === country) return cacheEntry.cities;

  const getModuleId = CITY_ASSETS[country];
  if (!getModuleId) throw new Error(`No city asset exists for country "${country}"`);
  const cities = parseCities(await assets.readText(getModuleId()));
  cache.set(assets, { country, cities });
  return cities;
}
