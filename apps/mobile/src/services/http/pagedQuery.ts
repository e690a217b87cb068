import type { Page } from '@lucarne/contracts';
import type { InfiniteData } from '@reduxjs/toolkit/query';

import type { ApiRequest } from './baseQuery';

/** Null requests the first page. */
export type Cursor = string | null;
export type PagedData<Item> = InfiniteData<Page<Item>, Cursor>;

/**
 * The `query` and `infiniteQueryOptions` of a cursor-paged list:
 *
 *     listPlayers: build.infiniteQuery<Page<PlayerSummary>, PlayerFilters, Cursor>({
 *       ...createPagedQuery((filters: PlayerFilters) => ({ url: '/players', params: filters })),
 *       providesTags: ['Player'],
 *     })
 */
export function createPagedQuery<Argument = void>(
  createRequest: (argument: Argument) => ApiRequest,
) {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }: { queryArg: Argument; pageParam: Cursor }): ApiRequest => {
      const request = createRequest(queryArg);
      return { ...request, params: { ...request.params, cursor: pageParam } };
    },
  };
}

export function isPagedData(data: unknown): data is PagedData<object> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function getPagedItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
