import type { InboxNotification } from '@lucarne/contracts';
import { useCallback } from 'react';

import { useAccount } from '@/context/AccountContext';
import type { AlertData } from '@/device/types/notifications';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { notificationsApi } from '@/services/notifications/notificationsApi';
import { useAppDispatch } from '@/store/hooks';

const { markNotificationsRead } = notificationsApi.endpoints;

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { role } = useAccount();

  return useCallback(
    ({ id, type, applicationId, connectionId }: InboxNotification | AlertData) => {
      if (id) void dispatch(markNotificationsRead.initiate({ notificationId: id }));

      if (applicationId) {
        navigation.push(role === 'club' ? 'ApplicantDetail' : 'ApplicationDetail', {
          applicationId,
        });
      } else if (type === 'connection_requested') {
        navigation.push('Network', { tab: 'incoming' });
      } else if (connectionId) {
        navigation.push('MessageThread', { connectionId });
      } else {
        navigation.navigate('Notifications');
      }
    },
    [dispatch, navigation, role],
  );
}
