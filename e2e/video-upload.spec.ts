import { createTestPlayer } from '@lucarne/server/testing/players';
import { createVideoFile, type VideoFileOptions } from '@lucarne/server/testing/video-files';
import type { Page, Request } from '@playwright/test';

import { goOffline, goOnline, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { pickVideo, submitVideo } from './support/videos';

const CHUNK_BYTES = 4 * 1024 * 1024;

// Filler data pads a low-resolution clip to 13 MB, so it has four chunks and encodes quickly.
const TWO_MINUTE_CLIP: VideoFileOptions = {
  durationSec: 120,
  frameRate: 5,
  hasAudio: false,
  outputArguments: ['-x264-params', 'bitrate=900:vbv-maxrate=900:vbv-bufsize=900:filler=1'],
};

function parseRange(request: Request) {
  const [first = 0, last = -1] = request.headers()['content-range']?.match(/\d+/g) ?? [];
  return { offset: Number(first), lengthBytes: Number(last) - Number(first) + 1 };
}

/** The count is an upper bound: an interrupted request counts for its whole range. */
function trackSentBytes(page: Page): () => number {
  let sentBytes = 0;
  page.on('request', (request) => (sentBytes += parseRange(request).lengthBytes));
  return () => sentBytes;
}

/**
 * Starts an upload that slows down from its second chunk, and resolves once part of that chunk has
 * been sent. Returns the function that restores the full speed.
 */
async function startThrottledUpload(page: Page, file: Buffer): Promise<() => Promise<void>> {
  const cdpSession = await page.context().newCDPSession(page);
  await page.route('**/uploads/*', async (route) => {
    if (parseRange(route.request()).offset === CHUNK_BYTES) {
      await cdpSession.send('Network.emulateNetworkConditions', {
        offline: false,
        latency: 0,
        downloadThroughput: -1,
        uploadThroughput: 200_000,
      });
    }
    await route.continue();
  });

  await pickVideo(page, file);
  await submitVideo(page, 'Cup final');
  const progressBar = page.getByRole('progressbar', { name: 'Uploading' });
  await expect
    .poll(async () => Number(await progressBar.getAttribute('aria-valuenow')))
    .toBeGreaterThan((100 * (CHUNK_BYTES + 200_000)) / file.length);
  await page.unroute('**/uploads/*');
  return () => cdpSession.detach();
}

test('an upload interrupted by going offline resumes and becomes ready, with at most one chunk sent twice', async ({
  server,
  openApp,
}) => {
  const file = await createVideoFile(server.config, TWO_MINUTE_CLIP);
  const page = await openApp({ user: await createTestPlayer(server) });
  const getSentBytes = trackSentBytes(page);
  await pressButton(page, 'Highlights');
  const restoreSpeed = await startThrottledUpload(page, file);

  await goOffline(page);
  await expect(page.getByRole('progressbar', { name: 'Paused until you’re online' })).toBeVisible();
  await restoreSpeed();
  await goOnline(page);

  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  expect(getSentBytes()).toBeGreaterThanOrEqual(file.length);
  expect(getSentBytes()).toBeLessThanOrEqual(file.length + CHUNK_BYTES);
});

test('an upload interrupted by an app restart resumes without the Video Manager', async ({
  server,
  openApp,
}) => {
  const file = await createVideoFile(server.config, TWO_MINUTE_CLIP);
  const page = await openApp({ user: await createTestPlayer(server) });
  const getSentBytes = trackSentBytes(page);
  await pressButton(page, 'Highlights');
  const restoreSpeed = await startThrottledUpload(page, file);

  await page.reload();
  await restoreSpeed();

  await expect(page.getByRole('button', { name: 'Watch Cup final' })).toBeVisible();
  expect(getSentBytes()).toBeGreaterThanOrEqual(file.length);
  expect(getSentBytes()).toBeLessThanOrEqual(file.length + CHUNK_BYTES);
});

test('a 4-minute clip is refused with its duration', async ({ server, openApp }) => {
  const options = { durationSec: 240, frameRate: 1, hasAudio: false };
  const page = await openApp({ user: await createTestPlayer(server) });
  await pressButton(page, 'Highlights');

  await pickVideo(page, await createVideoFile(server.config, options));

  await expect(page.getByRole('alert')).toContainText('It lasts 4:00 and the limit is 3 minutes');
  await expect(page.getByText('0 of 10 videos')).toBeVisible();
});
