import type { InboxNotification, UnreadSummary } from '@lucarne/contracts';

import { TAG_TYPES } from '@/services/http/api';
import type { AccountService } from '@/store/AccountService';
import type { AppThunk } from '@/store/AppThunk';
import { observeStore } from '@/store/observeStore';
import type { RootState } from '@/store/RootState';

import { showAlerts } from './alerts';
import { INBOX_TAG, notificationsApi, SINGLE_REQUEST } from './notificationsApi';
import { notificationsSeen, selectIsNewNotification } from './seenNotificationsSlice';
import { watchUnreadSummary } from './unreadSummaryWatcher';

const { getUnreadSummary, listUnreadNotifications } = notificationsApi.endpoints;

function getAffectedTags({ connectionId, opportunityId, videoId }: InboxNotification) {
  // An open thread fetches its new messages when its connection changes.
  if (connectionId !== null) return ['Connection'] as const;
  if (opportunityId !== null) return ['Application', 'Opportunity'] as const;
  if (videoId !== null) return ['OwnVideos', 'OwnProfile'] as const;
  // An event about the account is rare, and can change whom the user sees.
  return TAG_TYPES.filter((tag) => tag !== 'Notification');
}

/** Returns false when the new notifications could not be fetched. */
function handleUnreadSummary({ latestUnreadId }: UnreadSummary): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { saveState }) => {
    const { hasPolled, ids } = getState().seenNotifications;
    if (latestUnreadId === null) {
      if (!hasPolled) dispatch(notificationsSeen([]));
      return true;
    }
    if (ids.includes(latestUnreadId)) return true;

    const result = await dispatch(listUnreadNotifications.initiate(undefined, SINGLE_REQUEST));
    if (!result.isSuccess) return false;

    // No await separates the check from the record: of two concurrent polls, only one alerts.
    const newItems = result.data.items.filter((item) => selectIsNewNotification(getState(), item));
    dispatch(notificationsSeen(result.data.items));
    // What was unread before sign-in shows on the bell only.
    if (!hasPolled || newItems.length === 0) return true;

    dispatch(
      notificationsApi.util.invalidateTags([INBOX_TAG, ...newItems.flatMap(getAffectedTags)]),
    );
    await saveState();
    await dispatch(showAlerts(newItems)).catch((error: unknown) => {
      console.warn('Cannot show the alerts of new notifications', error);
    });
    return true;
  };
}

/** An open request does not survive a change of network. Null when offline or in the background. */
function selectForegroundNetwork({ api, connectivity }: RootState) {
  if (!api.config.focused || !connectivity.isOnline) return null;
  return connectivity.isCellular ? 'cellular' : 'wifi';
}

/** Watches the unread count. A new notification refreshes the data it concerns and alerts once. */
export const notificationService: AccountService = {
  start(store) {
    const subscription = store.dispatch(getUnreadSummary.initiate());
    const handleSummary = (summary: UnreadSummary) => store.dispatch(handleUnreadSummary(summary));
    let controller = new AbortController();
    const stopObserving = observeStore(store, selectForegroundNetwork, (network) => {
      controller.abort();
      controller = new AbortController();
      if (network !== null)
        void watchUnreadSummary(store.dispatch, handleSummary, controller.signal);
    });
    return () => {
      stopObserving();
      controller.abort();
      subscription.unsubscribe();
    };
  },

  async runInBackground(store) {
    const result = await store.dispatch(getUnreadSummary.initiate(undefined, SINGLE_REQUEST));
    if (result.isSuccess) await store.dispatch(handleUnreadSummary(result.data));
  },
};
