import type { ComponentType, Ref } from 'react';

import type { PermissionAdapter } from './permission';
import type { LocalVideo } from './videoPicker';

export interface CameraRecorderHandle {
  /**
   * Records 720p H.264 at about 4 Mbit/s; call it after `onReady`. Resolves after `stopRecording`
   * or at `maxDurationSec`, with null when nothing was recorded.
   */
  recordVideo: (maxDurationSec: number) => Promise<LocalVideo | null>;
  stopRecording: () => void;
}

export interface CameraRecorderProps {
  ref: Ref<CameraRecorderHandle>;
  onReady: () => void;
  /** The camera could not start. */
  onError: (error: Error) => void;
}

/** The permission is the camera's. `Recorder` asks for the microphone; without it clips are silent. */
export interface CameraAdapter extends PermissionAdapter {
  /** The viewfinder, without controls. It fills its parent and needs the permission. */
  Recorder: ComponentType<CameraRecorderProps>;
}
