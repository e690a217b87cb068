import { expect, it } from 'vitest';

import { createTestClub } from '../../../testing/clubs';
import {
  blockTestUser,
  connectTestUsers,
  createTestPair,
  postConnection,
  requestTestConnection,
  unblockTestUser,
} from '../../../testing/connections';
import { listAllItems } from '../../../testing/pages';
import { updateTestProfile } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';

const server = await setUpTestServer();

it('pages the blocked users once each, latest first', async () => {
  const { scout, player } = await createTestPair(server);
  const club = await createTestClub(server, { name: 'AS Plateau' });

  await blockTestUser(player, scout);
  await blockTestUser(player, club);
  await blockTestUser(player, scout);

  expect(await listAllItems(player.client, '/blocks', { limit: 1 })).toMatchObject([
    { id: club.account.id, displayName: 'AS Plateau' },
    { id: scout.account.id },
  ]);
});

it('returns 404 for a connection request in either direction', async () => {
  const { scout, player } = await createTestPair(server);

  await blockTestUser(player, scout);

  expect((await postConnection(scout, player)).status).toBe(404);
  expect((await postConnection(player, scout)).status).toBe(404);
});

it('does not let the blocked user remove the block', async () => {
  const { scout, player } = await createTestPair(server);
  await blockTestUser(player, scout);

  await unblockTestUser(scout, player);

  expect(await listAllItems(player.client, '/blocks')).toHaveLength(1);
});

it('requires a new request after a contact is unblocked', async () => {
  const { scout, player } = await createTestPair(server);
  await connectTestUsers(scout, player);
  await blockTestUser(player, scout);

  await unblockTestUser(player, scout);

  expect(await listAllItems(scout.client, '/connections')).toEqual([]);
  expect(await requestTestConnection(scout, player)).toMatchObject({ status: 'pending' });
});

it('blocks a hidden player who has sent a request', async () => {
  const { scout, player } = await createTestPair(server, { visibility: 'hidden' });
  await requestTestConnection(player, scout);

  expect((await scout.client.post('/blocks', { userId: player.account.id })).status).toBe(204);
});

it('returns 404 for a hidden player with whom the caller has had no contact', async () => {
  const { scout, player } = await createTestPair(server, { visibility: 'hidden' });

  expect((await scout.client.post('/blocks', { userId: player.account.id })).status).toBe(404);
});

it('returns 404 for a block of oneself', async () => {
  const { client, account } = await createTestUser(server, { role: 'scout' });

  expect((await client.post('/blocks', { userId: account.id })).status).toBe(404);
});

it('omits the name of a blocked player under 16 without consent', async () => {
  const { scout, player } = await createTestPair(server);
  await blockTestUser(scout, player);

  await updateTestProfile(player.client, { birthDate: '2015-01-01' });

  expect(await listAllItems(scout.client, '/blocks')).toMatchObject([{ displayName: null }]);
});

it('omits the name of a player who has blocked the caller', async () => {
  const { scout, player } = await createTestPair(server);
  await blockTestUser(player, scout);

  await blockTestUser(scout, player);

  expect(await listAllItems(scout.client, '/blocks')).toMatchObject([{ displayName: null }]);
});
