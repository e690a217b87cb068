import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import has from 'lodash/has';

import { isPagedData } from '@/services/http/pagedQuery';

/** In UTF-16 code units: at most 1.5 MB of UTF-8, and Android allows about 2 MB per value. */
export const MAX_CACHE_LENGTH = 500_000;

interface OfflineCacheEntry {
  cacheKey: string;
  data: unknown;
  /** Exempts the entry from the size limit. */
  isPinned: boolean;
}

interface OfflineCacheState {
  /** Most recently used first. */
  entries: (OfflineCacheEntry & { jsonLength: number })[];
}

const initialState: OfflineCacheState = { entries: [] };

/** A pinned list, such as the inbox, belongs to the user but names other users. */
function isOwnRecord({ isPinned, data }: OfflineCacheEntry): boolean {
  return isPinned && !isPagedData(data) && !has(data, 'items');
}

export const offlineCacheSlice = createSlice({
  name: 'offlineCache',
  initialState,
  reducers: {
    responseCached(state, { payload: entry }: PayloadAction<OfflineCacheEntry>) {
      const entries = [
        { ...entry, jsonLength: JSON.stringify(entry).length },
        ...state.entries.filter(({ cacheKey }) => cacheKey !== entry.cacheKey),
      ];
      let totalLength = 0;
      state.entries = entries.filter(({ isPinned, jsonLength }) => {
        totalLength += jsonLength;
        return isPinned || totalLength <= MAX_CACHE_LENGTH;
      });
    },
    responseEvicted(state, { payload: cacheKey }: PayloadAction<string>) {
      state.entries = state.entries.filter((entry) => entry.cacheKey !== cacheKey);
    },
    otherUsersEvicted(state) {
      state.entries = state.entries.filter(isOwnRecord);
    },
    offlineCacheCleared: () => initialState,
  },
});

export const { responseCached, responseEvicted, otherUsersEvicted, offlineCacheCleared } =
  offlineCacheSlice.actions;
