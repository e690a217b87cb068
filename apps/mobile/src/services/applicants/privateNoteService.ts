import { isTransientError } from '@/services/http/apiError';
import type { AccountService } from '@/store/AccountService';
import type { AppStore } from '@/store/AppStore';
import type { AppThunk } from '@/store/AppThunk';
import { selectIsOnline } from '@/store/connectivitySlice';
import { observeStore } from '@/store/observeStore';

import { applicantsApi } from './applicantsApi';
import { privateNoteQueued, privateNoteSettled } from './privateNoteQueueSlice';

const RETRY_INTERVAL_MS = 30_000;

/** Resolves once the note is in the phone's storage. `privateNoteService` sends it. */
export function savePrivateNote(applicationId: string, privateNote: string): AppThunk {
  return (dispatch, _getState, { saveState }) => {
    dispatch(privateNoteQueued({ applicationId, privateNote }));
    return saveState();
  };
}

async function sendQueuedNotes(store: AppStore): Promise<void> {
  const [note] = store.getState().privateNoteQueue;
  if (note === undefined || !selectIsOnline(store.getState())) return;

  const update = { id: note.applicationId, privateNote: note.privateNote };
  const { error } = await store.dispatch(applicantsApi.endpoints.updateApplicant.initiate(update));
  if (error && isTransientError(error)) return;
  store.dispatch(privateNoteSettled(note));
  await sendQueuedNotes(store);
}

/** Sends the queued private notes one at a time, so that an older text never arrives last. */
export const privateNoteService: AccountService = {
  start(store) {
    let lastRun = Promise.resolve();
    function scheduleRun(): void {
      lastRun = lastRun.then(() => sendQueuedNotes(store));
    }

    const retryTimer = setInterval(scheduleRun, RETRY_INTERVAL_MS);
    const stopObserving = observeStore(
      store,
      (state) => selectIsOnline(state) && state.privateNoteQueue,
      scheduleRun,
    );
    return () => {
      clearInterval(retryTimer);
      stopObserving();
    };
  },
};
