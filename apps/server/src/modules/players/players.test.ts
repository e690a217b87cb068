import type { ParsedUrlQueryInput } from 'node:querystring';

import type { Page, PlayerDetail, PlayerSearchResult } from '@lucarne/contracts';
import { beforeEach, describe, expect, it } from 'vitest';

import { CITY_IDS } from '../../../testing/cities';
import { createTestPlayer, createTestShareToken } from '../../../testing/players';
import { insertReadyVideo } from '../../../testing/ready-videos';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { createTestUser } from '../../../testing/users';

const server = await setUpTestServer();
const scout = await createTestUser(server, {
  role: 'scout',
  isVerified: true,
  cityId: CITY_IDS.lyon,
});

beforeEach(async () => {
  await server.database.deleteFrom('users').where('role', '=', 'player').execute();
});

async function searchNames(query: ParsedUrlQueryInput): Promise<string[]> {
  const page = await requireSuccess(scout.client.get<Page<PlayerSearchResult>>('/players', query));
  return page.items.map((player) => player.displayName);
}

describe('GET /players', () => {
  it('returns 403 for a player', async () => {
    const { client } = await createTestPlayer(server);

    expect((await client.get('/players')).status).toBe(403);
  });

  it('omits a profile that has never been saved', async () => {
    await createTestUser(server, { role: 'player' });

    expect(await searchNames({})).toEqual([]);
  });

  it('includes both bounds of an age range, to the day', async () => {
    for (const birthDate of ['2011-06-15', '2011-06-16', '2014-06-15', '2014-06-16']) {
      await createTestPlayer(server, { displayName: birthDate, birthDate });
    }

    expect(await searchNames({ minAge: 16, maxAge: 18 })).toEqual(['2014-06-15', '2011-06-16']);
  });

  it('matches either nationality, and not the country of residence', async () => {
    await createTestPlayer(server, { displayName: 'First', nationality: 'SN' });
    await createTestPlayer(server, { displayName: 'Second', secondNationality: 'SN' });
    await createTestPlayer(server, { displayName: 'Resident', cityId: CITY_IDS.dakar });

    expect(await searchNames({ nationality: 'SN' })).toEqual(['Second', 'First']);
  });

  it.each(['sekou', 'SÉKOU', "n'guessan", 'nguessan sek', 'guess', ''])(
    'finds "Sékou N’Guessan" with displayName %j',
    async (displayName) => {
      await createTestPlayer(server, { displayName: 'Sékou N’Guessan' });

      expect(await searchNames({ displayName })).toEqual(['Sékou N’Guessan']);
    },
  );

  it.each(['%', '_', '\\', "' or 1=1 --"])('reads displayName %j as text', async (displayName) => {
    await createTestPlayer(server, { displayName: 'Awa Diop' });

    expect(await searchNames({ displayName })).toEqual([]);
  });

  it('finds a player by the name and city that the account has now', async () => {
    const { client } = await createTestPlayer(server, { cityId: CITY_IDS.lyon });

    await client.patch('/account', { displayName: 'Renamed', cityId: CITY_IDS.bamako });

    expect(await searchNames({ displayName: 'renamed', country: 'ML' })).toEqual(['Renamed']);
  });

  it("measures a radius without coordinates from the caller's city, nearest first", async () => {
    await createTestPlayer(server, { displayName: 'Lyon', cityId: CITY_IDS.lyon });
    await createTestPlayer(server, { displayName: 'Paris', cityId: CITY_IDS.paris });
    await createTestPlayer(server, { displayName: 'Saint-Étienne', cityId: CITY_IDS.saintEtienne });

    expect(await searchNames({ radiusKm: 100 })).toEqual(['Lyon', 'Saint-Étienne']);
  });

  it.each([
    ['without', {}],
    ['with', { radiusKm: 50 }],
  ])('returns 400 for a malformed cursor %s a radius', async (_description, query) => {
    const response = await scout.client.get('/players', { ...query, cursor: 'malformed' });

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_cursor' });
  });
});

describe('GET /players/:id', () => {
  it('returns 403 for a player', async () => {
    const { client, profile } = await createTestPlayer(server);

    expect((await client.get(`/players/${profile.id}`)).status).toBe(403);
  });

  it('includes only ready videos', async () => {
    const { profile } = await createTestPlayer(server);
    await insertReadyVideo(server, profile.id, { title: 'Ready' });
    await insertReadyVideo(server, profile.id, { title: 'Failed', status: 'failed' });

    const response = await scout.client.get<PlayerDetail>(`/players/${profile.id}`);

    expect(response.body.videos).toMatchObject([{ title: 'Ready' }]);
  });
});

describe('private fields', () => {
  it.each(['/players', '/players/:id', '/shared-profiles/:token', '/p/:token'])(
    "%s has no birth date, email or guardian's name",
    async (route) => {
      const { client, profile } = await createTestPlayer(server, {
        birthDate: '2015-01-23',
        email: `${crypto.randomUUID()}@private.example`,
        guardianConsent: { guardianName: 'Aya Guardian' },
      });
      const shareToken = await createTestShareToken(client);
      const path = route.replace(':id', profile.id).replace(':token', shareToken);

      const body = await requireSuccess(scout.client.get(path));

      expect(JSON.stringify(body)).not.toMatch(/2015-01-23|private\.example|Aya Guardian/);
    },
  );

  it('/players/:id has no share token', async () => {
    const { client, profile } = await createTestPlayer(server);
    await insertReadyVideo(server, profile.id);
    const shareToken = await createTestShareToken(client);

    const body = await requireSuccess(scout.client.get(`/players/${profile.id}`));

    expect(JSON.stringify(body)).not.toContain(shareToken);
  });
});
