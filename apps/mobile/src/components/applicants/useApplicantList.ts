import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useListApplicantsInfiniteQuery } from '@/services/applicants/applicantsApi';
import { getPagedItems } from '@/services/http/pagedQuery';
import type { ApplicantParams } from '@/utils/searchFilters';

export function useApplicantList(
  params: ApplicantParams | undefined,
  { refetchOnMountOrArgChange = true } = {},
) {
  const query = useListApplicantsInfiniteQuery(params ?? skipToken, { refetchOnMountOrArgChange });
  const applications = useMemo(() => getPagedItems(query.currentData), [query.currentData]);
  return { query, applications };
}
