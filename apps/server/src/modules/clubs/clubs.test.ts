import type { Club } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { CITY_IDS } from '../../../testing/cities';
import { CLUB_INPUT, createTestClub } from '../../../testing/clubs';
import { uploadTestImage } from '../../../testing/images';
import { RESTRICTIONS, restrictTestUser } from '../../../testing/restrictions';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';

const server = await setUpTestServer();

describe('a club before its first save', () => {
  it('has the account name and no kind', async () => {
    const { client } = await createTestUser(server, { role: 'club', displayName: 'AS Pikine' });

    const response = await client.get('/club');

    expect(response.body).toMatchObject({ name: 'AS Pikine', kind: null, level: null });
  });

  it('is found in the directory by its own name after the account is renamed', async () => {
    const club = await createTestUser(server, { role: 'club', displayName: 'US Gorée' });
    const scout = await createTestUser(server, { role: 'scout' });
    await club.client.patch('/account', { displayName: 'Club secretary' });

    const response = await scout.client.get('/professionals', { displayName: 'goree' });

    expect(response.body.items).toMatchObject([{ displayName: 'US Gorée' }]);
  });
});

describe('PUT /club', () => {
  it('takes the country from the city', async () => {
    const { client } = await createTestUser(server, { role: 'club', cityId: CITY_IDS.lyon });

    const response = await client.put('/club', { ...CLUB_INPUT, cityId: CITY_IDS.dakar });

    expect(response.body).toMatchObject({ city: 'Dakar', country: 'SN' });
  });

  it('reports an unknown cityId as a field error', async () => {
    const { client } = await createTestUser(server, { role: 'club' });

    const response = await client.put('/club', { ...CLUB_INPUT, cityId: 1 });

    expect(response.body.fieldErrors).toEqual({ cityId: 'Select a city from the list.' });
  });

  it('refuses the image of another user as logoId', async () => {
    const club = await createTestClub(server);
    const image = await uploadTestImage((await createTestClub(server)).client);

    const response = await club.client.put('/club', { ...CLUB_INPUT, logoId: image.id });

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toHaveProperty('logoId');
  });
});

describe('GET /clubs/:id', () => {
  it('gives a player a logo URL that loads', async () => {
    const club = await createTestClub(server);
    const logo = await uploadTestImage(club.client);
    await club.client.put('/club', { ...CLUB_INPUT, logoId: logo.id });
    const player = await createTestUser(server, { role: 'player' });

    const { body } = await player.client.get<Club>(`/clubs/${club.profile.id}`);

    expect((await server.anonymousClient.get(String(body.logoUrl))).status).toBe(200);
  });

  it.each(RESTRICTIONS)('returns 404 for a %s club', async (restriction) => {
    const club = await createTestClub(server);
    const player = await createTestUser(server, { role: 'player' });
    await restrictTestUser(server, club, restriction, player);

    const response = await player.client.get(`/clubs/${club.profile.id}`);

    expect(response.status).toBe(404);
  });
});
