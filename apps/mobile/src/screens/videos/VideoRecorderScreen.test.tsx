import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { uploadWrite } from '@/services/videos/uploads/uploadWrite';

import { createFakeAdapters } from '../../../testing/fakeAdapters';
import { getScreenOrientation } from '../../../testing/getScreenOrientation';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { VideoRecorderScreen } from './VideoRecorderScreen';

it('shows the elapsed time against the limit', async () => {
  await renderScreen(VideoRecorderScreen);

  await pressButtons('Start recording');
  act(() => jest.advanceTimersByTime(65_000));

  expect(screen.getByText('1:05 / 3:00')).toBeOnTheScreen();
});

it('queues a recording with its title', async () => {
  const { store } = await renderScreen(VideoRecorderScreen);

  await pressButtons('Start recording', 'Stop recording');
  await fireEventAsync.changeText(await screen.findByLabelText('Title'), 'Free kick');
  await pressButtons('Upload (5 MB)');

  expect(uploadWrite.selectEntries(store.getState()).map(({ payload }) => payload)).toMatchObject([
    { details: { title: 'Free kick' } },
  ]);
});

it('goes back after a recording is queued', async () => {
  const { getRoute } = await renderScreen(VideoRecorderScreen);

  await pressButtons('Start recording', 'Stop recording');
  await fireEventAsync.changeText(await screen.findByLabelText('Title'), 'Free kick');
  await pressButtons('Upload (5 MB)');

  expect(getRoute().name).toBe('Previous');
});

it('asks before discarding a recording', async () => {
  await renderScreen(VideoRecorderScreen);

  await pressButtons('Start recording', 'Stop recording', 'Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('opens the camera once the permission is granted', async () => {
  const device = createFakeAdapters();
  jest.mocked(device.camera.getPermission).mockResolvedValue('undetermined');
  await renderScreen(VideoRecorderScreen, { device });

  await pressButtons('Continue');

  expect(screen.getByTestId('camera-recorder')).toBeOnTheScreen();
});

it('offers the system settings when the camera permission is blocked', async () => {
  const device = createFakeAdapters();
  jest.mocked(device.camera.getPermission).mockResolvedValue('blocked');
  await renderScreen(VideoRecorderScreen, { device });

  await pressButtons('Open settings');

  expect(device.links.openSystemSettings).toHaveBeenCalled();
});

it('locks the viewfinder to landscape on Android only', async () => {
  await renderScreen(VideoRecorderScreen);

  expect(getScreenOrientation()).toBe(Platform.select({ android: 'landscape_right' }));
});

it('does not keep landscape for the details of a recording', async () => {
  await renderScreen(VideoRecorderScreen);

  await pressButtons('Start recording', 'Stop recording');
  await screen.findByLabelText('Title');

  expect(getScreenOrientation()).toBe(Platform.select({ android: 'portrait_up' }));
});
