import type { InboxNotification, UnreadSummary } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import {
  createTestApplication,
  submitTestApplication,
  updateTestApplication,
} from '../../../testing/applications';
import { listTestNotifications } from '../../../testing/notifications';
import { createTestOpportunity } from '../../../testing/opportunities';
import { listAllItems } from '../../../testing/pages';
import { RESTRICTIONS, restrictTestUser } from '../../../testing/restrictions';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import type { TestUser } from '../../../testing/users';
import { getTimestamp } from '../../infrastructure/clock';

const server = await setUpTestServer();

async function getUnreadSummary(user: TestUser): Promise<UnreadSummary> {
  return (await user.client.get<UnreadSummary>('/notifications/unread-count')).body;
}

/** The player has one unread notification for each of two applications. */
async function createTwoDecisions() {
  const { club, player, application } = await createTestApplication(server, { status: 'rejected' });
  const { id } = await submitTestApplication(player, (await createTestOpportunity(club)).id);
  await updateTestApplication(club, id, { status: 'accepted' });
  return { club, player, rejectedApplicationId: application.id };
}

describe('GET /notifications', () => {
  it('describes a decision to the player', async () => {
    const { club, player, opportunity, application } = await createTestApplication(server, {
      status: 'accepted',
    });

    expect(await listTestNotifications(player)).toMatchObject([
      {
        type: 'application_status_changed',
        status: 'accepted',
        senderName: club.profile.name,
        applicationId: application.id,
        opportunityId: opportunity.id,
        opportunityTitle: opportunity.title,
        isRead: false,
      },
    ]);
  });

  it('pages newest first', async () => {
    const { player } = await createTwoDecisions();

    const items = await listAllItems<InboxNotification>(player.client, '/notifications', {
      limit: 1,
    });

    expect(items.map((item) => item.status)).toEqual(['accepted', 'rejected']);
  });

  it('notifies the club of an application and of its withdrawal', async () => {
    const { club } = await createTestApplication(server, { status: 'withdrawn' });

    expect(await listTestNotifications(club)).toMatchObject([
      { type: 'application_withdrawn' },
      { type: 'application_submitted' },
    ]);
  });

  it('gives the current name of the sender', async () => {
    const { club, player } = await createTestApplication(server);

    await player.client.patch('/account', { displayName: 'Awa Ndiaye' });

    expect(await listTestNotifications(club)).toMatchObject([{ senderName: 'Awa Ndiaye' }]);
  });

  it.each(RESTRICTIONS)('omits the notifications from a %s club', async (restriction) => {
    const { club, player } = await createTestApplication(server, { status: 'accepted' });

    await restrictTestUser(server, club, restriction, player);

    expect(await listTestNotifications(player)).toEqual([]);
  });

  it.each(RESTRICTIONS)('omits the notifications from a %s applicant', async (restriction) => {
    const { club, player } = await createTestApplication(server);

    await restrictTestUser(server, player, restriction, club);

    expect(await listTestNotifications(club)).toEqual([]);
  });

  it('omits the notifications from a hidden player who withdrew', async () => {
    const { club } = await createTestApplication(server, {
      status: 'withdrawn',
      player: { visibility: 'hidden' },
    });

    expect(await listTestNotifications(club)).toEqual([]);
  });
});

describe('GET /notifications/unread-count', () => {
  it('gives the count and the ID of the latest unread notification', async () => {
    const { player } = await createTwoDecisions();
    const [latest] = await listTestNotifications(player);

    expect(await getUnreadSummary(player)).toEqual({ unreadCount: 2, latestUnreadId: latest?.id });
  });

  it('does not count what the list omits', async () => {
    const { club, player } = await createTwoDecisions();

    await restrictTestUser(server, club, 'blocked', player);

    expect(await getUnreadSummary(player)).toEqual({ unreadCount: 0, latestUnreadId: null });
  });

  it('stops counting at 100', async () => {
    const { player, application } = await createTestApplication(server);
    const rows = Array.from({ length: 101 }, () => ({
      userId: player.account.id,
      type: 'opportunity_changed' as const,
      applicationId: application.id,
      createdAt: getTimestamp(server.clock),
    }));
    await server.database.insertInto('notifications').values(rows).execute();

    expect((await getUnreadSummary(player)).unreadCount).toBe(100);
  });
});

describe('POST /notifications/read', () => {
  function listUnreadItems(user: TestUser) {
    return listAllItems(user.client, '/notifications', { isRead: false });
  }

  it('marks every notification when the body is empty', async () => {
    const { player } = await createTwoDecisions();

    const response = await player.client.post('/notifications/read');

    expect(response.body).toEqual({ unreadCount: 0, latestUnreadId: null });
  });

  it('marks only the notification that notificationId identifies', async () => {
    const { player } = await createTwoDecisions();
    const [acceptance] = await listTestNotifications(player);

    await player.client.post('/notifications/read', { notificationId: acceptance?.id });

    expect(await listUnreadItems(player)).toMatchObject([{ status: 'rejected' }]);
  });

  it('marks only the notifications of applicationId', async () => {
    const { player, rejectedApplicationId } = await createTwoDecisions();

    await player.client.post('/notifications/read', { applicationId: rejectedApplicationId });

    expect(await listUnreadItems(player)).toMatchObject([{ status: 'accepted' }]);
  });

  it('does not mark the notification of another user', async () => {
    const { club, player } = await createTwoDecisions();
    const { latestUnreadId } = await getUnreadSummary(player);

    await club.client.post('/notifications/read', { notificationId: latestUnreadId });

    expect(await listUnreadItems(player)).toHaveLength(2);
  });
});
