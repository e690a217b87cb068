import { act, screen } from '@testing-library/react-native';

import { outboxService } from '@/root/queuedWrites';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import {
  PROCESSING_POLL_INTERVAL_MS,
  videoProcessingService,
} from '@/services/videos/videoProcessingService';

import { stallRange } from '../../../testing/fakeUploadServer';
import { createTestPage } from '../../../testing/fixtures/page';
import { createTestProfile, createTestVideo } from '../../../testing/fixtures/player';
import { renderScreen } from '../../../testing/renderScreen';
import { createTestQueue } from '../../../testing/startTestQueue';

async function createQueuedUpload() {
  const queue = await createTestQueue({ handlers: { 'GET /profile': createTestProfile() } });
  await queue.addVideo(42_000_000);
  return queue;
}

it('shows the progress of an upload on Profile', async () => {
  const queue = await createQueuedUpload();
  queue.sendRange.mockImplementation((request) => {
    request.onProgress(21_000_000);
    return stallRange(request);
  });

  await renderScreen(ProfileScreen, { context: queue, services: [outboxService] });

  expect(await screen.findByText('21 MB / 42 MB')).toBeOnTheScreen();
});

it('shows a failed upload on Profile', async () => {
  const queue = await createQueuedUpload();
  queue.sendRange.mockRejectedValue(new Error('Connection reset'));
  await renderScreen(ProfileScreen, { context: queue, services: [outboxService] });

  await act(() => jest.advanceTimersByTimeAsync(41_000));

  expect(screen.getByText('Failed')).toBeOnTheScreen();
});

it('shows a clip that becomes ready after a launch on Profile', async () => {
  const video = createTestVideo({ title: 'Goals', status: 'processing' });
  await renderScreen(ProfileScreen, {
    services: [videoProcessingService],
    handlers: {
      'GET /profile': () => createTestProfile({ videos: [video] }),
      'GET /videos': () => createTestPage([video]),
    },
  });
  await screen.findByText('Processing');

  video.status = 'ready';
  await act(() => jest.advanceTimersByTimeAsync(PROCESSING_POLL_INTERVAL_MS));

  expect(await screen.findByRole('button', { name: /Watch Goals/ })).toBeOnTheScreen();
});
