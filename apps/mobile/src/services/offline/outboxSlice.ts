import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/services/http/apiError';

export interface OutboxEntry<Payload = object> {
  /** `<type>/<key>`: a record has at most one entry of each type. */
  id: string;
  type: string;
  payload: Payload;
  /** `failed` has used its quick retries and resumes later. The last two wait for the user. */
  status: 'queued' | 'sending' | 'failed' | 'refused' | 'conflict';
  /** The error of the last attempt. */
  error: ApiError | null;
  /** Once true, the server can have the write, whatever `status` is. */
  wasAttempted: boolean;
  failureCount: number;
  notBeforeMs: number;
}

export const READY_TO_SEND = {
  status: 'queued',
  error: null,
  failureCount: 0,
  notBeforeMs: 0,
} as const satisfies Partial<OutboxEntry>;

export function hasFailed({ status }: OutboxEntry): boolean {
  return status === 'failed' || status === 'refused';
}

function isAwaitingRetry({ status, failureCount }: OutboxEntry): boolean {
  return status === 'failed' || (status === 'queued' && failureCount > 0);
}

type NewEntry = Pick<OutboxEntry, 'id' | 'type' | 'payload' | 'notBeforeMs'>;

/** The writes that the server has not confirmed, oldest first. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as OutboxEntry[],
  reducers: {
    entryQueued(entries, { payload: newEntry }: PayloadAction<NewEntry>) {
      // The new entry would otherwise wait for the backoff of those ahead of it.
      for (const entry of entries) {
        if (entry.type === newEntry.type && isAwaitingRetry(entry)) entry.notBeforeMs = 0;
      }
      const entry = entries.find(({ id }) => id === newEntry.id);
      if (entry) Object.assign(entry, READY_TO_SEND, newEntry);
      else entries.push({ ...READY_TO_SEND, wasAttempted: false, ...newEntry });
    },
    entryChanged(entries, { payload }: PayloadAction<{ id: string } & Partial<OutboxEntry>>) {
      const entry = entries.find(({ id }) => id === payload.id);
      if (entry) Object.assign(entry, payload);
    },
    entryRemoved: (entries, { payload: entryId }: PayloadAction<string>) =>
      entries.filter(({ id }) => id !== entryId),
    retriesRestarted(entries) {
      for (const entry of entries.filter(isAwaitingRetry)) Object.assign(entry, READY_TO_SEND);
    },
    /** Ends the `delayMs` of the entries of one type, or of every type. */
    delaysEnded(entries, { payload: type }: PayloadAction<string | undefined>) {
      for (const entry of entries) {
        if (entry.failureCount === 0 && entry.type === (type ?? entry.type)) entry.notBeforeMs = 0;
      }
    },
  },
  selectors: {
    selectOutbox: (entries) => entries,
  },
});

export const { entryQueued, entryChanged, entryRemoved, retriesRestarted, delaysEnded } =
  outboxSlice.actions;
export const { selectOutbox } = outboxSlice.selectors;
