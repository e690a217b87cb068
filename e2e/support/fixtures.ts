import type { Language } from '@lucarne/contracts';
import type { TestIdentity, TestUser } from '@lucarne/server/testing/users';
import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

import { getPreviewRedirectUri } from '../../dev/server/preview-app';
import { createSignedInStorage } from './app-storage';
import { type Backend, startBackend } from './backend';
import { servePreview } from './preview';

const VIEWPORT_HEIGHTS = { 320: 568, 390: 844, 430: 932 };

export interface AppOptions {
  /** Omit it for a fresh install. */
  user?: TestUser | TestIdentity;
  /** The phone's language and appearance, which the app follows by default. */
  language?: Language;
  theme?: 'light' | 'dark';
  width?: keyof typeof VIEWPORT_HEIGHTS;
  height?: number;
  /** An IANA name. The default is the zone of the computer that runs the tests. */
  timeZone?: string;
  /** The path of a deep link, such as `/players/42`. */
  path?: string;
}

interface TestFixtures {
  /** Opens the app on a new phone. Call it once for each user of a test. */
  openApp: (options?: AppOptions) => Promise<Page>;
  /** This test's own empty server. Pass it to the helpers of apps/server/testing. */
  server: Backend;
}

function recordErrors(context: BrowserContext, errorMessages: string[]): void {
  context.on('weberror', (webError) => errorMessages.push(String(webError.error().stack)));
  context.on('console', (message) => {
    // Chromium logs every 4xx response and every offline request, which the app handles.
    const isRequestLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isRequestLog) errorMessages.push(message.text());
  });
}

export const test = base.extend<TestFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  server: async ({}, provide) => {
    const backend = await startBackend();
    await provide(backend);
    await backend.stop();
  },

  openApp: async ({ browser, server }, provide) => {
    const preview = await servePreview(server.config.publicUrl);
    server.config.oauthRedirectUris.push(getPreviewRedirectUri(preview.url));
    const contexts: BrowserContext[] = [];
    const errorMessages: string[] = [];

    await provide(
      async ({ user, language, theme, width = 390, height, timeZone, path = '/' } = {}) => {
        const localStorage = user ? await createSignedInStorage(server, user) : [];
        const context = await browser.newContext({
          baseURL: preview.url,
          locale: language ?? 'en',
          timezoneId: timeZone,
          colorScheme: theme ?? 'light',
          viewport: { width, height: height ?? VIEWPORT_HEIGHTS[width] },
          storageState: { cookies: [], origins: [{ origin: preview.url, localStorage }] },
        });
        contexts.push(context);
        recordErrors(context, errorMessages);

        const page = await context.newPage();
        await page.goto(path);
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    preview.close();
    expect(errorMessages, 'console errors and uncaught exceptions').toEqual([]);
  },
});

export { expect };
