import type { AccountService } from '@/store/AccountService';
import { observeStore } from '@/store/observeStore';

import { selectSendableDraft, syncProfileDraft } from './draftSync';

export const DRAFT_RETRY_INTERVAL_MS = 30_000;

/** Sends a queued draft at launch and on reconnection, and again while the server is unreachable. */
export const profileDraftService: AccountService = {
  start(store) {
    let retryTimer: ReturnType<typeof setInterval> | undefined;
    const startSync = () => void store.dispatch(syncProfileDraft());

    const stopObserving = observeStore(
      store,
      (state) => selectSendableDraft(state) !== null,
      (isSendable) => {
        clearInterval(retryTimer);
        if (!isSendable) return;
        retryTimer = setInterval(startSync, DRAFT_RETRY_INTERVAL_MS);
        startSync();
      },
    );

    return () => {
      stopObserving();
      clearInterval(retryTimer);
    };
  },

  async runInBackground(store) {
    await store.dispatch(syncProfileDraft());
  },
};
