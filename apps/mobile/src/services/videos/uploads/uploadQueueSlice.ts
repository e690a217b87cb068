import type { VideoDetailsInput } from '@lucarne/contracts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type UploadFailureCode =
  'retries_exhausted' | 'file_missing' | 'video_limit_reached' | 'upload_refused';

export interface QueuedUpload {
  /** Also the ID of the video on the server. */
  id: string;
  details: VideoDetailsInput;
  sizeBytes: number;
  durationSec: number | null;
  /** This path and the next are results of `uploadFiles.storeFile`. */
  filePath: string;
  thumbnailPath: string | null;
  /** The server has confirmed the creation of the video. */
  isCreated: boolean;
  /** The last offset that the server confirmed. It can be stale, so each attempt requests it. */
  offset: number;
  failureCode: UploadFailureCode | null;
}

interface UploadQueueState {
  uploads: QueuedUpload[];
  /** Uploads that the user deleted, and whose video can still exist on the server. */
  cancelledIds: string[];
}

const initialState: UploadQueueState = { uploads: [], cancelledIds: [] };

export const uploadQueueSlice = createSlice({
  name: 'uploadQueue',
  initialState,
  reducers: {
    uploadAdded(state, { payload: upload }: PayloadAction<QueuedUpload>) {
      state.uploads.push(upload);
    },
    uploadUpdated(state, { payload }: PayloadAction<{ id: string } & Partial<QueuedUpload>>) {
      const upload = state.uploads.find(({ id }) => id === payload.id);
      if (upload) Object.assign(upload, payload);
    },
    uploadRemoved(state, { payload }: PayloadAction<{ id: string; isCancelled: boolean }>) {
      state.uploads = state.uploads.filter(({ id }) => id !== payload.id);
      if (payload.isCancelled) state.cancelledIds.push(payload.id);
    },
    cancellationSent(state, { payload: videoId }: PayloadAction<string>) {
      state.cancelledIds = state.cancelledIds.filter((id) => id !== videoId);
    },
  },
  selectors: {
    selectUploads: (state) => state.uploads,
    selectUpload: (state, videoId: string) => state.uploads.find(({ id }) => id === videoId),
    selectHasUploads: (state) => state.uploads.length > 0,
    selectCancelledIds: (state) => state.cancelledIds,
  },
});

export const { uploadAdded, uploadUpdated, uploadRemoved, cancellationSent } =
  uploadQueueSlice.actions;
export const { selectUploads, selectUpload, selectHasUploads, selectCancelledIds } =
  uploadQueueSlice.selectors;
