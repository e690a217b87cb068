import type { UserSummary } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { CITY_IDS } from '../../../testing/cities';
import { CLUB_INPUT } from '../../../testing/clubs';
import { listAllItems } from '../../../testing/pages';
import { createTestPlayer } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { createTestUser } from '../../../testing/users';

const server = await setUpTestServer();

const player = await createTestPlayer(server);
const scout = await createTestUser(server, { role: 'scout', displayName: 'Zoé Martin' });
await createTestUser(server, { role: 'agent', displayName: 'Ali Keïta', cityId: CITY_IDS.bamako });
await requireSuccess(scout.client.put('/profile', { organisation: 'AS Saint-Étienne' }));
const club = await createTestUser(server, { role: 'club', displayName: 'Club secretary' });
await requireSuccess(
  club.client.put('/club', { ...CLUB_INPUT, name: 'Étoile Sportive', cityId: CITY_IDS.dakar }),
);

describe('GET /professionals', () => {
  it.each([
    [{ limit: 1 }, ['Étoile Sportive', 'Ali Keïta', 'Zoé Martin']],
    [{ role: ['scout', 'agent'] }, ['Ali Keïta', 'Zoé Martin']],
    [{ country: ['SN', 'ML'] }, ['Étoile Sportive', 'Ali Keïta']],
    [{ displayName: 'martin ZOE' }, ['Zoé Martin']],
    [{ displayName: 'etoile' }, ['Étoile Sportive']],
    [{ displayName: 'st etienne' }, ['Zoé Martin']],
    [{ displayName: 'secretary' }, []],
    [{ displayName: '%' }, []],
  ])('answers the query %j with %j', async (query, expectedNames) => {
    const items = await listAllItems<UserSummary>(player.client, '/professionals', query);

    expect(items.map((item) => item.displayName)).toEqual(expectedNames);
  });

  it('omits the caller', async () => {
    expect(await listAllItems(scout.client, '/professionals', { role: 'scout' })).toEqual([]);
  });
});

describe('GET /professionals/:id', () => {
  it('returns the profile of a scout', async () => {
    const profile = { organisation: 'OL', regions: ['FR'], bio: 'Youth football' };
    await requireSuccess(scout.client.put('/profile', profile));

    const response = await player.client.get(`/professionals/${scout.account.id}`);

    expect(response.body).toMatchObject({ ...profile, role: 'scout', city: 'Lyon', country: 'FR' });
  });

  it('returns 404 for a player', async () => {
    expect((await scout.client.get(`/professionals/${player.account.id}`)).status).toBe(404);
  });
});
