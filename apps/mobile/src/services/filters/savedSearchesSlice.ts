import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type SearchFilters, searchFiltersSchema } from '@/utils/searchFilters';

export const savedSearchesSchema = z.object({
  players: searchFiltersSchema,
  opportunities: searchFiltersSchema,
});
export type SearchName = keyof z.output<typeof savedSearchesSchema>;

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
