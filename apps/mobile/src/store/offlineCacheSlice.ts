import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isPagedData } from '@/services/pagedQuery';

/** In UTF-16 code units: at most 1.5 MB of UTF-8, and Android allows about 2 MB per value. */
export const MAX_CACHE_LENGTH = 500_000;

export interface OfflineCacheEntry {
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
    /** Keeps only the user's own records. A pinned list, such as the inbox, names other users. */
    otherUsersEvicted(state) {
      state.entries = state.entries.filter(({ isPinned, data }) => isPinned && !isPagedData(data));
    },
    offlineCacheCleared: () => initialState,
  },
});

export const { responseCached, responseEvicted, otherUsersEvicted, offlineCacheCleared } =
  offlineCacheSlice.actions;
