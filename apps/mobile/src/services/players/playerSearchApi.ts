import { type PlayerSearchPage, playerSearchPageSchema } from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';
import { hasPlayerId, storeRecent } from '@/services/offline/cachePolicy';
import type { FilterParams } from '@/utils/searchFilters';

export const playerSearchApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchPlayers: build.infiniteQuery<PlayerSearchPage, FilterParams, Cursor>({
      ...createPagedQuery((params: FilterParams) => ({ url: '/players', params })),
      extraOptions: storeRecent(playerSearchPageSchema, (page, id) => ({
        ...page,
        items: page.items.filter((player) => !hasPlayerId(player, id)),
      })),
      providesTags: ['Player'],
    }),
  }),
});

export const { useSearchPlayersInfiniteQuery } = playerSearchApi;
