import type { AlertData, NotificationsAdapter } from '@/device/types/notifications';

import { queryPermission } from './permissions';
import { showSystemBanner } from './systemUi';

const tapListeners = new Set<(data: AlertData) => void>();
const bannersById = new Map<string, HTMLElement>();

/** The permission is the browser's, but alerts are drawn in the page, where a test can tap them. */
export const notifications: NotificationsAdapter = {
  getPermission: () => queryPermission('notifications'),

  async requestPermission() {
    await Notification.requestPermission();
    return queryPermission('notifications');
  },

  configureChannel: () => Promise.resolve(),

  async showAlert({ id, title, body, data }) {
    if ((await queryPermission('notifications')) !== 'granted') return;
    const handleTap = () => tapListeners.forEach((listener) => listener(data));
    bannersById.get(id)?.remove();
    bannersById.set(id, showSystemBanner(title, body, handleTap));
  },

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => void tapListeners.delete(listener);
  },

  dismissAllAlerts() {
    bannersById.forEach((banner) => banner.remove());
    bannersById.clear();
    return Promise.resolve();
  },
};
