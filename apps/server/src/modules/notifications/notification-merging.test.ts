import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createTestApplication, updateTestApplication } from '../../../testing/applications';
import { listTestNotifications } from '../../../testing/notifications';
import { OPPORTUNITY_INPUT } from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { createTestUser, type TestUser } from '../../../testing/users';
import { getTimestamp } from '../../infrastructure/clock';
import { notifyUsers, type NotificationEvent } from './notification-creation';

const server = await setUpTestServer();

function notifyTestUser(user: TestUser, fields: Partial<NotificationEvent> = {}): Promise<void> {
  return notifyUsers(server.database, [user.account.id], {
    type: 'opportunity_changed',
    senderUserId: null,
    createdAt: getTimestamp(server.clock),
    ...fields,
  });
}

it('merges unread decisions into one notification with the latest status', async () => {
  const { club, player, application } = await createTestApplication(server);

  for (const status of ['in_review', 'shortlisted', 'accepted'] as const) {
    await updateTestApplication(club, application.id, { status });
  }

  expect(await listTestNotifications(player)).toMatchObject([
    { status: 'accepted', eventCount: 3 },
  ]);
});

it('merges the unread edits of an opportunity', async () => {
  const { club, player, opportunity } = await createTestApplication(server);

  for (const startTime of ['09:15', '10:15', '11:15']) {
    const input = { ...OPPORTUNITY_INPUT, startTime };
    await requireSuccess(club.client.put(`/opportunities/${opportunity.id}`, input));
  }

  expect(await listTestNotifications(player)).toMatchObject([
    { type: 'opportunity_changed', eventCount: 3 },
  ]);
});

it('gives a merged notification a new ID', async () => {
  const { club, player, application } = await createTestApplication(server, {
    status: 'in_review',
  });
  const [original] = await listTestNotifications(player);

  await updateTestApplication(club, application.id, { status: 'accepted' });

  const notifications = await listTestNotifications(player);
  expect(notifications.map(({ id }) => id === original?.id)).toEqual([false]);
});

it('does not merge into a notification that has been read', async () => {
  const { club, player, application } = await createTestApplication(server, {
    status: 'in_review',
  });
  await player.client.post('/notifications/read');

  await updateTestApplication(club, application.id, { status: 'accepted' });

  expect(await listTestNotifications(player)).toMatchObject([
    { status: 'accepted', isRead: false, eventCount: 1 },
    { status: 'in_review', isRead: true },
  ]);
});

it('counts each of 10 concurrent events about the account', async () => {
  const user = await createTestUser(server, { role: 'scout' });

  await Promise.all(Array.from({ length: 10 }, () => notifyTestUser(user)));

  expect(await listTestNotifications(user)).toMatchObject([{ eventCount: 10 }]);
});

it('does not merge events that differ in subjectId', async () => {
  const user = await createTestUser(server, { role: 'scout' });

  await notifyTestUser(user, { subjectId: randomUUID() });
  await notifyTestUser(user, { subjectId: randomUUID() });

  expect(await listTestNotifications(user)).toHaveLength(2);
});

it('names the opportunity of an event that has no application', async () => {
  const { player, opportunity } = await createTestApplication(server);

  await notifyTestUser(player, { opportunityId: opportunity.id });

  expect(await listTestNotifications(player)).toMatchObject([
    { applicationId: null, opportunityId: opportunity.id, opportunityTitle: opportunity.title },
  ]);
});
