import { Linking } from 'react-native';

import type { LinksAdapter } from '@/device/types/links';

export const links: LinksAdapter = {
  prefixes: ['lucarne://'],
  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  openSystemSettings: () => Linking.openSettings(),
};
