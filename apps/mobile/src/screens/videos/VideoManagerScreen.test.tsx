import type { Video } from '@lucarne/contracts';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import times from 'lodash/times';

import * as videoThumbnail from '@/components/videos/VideoThumbnail';
import { outboxService } from '@/root/queuedWrites';
import { uploadProgressed } from '@/services/videos/uploads/uploadProgressSlice';
import { uploadWrite } from '@/services/videos/uploads/uploadWrite';
import {
  PROCESSING_POLL_INTERVAL_MS,
  videoProcessingService,
} from '@/services/videos/videoProcessingService';

import { createDeferredHandler, createProblemReply, Reply } from '../../../testing/fakeServer';
import { createTestPage } from '../../../testing/fixtures/page';
import { createTestVideo } from '../../../testing/fixtures/player';
import { pressButtons } from '../../../testing/pressButtons';
import { type RenderOptions, renderScreen } from '../../../testing/renderScreen';
import { VideoManagerScreen } from './VideoManagerScreen';

const CLIP = { uri: 'file:///cache/clip.mp4', sizeBytes: 42_000_000, durationSec: 120 };

async function renderManager(videos: Video[], options: RenderOptions = {}) {
  const handlers = { 'GET /videos': createTestPage(videos), ...options.handlers };
  const context = await renderScreen(VideoManagerScreen, {
    services: [outboxService],
    ...options,
    handlers,
  });
  await screen.findByText(`${videos.length} of 10 videos`);
  return context;
}

const UPLOAD = {
  id: 'upload',
  details: { title: 'Cup final', shirtNumber: null, description: null, matchDate: null },
  filePath: 'uploads/clip.mp4',
  thumbnailPath: null,
  sizeBytes: 42_000_000,
  durationSec: 120,
  isCreated: false,
  offset: 0,
};

it('re-renders no video card when an upload progresses', async () => {
  const renderThumbnail = jest.spyOn(videoThumbnail, 'VideoThumbnail');
  const { store } = await renderManager([createTestVideo()], { isOnline: false });
  await act(() => store.dispatch(uploadWrite.enqueue(UPLOAD)));
  expect(renderThumbnail).toHaveBeenCalled();
  renderThumbnail.mockClear();

  act(
    () => void store.dispatch(uploadProgressed({ videoId: UPLOAD.id, uploadedBytes: 21_000_000 })),
  );

  expect(await screen.findByText('21 MB / 42 MB')).toBeOnTheScreen();
  expect(renderThumbnail).not.toHaveBeenCalled();
});

it('counts no more than 10 slots when an eleventh video is queued', async () => {
  const videos = times(10, (index) => createTestVideo({ id: `video-${index}` }));
  const { store } = await renderManager(videos, { isOnline: false });

  await act(() => store.dispatch(uploadWrite.enqueue(UPLOAD)));

  expect(screen.getByText('10 of 10 videos')).toBeOnTheScreen();
});

it('offers the moment editor for a video over 3 minutes', async () => {
  const { device, getRoute } = await renderManager([]);
  jest.mocked(device.videoPicker.pickVideo).mockResolvedValue({ ...CLIP, durationSec: 240 });

  await pressButtons('Add a highlight', /^Choose from gallery/, 'Choose moments');

  await waitFor(() => expect(getRoute().name).toBe('MomentEditor'));
});

it('refuses a video of 300.2 MB, with its size rounded up', async () => {
  const { device } = await renderManager([]);
  jest.mocked(device.videoPicker.pickVideo).mockResolvedValue({ ...CLIP, sizeBytes: 300_200_000 });

  await pressButtons('Add a highlight', /^Choose from gallery/);

  expect(await screen.findByText(/301 MB and the limit is 300 MB/)).toBeOnTheScreen();
});

it('says that a picked photo is not a video', async () => {
  const { device } = await renderManager([]);
  jest.mocked(device.videoPicker.pickVideo).mockResolvedValue({ ...CLIP, durationSec: null });
  jest.mocked(device.videoFiles.readBytes).mockResolvedValue(Buffer.from('\0\0\0\x18ftypheic'));

  await pressButtons('Add a highlight', /^Choose from gallery/);

  expect(await screen.findByText('This is a photo, not a video.')).toBeOnTheScreen();
});

it('retries a failed encode without another upload', async () => {
  const video = createTestVideo({
    id: randomUUID(),
    status: 'failed',
    failureCode: 'processing_failed',
  });
  const { server } = await renderManager([video], { handlers: { 'POST /videos': video } });
  server.setHandlers({ 'GET /videos': createTestPage([{ ...video, status: 'processing' }]) });

  await pressButtons('Retry');

  expect(await screen.findByText('Processing')).toBeOnTheScreen();
});

it('replaces the add button with the limit at 10 videos', async () => {
  await renderManager(times(10, (index) => createTestVideo({ id: `video-${index}` })));

  expect(screen.getByText(/Delete one to add another/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a highlight' })).toBeNull();
});

it('explains the failureCode of a refused file', async () => {
  await renderManager([createTestVideo({ status: 'failed', failureCode: 'file_corrupted' })]);

  expect(screen.getByText(/damaged or incomplete/)).toBeOnTheScreen();
});

it('shows a processing video as ready with no user action', async () => {
  const { server } = await renderManager([createTestVideo({ status: 'processing' })], {
    services: [videoProcessingService],
  });

  server.setHandlers({ 'GET /videos': createTestPage([createTestVideo({ status: 'ready' })]) });
  await act(() => jest.advanceTimersByTimeAsync(PROCESSING_POLL_INTERVAL_MS));

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

it('shows an edited title in the list', async () => {
  const video = createTestVideo({ id: 'a', title: 'Goals' });
  await renderManager([video], {
    handlers: { 'PATCH /videos/a': ({ body }) => ({ ...video, ...(body as object) }) },
  });

  await pressButtons('Actions for Goals', 'Edit details');
  await fireEventAsync.changeText(await screen.findByDisplayValue('Goals'), 'Assists');
  await pressButtons('Save');

  expect(await screen.findByRole('button', { name: 'Watch Assists' })).toBeOnTheScreen();
});

it('sends the featured video first in the order', async () => {
  const videos = ['a', 'b', 'c'].map((id) => createTestVideo({ id, title: id }));
  const { server } = await renderManager(videos, {
    handlers: { 'PUT /videos/order': createTestPage(videos) },
  });

  await pressButtons('Actions for c', 'Feature on my profile');

  expect(server.getRequests('PUT /videos/order')).toMatchObject([
    { body: { videoIds: ['c', 'a', 'b'] } },
  ]);
});

it('frees the slot of a deleted video', async () => {
  await renderManager([createTestVideo({ id: 'a', title: 'Goals' })], {
    handlers: { 'DELETE /videos/a': new Reply(204) },
  });

  await pressButtons('Actions for Goals', 'Delete', 'Delete');

  expect(await screen.findByText('0 of 10 videos')).toBeOnTheScreen();
});

it('sends only the edited field', async () => {
  const video = createTestVideo({ id: 'a', title: 'Goals', shirtNumber: 9 });
  const { server } = await renderManager([video], { handlers: { 'PATCH /videos/a': video } });

  await pressButtons('Actions for Goals', 'Edit details');
  await fireEventAsync.changeText(await screen.findByDisplayValue('Goals'), 'Assists');
  await pressButtons('Save');

  expect(server.getRequests('PATCH /videos/a')[0]?.body).toEqual({ title: 'Assists' });
});

it('lists a deletion that waits for the network', async () => {
  await renderManager([createTestVideo({ title: 'Goals' })], { isOnline: false });

  await pressButtons('Actions for Goals', 'Delete', 'Delete');

  expect(await screen.findByText('Deletion of “Goals”')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to be sent')).toBeOnTheScreen();
});

describe('after two reorders', () => {
  const videos = ['a', 'b', 'c'].map((id) => createTestVideo({ id, title: id }));

  async function featureTwoVideos() {
    await pressButtons('Actions for c', 'Feature on my profile');
    await pressButtons('Actions for b', 'Feature on my profile');
  }

  it('shows the order of the server when both are refused', async () => {
    const { handler, sendResponse } = createDeferredHandler();
    const { server } = await renderManager(videos, { handlers: { 'PUT /videos/order': handler } });
    server.setHandlers({ 'GET /videos': undefined });
    await featureTwoVideos();

    sendResponse(createProblemReply('not_found'));
    await screen.findByText('Not sent');

    const cards = screen.getAllByRole('button', { name: /^Watch/ });
    expect(cards[0]).toHaveAccessibleName('Watch a');
    expect(cards[1]).toHaveAccessibleName('Watch b');
  });

  it('says that the order is unsent when the network fails', async () => {
    await renderManager(videos);
    await featureTwoVideos();

    await act(() => jest.advanceTimersByTimeAsync(41_000));

    expect(screen.getByText('New order of your videos')).toBeOnTheScreen();
    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  });
});
