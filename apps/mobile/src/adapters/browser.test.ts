import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import appConfig from '../../app.config';
import { browser } from './browser';

const AUTHORIZE_URL = 'https://lucarne.example/auth/authorize';

jest.mock('expo-web-browser');

it('returns the callback URL of a completed sign-in', async () => {
  const url = 'lucarne://auth/callback?code=abc&state=xyz';
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url });

  expect(await browser.openAuthSession(AUTHORIZE_URL)).toBe(url);
});

it.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])(
  'returns null for the result %s',
  async (type) => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

    expect(await browser.openAuthSession(AUTHORIZE_URL)).toBeNull();
  },
);

it('redirects to the scheme that the app registers', () => {
  expect(browser.redirectUri).toBe(`${String(appConfig.scheme)}://auth/callback`);
});
