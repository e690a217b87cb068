import { MAX_UNREAD_TIMEOUT_SEC, type UnreadSummary } from '@lucarne/contracts';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';

import { createTestApplication, updateTestApplication } from '../../../testing/applications';
import { listTestNotifications } from '../../../testing/notifications';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser, type TestUser } from '../../../testing/users';
import { createApp } from '../../app';
import { closeApp } from '../../shutdown';
import * as notificationService from './notifications.service';

const PATH = '/notifications/unread-count';
const NO_UNREAD = { unreadCount: 0, latestUnreadId: null };

const server = await setUpTestServer();

/** Returns once the server has read the summary for each of `requestCount` requests. */
async function startWaits(
  user: TestUser,
  {
    url = PATH,
    requestCount = 1,
    ...query
  }: { url?: string; requestCount?: number; latestUnreadId?: string } = {},
) {
  const getUnreadSummary = vi.spyOn(notificationService, 'getUnreadSummary');
  const requests = Array.from({ length: requestCount }, () =>
    user.client.get<UnreadSummary>(url, { timeoutSec: MAX_UNREAD_TIMEOUT_SEC, ...query }),
  );
  const countReads = () =>
    getUnreadSummary.mock.settledResults.filter(({ type }) => type === 'fulfilled').length;
  await expect.poll(countReads, { timeout: 30_000 }).toBeGreaterThanOrEqual(requestCount);
  return { responses: Promise.all(requests) };
}

it('answers a waiting request when a decision commits', async () => {
  const { club, player, application } = await createTestApplication(server);
  const { responses } = await startWaits(player);

  await updateTestApplication(club, application.id, { status: 'shortlisted' });

  expect(await responses).toMatchObject([{ body: { unreadCount: 1 } }]);
});

it('answers a waiting request when another phone reads the notification', async () => {
  const { player } = await createTestApplication(server, { status: 'shortlisted' });
  const [notification] = await listTestNotifications(player);
  const { responses } = await startWaits(player, { latestUnreadId: notification?.id });

  await player.client.post('/notifications/read', {});

  expect(await responses).toMatchObject([{ body: NO_UNREAD }]);
});

it('answers without waiting when latestUnreadId already differs', { timeout: 30_000 }, async () => {
  const { player } = await createTestApplication(server, { status: 'shortlisted' });

  const { body } = await player.client.get(PATH, { timeoutSec: MAX_UNREAD_TIMEOUT_SEC });

  expect(body).toMatchObject({ unreadCount: 1 });
});

it('answers with the unchanged summary after timeoutSec', async () => {
  const { client } = await createTestUser(server, { role: 'scout' });

  expect(await client.get(PATH, { timeoutSec: 1 })).toMatchObject({ status: 200, body: NO_UNREAD });
});

it('returns 400 for a timeoutSec of 56', async () => {
  const { client } = await createTestUser(server, { role: 'scout' });

  expect((await client.get(PATH, { timeoutSec: 56 })).status).toBe(400);
});

it('commits a decision while more requests wait than the pool has connections', async () => {
  const { club, player, application } = await createTestApplication(server);
  const { responses } = await startWaits(player, { requestCount: 30 });

  await updateTestApplication(club, application.id, { status: 'shortlisted' });

  expect((await responses).map(({ body }) => body.unreadCount)).toEqual(Array(30).fill(1));
});

it('answers for a decision that commits while the LISTEN connection is lost', async () => {
  const { club, player, application } = await createTestApplication(server);
  const { responses } = await startWaits(player);
  await sql`
    select pg_terminate_backend(pid, 10000) from pg_stat_activity
    where datname = current_database() and (query = 'select' or query like 'listen %')
  `.execute(server.database);

  await updateTestApplication(club, application.id, { status: 'shortlisted' });

  expect(await responses).toMatchObject([{ body: { unreadCount: 1 } }]);
});

it('answers a waiting request when the API shuts down', async () => {
  const app = await createApp(server);
  const apiUrl = await app.listen({ host: '127.0.0.1', port: 0 });
  const user = await createTestUser(server, { role: 'scout' });
  const { responses } = await startWaits(user, { url: apiUrl + PATH });

  await closeApp(app);

  expect(await responses).toMatchObject([{ status: 200, body: NO_UNREAD }]);
});
