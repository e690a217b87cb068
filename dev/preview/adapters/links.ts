import type { LinksAdapter } from '@/device/types/links';

import { browser } from './browser';
import { createElement, showSystemSheet } from './systemUi';

const initialUrl = window.location.href;

// A reload must not deliver the single-use authorization code again.
if (initialUrl.startsWith(browser.redirectUri)) {
  window.history.replaceState(null, '', '/');
}

export const links: LinksAdapter = {
  prefixes: [window.location.origin],
  getInitialUrl: () => Promise.resolve(initialUrl),
  // Opening a link loads the page again, so no URL arrives while the app runs.
  subscribe: () => () => undefined,

  openSystemSettings() {
    const textContent = 'Change the permissions in the site settings of this browser.';
    return showSystemSheet('System settings', [createElement('p', { textContent })]);
  },
};
