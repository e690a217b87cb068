import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface QueuedNote {
  applicationId: string;
  privateNote: string;
}

/** The club's private notes that the server has not confirmed, one per application. */
export const privateNoteQueueSlice = createSlice({
  name: 'privateNoteQueue',
  initialState: [] as QueuedNote[],
  reducers: {
    privateNoteQueued: (state, { payload }: PayloadAction<QueuedNote>) => [
      ...state.filter((note) => note.applicationId !== payload.applicationId),
      payload,
    ],
    /** A note that was edited during its request stays queued. */
    privateNoteSettled: (state, { payload }: PayloadAction<QueuedNote>) =>
      state.filter(
        (note) =>
          note.applicationId !== payload.applicationId || note.privateNote !== payload.privateNote,
      ),
  },
  selectors: {
    selectQueuedNote: (state, applicationId: string) =>
      state.find((note) => note.applicationId === applicationId)?.privateNote,
    selectHasQueuedNotes: (state) => state.length > 0,
  },
});

export const { privateNoteQueued, privateNoteSettled } = privateNoteQueueSlice.actions;
export const { selectHasQueuedNotes, selectQueuedNote } = privateNoteQueueSlice.selectors;
