import { type Dispatch, isPending, type Middleware, type MiddlewareAPI } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';

import { api, queriesRehydrated } from '@/services/http/api';
import { isUnavailableError } from '@/services/http/apiError';
import { isPagedData, type PagedData } from '@/services/http/pagedQuery';
import type { RootState } from '@/store/RootState';

import { redactCacheKey, redactDistances } from './offlineCacheRedaction';
import { responseCached, responseEvicted } from './offlineCacheSlice';

type Store = MiddlewareAPI<Dispatch, RootState>;
type QueryEntry = NonNullable<RootState['api']['queries'][string]>;

interface QueryRequest {
  queryCacheKey: string;
  endpointName: string;
  originalArgs: unknown;
}

/** An unchanged entry this close to the front stays at its index, so polling causes no writes. */
const RECENT_ENTRY_COUNT = 10;

function keepFirstPage(data: PagedData<object>): PagedData<object> {
  if (data.pages.length === 1) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

function getStoredData(query: QueryEntry): unknown {
  return isPagedData(query.data) ? redactDistances(keepFirstPage(query.data), query) : query.data;
}

function rehydrateQuery(store: Store, request: QueryRequest): void {
  const { queryCacheKey: cacheKey, endpointName, originalArgs } = request;
  const { api: apiState, offlineCache } = store.getState();
  if (apiState.queries[cacheKey] !== undefined) return;
  const storedKey = redactCacheKey(cacheKey, request);
  const cachedEntry = offlineCache.entries.find((entry) => entry.cacheKey === storedKey);
  if (cachedEntry === undefined) return;

  // The pending action that follows sets the request ID and the timestamp.
  const query = {
    status: QueryStatus.fulfilled,
    endpointName,
    originalArgs,
    data: cachedEntry.data,
  };
  store.dispatch(queriesRehydrated({ ...apiState, queries: { [cacheKey]: query as QueryEntry } }));
}

function recordQuery(store: Store, queryCacheKey: string, query: QueryEntry): void {
  const state = store.getState();
  const cacheKey = redactCacheKey(queryCacheKey, query);
  if (query.status === QueryStatus.rejected && isUnavailableError(query.error)) {
    store.dispatch(responseEvicted(cacheKey));
  }
  if (query.status !== QueryStatus.fulfilled || state.session.status !== 'authenticated') return;

  const data = getStoredData(query);
  const recentEntries = state.offlineCache.entries.slice(0, RECENT_ENTRY_COUNT);
  if (recentEntries.some((entry) => entry.cacheKey === cacheKey && entry.data === data)) return;

  // A query with no argument is the user's own data, and has one entry at most.
  const isPinned = query.originalArgs === undefined;
  store.dispatch(responseCached({ cacheKey, data, isPinned }));
}

/**
 * Copies each query result to the persisted `offlineCache` slice, and back when that query starts
 * with no data. RTK Query's own state cannot serve as the offline cache: it deletes unsubscribed
 * entries on every focus, reconnection and invalidation.
 */
export const offlineCacheMiddleware: Middleware<object, RootState> =
  (store) => (next) => (action) => {
    if (isPending(action) && action.type === `${api.reducerPath}/executeQuery/pending`) {
      rehydrateQuery(store, action.meta.arg as QueryRequest);
    }

    const previousQueries = store.getState().api.queries;
    const result = next(action);
    const { queries } = store.getState().api;
    if (queries === previousQueries) return result;

    for (const [cacheKey, query] of Object.entries(queries)) {
      if (query && query !== previousQueries[cacheKey]) recordQuery(store, cacheKey, query);
    }
    return result;
  };
