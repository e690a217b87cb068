import type { Page, PlayerSearchResult } from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';
import type { FilterParams } from '@/utils/searchFilters';

export const playerSearchApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchPlayers: build.infiniteQuery<Page<PlayerSearchResult>, FilterParams, Cursor>({
      ...createPagedQuery((params: FilterParams) => ({ url: '/players', params })),
      providesTags: ['Player'],
    }),
  }),
});

export const { useSearchPlayersInfiniteQuery } = playerSearchApi;
