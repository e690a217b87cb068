import type { InboxNotification } from '@lucarne/contracts';
import { useCallback } from 'react';

import { useAccount } from '@/context/AccountContext';
import type { AlertData } from '@/device/types/notifications';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { notificationsApi } from '@/services/notifications/notificationsApi';
import { useAppDispatch } from '@/store/hooks';

import { NOTIFICATION_VIEWS, type NotificationView } from './notificationViews';

const { markNotificationsRead } = notificationsApi.endpoints;

// The `type` of a tapped alert is any string, and the summary alert has none.
const VIEWS_BY_TYPE: Record<string, NotificationView> = NOTIFICATION_VIEWS;

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { role } = useAccount();

  return useCallback(
    (notification: InboxNotification | AlertData) => {
      const { id, type = '', applicationId, connectionId, opportunityId, videoId } = notification;
      if (id) void dispatch(markNotificationsRead.initiate({ notificationId: id }));

      const openScreen = VIEWS_BY_TYPE[type]?.openScreen;
      if (openScreen) {
        openScreen(navigation);
      } else if (applicationId) {
        navigation.push(role === 'club' ? 'ApplicantDetail' : 'ApplicationDetail', {
          applicationId,
        });
      } else if (connectionId) {
        navigation.push('MessageThread', { connectionId });
      } else if (opportunityId) {
        navigation.push(role === 'club' ? 'OpportunityApplicants' : 'OpportunityDetail', {
          opportunityId,
        });
      } else if (videoId) {
        navigation.push('VideoManager');
      } else {
        navigation.navigate('Notifications');
      }
    },
    [dispatch, navigation, role],
  );
}
