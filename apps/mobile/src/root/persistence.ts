import AsyncStorage from '@react-native-async-storage/async-storage';

import type { RootState } from '@/store/RootState';

import { PERSISTED_ACCOUNT_SLICE_VERSIONS } from './accountSlices';

const SLICE_VERSIONS = { preferences: 1, session: 1, ...PERSISTED_ACCOUNT_SLICE_VERSIONS };

type SliceName = keyof typeof SLICE_VERSIONS;
const SLICE_NAMES = Object.keys(SLICE_VERSIONS) as SliceName[];

export function getStorageKey(sliceName: SliceName): string {
  return `lucarne.${sliceName}.v${SLICE_VERSIONS[sliceName]}`;
}

async function readSlice(sliceName: SliceName): Promise<Partial<RootState>> {
  const storageKey = getStorageKey(sliceName);
  try {
    const json = await AsyncStorage.getItem(storageKey);
    return json === null ? {} : { [sliceName]: JSON.parse(json) as unknown };
  } catch (error) {
    console.warn(`Cannot read ${storageKey}; the slice starts from its initial state`, error);
    return {};
  }
}

export async function readPersistedState(): Promise<Partial<RootState>> {
  const slices = await Promise.all(SLICE_NAMES.map(readSlice));
  return slices.reduce((state, slice) => ({ ...state, ...slice }));
}

/**
 * Returns a function that writes the slices that differ from `storedState`, in one transaction.
 * Writes run in sequence and use no timer, because Android pauses timers in the background.
 */
export function createStateWriter(getState: () => RootState, storedState: Partial<RootState>) {
  let writtenState = storedState;
  let lastWrite = Promise.resolve();

  async function writeChangedSlices(): Promise<void> {
    const state = getState();
    const changedNames = SLICE_NAMES.filter((name) => state[name] !== writtenState[name]);
    if (changedNames.length === 0) return;
    try {
      await AsyncStorage.multiSet(
        changedNames.map((name) => [getStorageKey(name), JSON.stringify(state[name])]),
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
