import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface UploadProgressState {
  videoId: string | null;
  /** Includes the bytes of the request in flight. Null while the server's offset is unknown. */
  uploadedBytes: number | null;
}

const initialState: UploadProgressState = { videoId: null, uploadedBytes: null };

/** The progress of the running upload. It changes several times a second, so it is not persisted. */
export const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState,
  reducers: {
    uploadProgressed: (_state, { payload }: PayloadAction<UploadProgressState>) => payload,
    uploadStopped: () => initialState,
  },
  selectors: {
    selectUploadProgress: (state, videoId: string) =>
      state.videoId === videoId ? state : undefined,
  },
});

export const { uploadProgressed, uploadStopped } = uploadProgressSlice.actions;
export const { selectUploadProgress } = uploadProgressSlice.selectors;
