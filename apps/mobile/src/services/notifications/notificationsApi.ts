import type {
  InboxNotification,
  MarkNotificationsReadInput,
  Page,
  UnreadSummary,
} from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor, getPagedItems } from '@/services/http/pagedQuery';

type ReadFilter = Partial<MarkNotificationsReadInput>;

export const INBOX_TAG = { type: 'Notification', id: 'inbox' } as const;

function matchesReadFilter(notification: InboxNotification, filter: ReadFilter): boolean {
  return (
    (!filter.notificationId || filter.notificationId === notification.id) &&
    (!filter.applicationId || filter.applicationId === notification.applicationId) &&
    (!filter.connectionId || filter.connectionId === notification.connectionId)
  );
}

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery<Page<InboxNotification>, void, Cursor>({
      ...createPagedQuery(() => ({ url: '/notifications' })),
      providesTags: [INBOX_TAG],
    }),
    listUnreadNotifications: build.query<Page<InboxNotification>, void>({
      query: () => ({ url: '/notifications', params: { isRead: false } }),
      providesTags: ['Notification'],
    }),
    getUnreadSummary: build.query<UnreadSummary, void>({
      query: () => ({ url: '/notifications/unread-count' }),
      providesTags: ['Notification'],
    }),
    /** An empty filter marks every notification. */
    markNotificationsRead: build.mutation<UnreadSummary, ReadFilter>({
      query: (body) => ({ url: '/notifications/read', method: 'POST', body }),
      // A connection's `hasUnreadMessages` derives from its notifications.
      invalidatesTags: (summary, _error, { connectionId }) =>
        summary && connectionId ? ['Connection'] : [],
      async onQueryStarted(filter, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result === null) return;
        dispatch(
          notificationsApi.util.updateQueryData('getUnreadSummary', undefined, () => result.data),
        );
        dispatch(
          notificationsApi.util.updateQueryData('listNotifications', undefined, (data) => {
            for (const item of getPagedItems(data)) item.isRead ||= matchesReadFilter(item, filter);
          }),
        );
      },
    }),
  }),
});

export const { useListNotificationsInfiniteQuery, useMarkNotificationsReadMutation } =
  notificationsApi;

export const selectUnreadSummaryQuery = notificationsApi.endpoints.getUnreadSummary.select();
