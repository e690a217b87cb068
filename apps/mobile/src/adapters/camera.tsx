import { Camera, CameraView, useMicrophonePermissions } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';

import { RECORDING_BITS_PER_SECOND } from '@/device/mediaSettings';
import type { CameraAdapter, CameraRecorderProps } from '@/device/types/camera';
import { useIsLandscape } from '@/hooks/useIsLandscape';

import { describeVideo } from './describeVideo';
import { convertPermission } from './permissions';

function CameraRecorder({ ref, onReady, onError }: CameraRecorderProps) {
  const cameraRef = useRef<CameraView>(null);
  // The recorder mounts as soon as the camera is granted, so it must await this answer itself.
  const [microphonePermission] = useMicrophonePermissions({ request: true });
  // The screen lock would end a recording.
  useKeepAwake();
  const isLandscape = useIsLandscape();

  useImperativeHandle(ref, () => ({
    async recordVideo(maxDurationSec) {
      // Without a codec iOS ignores videoBitrate.
      const recording = await cameraRef.current?.recordAsync({
        maxDuration: maxDurationSec,
        codec: 'avc1',
      });
      return recording ? describeVideo(recording.uri) : null;
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  if (microphonePermission === null) return null;
  // Android reads the display's rotation once, when the camera starts, so the screen rotates first.
  if (Platform.OS === 'android' && !isLandscape) return null;

  return (
    <CameraView
      ref={cameraRef}
      style={{ flex: 1 }}
      mode="video"
      videoQuality="720p"
      videoBitrate={RECORDING_BITS_PER_SECOND}
      // Without the microphone permission Android refuses to record unless muted.
      mute={!microphonePermission.granted}
      // iOS only. Its screen stays in portrait, but matches are filmed in landscape.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  );
}

export const camera: CameraAdapter = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  Recorder: CameraRecorder,
};
