import { writeFile } from 'node:fs/promises';

import type { Video } from '@lucarne/contracts';
import type { FfmpegConfig } from '@lucarne/server/infrastructure/ffmpeg';
import { listAllItems } from '@lucarne/server/testing/pages';
import { createTestPlayer } from '@lucarne/server/testing/players';
import { downloadFile } from '@lucarne/server/testing/processed-videos';
import { createTestUser } from '@lucarne/server/testing/users';
import {
  addPortraitRotation,
  createVideoFile,
  writeLoopedVideo,
} from '@lucarne/server/testing/video-files';
import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { chooseFile, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { submitVideo, tapAtFraction } from './support/videos';

const MARKER = { x: 0.25, y: 0.7 };

/** A uniform grey picture, so that the brightest point of a thumbnail is its spotlight. */
async function writeMatch(config: FfmpegConfig, isPortrait: boolean): Promise<string> {
  const outputArguments = ['-vf', 'drawbox=color=gray:thickness=fill'];
  const scene = await createVideoFile(config, { durationSec: 2, outputArguments });
  const scenePath = test.info().outputPath('scene.mp4');
  const matchPath = test.info().outputPath('match.mp4');
  await writeFile(scenePath, isPortrait ? addPortraitRotation(scene) : scene);
  await writeLoopedVideo(config, scenePath, matchPath, 12 * 60);
  return matchPath;
}

async function openEditor(page: Page, matchPath: string): Promise<void> {
  await pressButton(page, 'Highlights');
  await pressButton(page, 'Add a highlight');
  await chooseFile(page, /^Cut moments from a match/, matchPath);
  await expect(page.getByRole('button', { name: 'Keep this moment' })).toBeEnabled();
}

async function keepMarkedMoment(page: Page, position: number): Promise<void> {
  await tapAtFraction(page.getByRole('slider', { name: 'Position in the video' }), {
    x: position,
    y: 0.5,
  });
  await pressButton(page, 'Keep this moment');
  await tapAtFraction(page.getByRole('button', { name: 'Mark yourself on the picture' }), MARKER);
  await expect(page.getByRole('button', { name: 'Remove the spotlight' })).toBeVisible();
}

async function trackTaps(page: Page): Promise<() => number> {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate(
    "addEventListener('pointerdown', ({ target }) => target.closest('[role=slider]') ?? countTap(), true)",
  );
  return () => tapCount;
}

test('a 12-minute match becomes a reel of three marked moments that a scout plays, in at most 20 taps', async ({
  server,
  openApp,
}) => {
  const player = await createTestPlayer(server);
  const page = await openApp({ user: player });
  const getTapCount = await trackTaps(page);
  await openEditor(page, await writeMatch(server.config, false));

  for (const position of [0.8, 0.1, 0.45]) await keepMarkedMoment(page, position);
  await pressButton(page, 'Next');
  await page.getByRole('textbox', { name: 'Title' }).click();
  await submitVideo(page, 'Derby');

  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  expect(getTapCount()).toBe(12);
  const scoutPage = await openApp({
    user: await createTestUser(server, { role: 'scout' }),
    path: `/players/${player.profile.id}`,
  });
  const thumbnail = scoutPage.getByRole('button', { name: 'Watch Derby' });
  await expect(thumbnail).toContainText(/0:27 · .*MB/);
  await thumbnail.click();
  await expect(scoutPage.locator('video')).not.toHaveJSProperty('currentTime', 0);
});

test('a moment marked on a portrait match before a restart gets its spotlight where the player tapped', async ({
  server,
  openApp,
}) => {
  const player = await createTestPlayer(server);
  const page = await openApp({ user: player });
  await openEditor(page, await writeMatch(server.config, true));
  await keepMarkedMoment(page, 0.5);

  await page.reload();
  await pressButton(page, /^Continue your draft/);
  await pressButton(page, 'Next');
  await submitVideo(page, 'Derby');

  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  const [video] = await listAllItems<Video>(player.client, '/videos');
  const levels = await sharp(await downloadFile(video?.thumbUrl ?? null))
    .resize(20, 20, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  expect(levels[MARKER.y * 20 * 20 + MARKER.x * 20]).toBeGreaterThan(100);
  expect(levels[0]).toBeLessThan(70);
});
