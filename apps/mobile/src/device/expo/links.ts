import { Linking } from 'react-native';

import { APP_URL_PREFIX } from '../appScheme';
import type { LinksAdapter } from '../types/links';

export const links: LinksAdapter = {
  prefixes: [APP_URL_PREFIX],
  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  openSystemSettings: () => Linking.openSettings(),
};
