import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo } from 'react';

import type { PagedQueryResult } from '@/components/query/PagedList';
import {
  applicantsApi,
  hasSeveralPages,
  useListApplicantsInfiniteQuery,
} from '@/services/applicantsApi';
import { getPagedItems } from '@/services/pagedQuery';
import { useAppSelector } from '@/store/hooks';
import type { ApplicantParams } from '@/utils/searchFilters';

const MIN_REMAINING_ROW_COUNT = 5;

/** Once a second page is loaded, a reconnection no longer restarts the list. */
export function useApplicantList(
  params: ApplicantParams | undefined,
  { refetchOnMountOrArgChange = true } = {},
) {
  const argument = params ?? skipToken;
  const isLong = useAppSelector((state) =>
    hasSeveralPages(applicantsApi.endpoints.listApplicants.select(argument)(state).data),
  );
  const query = useListApplicantsInfiniteQuery(argument, {
    refetchOnMountOrArgChange,
    refetchOnReconnect: !isLong,
  });
  const applications = useMemo(() => getPagedItems(query.currentData), [query.currentData]);
  return { query, applications };
}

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
