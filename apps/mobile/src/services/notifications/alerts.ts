import type { InboxNotification } from '@lucarne/contracts';

import type { LocalAlert } from '@/device/types/notifications';
import { i18n } from '@/i18n';
import type { AppThunk } from '@/store/AppThunk';

import { formatNotification } from './notificationText';

/** A poll that finds more shows one summary, so that a popular trial does not flood its club. */
const MAX_ALERTS_PER_POLL = 4;

function createAlert(notification: InboxNotification): LocalAlert {
  const { id, type, applicationId, connectionId, opportunityId, videoId } = notification;
  return {
    id,
    title:
      notification.opportunityTitle ??
      (connectionId ? i18n.t('navigation.tabs.Network') : 'Lucarne'),
    body: formatNotification(notification, i18n.t),
    data: {
      id,
      type,
      ...(applicationId ? { applicationId } : opportunityId && { opportunityId }),
      ...(connectionId && { connectionId }),
      ...(videoId && { videoId }),
    },
  };
}

function createAlerts(notifications: InboxNotification[]): LocalAlert[] {
  // Oldest first, which leaves the newest at the top of the system's list.
  if (notifications.length <= MAX_ALERTS_PER_POLL) return notifications.map(createAlert).reverse();
  const title = i18n.t('notifications.summary.title');
  return [{ id: 'summary', title, body: i18n.t('notifications.summary.message'), data: {} }];
}

/** `notifications` is sorted newest first. */
export function showAlerts(notifications: InboxNotification[]): AppThunk {
  return async (_dispatch, getState, { device }) => {
    const { preferences, session } = getState();
    if (!preferences.areNotificationsEnabled || session.account === null) return;
    if ((await device.notifications.getPermission()) !== 'granted') return;

    await device.notifications.configureChannel(i18n.t('notifications.channelName'));
    for (const alert of createAlerts(notifications)) await device.notifications.showAlert(alert);
  };
}

/** Dispatch it when the user starts to wait for an answer, so that the prompt has an obvious use. */
export function requestAlertPermission(): AppThunk {
  return async (_dispatch, getState, { device }) => {
    if (!getState().preferences.areNotificationsEnabled) return;
    // Android 13 and later report `denied` before the first prompt.
    const permission = await device.notifications.getPermission();
    if (permission === 'granted' || permission === 'blocked') return;

    await device.notifications.configureChannel(i18n.t('notifications.channelName'));
    await device.notifications.requestPermission();
  };
}
