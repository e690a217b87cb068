import { createPasswordResetLink } from '@lucarne/server/modules/auth/password-reset.service';
import { createOperatorLink } from '@lucarne/server/modules/moderation/operator-sessions';
import { createAuthorizeUrl } from '@lucarne/server/testing/oauth';
import { postReport } from '@lucarne/server/testing/reports';
import { requireSuccess } from '@lucarne/server/testing/test-client';
import { requestTestVerification } from '@lucarne/server/testing/verification';
import type { Page } from '@playwright/test';

import { createDemoClip } from '../dev/demo/clip';
import { chooseFile, openTab } from './support/actions';
import type { Backend } from './support/backend';
import { expect, test } from './support/fixtures';
import { saveScreenshot, SCREENSHOT_VARIANTS } from './support/screenshots';
import { findDefects } from './tour/defects';
import { listDialogSteps } from './tour/dialogs';
import { createTourRecords } from './tour/records';
import {
  listScreenRoutes,
  type ScreenRoute,
  type Step,
  type TourScreenName,
  USER_TYPES,
} from './tour/screens';
import { type Translation, TRANSLATIONS } from './tour/translations';

// axe-core skips the contrast of text that is scrolled out of view.
const VIEWPORT_HEIGHT = 1200;

async function runSteps(page: Page, server: Backend, steps: Step[] = []): Promise<void> {
  for (const step of steps) {
    if (typeof step === 'string' || step instanceof RegExp) {
      await page.getByRole('button', { name: step }).first().click();
    } else if ('role' in step) {
      await page.getByRole(step.role, { name: step.name }).click();
    } else {
      const buffer = await createDemoClip(server.config);
      await chooseFile(page, new RegExp(step.videoButton), {
        name: 'match.mp4',
        mimeType: 'video/mp4',
        buffer,
      });
    }
  }
}

async function waitUntilLoaded(page: Page, text: Translation): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: text.common.loading })).toHaveCount(0);
}

async function openScreen(
  page: Page,
  server: Backend,
  text: Translation,
  route: ScreenRoute,
): Promise<void> {
  const { back, close } = text.common.actions;
  const backButton = page.getByRole('button', { name: new RegExp(`^(${back}|${close})$`) });
  if (route.deepLink) await page.goto(route.deepLink);
  if (route.tab) {
    while (await backButton.isVisible()) await backButton.click();
    await openTab(page, text.navigation.tabs[route.tab]);
  }
  await runSteps(page, server, route.steps);
  // A menu that is fading out has already lost its dialog role.
  await expect(page.locator('[aria-modal]')).toHaveCount(0);
  await waitUntilLoaded(page, text);
}

async function openDialog(
  page: Page,
  server: Backend,
  text: Translation,
  steps: Step[],
): Promise<void> {
  await runSteps(page, server, steps);
  // A dialog gets its role once it has faded in.
  await expect(page.locator('[aria-modal]').last()).toHaveRole('dialog');
  await waitUntilLoaded(page, text);
}

async function closeDialogs(page: Page): Promise<void> {
  const modals = page.locator('[aria-modal]');
  for (let modalCount = await modals.count(); modalCount > 0; modalCount--) {
    await expect(modals.last()).toHaveRole('dialog');
    await page.keyboard.press('Escape');
    await expect(modals).toHaveCount(modalCount - 1);
  }
}

async function expectNoDefects(page: Page, name: string): Promise<void> {
  expect.soft(await findDefects(page), `${name} at ${page.viewportSize()?.width}`).toEqual([]);
  if (process.env.E2E_SCREENSHOTS) await saveScreenshot(page, name);
}

for (const variant of SCREENSHOT_VARIANTS) {
  for (const userType of USER_TYPES) {
    test(`each ${userType} screen and dialog is accessible, translated and unclipped at ${variant.width}`, async ({
      server,
      openApp,
    }) => {
      test.slow();
      const { users, shareToken } = await createTourRecords(server);
      const text = TRANSLATIONS[variant.language];
      const page = await openApp({ user: users[userType], height: VIEWPORT_HEIGHT, ...variant });

      for (const [name, route] of Object.entries(listScreenRoutes(text, shareToken))) {
        if (route.userType !== userType) continue;
        await openScreen(page, server, text, route);
        await expectNoDefects(page, name);

        for (const [dialogName, steps] of Object.entries(
          listDialogSteps(text)[name as TourScreenName] ?? {},
        )) {
          await openDialog(page, server, text, steps);
          await expectNoDefects(page, `${name}.${dialogName}`);
          await closeDialogs(page);
        }
      }
    });
  }
}

test('each hosted page is accessible, translated and unclipped', async ({ server, openApp }) => {
  // Without a mailer, the reset request page has no form.
  server.mailer = { sendEmail: () => Promise.resolve() };
  const { publicUrl } = server.config;
  const { users, shareToken, trial, acceptedApplication } = await createTourRecords(server);
  const { player, scout } = users;
  const report = await requireSuccess(postReport(player, 'user', scout.account.id));
  await requestTestVerification(server, scout);
  const urlsByName = {
    'sign-in': createAuthorizeUrl(server),
    'sign-up': createAuthorizeUrl(server, { prompt: 'create' }),
    'reset-request': `${publicUrl}/auth/forgot-password`,
    'reset-form': String(await createPasswordResetLink(server, player.email)),
    terms: `${publicUrl}/terms`,
    privacy: `${publicUrl}/privacy`,
    'child-safety': `${publicUrl}/child-safety`,
    'account-deletion': `${publicUrl}/account-deletion`,
    'share-page': `${publicUrl}/p/${shareToken}`,
    'opportunity-page': String(trial.shareUrl),
    'pass-page': String(acceptedApplication.trialPassUrl),
    'change-password': `${publicUrl}/auth/change-password`,
    'change-email': `${publicUrl}/auth/change-email`,
    'operator-reports': `${publicUrl}/operator`,
    'operator-report': `${publicUrl}/operator/reports/${report.id}`,
    'operator-verifications': `${publicUrl}/operator/verifications`,
    'operator-account': `${publicUrl}/operator/accounts/${scout.account.id}`,
    'operator-log': `${publicUrl}/operator/log`,
    'profile-unavailable': `${publicUrl}/p/unknown-token`,
  };

  for (const variant of SCREENSHOT_VARIANTS) {
    const page = await openApp({ ...variant, path: await createOperatorLink(server, 'Nadia') });
    await page.getByRole('button').click();
    await page.waitForURL(/operator\?/);
    for (const [name, url] of Object.entries(urlsByName)) {
      await page.goto(url);
      await expect(page.locator('html')).toHaveAttribute('lang', variant.language);
      await expectNoDefects(page, name);
    }
  }
});
