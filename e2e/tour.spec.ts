import { createPasswordResetLink } from '@lucarne/server/modules/auth/password-reset.service';
import { createAuthorizeUrl } from '@lucarne/server/testing/oauth';
import { createTestShareToken } from '@lucarne/server/testing/players';
import type { Page } from '@playwright/test';

import { openTab } from './support/actions';
import { expect, test } from './support/fixtures';
import { saveScreenshot, SCREENSHOT_VARIANTS } from './support/screenshots';
import { findDefects } from './tour/defects';
import { createPlayerWithVideo, createTourRecords } from './tour/records';
import { listScreenRoutes, type ScreenRoute, USER_TYPES } from './tour/screens';
import { type Translation, TRANSLATIONS } from './tour/translations';

// axe-core skips the contrast of text that is scrolled out of view.
const VIEWPORT_HEIGHT = 1200;

async function openScreen(page: Page, text: Translation, route: ScreenRoute): Promise<void> {
  const backButton = page.getByRole('button', { name: text.common.actions.back, exact: true });
  if (route.deepLink) await page.goto(route.deepLink);
  if (route.tab) {
    while (await backButton.isVisible()) await backButton.click();
    await openTab(page, text.navigation.tabs[route.tab]);
  }
  for (const name of route.buttons ?? []) await page.getByRole('button', { name }).first().click();

  // A menu that is fading out has already lost its dialog role.
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: text.common.loading })).toHaveCount(0);
}

async function expectNoDefects(page: Page, name: string): Promise<void> {
  expect.soft(await findDefects(page), `${name} at ${page.viewportSize()?.width}`).toEqual([]);
  if (process.env.E2E_SCREENSHOTS) await saveScreenshot(page, name);
}

for (const userType of USER_TYPES) {
  test(`each ${userType} screen is accessible, translated and unclipped`, async ({
    server,
    openApp,
  }) => {
    const { users, shareToken } = await createTourRecords(server);

    for (const variant of SCREENSHOT_VARIANTS) {
      const text = TRANSLATIONS[variant.language];
      const page = await openApp({ user: users[userType], height: VIEWPORT_HEIGHT, ...variant });
      for (const [name, route] of Object.entries(listScreenRoutes(text, shareToken))) {
        if (route.userType !== userType) continue;
        await openScreen(page, text, route);
        await expectNoDefects(page, name);
      }
    }
  });
}

test('each hosted page is accessible, translated and unclipped', async ({ server, openApp }) => {
  // Without a mailer, the reset request page has no form.
  server.mailer = { sendEmail: () => Promise.resolve() };
  const { publicUrl } = server.config;
  const player = await createPlayerWithVideo(server);
  const urlsByName = {
    'sign-in': createAuthorizeUrl(server),
    'sign-up': createAuthorizeUrl(server, { prompt: 'create' }),
    'reset-request': `${publicUrl}/auth/forgot-password`,
    'reset-form': String(await createPasswordResetLink(server, player.email)),
    terms: `${publicUrl}/terms`,
    privacy: `${publicUrl}/privacy`,
    'child-safety': `${publicUrl}/child-safety`,
    'account-deletion': `${publicUrl}/account-deletion`,
    'share-page': `${publicUrl}/p/${await createTestShareToken(player.client)}`,
    'profile-unavailable': `${publicUrl}/p/unknown-token`,
  };

  for (const variant of SCREENSHOT_VARIANTS) {
    const page = await openApp({ ...variant, path: urlsByName.terms });
    for (const [name, url] of Object.entries(urlsByName)) {
      await page.goto(url);
      await expect(page.locator('html')).toHaveAttribute('lang', variant.language);
      await expectNoDefects(page, name);
    }
  }
});
