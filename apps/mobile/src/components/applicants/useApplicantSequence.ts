import uniq from 'lodash/uniq';
import { useState } from 'react';

import { useShowError } from '@/components/form/useShowError';
import { useNextPagePrefetch } from '@/components/query/useNextPagePrefetch';
import { getPagedItems } from '@/services/http/pagedQuery';
import type { ApplicantParams } from '@/utils/searchFilters';

import { useApplicantList } from './useApplicantList';

export type ApplicantSequence = ReturnType<typeof useApplicantSequence>;

/**
 * Steps through the list of `listParams`, across its pages. The sequence only grows, so an
 * applicant keeps their index after a decision removes them from the list.
 */
export function useApplicantSequence(initialId: string, listParams?: ApplicantParams) {
  const showError = useShowError();
  const { query, applications } = useApplicantList(listParams, {
    refetchOnMountOrArgChange: false,
  });
  const [applicationId, setApplicationId] = useState(initialId);
  const [knownIds, setKnownIds] = useState<string[]>([]);
  const ids = uniq([...knownIds, ...applications.map(({ id }) => id)]);
  if (ids.length > knownIds.length) setKnownIds(ids);

  const index = ids.indexOf(applicationId);
  const remainingCount = ids.length - 1 - index;
  useNextPagePrefetch(query, remainingCount);

  async function fetchNextId(): Promise<string | undefined> {
    const { data, error } = await query.fetchNextPage();
    if (error) showError(error);
    return getPagedItems(data).find(({ id }) => !ids.includes(id))?.id;
  }

  const findProfileId = (targetId: string | undefined) =>
    applications.find(({ id }) => id === targetId)?.player?.id;

  return {
    applicationId,
    nextId: ids[index + 1],
    index,
    loadedCount: ids.length,
    isComplete: !query.hasNextPage,
    hasNext: remainingCount > 0 || (query.hasNextPage && !query.isFetching),
    /** Lets the profile load in parallel with the application. */
    listedProfileId: findProfileId(applicationId),
    nextProfileId: findProfileId(ids[index + 1]),
    showApplicant: setApplicationId,
    showPrevious: () => setApplicationId(ids[index - 1] ?? applicationId),
    showNext: async () =>
      setApplicationId(ids[index + 1] ?? (await fetchNextId()) ?? applicationId),
  };
}
