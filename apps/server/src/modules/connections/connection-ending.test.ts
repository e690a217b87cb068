import { expect, it } from 'vitest';

import {
  connectTestUsers,
  createTestPair,
  getTestConnectionState,
  requestTestConnection,
} from '../../../testing/connections';
import { listTestNotifications } from '../../../testing/notifications';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';

const server = await setUpTestServer();

it('removes a withdrawn request and its notification for the recipient', async () => {
  const { scout, player } = await createTestPair(server);
  const { id } = await requestTestConnection(scout, player);

  await requireSuccess(scout.client.delete(`/connections/${id}`));

  expect(await getTestConnectionState(player, scout)).toMatchObject({ state: 'none' });
  expect(await listTestNotifications(player)).toEqual([]);
});

it('refuses a message from a removed contact', async () => {
  const { scout, player } = await createTestPair(server);
  const { id } = await connectTestUsers(scout, player);

  await requireSuccess(player.client.delete(`/connections/${id}`));

  expect((await scout.client.post('/messages', { connectionId: id, body: 'Hello' })).status).toBe(
    404,
  );
});

it('answers a repeated removal with 204', async () => {
  const { scout, player } = await createTestPair(server);
  const { id } = await connectTestUsers(scout, player);
  await requireSuccess(player.client.delete(`/connections/${id}`));

  expect((await player.client.delete(`/connections/${id}`)).status).toBe(204);
});

it('keeps the delay of a declined request that is withdrawn', async () => {
  const { scout, player } = await createTestPair(server);
  const { id } = await connectTestUsers(scout, player, 'declined');

  await requireSuccess(scout.client.delete(`/connections/${id}`));

  expect(await getTestConnectionState(scout, player)).toMatchObject({ state: 'declined' });
});

it('returns 404 to a third user', async () => {
  const { scout, player } = await createTestPair(server);
  const { id } = await connectTestUsers(scout, player);
  const { scout: otherScout } = await createTestPair(server);

  expect((await otherScout.client.delete(`/connections/${id}`)).status).toBe(404);
});
