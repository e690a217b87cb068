import {
  createPageSchema,
  type InboxNotification,
  type MarkNotificationsReadInput,
  MAX_UNREAD_TIMEOUT_SEC,
  notificationSchema,
  type Page,
  type UnreadSummary,
  unreadSummarySchema,
} from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { REQUEST_TIMEOUT_MS } from '@/services/http/httpClient';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';
import { storeRecent } from '@/services/offline/cachePolicy';
import {
  createResponseHandler,
  setCachedResponse,
  updateCachedRows,
} from '@/services/offline/cacheUpdates';
import type { AppThunk } from '@/store/AppThunk';

type ReadFilter = Partial<MarkNotificationsReadInput>;

export const INBOX_TAG = { type: 'Notification', id: 'inbox' } as const;
export const SINGLE_REQUEST = { subscribe: false, forceRefetch: true };

function matchesReadFilter(notification: InboxNotification, filter: ReadFilter): boolean {
  return (
    (!filter.notificationId || filter.notificationId === notification.id) &&
    (!filter.applicationId || filter.applicationId === notification.applicationId) &&
    (!filter.connectionId || filter.connectionId === notification.connectionId)
  );
}

function cacheUnreadSummary(summary: UnreadSummary): AppThunk<void> {
  return setCachedResponse(notificationsApi.endpoints.getUnreadSummary, undefined, summary);
}

function cacheReadMarks(summary: UnreadSummary, filter: ReadFilter): AppThunk<void> {
  const { listNotifications } = notificationsApi.endpoints;
  return (dispatch) => {
    dispatch(cacheUnreadSummary(summary));
    dispatch(
      updateCachedRows(listNotifications, (rows) =>
        rows.map((row) => (matchesReadFilter(row, filter) ? { ...row, isRead: true } : row)),
      ),
    );
  };
}

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery<Page<InboxNotification>, void, Cursor>({
      ...createPagedQuery(() => ({ url: '/notifications' })),
      extraOptions: storeRecent(createPageSchema(notificationSchema)),
      providesTags: [INBOX_TAG],
    }),
    listUnreadNotifications: build.query<Page<InboxNotification>, void>({
      query: () => ({ url: '/notifications', params: { isRead: false } }),
      providesTags: ['Notification'],
    }),
    getUnreadSummary: build.query<UnreadSummary, void>({
      query: () => ({ url: '/notifications/unread-count' }),
      extraOptions: storeRecent(unreadSummarySchema),
      providesTags: ['Notification'],
    }),
    /** Updates `getUnreadSummary` as soon as the server's `latestUnreadId` differs from the argument. */
    waitForUnreadChange: build.mutation<UnreadSummary, string | null>({
      query: (latestUnreadId) => ({
        url: '/notifications/unread-count',
        params: { timeoutSec: MAX_UNREAD_TIMEOUT_SEC, latestUnreadId },
        timeoutMs: MAX_UNREAD_TIMEOUT_SEC * 1000 + REQUEST_TIMEOUT_MS,
      }),
      onQueryStarted: createResponseHandler(cacheUnreadSummary),
    }),
    /** An empty filter marks every notification. */
    markNotificationsRead: build.mutation<UnreadSummary, ReadFilter>({
      query: (body) => ({ url: '/notifications/read', method: 'POST', body }),
      // A connection's `hasUnreadMessages` derives from its notifications.
      invalidatesTags: (summary, _error, { connectionId }) =>
        summary && connectionId ? ['Connection'] : [],
      onQueryStarted: createResponseHandler(cacheReadMarks),
    }),
  }),
});

export const { useListNotificationsInfiniteQuery, useMarkNotificationsReadMutation } =
  notificationsApi;

export const selectUnreadSummaryQuery = notificationsApi.endpoints.getUnreadSummary.select();
