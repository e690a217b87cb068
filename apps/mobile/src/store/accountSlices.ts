import type { StateFromReducersMapObject } from '@reduxjs/toolkit';

import { messageOutboxSlice, selectHasUnsentMessages } from './messageOutboxSlice';
import { offlineCacheSlice } from './offlineCacheSlice';
import { privateNoteQueueSlice, selectHasQueuedNotes } from './privateNoteQueueSlice';
import { profileDraftSlice, selectHasProfileDraft } from './profileDraftSlice';
import { savedSearchesSlice } from './savedSearchesSlice';
import { seenNotificationsSlice } from './seenNotificationsSlice';
import { uploadProgressSlice } from './uploadProgressSlice';
import { selectHasUploads, uploadQueueSlice } from './uploadQueueSlice';

/** State of one account. It is reset on sign-out, and when another account signs in. */
export const accountReducers = {
  messageOutbox: messageOutboxSlice.reducer,
  offlineCache: offlineCacheSlice.reducer,
  privateNoteQueue: privateNoteQueueSlice.reducer,
  profileDraft: profileDraftSlice.reducer,
  savedSearches: savedSearchesSlice.reducer,
  seenNotifications: seenNotificationsSlice.reducer,
  uploadProgress: uploadProgressSlice.reducer,
  uploadQueue: uploadQueueSlice.reducer,
};

type AccountState = StateFromReducersMapObject<typeof accountReducers>;

/**
 * The account slices that survive a restart. Each change of such a slice is written to storage, so
 * keep fast-changing values in another one. A new version has a new storage key, so it needs a
 * conversion of the previous value in persistence.ts.
 */
export const PERSISTED_ACCOUNT_SLICE_VERSIONS = {
  messageOutbox: 1,
  offlineCache: 1,
  privateNoteQueue: 1,
  profileDraft: 1,
  savedSearches: 1,
  seenNotifications: 1,
  uploadQueue: 1,
} satisfies Partial<Record<keyof AccountState, number>>;

/** Sign-out asks for confirmation when one of these returns true. */
const UNSENT_WORK_SELECTORS: ((state: AccountState) => boolean)[] = [
  selectHasProfileDraft,
  selectHasQueuedNotes,
  selectHasUnsentMessages,
  selectHasUploads,
];

export function selectHasUnsentWork(state: AccountState): boolean {
  return UNSENT_WORK_SELECTORS.some((selector) => selector(state));
}
