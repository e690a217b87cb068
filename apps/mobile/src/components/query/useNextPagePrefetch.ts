import { useEffect } from 'react';

import type { PagedQueryResult } from './PagedList';

const MIN_REMAINING_ROW_COUNT = 5;

/** Loads the next page when few rows remain, which decisions can cause without any scrolling. */
export function useNextPagePrefetch(query: PagedQueryResult<unknown>, remainingRowCount: number) {
  const { hasNextPage, isFetching, error, fetchNextPage } = query;
  const shouldFetch =
    remainingRowCount < MIN_REMAINING_ROW_COUNT &&
    hasNextPage &&
    !isFetching &&
    error === undefined;

  useEffect(() => {
    if (shouldFetch) fetchNextPage();
  }, [fetchNextPage, shouldFetch]);
}
