import type { Connection } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import {
  blockTestUser,
  connectTestUsers,
  createTestPair,
  getTestConnectionState,
  postConnection,
  requestTestConnection,
  sendTestMessage,
  unblockTestUser,
} from '../../../testing/connections';
import { listTestNotifications } from '../../../testing/notifications';
import { listAllItems } from '../../../testing/pages';
import { createTestPlayer } from '../../../testing/players';
import { exhaustRateLimit } from '../../../testing/rate-limits';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { createTestUser } from '../../../testing/users';
import { DAY_MS, MINUTE_MS } from '../../infrastructure/clock';

const server = await setUpTestServer();

describe('POST /connections', () => {
  it('notifies the recipient', async () => {
    const { scout, player } = await createTestPair(server);

    const { id } = await requestTestConnection(scout, player);

    expect(await listTestNotifications(player)).toMatchObject([
      { type: 'connection_requested', connectionId: id },
    ]);
  });

  it('stores one of several concurrent requests', async () => {
    const { scout, player } = await createTestPair(server);

    const responses = await Promise.all([1, 2, 3].map(() => postConnection(scout, player)));

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409, 409]);
  });

  it('connects two users whose requests cross', async () => {
    const { scout, player } = await createTestPair(server);

    await Promise.all([requestTestConnection(scout, player), requestTestConnection(player, scout)]);

    expect(await listAllItems(scout.client, '/connections')).toMatchObject([
      { status: 'accepted' },
    ]);
  });

  it('returns 404 for a request to oneself', async () => {
    const scout = await createTestUser(server, { role: 'scout' });

    expect((await postConnection(scout, scout)).status).toBe(404);
  });

  it('returns 429 after the daily limit of the account', async () => {
    const { scout, player } = await createTestPair(server);
    await exhaustRateLimit(server, 'connectionRequest', scout.account.id);

    expect((await postConnection(scout, player)).status).toBe(429);
  });
});

describe('PATCH /connections/:id', () => {
  it('notifies the sender once when the acceptance is repeated', async () => {
    const { scout, player } = await createTestPair(server);
    const { id } = await connectTestUsers(scout, player);
    const notifications = await listTestNotifications(scout);

    await requireSuccess(player.client.patch(`/connections/${id}`, { status: 'accepted' }));

    expect(notifications).toMatchObject([{ type: 'connection_accepted' }]);
    expect(await listTestNotifications(scout)).toEqual(notifications);
  });

  it('returns 404 when the sender accepts their own request', async () => {
    const { scout, player } = await createTestPair(server);
    const { id } = await requestTestConnection(scout, player);

    const response = await scout.client.patch(`/connections/${id}`, { status: 'accepted' });

    expect(response.status).toBe(404);
  });

  it('refuses to change an answer', async () => {
    const { scout, player } = await createTestPair(server);
    const { id } = await connectTestUsers(scout, player, 'declined');

    const response = await player.client.patch(`/connections/${id}`, { status: 'accepted' });

    expect(response.body.code).toBe('connection_not_pending');
  });
});

describe('after a player declines the request of a scout', () => {
  async function createDeclinedPair() {
    const pair = await createTestPair(server);
    await connectTestUsers(pair.scout, pair.player, 'declined');
    return pair;
  }

  it('refuses a new request a minute before 30 days have passed', async () => {
    const { scout, player } = await createDeclinedPair();
    server.clock.advanceTime(30 * DAY_MS - MINUTE_MS);

    expect((await postConnection(scout, player)).body.code).toBe('connection_recently_declined');
  });

  it('allows a new request after 30 days', async () => {
    const { scout, player } = await createDeclinedPair();
    server.clock.advanceTime(30 * DAY_MS);

    expect(await requestTestConnection(scout, player)).toMatchObject({ status: 'pending' });
  });

  it('lets the player send a request at once', async () => {
    const { scout, player } = await createDeclinedPair();

    const connection = await requestTestConnection(player, scout);

    expect(connection).toMatchObject({ status: 'pending', fromUserId: player.account.id });
  });

  it('keeps the delay after the scout blocks and unblocks the player', async () => {
    const { scout, player } = await createDeclinedPair();

    await blockTestUser(scout, player);
    await unblockTestUser(scout, player);

    expect((await postConnection(scout, player)).body.code).toBe('connection_recently_declined');
  });

  it('keeps the delay after the scout declines a reverse request', async () => {
    const { scout, player } = await createDeclinedPair();

    await connectTestUsers(player, scout, 'declined');

    expect((await postConnection(scout, player)).body.code).toBe('connection_recently_declined');
  });

  it('gives the scout the end of the delay in the connection state', async () => {
    server.clock.setTime('2030-06-15T12:00:00Z');
    const { scout, player } = await createDeclinedPair();

    const { state, resendAt } = await getTestConnectionState(scout, player);

    expect(state).toBe('declined');
    expect(resendAt).toContain('2030-07-15T12:00');
  });
});

describe('GET /connections', async () => {
  const createScout = (displayName: string) =>
    createTestUser(server, { role: 'scout', displayName });
  const player = await createTestPlayer(server);
  const scouts = {
    none: await createScout('Stranger'),
    incoming: await createScout('Sender'),
    outgoing: await createScout('Recipient'),
    connected: await createScout('Active contact'),
  };
  await requestTestConnection(scouts.incoming, player);
  await requestTestConnection(player, scouts.outgoing);
  const activeContact = await connectTestUsers(scouts.connected, player);
  await connectTestUsers(player, await createScout('Inactive contact'));
  await sendTestMessage(player, activeContact.id);

  it.each([
    [{ status: 'pending', direction: 'incoming' }, ['Sender']],
    [{ status: 'pending', direction: 'outgoing' }, ['Recipient']],
    [{ status: 'accepted', limit: 1 }, ['Active contact', 'Inactive contact']],
  ])('answers the query %j with %j', async (query, expectedNames) => {
    const items = await listAllItems<Connection>(player.client, '/connections', query);

    expect(items.map((item) => item.otherUser.displayName)).toEqual(expectedNames);
  });

  it.each(Object.entries(scouts))('reports the state %s', async (state, scout) => {
    expect(await getTestConnectionState(player, scout)).toMatchObject({ state });
  });

  it('returns 404 for the connection of two other users', async () => {
    expect((await scouts.none.client.get(`/connections/${activeContact.id}`)).status).toBe(404);
  });
});
