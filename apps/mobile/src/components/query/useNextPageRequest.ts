import { useEffect, useRef } from 'react';

import type { PagedQueryResult } from './PagedList';

/** FlashList reports the end only once, so a request made during a refetch waits for its end. */
export function useNextPageRequest(query: PagedQueryResult<unknown>): () => void {
  const isRequestedRef = useRef(false);

  function fetchRequestedPage(): void {
    if (!isRequestedRef.current || query.isFetching) return;
    isRequestedRef.current = false;
    if (query.hasNextPage && !query.isFetchNextPageError) query.fetchNextPage();
  }
  useEffect(fetchRequestedPage);

  return () => {
    isRequestedRef.current = query.currentData !== undefined && !query.isFetchingNextPage;
    fetchRequestedPage();
  };
}
