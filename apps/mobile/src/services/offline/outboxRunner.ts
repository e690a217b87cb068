import min from 'lodash/min';
import uniqBy from 'lodash/uniqBy';

import type { DeviceAdapters } from '@/device/DeviceAdapters';
import { type ApiError, isApiError, isTransientError } from '@/services/http/apiError';
import type { AccountService } from '@/store/AccountService';
import type { AppStore } from '@/store/AppStore';
import { observeStore } from '@/store/observeStore';
import type { RootState } from '@/store/RootState';

import {
  delaysEnded,
  entryChanged,
  type OutboxEntry,
  READY_TO_SEND,
  retriesRestarted,
  selectOutbox,
} from './outboxSlice';
import { type QueuedWrite, RefusalError } from './QueuedWrite';

/** The first retry needs no timer, because Android pauses timers in the background. */
const QUICK_RETRY_DELAYS_MS = [0, 10_000, 30_000];
const DEFAULT_RETRY_INTERVAL_MS = 30_000;

function selectCanSend(state: RootState, write: QueuedWrite, { payload }: OutboxEntry): boolean {
  const isConnected = state.session.account !== null && state.connectivity.isOnline;
  return isConnected && !write.definition.isPaused?.(state, payload);
}

/** A `queued` entry holds back the later ones of its type. Any other holds back only its sequence. */
function selectDueEntry(state: RootState, write: QueuedWrite): OutboxEntry | undefined {
  const isDue = ({ notBeforeMs }: OutboxEntry) => notBeforeMs <= Date.now();
  const nextEntry = uniqBy(
    write.selectEntries(state),
    ({ id, payload }) => write.definition.getSequenceKey?.(payload) ?? id,
  )
    .filter((entry) => entry.status === 'queued' || (entry.status === 'failed' && isDue(entry)))
    .find((entry) => selectCanSend(state, write, entry));
  return nextEntry && isDue(nextEntry) ? nextEntry : undefined;
}

function getFailureChanges(
  { definition }: QueuedWrite,
  failureCount: number,
  cause: unknown,
): Partial<OutboxEntry> {
  if (cause instanceof RefusalError) {
    const { code, detail } = cause;
    return { status: 'refused', error: { kind: 'response', code, detail } };
  }
  const error: ApiError = isApiError(cause) ? { ...cause } : { kind: 'network' };
  // A response with no problem code comes from a proxy or a captive portal.
  if (error.code !== undefined && !isTransientError(error)) return { status: 'refused', error };

  const serverDelayMs = error.retryAfterSec ? error.retryAfterSec * 1000 : undefined;
  const quickDelayMs = serverDelayMs ? undefined : QUICK_RETRY_DELAYS_MS[failureCount];
  const delayMs =
    serverDelayMs ?? quickDelayMs ?? definition.retryIntervalMs ?? DEFAULT_RETRY_INTERVAL_MS;
  return {
    status: quickDelayMs === undefined ? 'failed' : 'queued',
    error,
    failureCount: failureCount + 1,
    notBeforeMs: Date.now() + delayMs,
  };
}

async function sendEntry(
  store: AppStore,
  device: DeviceAdapters,
  write: QueuedWrite,
  { id, payload }: OutboxEntry,
): Promise<void> {
  const key = write.definition.getKey(payload);
  const getEntry = () => write.selectEntry(store.getState(), key);
  const changeEntry = (changes: Partial<OutboxEntry>) =>
    void store.dispatch(entryChanged({ ...changes, id }));

  const controller = new AbortController();
  const { signal } = controller;
  const { connectivity } = store.getState();
  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    const entry = getEntry();
    // After a change of network, the open connection would only time out.
    const hasNetworkChanged = state.connectivity !== connectivity;
    if (hasNetworkChanged || !entry || !selectCanSend(state, write, entry)) controller.abort();
  });

  // An entry that is edited in flight is `queued` again, and ignores the result of this attempt.
  try {
    changeEntry({ status: 'sending', wasAttempted: true });
    await store.dispatch((_dispatch, _getState, { saveState }) => saveState());
    const reportProgress = () => changeEntry({ failureCount: 0 });
    const result = await write.definition.send(payload, { store, device, signal, reportProgress });
    if (getEntry()?.status !== 'sending') return;
    if (result === 'conflict') changeEntry({ status: 'conflict', error: null });
    else await store.dispatch(write.removeEntry(key));
  } catch (error) {
    const entry = getEntry();
    if (entry?.status !== 'sending') return;
    changeEntry(
      signal.aborted ? READY_TO_SEND : getFailureChanges(write, entry.failureCount, error),
    );
  } finally {
    unsubscribe();
  }
}

/** Sends the entries of `writes`: one at a time for each type, and the types side by side. */
export function createOutboxService(writes: QueuedWrite[]): Required<AccountService> {
  // The app and the background task share the attempts in flight, so that neither repeats one.
  const attemptsByStore = new WeakMap<AppStore, Map<QueuedWrite, Promise<void>>>();

  /** Returns the attempts in flight. */
  function startDueAttempts(store: AppStore, device: DeviceAdapters): Promise<void>[] {
    const attempts = attemptsByStore.get(store) ?? new Map<QueuedWrite, Promise<void>>();
    attemptsByStore.set(store, attempts);

    for (const write of writes) {
      if (attempts.has(write) || !selectDueEntry(store.getState(), write)) continue;
      // Deferred, because its first action calls this function again through the subscription.
      const attempt = Promise.resolve().then(async () => {
        const entry = selectDueEntry(store.getState(), write);
        if (entry) await sendEntry(store, device, write, entry);
        attempts.delete(write);
        void startDueAttempts(store, device);
      });
      attempts.set(write, attempt);
    }
    return [...attempts.values()];
  }

  return {
    start(store, device) {
      let timer: ReturnType<typeof setTimeout> | undefined;

      function scheduleAttempts(): void {
        const nowMs = Date.now();
        void startDueAttempts(store, device);
        const delaysMs = selectOutbox(store.getState()).map((entry) => entry.notBeforeMs - nowMs);
        const nextDelayMs = min(delaysMs.filter((delayMs) => delayMs > 0));
        clearTimeout(timer);
        if (nextDelayMs !== undefined) timer = setTimeout(scheduleAttempts, nextDelayMs);
      }

      const stopFunctions = [
        store.subscribe(scheduleAttempts),
        observeStore(
          store,
          (state) => state.connectivity,
          () => store.dispatch(retriesRestarted()),
        ),
        observeStore(
          store,
          (state) => state.api.config.focused,
          (isFocused) => store.dispatch(isFocused ? retriesRestarted() : delaysEnded()),
        ),
        () => clearTimeout(timer),
      ];
      return () => stopFunctions.forEach((stop) => stop());
    },

    async runInBackground(store, device) {
      store.dispatch(retriesRestarted());
      let attempts = startDueAttempts(store, device);
      while (attempts.length > 0) {
        await Promise.all(attempts);
        attempts = startDueAttempts(store, device);
      }
    },
  };
}
