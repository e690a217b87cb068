import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import {
  applicantsApi,
  hasSeveralPages,
  useListApplicantsInfiniteQuery,
} from '@/services/applicants/applicantsApi';
import { getPagedItems } from '@/services/http/pagedQuery';
import { useAppSelector } from '@/store/hooks';
import type { ApplicantParams } from '@/utils/searchFilters';

/** Once a second page is loaded, a reconnection no longer restarts the list. */
export function useApplicantList(
  params: ApplicantParams | undefined,
  { refetchOnMountOrArgChange = true } = {},
) {
  const argument = params ?? skipToken;
  const isMultiPage = useAppSelector((state) =>
    hasSeveralPages(applicantsApi.endpoints.listApplicants.select(argument)(state).data),
  );
  const query = useListApplicantsInfiniteQuery(argument, {
    refetchOnMountOrArgChange,
    refetchOnReconnect: !isMultiPage,
  });
  const applications = useMemo(() => getPagedItems(query.currentData), [query.currentData]);
  return { query, applications };
}
