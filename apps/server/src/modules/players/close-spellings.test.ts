import type { PlayerSearchPage, PlayerSearchResult } from '@lucarne/contracts';
import { expect, it } from 'vitest';

import { listAllItems } from '../../../testing/pages';
import { createTestPlayer } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { createTestUser } from '../../../testing/users';

const server = await setUpTestServer();
const scout = await createTestUser(server, { role: 'scout' });

async function searchNames(displayName: string, filters: Record<string, string | number> = {}) {
  const query = { displayName, ...filters };
  const players = await listAllItems<PlayerSearchResult>(scout.client, '/players', query);
  return players.map((player) => player.displayName);
}

it.each([
  ['Odegaard', 'Martin Ødegård'],
  ['Mueller', 'Thomas Müller'],
  ['Mohamadou', 'Mouhamadou Sarr'],
  ['Djordjevic', 'Filip Đorđević'],
  ['jeanpierre', 'Jean-Pierre Mendy'],
  ['Numan', 'Ɲuman Kante'],
  ['Yusuf', 'Youssef Amrani'],
  ['sek traoer', 'Sékou Traoré'],
])('answers the name %s with %s', async (typedName, displayName) => {
  await createTestPlayer(server, { displayName });

  expect(await searchNames(typedName)).toEqual([displayName]);
});

it.each([
  { displayName: 'Ouedraogo', typedName: 'Ouedraogo', expected: false },
  { displayName: 'Coulibaly', typedName: 'Koulibali', expected: true },
])('sets isCloseMatch to $expected for $typedName', async (testCase) => {
  await createTestPlayer(server, { displayName: testCase.displayName });

  const { body } = await scout.client.get<PlayerSearchPage>('/players', {
    displayName: testCase.typedName,
  });

  expect(body.isCloseMatch).toBe(testCase.expected);
});

it('omits close spellings when a name matches exactly', async () => {
  await createTestPlayer(server, { displayName: 'Hansen' });
  await createTestPlayer(server, { displayName: 'Hanssen' });

  expect(await searchNames('Hansen')).toEqual(['Hansen']);
});

it.each([1, 2, 20])('lists each player once, closest first, in pages of %i', async (limit) => {
  const names = ['Dembélé Dembeli', 'Dembélé', 'Dembeli'];
  const heightCm = 150 + limit;
  for (const displayName of names.toReversed()) {
    await createTestPlayer(server, { displayName, heightCm });
  }

  const filters = { limit, minHeightCm: heightCm, maxHeightCm: heightCm };
  expect(await searchNames('Dembelle', filters)).toEqual(names);
});

it('applies the other filters to close spellings', async () => {
  await createTestPlayer(server, { displayName: 'Awa Gueye', positions: ['GK'] });
  await createTestPlayer(server, { displayName: 'Ami Gueye', positions: ['ST'] });

  expect(await searchNames('Gueyye', { position: 'GK', radiusKm: 10 })).toEqual(['Awa Gueye']);
});

it('does not reveal a hidden player through a close spelling', async () => {
  await createTestPlayer(server, { displayName: 'Okonkwo', visibility: 'hidden' });

  const { body } = await scout.client.get('/players', { displayName: 'Okonkwu' });

  expect(body).toEqual({ items: [], nextCursor: null, isCloseMatch: false });
});

it('keeps no word of a name that no player has any more', async () => {
  const player = await createTestPlayer(server, { displayName: 'Zwelithini' });

  await requireSuccess(player.client.patch('/account', { displayName: 'Zwane' }));

  const words = server.database.selectFrom('playerNameWords').select('word');
  expect(await words.where('word', 'like', 'zw%').execute()).toEqual([{ word: 'zwane' }]);
});
