import type { InboxNotification, UnreadSummary } from '@lucarne/contracts';

import { TAG_TYPES } from '@/services/http/api';
import type { AccountService } from '@/store/AccountService';
import type { AppThunk } from '@/store/AppThunk';
import { observeStore } from '@/store/observeStore';

import { showAlerts } from './alerts';
import { INBOX_TAG, notificationsApi, selectUnreadSummaryQuery } from './notificationsApi';
import { notificationsSeen, selectIsNewNotification } from './seenNotificationsSlice';

export const NOTIFICATION_POLL_INTERVAL_MS = 30_000;

const SINGLE_REQUEST = { subscribe: false, forceRefetch: true };
const { getUnreadSummary, listUnreadNotifications } = notificationsApi.endpoints;

function getAffectedTags({ connectionId, opportunityId, videoId }: InboxNotification) {
  // An open thread fetches its new messages when its connection changes.
  if (connectionId !== null) return ['Connection'] as const;
  if (opportunityId !== null) return ['Application', 'Opportunity'] as const;
  if (videoId !== null) return ['OwnVideos', 'OwnProfile'] as const;
  // An event about the account is rare, and can change whom the user sees.
  return TAG_TYPES.filter((tag) => tag !== 'Notification');
}

function handleUnreadSummary({ latestUnreadId }: UnreadSummary): AppThunk {
  return async (dispatch, getState, { saveState }) => {
    const { hasPolled, ids } = getState().seenNotifications;
    if (latestUnreadId === null) {
      if (!hasPolled) dispatch(notificationsSeen([]));
      return;
    }
    if (ids.includes(latestUnreadId)) return;

    // After a failure `latestUnreadId` is still unseen, so the next poll retries.
    const result = await dispatch(listUnreadNotifications.initiate(undefined, SINGLE_REQUEST));
    if (!result.isSuccess) return;

    // No await separates the check from the record: of two concurrent polls, only one alerts.
    const newItems = result.data.items.filter((item) => selectIsNewNotification(getState(), item));
    dispatch(notificationsSeen(result.data.items));
    // What was unread before sign-in shows on the bell only.
    if (!hasPolled || newItems.length === 0) return;

    dispatch(
      notificationsApi.util.invalidateTags([INBOX_TAG, ...newItems.flatMap(getAffectedTags)]),
    );
    await saveState();
    await dispatch(showAlerts(newItems));
  };
}

/** Polls the unread count. A new notification refreshes the data it concerns and alerts once. */
export const notificationService: AccountService = {
  start(store) {
    const subscription = store.dispatch(
      getUnreadSummary.initiate(undefined, {
        subscriptionOptions: {
          pollingInterval: NOTIFICATION_POLL_INTERVAL_MS,
          skipPollingIfUnfocused: true,
          refetchOnFocus: true,
        },
      }),
    );
    const stopObserving = observeStore(
      store,
      (state) => selectUnreadSummaryQuery(state).fulfilledTimeStamp,
      () => {
        const query = selectUnreadSummaryQuery(store.getState());
        if (!query.isSuccess) return;
        store.dispatch(handleUnreadSummary(query.data)).catch((error: unknown) => {
          console.warn('Cannot show the alerts of new notifications', error);
        });
      },
    );
    return () => {
      stopObserving();
      subscription.unsubscribe();
    };
  },

  async runInBackground(store) {
    const result = await store.dispatch(getUnreadSummary.initiate(undefined, SINGLE_REQUEST));
    if (result.isSuccess) await store.dispatch(handleUnreadSummary(result.data));
  },
};
