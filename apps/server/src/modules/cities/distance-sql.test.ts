import type { Geo } from '@lucarne/contracts';
import { calculateDistanceKm } from '@lucarne/geo';
import fc from 'fast-check';
import { sql, type Expression } from 'kysely';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../testing/set-up-test-server';
import { isWithinRadius, selectDistanceKm } from './distance-sql';

const server = await setUpTestServer();

function createDegreesArbitrary(max: number): fc.Arbitrary<number> {
  // Doubles are mostly near zero, where PostgreSQL can raise an underflow error.
  return fc.oneof(fc.integer({ min: -max, max }), fc.double({ min: -max, max, noNaN: true }));
}

const pointArbitrary = fc.record({
  lat: createDegreesArbitrary(90),
  lng: createDegreesArbitrary(180),
});

async function evaluateAtPoint<Value>(expression: Expression<Value>, { lat, lng }: Geo) {
  const { rows } = await sql<{ value: Value }>`
    select ${expression} as value from (values (${lat}::float8, ${lng}::float8)) as point (lat, lng)
  `.execute(server.database);
  return rows[0]?.value;
}

describe('selectDistanceKm', () => {
  it('agrees with calculateDistanceKm for any two points', async () => {
    const property = fc.asyncProperty(pointArbitrary, pointArbitrary, async (origin, point) => {
      const distanceKm = await evaluateAtPoint(selectDistanceKm('point', origin), point);

      expect(distanceKm).toBeCloseTo(calculateDistanceKm(origin, point), 2);
    });

    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('isWithinRadius', () => {
  it.each([
    [
      'includes a point across the antimeridian',
      { lat: -17, lng: 179 },
      { lat: -17, lng: -178 },
      true,
    ],
    ['includes a point across a pole', { lat: 88, lng: 10 }, { lat: 88, lng: -170 }, true],
    [
      'includes a point at the widest longitude',
      { lat: 70, lng: 0 },
      { lat: 70.5, lng: 13.2 },
      true,
    ],
    ['excludes a corner of the bounding box', { lat: 0, lng: 0 }, { lat: 4, lng: 4 }, false],
  ])('%s for a radius of 500 km', async (_description, origin, point, expected) => {
    expect(await evaluateAtPoint(isWithinRadius('point', origin, 500), point)).toBe(expected);
  });
});
