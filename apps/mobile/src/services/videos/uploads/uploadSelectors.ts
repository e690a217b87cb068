import type { RootState } from '@/store/RootState';

import { type QueuedUpload, selectUploads } from './uploadQueueSlice';

type PauseReason = 'offline' | 'wifiRequired';

export function selectPauseReason({ connectivity, preferences }: RootState): PauseReason | null {
  if (!connectivity.isOnline) return 'offline';
  return connectivity.isCellular && preferences.isUploadWifiOnly ? 'wifiRequired' : null;
}

/** The one upload that may send bytes now. */
export function selectActiveUpload(state: RootState): QueuedUpload | undefined {
  if (state.session.account === null || selectPauseReason(state) !== null) return undefined;
  return selectUploads(state).find((upload) => upload.failureCode === null);
}
