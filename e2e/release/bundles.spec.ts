import { writeFile } from 'node:fs/promises';

import { hashPassword } from '@lucarne/server/modules/auth/passwords';
import { openPage, submitForm } from '@lucarne/server/testing/hosted-pages';
import { createCredentials } from '@lucarne/server/testing/oauth';
import { createTestPlayer } from '@lucarne/server/testing/players';
import type { TestIdentity } from '@lucarne/server/testing/users';
import { createVideoFile } from '@lucarne/server/testing/video-files';
import { test as base, expect } from '../support/fixtures';
import { listDialogSteps } from '../tour/dialogs';
import { createTourRecords } from '../tour/records';
import {
  listScreenRoutes,
  type ScreenRoute,
  type Step,
  type TourScreenName,
  USER_TYPES,
} from '../tour/screens';
import { TRANSLATIONS } from '../tour/translations';
import {
  closeModals,
  fillTextField,
  hasNode,
  listModals,
  pressNode,
  waitForNode,
  waitForText,
  waitUntilAbsent,
} from './actions';
import { type Platform, PLATFORMS } from './bundles';
import { launchApp, type RunningApp } from './runtime';

const text = TRANSLATIONS.en;
const MATCH_DURATION_SEC = 20;
// mediabunny defines this global when it is evaluated.
const CUTTING_LIBRARY_SYMBOL = Symbol.for('mediabunny loaded');

const test = base.extend<{
  startApp: (platform: Platform, user?: TestIdentity) => Promise<RunningApp>;
}>({
  /** Launches a fresh install, and signs `user` in through the hosted page. */
  startApp: async ({ server }, provide, testInfo) => {
    let app: RunningApp | undefined;
    const galleryVideo = {
      filePath: testInfo.outputPath('match.mp4'),
      durationSec: MATCH_DURATION_SEC,
    };
    await writeFile(
      galleryVideo.filePath,
      await createVideoFile(server.config, { durationSec: MATCH_DURATION_SEC }),
    );

    await provide(async (platform, user) => {
      async function completeSignIn(authorizeUrl: string): Promise<string> {
        const { email, password } = createCredentials({ email: user?.email });
        const passwordHash = await hashPassword(password);
        await server.database
          .updateTable('identities')
          .set({ passwordHash })
          .where('email', '=', email)
          .execute();
        const redirect = await submitForm(await openPage(authorizeUrl), { email, password });
        return String(redirect.headers.get('location'));
      }

      const storageDirectory = testInfo.outputDir;
      app = await launchApp(server.config.publicUrl, {
        platform,
        storageDirectory,
        galleryVideo,
        completeSignIn,
      });
      if (user) {
        await pressNode(app, 'button', 'Sign in');
        await waitForNode(app, 'account' in user ? 'tab' : 'textbox', '');
      }
      return app;
    });

    app?.close();
    expect(app?.errorMessages, 'console errors and uncaught exceptions').toEqual([]);
  },
});

async function runSteps(app: RunningApp, steps: Step[] = []): Promise<void> {
  for (const step of steps) {
    if (typeof step === 'string' || step instanceof RegExp) await pressNode(app, 'button', step);
    else if ('role' in step) await pressNode(app, step.role, step.name);
    else await pressNode(app, 'button', step.videoButton);
  }
}

async function openScreen(app: RunningApp, { deepLink, tab, steps }: ScreenRoute): Promise<void> {
  const backName = /^(Back|Close)$/;
  if (deepLink) app.appGlobals.__rctDeviceEventEmitter.emit('url', { url: `lucarne:/${deepLink}` });
  if (tab) {
    while (hasNode(app, 'button', backName)) await pressNode(app, 'button', backName);
    await pressNode(app, 'tab', text.navigation.tabs[tab]);
  }
  await runSteps(app, steps);
  await waitForNode(app, 'heading', '');
  await waitUntilAbsent(app, 'progressbar', text.common.loading);
}

for (const platform of PLATFORMS) {
  for (const userType of USER_TYPES) {
    test(`${platform}: each ${userType} screen and dialog opens`, async ({ server, startApp }) => {
      const { users, shareToken } = await createTourRecords(server);
      const app = await startApp(platform, users[userType]);

      for (const [name, route] of Object.entries(listScreenRoutes(text, shareToken))) {
        if (route.userType !== userType) continue;
        await test.step(name, async () => {
          await openScreen(app, route);
          for (const steps of Object.values(listDialogSteps(text)[name as TourScreenName] ?? {})) {
            await runSteps(app, steps);
            await expect.poll(() => listModals(app).length).toBeGreaterThan(0);
            await waitUntilAbsent(app, 'progressbar', text.common.loading);
            await closeModals(app);
          }
        });
      }
    });
  }

  test(`${platform}: a marked moment is cut, uploaded and becomes ready`, async ({
    server,
    startApp,
  }) => {
    const player = await createTestPlayer(server);
    const app = await startApp(platform, player);

    await runSteps(app, ['Highlights', text.videos.manager.add, text.videos.manager.cut]);
    await runSteps(app, [text.moments.keep, text.moments.marker.add, text.moments.next]);
    await fillTextField(app, 'Title', 'Derby');
    await pressNode(app, 'button', /^Upload \(/);

    await waitForText(app, 'Ready');
    // Three seconds from the start of the match, and one for the marked frame.
    expect((await player.client.get('/videos')).body).toMatchObject({
      items: [{ title: 'Derby', durationSec: expect.closeTo(4, 0) }],
    });
  });

  test(`${platform}: the cutting library is evaluated only when the editor opens`, async ({
    server,
    startApp,
  }) => {
    const app = await startApp(platform, await createTestPlayer(server));
    await runSteps(app, ['Highlights', text.videos.manager.add]);
    expect(CUTTING_LIBRARY_SYMBOL in app.appGlobals).toBe(false);

    await runSteps(app, [text.videos.manager.cut, text.moments.keep]);

    expect(CUTTING_LIBRARY_SYMBOL in app.appGlobals).toBe(true);
  });
}
