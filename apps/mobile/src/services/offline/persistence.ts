import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

import type { RootState } from '@/store/RootState';

const STORAGE_VERSION = 2;

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'multiRemove' | 'multiSet'
>;

type SliceName = keyof RootState;

/** Parsed JSON by slice name, not validated. */
export type StoredValues = Record<string, unknown>;

export type StoredSlices = {
  [Name in SliceName]?: {
    schema: z.ZodType<RootState[Name]>;
    /** Returns the input of `schema`. By default, it is the `v1` value of the same name. */
    convertV1?: (v1Values: StoredValues) => unknown;
  };
};

export function getStorageKey(sliceName: string, version = STORAGE_VERSION): string {
  return `lucarne.${sliceName}.v${version}`;
}

async function readValues(storage: KeyValueStorage, version: number): Promise<StoredValues> {
  const values: StoredValues = {};
  for (const storageKey of await storage.getAllKeys()) {
    const [, sliceName = ''] = storageKey.split('.');
    if (storageKey !== getStorageKey(sliceName, version)) continue;
    try {
      values[sliceName] = JSON.parse((await storage.getItem(storageKey)) ?? '');
    } catch (error) {
      console.warn(`Cannot read ${storageKey}`, error);
      values[sliceName] = undefined;
    }
  }
  return values;
}

function writeValues(
  storage: KeyValueStorage,
  entries: [sliceName: string, value: unknown][],
): Promise<void> {
  return storage.multiSet(
    entries.map(([sliceName, value]) => [getStorageKey(sliceName), JSON.stringify(value)]),
  );
}

/** Adds the converted `v1` values to `values`. A current value wins, so a repetition is harmless. */
async function migrateV1Values(
  storage: KeyValueStorage,
  slices: StoredSlices,
  values: StoredValues,
): Promise<StoredValues> {
  const v1Values = await readValues(storage, 1);
  const v1Keys = Object.keys(v1Values).map((sliceName) => getStorageKey(sliceName, 1));
  if (v1Keys.length === 0) return values;

  const convertedEntries = Object.entries(slices)
    .map(([name, { convertV1 }]): [string, unknown] => [
      name,
      convertV1 ? convertV1(v1Values) : v1Values[name],
    ])
    .filter(([name, value]) => value !== undefined && values[name] === undefined);
  try {
    if (convertedEntries.length > 0) await writeValues(storage, convertedEntries);
    await storage.multiRemove(v1Keys);
  } catch (error) {
    console.warn('Cannot replace the v1 keys; the next launch retries', error);
  }
  return { ...values, ...Object.fromEntries(convertedEntries) };
}

/** A slice that is missing or invalid is omitted, so it starts from its initial state. */
export async function readPersistedState(
  storage: KeyValueStorage,
  slices: StoredSlices,
): Promise<Partial<RootState>> {
  const values = await migrateV1Values(storage, slices, await readValues(storage, STORAGE_VERSION));
  const state: StoredValues = {};
  for (const [sliceName, { schema }] of Object.entries(slices)) {
    if (values[sliceName] === undefined) continue;
    const result = schema.safeParse(values[sliceName]);
    if (result.success) state[sliceName] = result.data;
    else console.warn(`The stored slice ${sliceName} is invalid`, result.error);
  }
  return state;
}

/**
 * Returns a function that writes the slices that differ from `storedState`, in one transaction.
 * Writes run in sequence and use no timer, because Android pauses timers in the background.
 */
export function createStateWriter(
  storage: KeyValueStorage,
  slices: StoredSlices,
  getState: () => RootState,
  storedState: Partial<RootState>,
) {
  const sliceNames = Object.keys(slices) as SliceName[];
  let writtenState = storedState;
  let lastWrite = Promise.resolve();

  async function writeChangedSlices(): Promise<void> {
    const state = getState();
    const changedNames = sliceNames.filter((name) => state[name] !== writtenState[name]);
    if (changedNames.length === 0) return;
    try {
      await writeValues(
        storage,
        changedNames.map((name) => [name, state[name]]),
      );
      writtenState = state;
    } catch (error) {
      console.warn(`Cannot write ${changedNames.join(', ')}; the next action retries`, error);
    }
  }

  return function saveState(): Promise<void> {
    lastWrite = lastWrite.then(writeChangedSlices);
    return lastWrite;
  };
}
