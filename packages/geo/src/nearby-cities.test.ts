import { describe, expect, it } from 'vitest';

import { findNearestCity, selectSpacedCities } from './nearby-cities';

const PARIS = { lat: 48.85, lng: 2.35 };
const LYON = { lat: 45.75, lng: 4.85 };
const SAINT_ETIENNE = { lat: 45.43, lng: 4.39 };
const VILLEURBANNE = { lat: 45.77, lng: 4.88 };

describe('findNearestCity', () => {
  it('returns the nearest city', () => {
    const point = { lat: 45.78, lng: 4.9 };

    expect(findNearestCity([LYON, VILLEURBANNE, SAINT_ETIENNE], point, 100)).toBe(VILLEURBANNE);
  });

  it('returns null when every city is beyond maxDistanceKm', () => {
    expect(findNearestCity([LYON], PARIS, 100)).toBeNull();
  });
});

describe('selectSpacedCities', () => {
  const limits = { radiusKm: 100, spacingKm: 30 };

  it('omits a city that is close to an earlier one', () => {
    const cities = [LYON, VILLEURBANNE, SAINT_ETIENNE];

    expect(selectSpacedCities(cities, LYON, limits)).toEqual([LYON, SAINT_ETIENNE]);
  });

  it('omits a city beyond radiusKm', () => {
    expect(selectSpacedCities([PARIS, LYON], LYON, limits)).toEqual([LYON]);
  });
});
