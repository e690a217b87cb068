import type { InboxNotification } from '@lucarne/contracts';
import times from 'lodash/times';

import { runBackgroundServices } from '@/root/serviceRunner';
import { applicationsApi } from '@/services/applications/applicationsApi';
import { api } from '@/services/http/api';
import { connectivityChanged } from '@/store/connectivitySlice';

import {
  createTestStore,
  restartTestStore,
  type TestContext,
  type TestStoreOptions,
} from '../../../testing/createTestStore';
import {
  createDeferredHandler,
  failWithNetworkError,
  type Handlers,
  type RecordedRequest,
} from '../../../testing/fakeServer';
import { createTestNotification } from '../../../testing/fixtures/application';
import { createTestPage } from '../../../testing/fixtures/page';
import { notificationService } from './notificationService';
import { MAX_RETRY_DELAY_MS } from './unreadSummaryWatcher';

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

/** A store that has polled an empty inbox, after which `items` arrived on the server. */
async function createPolledContext(items: InboxNotification[], options?: TestStoreOptions) {
  const context = await createTestStore({ ...options, handlers: createUnreadHandlers([]) });
  await pollInBackground(context);
  context.server.setHandlers(createUnreadHandlers(items));
  return { ...context, showAlert: context.device.notifications.showAlert };
}

it('alerts in the user’s language', async () => {
  const context = await createPolledContext([createTestNotification({ status: 'accepted' })], {
    preferences: { language: 'fr' },
  });

  await pollInBackground(context);

  expect(context.showAlert).toHaveBeenCalledWith(
    expect.objectContaining({ body: 'AS Confluence a accepté votre candidature' }),
  );
});

describe('in the foreground', () => {
  /** Starts the service on a server that answers a waiting request at `sendResponse`. */
  async function startWatching(items: InboxNotification[] = []) {
    const context = await createPolledContext(items);
    const { handler, sendResponse } = createDeferredHandler();
    const summary = { unreadCount: items.length, latestUnreadId: items[0]?.id ?? null };
    context.server.setHandlers({
      'GET /notifications/unread-count': ({ query }: RecordedRequest) =>
        query.has('timeoutSec') ? handler() : summary,
    });
    notificationService.start(context.store, context.device);
    await jest.advanceTimersByTimeAsync(100);
    const listQueries = () =>
      context.server
        .getRequests('GET /notifications/unread-count')
        .map(({ query }) => query.toString());
    return { ...context, sendResponse, listQueries };
  }

  it.each([
    [[], 'timeoutSec=55'],
    [[createTestNotification({ id: '7' })], 'timeoutSec=55&latestUnreadId=7'],
  ])('keeps one request open instead of polling (%#)', async (items, expectedQuery) => {
    const { listQueries } = await startWatching(items);

    await jest.advanceTimersByTimeAsync(50_000);

    expect(listQueries()).toEqual(['', '', expectedQuery]);
  });

  it('alerts when the open request is answered', async () => {
    const { server, sendResponse, showAlert } = await startWatching();
    server.setHandlers(createUnreadHandlers([createTestNotification({ id: '7' })]));

    sendResponse({ unreadCount: 1, latestUnreadId: '7' });
    await jest.advanceTimersByTimeAsync(100);

    expect(showAlert).toHaveBeenCalledTimes(1);
  });

  it('alerts for what arrived during an outage', async () => {
    const { server, sendResponse, showAlert } = await startWatching();
    server.setReachable(false);
    sendResponse({ unreadCount: 0, latestUnreadId: null });
    await jest.advanceTimersByTimeAsync(120_000);

    server.setHandlers(createUnreadHandlers([createTestNotification()]));
    server.setReachable(true);
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(showAlert).toHaveBeenCalledTimes(1);
  });

  it('does not flood a server that answers without waiting', async () => {
    const { sendResponse, listQueries } = await startWatching();

    sendResponse({ unreadCount: 0, latestUnreadId: null });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listQueries().length).toBeLessThan(20);
  });

  it('opens a new request when the phone changes network', async () => {
    const { store, listQueries } = await startWatching();

    store.dispatch(connectivityChanged({ isOnline: true, isCellular: true }));
    await jest.advanceTimersByTimeAsync(100);

    expect(listQueries().filter(Boolean)).toHaveLength(2);
  });

  it('sends no request once the app is in the background', async () => {
    const { store, sendResponse, listQueries } = await startWatching();
    const queriesBefore = listQueries();

    store.dispatch(api.internalActions.onFocusLost());
    sendResponse({ unreadCount: 0, latestUnreadId: null });
    await jest.advanceTimersByTimeAsync(60_000);

    expect(listQueries()).toEqual(queriesBefore);
  });
});

it('alerts once when the foreground and the background poll together', async () => {
  const context = await createPolledContext([createTestNotification()]);

  const stopService = notificationService.start(context.store, context.device);
  await pollInBackground(context);
  await jest.advanceTimersByTimeAsync(1000);
  stopService();

  expect(context.showAlert).toHaveBeenCalledTimes(1);
});

it('does not repeat an alert after a restart', async () => {
  const context = await createPolledContext([createTestNotification()]);
  await pollInBackground(context);

  await pollInBackground(await restartTestStore(context));

  expect(context.showAlert).toHaveBeenCalledTimes(1);
});

it('alerts after a restart for what arrived while the app was closed', async () => {
  const context = await createPolledContext([createTestNotification()]);

  await pollInBackground(await restartTestStore(context));

  expect(context.showAlert).toHaveBeenCalledTimes(1);
});

it('alerts at the next poll when the list request failed', async () => {
  const items = [createTestNotification()];
  const context = await createPolledContext(items);
  context.server.setHandlers({ 'GET /notifications': failWithNetworkError });
  await pollInBackground(context);

  context.server.setHandlers(createUnreadHandlers(items));
  await pollInBackground(context);

  expect(context.showAlert).toHaveBeenCalledTimes(1);
});

it('does not alert for an older notification that becomes the latest unread one', async () => {
  const context = await createPolledContext([
    createTestNotification({ id: 'newer', createdAt: '2026-03-02T10:00:00Z' }),
  ]);
  await pollInBackground(context);

  const olderItem = createTestNotification({ id: 'older', createdAt: '2026-03-01T10:00:00Z' });
  context.server.setHandlers(createUnreadHandlers([olderItem]));
  await pollInBackground(context);

  expect(context.showAlert).toHaveBeenCalledTimes(1);
});

it('does not alert for what was unread before sign-in', async () => {
  const context = await createTestStore({
    handlers: createUnreadHandlers([createTestNotification()]),
  });

  await pollInBackground(context);

  expect(context.device.notifications.showAlert).not.toHaveBeenCalled();
});

it('shows one summary for 20 new notifications', async () => {
  const context = await createPolledContext(
    times(20, (index) => createTestNotification({ id: `${index}` })),
  );

  await pollInBackground(context);

  expect(jest.mocked(context.showAlert).mock.calls).toMatchObject([[{ id: 'summary' }]]);
});

it('shows no alert when the preference is off', async () => {
  const context = await createPolledContext([createTestNotification()], {
    preferences: { areNotificationsEnabled: false },
  });

  await pollInBackground(context);

  expect(context.showAlert).not.toHaveBeenCalled();
});

it('refreshes the applications after a decision', async () => {
  const context = await createPolledContext([createTestNotification()]);
  context.server.setHandlers({ 'GET /applications': createTestPage([]) });
  await context.store.dispatch(applicationsApi.endpoints.listOwnApplications.initiate());

  await pollInBackground(context);

  expect(context.server.getRequests('GET /applications')).toHaveLength(2);
});
