import type { PlayerDetail } from '@lucarne/contracts';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { getVideoPlayer } from '../../../testing/fakeExpoVideo';
import { createTestPlayer, createTestVideo } from '../../../testing/fixtures/player';
import { pressButtons } from '../../../testing/pressButtons';
import { type RenderOptions, renderScreen } from '../../../testing/renderScreen';
import { MediaGalleryScreen } from './MediaGalleryScreen';

const RENDITION_720P = {
  resolution: '720p',
  url: 'https://media.test/720p',
  sizeBytes: 30_000_000,
} as const;
const RENDITION_360P = {
  resolution: '360p',
  url: 'https://media.test/360p',
  sizeBytes: 9_000_000,
} as const;
const VIDEO = createTestVideo({ renditions: [RENDITION_360P, RENDITION_720P] });
const CELLULAR = { isOnline: true, isCellular: true };

function renderGallery(options: RenderOptions = {}, overrides: Partial<PlayerDetail> = {}) {
  const player = createTestPlayer({ videos: [VIDEO], ...overrides });
  return renderScreen(MediaGalleryScreen, { ...options, params: { player, videoId: VIDEO.id } });
}

/** Opens the gallery on the photo, then turns to the video. */
async function turnToVideo(options: RenderOptions = {}) {
  const player = createTestPlayer({ videos: [VIDEO], photoUrl: 'https://media.test/photo' });
  const context = await renderScreen(MediaGalleryScreen, { ...options, params: { player } });
  await pressButtons('Previous');
  return context;
}

it('shows the shirt number to a signed-out visitor', async () => {
  await renderGallery({ account: null }, { videos: [{ ...VIDEO, shirtNumber: 9 }] });

  expect(screen.getByLabelText('Shirt number 9')).toBeOnTheScreen();
});

it('plays the video whose thumbnail opened it', async () => {
  await renderGallery();

  act(() => getVideoPlayer().emitStatus('readyToPlay'));

  expect(getVideoPlayer().playing).toBe(true);
});

it('loads no other video before Play is pressed', async () => {
  await turnToVideo();

  expect(screen.queryByTestId('video-view')).toBeNull();
});

it.each([
  { playbackQuality: 'auto', isCellular: false, expectedLabel: 'Play (30 MB)' },
  { playbackQuality: 'auto', isCellular: true, expectedLabel: 'Play (9 MB)' },
  { playbackQuality: '720p', isCellular: true, expectedLabel: 'Play (30 MB)' },
] as const)(
  'offers "$expectedLabel" for quality $playbackQuality when isCellular is $isCellular',
  async ({ playbackQuality, isCellular, expectedLabel }) => {
    const { device } = await turnToVideo({ preferences: { playbackQuality } });

    act(() => device.emitConnectivity({ isOnline: true, isCellular }));

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  },
);

it('plays 720p while the preferred 360p rendition does not exist', async () => {
  await renderGallery(
    { preferences: { playbackQuality: '360p' } },
    { videos: [{ ...VIDEO, renditions: [RENDITION_720P] }] },
  );

  expect(getVideoPlayer().uri).toBe(RENDITION_720P.url);
});

it('keeps the playing rendition when the network changes', async () => {
  const { device } = await renderGallery();

  act(() => device.emitConnectivity(CELLULAR));

  expect(getVideoPlayer().uri).toBe(RENDITION_720P.url);
});

it('continues at the same position in another resolution', async () => {
  await renderGallery();
  act(() => getVideoPlayer().emitStatus('readyToPlay'));
  getVideoPlayer().currentTime = 42;

  await fireEventAsync.press(screen.getByRole('radio', { name: '360p · 9 MB' }));
  act(() => getVideoPlayer().emitStatus('readyToPlay'));

  expect(getVideoPlayer().uri).toBe(RENDITION_360P.url);
  expect(getVideoPlayer().seekBy).toHaveBeenCalledWith(42);
});

it('unloads the video when its page is no longer visible', async () => {
  await renderGallery({}, { photoUrl: 'https://media.test/photo' });

  await fireEventAsync(screen.getByTestId('pager'), 'pageChange', 1);

  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  expect(screen.queryByTestId('video-view')).toBeNull();
});

it('plays on Retry after a playback error', async () => {
  await renderGallery();
  act(() => getVideoPlayer().emitStatus('error'));

  await pressButtons('Retry');
  act(() => getVideoPlayer().emitStatus('readyToPlay'));

  expect(getVideoPlayer().play).toHaveBeenCalledTimes(1);
});

it('reports the video of the visible page', async () => {
  const { server } = await renderGallery(
    { handlers: { 'POST /reports': {} } },
    { videos: [VIDEO, { ...VIDEO, id: 'second' }] },
  );

  await pressButtons('Next', 'Report or block', 'Report this video');
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Child safety' }));
  await pressButtons('Send report');

  expect(server.getRequests('POST /reports')).toMatchObject([
    { body: { targetType: 'video', targetId: 'second', reason: 'child_safety' } },
  ]);
});
