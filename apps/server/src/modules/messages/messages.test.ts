import { randomUUID } from 'node:crypto';

import type { Connection, Message } from '@lucarne/contracts';
import { expect, it } from 'vitest';

import {
  connectTestUsers,
  createTestPair,
  requestTestConnection,
  sendTestMessage,
} from '../../../testing/connections';
import { listAllItems } from '../../../testing/pages';
import { exhaustRateLimit } from '../../../testing/rate-limits';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';

const server = await setUpTestServer();

async function createThread() {
  const { scout, player } = await createTestPair(server);
  return { scout, player, connectionId: (await connectTestUsers(scout, player)).id };
}

it('pages a thread, newest first', async () => {
  const { scout, player, connectionId } = await createThread();
  await sendTestMessage(scout, connectionId, 'First');
  await sendTestMessage(player, connectionId, 'Second');
  await sendTestMessage(scout, connectionId, 'Third');

  const messages = await listAllItems<Message>(player.client, '/messages', {
    connectionId,
    limit: 2,
  });

  expect(messages.map((message) => message.body)).toEqual(['Third', 'Second', 'First']);
});

it('stores a message once when its id is sent concurrently', async () => {
  const { scout, connectionId } = await createThread();
  const input = { id: randomUUID(), connectionId, body: 'Hello' };

  const responses = await Promise.all([1, 2, 3].map(() => scout.client.post('/messages', input)));

  expect(responses.map((response) => response.status).sort()).toEqual([200, 200, 201]);
  expect(await listAllItems(scout.client, '/messages', { connectionId })).toMatchObject([input]);
});

it('refuses the id of a message that another user sent', async () => {
  const { scout, player, connectionId } = await createThread();
  const { id } = await sendTestMessage(scout, connectionId);

  const response = await player.client.post('/messages', { id, connectionId, body: 'Hello' });

  expect(response.body.fieldErrors).toHaveProperty('id');
});

it('refuses a message while the request is pending', async () => {
  const { scout, player } = await createTestPair(server);
  const { id: connectionId } = await requestTestConnection(scout, player);

  const response = await scout.client.post('/messages', { connectionId, body: 'Hello' });

  expect(response.body.code).toBe('connection_not_accepted');
});

it('returns 404 to a third user who reads or writes the thread', async () => {
  const { connectionId } = await createThread();
  const { client } = await createTestUser(server, { role: 'scout' });

  expect((await client.get('/messages', { connectionId })).status).toBe(404);
  expect((await client.post('/messages', { connectionId, body: 'Hello' })).status).toBe(404);
});

it.each([
  ['blank', ' \n'],
  ['2,001 characters long', 'x'.repeat(2001)],
])('refuses a body that is %s', async (_description, body) => {
  const { scout, connectionId } = await createThread();

  const response = await scout.client.post('/messages', { connectionId, body });

  expect(response.body.fieldErrors).toHaveProperty('body');
});

it('stores a body that has a NUL character and a lone surrogate', async () => {
  const { scout, connectionId } = await createThread();

  const message = await sendTestMessage(scout, connectionId, 'Goal\0 ⚽\n\ud83d');

  expect(message.body).toBe('Goal ⚽\n\ufffd');
});

it('shows the last message as unread on the connection of its recipient only', async () => {
  const { scout, player, connectionId } = await createThread();
  const path = `/connections/${connectionId}`;

  const { sentAt } = await sendTestMessage(scout, connectionId, 'See you at 10');

  expect((await player.client.get(path)).body).toMatchObject({
    hasUnreadMessages: true,
    lastMessage: { body: 'See you at 10', sentAt },
  });
  expect((await scout.client.get<Connection>(path)).body.hasUnreadMessages).toBe(false);
});

it('returns 429 after the hourly limit of the account', async () => {
  const { scout, connectionId } = await createThread();
  await exhaustRateLimit(server, 'message', scout.account.id);

  expect((await scout.client.post('/messages', { connectionId, body: 'Hello' })).status).toBe(429);
});
