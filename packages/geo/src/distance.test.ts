import { describe, expect, it } from 'vitest';
import { calculateDistanceKm, EARTH_RADIUS_KM } from './distance';

describe('calculateDistanceKm', () => {
  it('returns 344 km from Paris to London', () => {
    expect(
      calculateDistanceKm({ lat: 48.8566, lng: 2.3522 }, { lat: 51.5074, lng: -0.1278 }),
    ).toBeCloseTo(344, 0);
  });

  it('returns 0 for identical points', () => {
    expect(calculateDistanceKm({ lat: 14.69, lng: -17.44 }, { lat: 14.69, lng: -17.44 })).toBe(0);
  });

  it('measures across the antimeridian', () => {
    expect(calculateDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(
      111.2,
      1,
    );
  });

  it('returns half the circumference for antipodal points', () => {
    expect(calculateDistanceKm({ lat: 8, lng: 10 }, { lat: -8, lng: -170 })).toBeCloseTo(
      Math.PI * EARTH_RADIUS_KM,
    );
  });
});
