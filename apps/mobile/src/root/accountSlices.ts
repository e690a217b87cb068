import type { StateFromReducersMapObject } from '@reduxjs/toolkit';

import { privateNoteQueueSlice } from '@/services/applicants/privateNoteQueueSlice';
import { savedSearchesSlice } from '@/services/filters/savedSearchesSlice';
import { messageOutboxSlice } from '@/services/messages/messageOutboxSlice';
import { seenNotificationsSlice } from '@/services/notifications/seenNotificationsSlice';
import { offlineCacheSlice } from '@/services/offline/offlineCacheSlice';
import { profileDraftSlice } from '@/services/profile/profileDraftSlice';
import { uploadProgressSlice } from '@/services/videos/uploads/uploadProgressSlice';
import { uploadQueueSlice } from '@/services/videos/uploads/uploadQueueSlice';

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
