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
    { area: 'across the antimeridian', origin: [-17, 179], point: [-17, -178], expected: true },
    { area: 'across a pole', origin: [88, 10], point: [88, -170], expected: true },
    { area: 'at the widest longitude', origin: [70, 0], point: [70.5, 13.2], expected: true },
    { area: 'in a corner of the bounding box', origin: [0, 0], point: [4, 4], expected: false },
  ] as const)('is $expected for 500 km and a point $area', async ({ origin, point, expected }) => {
    const condition = isWithinRadius('point', { lat: origin[0], lng: origin[1] }, 500);

    expect(await evaluateAtPoint(condition, { lat: point[0], lng: point[1] })).toBe(expected);
  });
});
