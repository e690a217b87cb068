import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTestApplication } from '../../../testing/applications';
import { createTestOpportunity, OPPORTUNITY_INPUT } from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();
const { club, player, opportunity } = await createTestApplication(server);

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };
const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 1 }),
  fc.constantFrom('\u0000', '\ud800', '%', '0000-01-01', 2 ** 31, 40_000, 'a'.repeat(5000)),
);

describe('random input', () => {
  it('gives 200 or 400 in any field of an open opportunity', async () => {
    const fields = Object.keys(opportunity);

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...fields), valueArbitrary, async (field, value) => {
        const input = { ...OPPORTUNITY_INPUT, [field]: value };
        const response = await club.client.put(`/opportunities/${opportunity.id}`, input);

        expect([200, 400]).toContain(response.status);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives 200 or 400 in any part of a list cursor', async () => {
    const partArbitrary = fc.oneof(fc.string(), fc.double().map(String), fc.constant('0000-01-01'));

    await fc.assert(
      fc.asyncProperty(fc.nat(2), partArbitrary, async (index, part) => {
        const sortKey = ['2030-07-01', '12.5', opportunity.id].with(index, part).join('|');
        const cursor = Buffer.from(sortKey).toString('base64url');
        const response = await player.client.get('/opportunities', { cursor });

        expect([200, 400]).toContain(response.status);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('a map pin with a subnormal latitude', () => {
  it('does not break a list whose origin is on the equator', async () => {
    await createTestOpportunity(club, { geo: { lat: Number.MIN_VALUE, lng: 9 } });

    const response = await player.client.get('/opportunities', { lat: 0, lng: 9 });

    expect(response.status).toBe(200);
  });
});
