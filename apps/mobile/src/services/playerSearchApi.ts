import type { Page, PlayerSearchResult } from '@lucarne/contracts';

import type { FilterParams } from '@/utils/searchFilters';

import { api } from './api';
import { createPagedQuery, type Cursor } from './pagedQuery';

export const playerSearchApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchPlayers: build.infiniteQuery<Page<PlayerSearchResult>, FilterParams, Cursor>({
      ...createPagedQuery((params: FilterParams) => ({ url: '/players', params })),
      providesTags: ['Player'],
    }),
  }),
});

export const { useSearchPlayersInfiniteQuery } = playerSearchApi;
