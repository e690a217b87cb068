import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import type { CameraRecorderProps } from '@/device/types/camera';
import type { DatePickerProps } from '@/device/types/datePicker';
import type { MapViewProps } from '@/device/types/map';
import type { PagerProps } from '@/device/types/pager';
import type { LocalVideo } from '@/device/types/videoPicker';

const FAKE_RECORDING: LocalVideo = {
  uri: 'file:///cache/recording.mp4',
  sizeBytes: 5_000_000,
  durationSec: 10,
};

/** Ready at mount; `stopRecording` resolves the recording with `FAKE_RECORDING`. */
export function FakeCameraRecorder({ ref, onReady }: CameraRecorderProps) {
  const resolveRecordingRef = useRef<(video: LocalVideo) => void>(null);

  useEffect(() => {
    onReady();
  }, [onReady]);

  useImperativeHandle(ref, () => ({
    recordVideo: () =>
      new Promise((resolve) => {
        resolveRecordingRef.current = resolve;
      }),
    stopRecording: () => resolveRecordingRef.current?.(FAKE_RECORDING),
  }));

  return <View testID="camera-recorder" />;
}

/** Usage: `fireEvent(screen.getByLabelText('Birth date'), 'change', '2008-03-14')`. */
export function FakeDatePicker({ label, children }: DatePickerProps) {
  return <View accessibilityLabel={label}>{children}</View>;
}

/** Usage: `fireEvent(screen.getByTestId('map'), 'pinChange', { lat: 45.75, lng: 4.85 })`. */
export function FakeMapView({ accessibilityLabel }: MapViewProps) {
  return <View testID="map" accessibilityLabel={accessibilityLabel} />;
}

/** Usage: `fireEvent(screen.getByTestId('pager'), 'pageChange', 1)`. */
export function FakePager({ children }: PagerProps) {
  return <View testID="pager">{children}</View>;
}
