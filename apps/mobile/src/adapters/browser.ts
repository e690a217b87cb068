import { OAUTH_REDIRECT_URI } from '@lucarne/contracts';
import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';

import type { BrowserAdapter } from '@/device/types/browser';

export const browser: BrowserAdapter = {
  redirectUri: OAUTH_REDIRECT_URI,

  async openAuthSession(authorizeUrl) {
    // An ephemeral session shares no cookie with Safari, so iOS shows no consent alert before it.
    const result = await openAuthSessionAsync(authorizeUrl, OAUTH_REDIRECT_URI, {
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? result.url : null;
  },

  async openPage(url) {
    await openBrowserAsync(url);
  },
};
