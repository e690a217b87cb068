import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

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

it('keeps recording after a double tap on the shutter', async () => {
  await renderScreen(VideoRecorderScreen);

  await pressButtons('Start recording', 'Stop recording');

  expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
});

it('stores a recording on Retry when the phone was full', async () => {
  const { device, getRoute } = await renderScreen(VideoRecorderScreen);
  jest.mocked(device.uploadFiles.storeFile).mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButtons('Start recording');
  act(() => jest.advanceTimersByTime(5000));

  await pressButtons('Stop recording', 'Retry');

  await waitFor(() => expect(getRoute().name).toBe('NewVideo'));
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
