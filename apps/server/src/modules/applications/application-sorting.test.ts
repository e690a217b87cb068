import type { ParsedUrlQueryInput } from 'node:querystring';

import { APPLICATION_SORTS, type ApplicationSummary } from '@lucarne/contracts';
import { expect, it } from 'vitest';

import { submitTestApplication } from '../../../testing/applications';
import { CITY_IDS } from '../../../testing/cities';
import { createTestClub } from '../../../testing/clubs';
import { blockTestUser } from '../../../testing/connections';
import { createTestOpportunity } from '../../../testing/opportunities';
import { listAllItems } from '../../../testing/pages';
import { createTestPlayer } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();
const club = await createTestClub(server, { cityId: CITY_IDS.lyon });
const { id: opportunityId } = await createTestOpportunity(club);

async function addApplicant(displayName: string, birthDate: string, cityId: number) {
  const player = await createTestPlayer(server, { displayName, birthDate, cityId });
  await submitTestApplication(player, opportunityId);
  return player;
}

await blockTestUser(await addApplicant('Aaron', '2011-01-01', CITY_IDS.lyon), club);
await addApplicant('Zoé', '2005-01-01', CITY_IDS.lyon);
await addApplicant('Élie', '2001-01-01', CITY_IDS.dakar);
await addApplicant('moussa', '2009-01-01', CITY_IDS.paris);

function listApplicants(query: ParsedUrlQueryInput) {
  const pageQuery = { opportunityId, limit: 1, ...query };
  return listAllItems<ApplicationSummary>(club.client, '/applications', pageQuery);
}

it.each([
  { sort: 'newest', expected: ['moussa', 'Élie', 'Zoé', undefined] },
  { sort: 'oldest', expected: [undefined, 'Zoé', 'Élie', 'moussa'] },
  { sort: 'name', expected: ['Élie', 'moussa', 'Zoé', undefined] },
  { sort: 'youngest', expected: ['moussa', 'Zoé', 'Élie', undefined] },
  { sort: 'distance', expected: ['Zoé', 'moussa', 'Élie', undefined] },
])('sorts by $sort across pages, using nothing of a hidden player', async ({ sort, expected }) => {
  const applications = await listApplicants({ sort });

  expect(applications.map(({ player }) => player?.displayName)).toEqual(expected);
});

it('measures distances from the given origin', async () => {
  const [nearest] = await listApplicants({ sort: 'distance', lat: 14.6937, lng: -17.4441 });

  expect(nearest).toMatchObject({ player: { displayName: 'Élie' }, distanceKm: 0 });
});

it('gives no distance for a hidden player', async () => {
  const applications = await listApplicants({ sort: 'distance' });

  expect(applications.at(-1)).toMatchObject({ player: null, distanceKm: null });
});

it.each(APPLICATION_SORTS)('returns 400 for a malformed cursor of %s', async (sort) => {
  const cursor = Buffer.from(`\u0000|${opportunityId}`).toString('base64url');

  const response = await club.client.get('/applications', { sort, cursor });

  expect(response.body.code).toBe('invalid_cursor');
});

it.each([
  { filters: {}, count: 4 },
  { filters: { radiusKm: 500 }, count: 2 },
  { filters: { status: 'accepted' }, count: 0 },
])('counts $count matches for $filters', async ({ filters, count }) => {
  const response = await club.client.get('/applications/count', { opportunityId, ...filters });

  expect(response.body).toEqual({ count });
});
