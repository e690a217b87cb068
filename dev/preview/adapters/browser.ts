import type { BrowserAdapter } from '@/device/types/browser';

/** Sign-in leaves the page, so its callback arrives as the initial URL of a cold start. */
export const browser: BrowserAdapter = {
  redirectUri: `${window.location.origin}/auth/callback`,

  openAuthSession(authorizeUrl) {
    window.location.assign(authorizeUrl);
    // The page is shown again only when Back restores it from the back/forward cache.
    return new Promise((resolve) => {
      window.addEventListener('pageshow', () => resolve(null), { once: true });
    });
  },

  openPage(url) {
    window.open(url, '_blank', 'noopener');
    return Promise.resolve();
  },
};
