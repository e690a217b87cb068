import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SearchFilters } from '@/utils/searchFilters';

export type SearchName = 'players' | 'opportunities';

const initialState: Record<SearchName, SearchFilters> = { players: {}, opportunities: {} };

export const savedSearchesSlice = createSlice({
  name: 'savedSearches',
  initialState,
  reducers: {
    searchSaved(state, { payload }: PayloadAction<{ name: SearchName; filters: SearchFilters }>) {
      state[payload.name] = payload.filters;
    },
  },
  selectors: {
    selectSavedSearch: (state, name: SearchName) => state[name],
  },
});

export const { searchSaved } = savedSearchesSlice.actions;
export const { selectSavedSearch } = savedSearchesSlice.selectors;
