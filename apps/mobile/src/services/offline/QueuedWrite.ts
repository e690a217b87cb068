import { createSelector, type UnknownAction } from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import type { DeviceAdapters } from '@/device/DeviceAdapters';
import type { TabParamList } from '@/navigation/paramLists';
import { type ApiError, isApiError } from '@/services/http/apiError';
import type { AppStore } from '@/store/AppStore';
import type { AppThunk } from '@/store/AppThunk';
import type { RootState } from '@/store/RootState';

import {
  delaysEnded,
  entryChanged,
  entryQueued,
  entryRemoved,
  type OutboxEntry,
  READY_TO_SEND,
  selectOutbox,
} from './outboxSlice';

export interface SendContext {
  store: AppStore;
  device: DeviceAdapters;
  /** Aborted by a pause, a change of network, the entry's removal or the end of the session. */
  signal: AbortSignal;
  /** Restarts the count of retries, after a part of a long write has reached the server. */
  reportProgress: () => void;
}

interface WriteDefinition<Payload> {
  /** Stored with each entry, so renaming it needs a storage migration. */
  type: string;
  /** Validates a stored payload. It checks the shape only: input rules are the server's to refuse. */
  schema: z.ZodType<Payload>;
  /** The tab whose badge counts the entries. */
  tab: keyof TabParamList;
  /** The period of the retries of a `failed` entry, 30 s by default. */
  retryIntervalMs?: number;
  /** Identifies the changed record. */
  getKey(payload: Payload): string;
  /** Names the write for the user, where its row is not on screen. */
  getLabel(payload: Payload): string;
  /** Combines two writes of one key. By default, the newer fields replace the older ones. */
  mergePayloads?(older: Payload, newer: Payload): Payload;
  /** An entry is never sent before an earlier one of its sequence, even a refused one. */
  getSequenceKey?(payload: Payload): string;
  isPaused?(state: RootState, payload: Payload): boolean;
  /** Results of `uploadFiles.storeFile`, deleted when the entry no longer refers to them. */
  listFilePaths?(payload: Payload): (string | null | undefined)[];
  /**
   * Sends the write and updates the cached rows. It must be idempotent, because a response can be
   * lost. A thrown problem response or `RefusalError` is a refusal; any other error is retried.
   */
  send(payload: Payload, context: SendContext): Promise<'conflict' | void>;
}

/** A file that cannot be deleted only wastes space, so this never rejects. */
export async function deleteStoredFiles(device: DeviceAdapters, paths: string[]): Promise<void> {
  for (const path of paths) {
    await device.uploadFiles.deleteFile(path).catch((error: unknown) => {
      console.warn(`Cannot delete path ${path}`, error);
    });
  }
}

/** Thrown by a send function for a write that cannot succeed until the user acts. */
export class RefusalError extends Error {
  constructor(
    readonly code: string,
    /** The user's sentence. */
    readonly detail: string,
  ) {
    super(`The write was refused with code ${code}`);
  }
}

/**
 * A kind of write that goes through the outbox. List each instance in root/queuedWrites.ts.
 * Its thunks change the state at once, and resolve when the change would survive a restart.
 */
export class QueuedWrite<Payload extends object = object> {
  constructor(readonly definition: WriteDefinition<Payload>) {}

  readonly selectEntries: (state: RootState) => OutboxEntry<Payload>[] = createSelector(
    selectOutbox,
    (entries) =>
      entries.filter(({ type }) => type === this.definition.type) as OutboxEntry<Payload>[],
    { memoizeOptions: { resultEqualityCheck: shallowEqual } },
  );

  getEntryId(key: string): string {
    return `${this.definition.type}/${key}`;
  }

  selectEntry(state: RootState, key: string): OutboxEntry<Payload> | undefined {
    const entryId = this.getEntryId(key);
    return this.selectEntries(state).find(({ id }) => id === entryId);
  }

  /** Merges into the entry of the same key, which is sent again even if it is in flight. */
  enqueue(newPayload: Payload, { delayMs = 0 } = {}): AppThunk {
    return (dispatch, getState) => {
      const { definition } = this;
      const key = definition.getKey(newPayload);
      const older = this.selectEntry(getState(), key)?.payload;
      const mergedPayload = older && definition.mergePayloads?.(older, newPayload);
      const action = entryQueued({
        id: this.getEntryId(key),
        type: definition.type,
        payload: mergedPayload ?? { ...older, ...newPayload },
        notBeforeMs: delayMs > 0 ? Date.now() + delayMs : 0,
      });
      return dispatch(this.commitChange(key, action));
    };
  }

  /** Changes the payload of an existing entry, and neither its status nor its attempt in flight. */
  updatePayload(key: string, changes: Partial<Payload>): AppThunk {
    return (dispatch, getState) => {
      const payload = { ...this.selectEntry(getState(), key)?.payload, ...changes };
      return dispatch(this.commitChange(key, entryChanged({ id: this.getEntryId(key), payload })));
    };
  }

  removeEntry(key: string): AppThunk {
    return this.commitChange(key, entryRemoved(this.getEntryId(key)));
  }

  retryEntry(key: string): AppThunk {
    return this.commitChange(key, entryChanged({ id: this.getEntryId(key), ...READY_TO_SEND }));
  }

  /** Sends the entries queued with a `delayMs` now. Leaving the app does the same. */
  endDelays(): UnknownAction {
    return delaysEnded(this.definition.type);
  }

  private selectFilePaths(state: RootState, key: string): string[] {
    const entry = this.selectEntry(state, key);
    return compact(entry && this.definition.listFilePaths?.(entry.payload));
  }

  private commitChange(key: string, action: UnknownAction): AppThunk {
    return async (dispatch, getState, { device, saveState }) => {
      const previousPaths = this.selectFilePaths(getState(), key);
      dispatch(action);
      const unusedPaths = difference(previousPaths, this.selectFilePaths(getState(), key));
      await saveState();
      await deleteStoredFiles(device, unusedPaths);
    };
  }
}

export function selectAllEntries<Payload extends object>(
  state: RootState,
  writes: QueuedWrite<Payload>[],
): OutboxEntry<Payload>[] {
  return writes.flatMap((write) => write.selectEntries(state));
}

/** Reads the stored outbox. Entries restart their retries, and an invalid one costs no other. */
export function createOutboxSchema(writes: QueuedWrite[]): z.ZodType<OutboxEntry[]> {
  const entrySchema = z.union(
    writes.map((write) =>
      z
        .object({
          type: z.literal(write.definition.type),
          payload: write.definition.schema,
          status: z.string(),
          error: z.custom<ApiError>(isApiError).nullable(),
          wasAttempted: z.boolean(),
        })
        .transform(({ status, error, ...entry }): OutboxEntry => ({
          ...entry,
          ...READY_TO_SEND,
          ...((status === 'refused' || status === 'conflict') && { status, error }),
          id: write.getEntryId(write.definition.getKey(entry.payload)),
        })),
    ),
  );

  return z.array(z.unknown()).transform((values) =>
    values.flatMap((value, index) => {
      const { data: entry, error } = entrySchema.safeParse(value);
      if (error) console.warn(`The stored outbox entry at index ${index} is invalid`, error);
      return entry ?? [];
    }),
  );
}
