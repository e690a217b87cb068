import type { City } from '@lucarne/geo';
import { useEffect, useState } from 'react';

import { useDevice } from '@/device/DeviceContext';
import { loadCities } from '@/services/geo/cityLoader';

const NO_CITIES: readonly City[] = [];

interface LoadResult {
  country: string;
  cities: readonly City[];
  isError: boolean;
}

/** Loads the bundled cities of `country`, the most populous first. A null `country` has none. */
export function useCities(country: string | null) {
  const { assets } = useDevice();
  const [lastResult, setLastResult] = useState<LoadResult | null>(null);
  const result = lastResult?.country === country ? lastResult : null;
  const isLoading = country !== null && result === null;

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    loadCities(assets, country).then(
      (cities) => isCurrent && setLastResult({ country, cities, isError: false }),
      () => isCurrent && setLastResult({ country, cities: NO_CITIES, isError: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [assets, country, isLoading]);

  return {
    cities: result?.cities ?? NO_CITIES,
    isLoading,
    isError: result?.isError ?? false,
    reloadCities: () => setLastResult(null),
  };
}
