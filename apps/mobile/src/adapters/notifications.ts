import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { NotificationsAdapter } from '@/device/types/notifications';

import { convertPermission } from './permissions';

const CHANNEL_ID = 'activity';
const alertDataSchema = z.record(z.string(), z.string());

// Without a handler, alerts are dropped while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

export const notifications: NotificationsAdapter = {
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
  requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),

  async configureChannel(channelName) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async showAlert({ id, title, body, data }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      // A trigger with only a channel fires at once, on iOS too.
      trigger: { channelId: CHANNEL_ID },
    });
  },

  subscribeToTaps(listener) {
    function deliverTap({ notification }: Notifications.NotificationResponse) {
      // The library keeps the last tap, which the next subscriber would receive again.
      Notifications.clearLastNotificationResponse();
      const result = alertDataSchema.safeParse(notification.request.content.data);
      if (result.success) listener(result.data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) deliverTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
    return () => subscription.remove();
  },

  dismissAllAlerts: () => Notifications.dismissAllNotificationsAsync(),
};
