import type { InboxNotification } from '@lucarne/contracts';
import times from 'lodash/times';

import {
  createTestStore,
  restartTestStore,
  type TestContext,
  type TestStoreOptions,
} from '../../../testing/createTestStore';
import { failWithNetworkError, type Handlers } from '../../../testing/fakeServer';
import { createTestNotification } from '../../../testing/fixtures/application';
import { createTestPage } from '../../../testing/fixtures/page';
import { applicationsApi } from '../applicationsApi';
import { runBackgroundServices } from '../serviceRunner';
import { requestAlertPermission } from './alerts';
import { NOTIFICATION_POLL_INTERVAL_MS, notificationService } from './notificationService';

function createUnreadHandlers(items: InboxNotification[]): Handlers {
  return {
    'GET /notifications': createTestPage(items),
    'GET /notifications/unread-count': {
      unreadCount: items.length,
      latestUnreadId: items[0]?.id ?? null,
    },
  };
}

function pollInBackground({ store, device }: TestContext): Promise<void> {
  return runBackgroundServices(store, device, [notificationService]);
}

/** A phone that has polled an empty inbox, after which `items` arrived on the server. */
async function setUpPhone(items: InboxNotification[], options?: TestStoreOptions) {
  const context = await createTestStore({ ...options, handlers: createUnreadHandlers([]) });
  await pollInBackground(context);
  context.server.setHandlers(createUnreadHandlers(items));
  return { ...context, showAlert: context.device.notifications.showAlert };
}

it('alerts in the user’s language', async () => {
  const phone = await setUpPhone([createTestNotification({ status: 'accepted' })], {
    preferences: { language: 'fr' },
  });

  await pollInBackground(phone);

  expect(phone.showAlert).toHaveBeenCalledWith(
    expect.objectContaining({ body: 'AS Confluence a accepté votre candidature' }),
  );
});

it('alerts at the next foreground poll', async () => {
  const phone = await setUpPhone([]);
  const stopService = notificationService.start(phone.store, phone.device);
  await jest.advanceTimersByTimeAsync(1000);

  phone.server.setHandlers(createUnreadHandlers([createTestNotification()]));
  await jest.advanceTimersByTimeAsync(NOTIFICATION_POLL_INTERVAL_MS);
  stopService();

  expect(phone.showAlert).toHaveBeenCalledTimes(1);
});

it('alerts once when the foreground and the background poll together', async () => {
  const phone = await setUpPhone([createTestNotification()]);

  const stopService = notificationService.start(phone.store, phone.device);
  await pollInBackground(phone);
  await jest.advanceTimersByTimeAsync(NOTIFICATION_POLL_INTERVAL_MS);
  stopService();

  expect(phone.showAlert).toHaveBeenCalledTimes(1);
});

it('does not repeat an alert after a restart', async () => {
  const phone = await setUpPhone([createTestNotification()]);
  await pollInBackground(phone);

  await pollInBackground(await restartTestStore(phone));

  expect(phone.showAlert).toHaveBeenCalledTimes(1);
});

it('alerts after a restart for what arrived while the app was closed', async () => {
  const phone = await setUpPhone([createTestNotification()]);

  await pollInBackground(await restartTestStore(phone));

  expect(phone.showAlert).toHaveBeenCalledTimes(1);
});

it('alerts at the next poll when the list request failed', async () => {
  const items = [createTestNotification()];
  const phone = await setUpPhone(items);
  phone.server.setHandlers({ 'GET /notifications': failWithNetworkError });
  await pollInBackground(phone);

  phone.server.setHandlers(createUnreadHandlers(items));
  await pollInBackground(phone);

  expect(phone.showAlert).toHaveBeenCalledTimes(1);
});

it('does not alert for an older notification that becomes the latest unread one', async () => {
  const phone = await setUpPhone([
    createTestNotification({ id: 'newer', createdAt: '2026-03-02T10:00:00Z' }),
  ]);
  await pollInBackground(phone);

  const olderItem = createTestNotification({ id: 'older', createdAt: '2026-03-01T10:00:00Z' });
  phone.server.setHandlers(createUnreadHandlers([olderItem]));
  await pollInBackground(phone);

  expect(phone.showAlert).toHaveBeenCalledTimes(1);
});

it('does not alert for what was unread before sign-in', async () => {
  const context = await createTestStore({
    handlers: createUnreadHandlers([createTestNotification()]),
  });

  await pollInBackground(context);

  expect(context.device.notifications.showAlert).not.toHaveBeenCalled();
});

it('shows one summary for 20 new notifications', async () => {
  const phone = await setUpPhone(times(20, (index) => createTestNotification({ id: `${index}` })));

  await pollInBackground(phone);

  expect(jest.mocked(phone.showAlert).mock.calls).toMatchObject([[{ id: 'summary' }]]);
});

it('shows no alert when the preference is off', async () => {
  const phone = await setUpPhone([createTestNotification()], {
    preferences: { areNotificationsEnabled: false },
  });

  await pollInBackground(phone);

  expect(phone.showAlert).not.toHaveBeenCalled();
});

it('refreshes the applications after a decision', async () => {
  const phone = await setUpPhone([createTestNotification()]);
  phone.server.setHandlers({ 'GET /applications': createTestPage([]) });
  await phone.store.dispatch(applicationsApi.endpoints.listOwnApplications.initiate());

  await pollInBackground(phone);

  expect(phone.server.getRequests('GET /applications')).toHaveLength(2);
});

it.each([
  ['undetermined', 1],
  ['denied', 1],
  ['blocked', 0],
  ['granted', 0],
] as const)('when the permission is %s, prompts %i times', async (permission, expectedCount) => {
  const { store, device } = await createTestStore();
  jest.mocked(device.notifications.getPermission).mockResolvedValue(permission);

  await store.dispatch(requestAlertPermission());

  expect(device.notifications.requestPermission).toHaveBeenCalledTimes(expectedCount);
});
