import { MAX_PAGE_SIZE, type Page } from '@lucarne/contracts';
import type { BaseQueryFn, InfiniteData } from '@reduxjs/toolkit/query';
import has from 'lodash/has';

import type { ApiError } from './apiError';
import { type ApiRequest, sendApiRequest } from './baseQuery';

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

/** The base query. With the option `loadsAllPages`, a paged list arrives as a single page. */
export const sendEndpointRequest: BaseQueryFn<
  ApiRequest,
  unknown,
  ApiError,
  { loadsAllPages?: boolean }
> = async (request, queryApi, options) => {
  if (!options?.loadsAllPages || !has(request.params, 'cursor')) {
    return sendApiRequest(request, queryApi, {});
  }
  const list: Page<unknown> = { items: [], nextCursor: null };
  do {
    const params = { ...request.params, cursor: list.nextCursor, limit: MAX_PAGE_SIZE };
    const result = await sendApiRequest({ ...request, params }, queryApi, {});
    if (result.error) return result;
    const page = result.data as Page<unknown>;
    list.items.push(...page.items);
    list.nextCursor = page.nextCursor;
  } while (list.nextCursor !== null);
  return { data: list };
};

export function isPagedData(data: unknown): data is PagedData<object> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function getPagedItems<Item>(data: PagedData<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
