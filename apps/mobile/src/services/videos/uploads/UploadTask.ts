import type { DeviceAdapters } from '@/device/DeviceAdapters';
import type { AppStore } from '@/store/AppStore';

import type { QueuedUpload } from './uploadQueueSlice';

/** One run of an upload, until it completes, fails or is paused. */
export interface UploadTask {
  store: AppStore;
  device: DeviceAdapters;
  /** The constant fields. Read the others from `store`. */
  upload: Pick<QueuedUpload, 'id' | 'filePath' | 'sizeBytes'>;
  /** Aborted by a pause, a change of network, a deletion or the end of the session. */
  signal: AbortSignal;
}
