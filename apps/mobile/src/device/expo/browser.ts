import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

import { APP_URL_PREFIX } from '../appScheme';
import type { BrowserAdapter } from '../types/browser';

const REDIRECT_URI = `${APP_URL_PREFIX}auth/callback`;

export const browser: BrowserAdapter = {
  redirectUri: REDIRECT_URI,

  async openAuthSession(authorizeUrl) {
    // An ephemeral session shares no cookie with Safari, so iOS shows no consent alert before it.
    const result = await openAuthSessionAsync(authorizeUrl, REDIRECT_URI, {
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? result.url : null;
  },

  async openPage(url) {
    await openBrowserAsync(url);
  },
};
