import { act, render, screen } from '@testing-library/react-native';
import { type PermissionResponse, PermissionStatus } from 'expo';
import { CameraView, useMicrophonePermissions } from 'expo-camera';
import { createRef } from 'react';
import { Dimensions, Platform } from 'react-native';

import type { CameraRecorderHandle } from '@/device/types/camera';

import { createCacheFile } from '../../testing/testFiles';
import { camera } from './camera';
import { measureDuration } from './measureDuration';

jest.mock('./measureDuration');

jest.mock('expo-camera', () => ({
  ...jest.requireActual<object>('expo-camera'),
  useMicrophonePermissions: jest.fn(),
}));
jest.mock('expo-video', () => ({}));

const PORTRAIT_SIZE = { width: 360, height: 800 };
const LANDSCAPE_SIZE = { width: 800, height: 360 };

function createPermission(granted: boolean): PermissionResponse {
  const status = granted ? PermissionStatus.GRANTED : PermissionStatus.DENIED;
  return { status, granted, canAskAgain: true, expires: 'never' };
}

function renderRecorder({ hasMicrophone = true } = {}) {
  const permission = createPermission(hasMicrophone);
  jest.mocked(useMicrophonePermissions).mockReturnValue([permission, jest.fn(), jest.fn()]);
  const ref = createRef<CameraRecorderHandle>();
  render(<camera.Recorder ref={ref} onReady={jest.fn()} onError={jest.fn()} />);
  return ref;
}

function setWindowSize(size: { width: number; height: number }): void {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), ...size } }));
}

beforeEach(() => setWindowSize(LANDSCAPE_SIZE));
afterEach(() => jest.restoreAllMocks());

it('configures the camera for 720p video at 4 Mbit/s with sound', () => {
  renderRecorder();

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    mode: 'video',
    videoQuality: '720p',
    videoBitrate: 4_000_000,
    mute: false,
  });
});

it('mutes the recording without the microphone permission', () => {
  renderRecorder({ hasMicrophone: false });

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({ mute: true });
});

it('records H.264 up to the given duration', async () => {
  const recordAsync = jest.spyOn(CameraView.prototype, 'recordAsync').mockResolvedValue(undefined);

  await renderRecorder().current?.recordVideo(180);

  expect(recordAsync).toHaveBeenCalledWith({ codec: 'avc1', maxDuration: 180 });
});

it('returns the measured size and duration of a recording', async () => {
  const { uri } = createCacheFile('Camera/clip.mp4', new Uint8Array(512));
  jest.spyOn(CameraView.prototype, 'recordAsync').mockResolvedValue({ uri });
  jest.mocked(measureDuration).mockResolvedValue(8);

  const video = await renderRecorder().current?.recordVideo(180);

  expect(video).toEqual({ uri, sizeBytes: 512, durationSec: 8 });
});

it('requests the microphone when the recorder mounts', () => {
  renderRecorder();

  expect(useMicrophonePermissions).toHaveBeenCalledWith({ request: true });
});

it('does not start the camera until the microphone prompt is answered', () => {
  jest.mocked(useMicrophonePermissions).mockReturnValue([null, jest.fn(), jest.fn()]);

  render(<camera.Recorder ref={null} onReady={jest.fn()} onError={jest.fn()} />);

  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
});

it('starts the camera in a portrait window on iOS only', () => {
  setWindowSize(PORTRAIT_SIZE);

  renderRecorder();

  expect(screen.UNSAFE_queryAllByType(CameraView)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

it('runs the camera after the window rotates to landscape', () => {
  setWindowSize(PORTRAIT_SIZE);
  renderRecorder();

  setWindowSize(LANDSCAPE_SIZE);

  expect(screen.UNSAFE_queryAllByType(CameraView)).toHaveLength(1);
});
