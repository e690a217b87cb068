import type { ClubOpportunity } from '@lucarne/contracts';
import { useCallback } from 'react';

import { PagedList } from '@/components/query/PagedList';
import { useNextPagePrefetch } from '@/components/query/useNextPagePrefetch';
import { usePullToRefresh } from '@/components/query/usePullToRefresh';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ApplicantParams } from '@/utils/searchFilters';

import { ApplicantRow } from './ApplicantRow';
import { ClosingPrompt } from './ClosingPrompt';
import { NoApplicantsState } from './NoApplicantsState';
import { PlacesProgress } from './PlacesProgress';
import { useApplicantList } from './useApplicantList';
import type { ApplicantSelection } from './useApplicantSelection';

interface ApplicantListProps {
  /** Memoise it: a new object re-renders every row. */
  params: ApplicantParams;
  hasPlayerFilters: boolean;
  opportunity: ClubOpportunity | undefined;
  selection: ApplicantSelection;
  onShowAll: () => void;
  onRefreshCounts: () => unknown;
}

export function ApplicantList({
  params,
  hasPlayerFilters,
  opportunity,
  selection,
  onShowAll,
  onRefreshCounts,
}: ApplicantListProps) {
  const navigation = useAppNavigation();
  const { query, applications } = useApplicantList(params);
  useNextPagePrefetch(query, applications.length);
  const refreshList = () => Promise.all([query.refetch(), onRefreshCounts()]);
  const refreshProps = usePullToRefresh(refreshList);

  const counts = hasPlayerFilters ? undefined : opportunity?.applicantCounts;
  const totalCount = params.status ? counts?.statusCounts[params.status] : counts?.totalCount;
  const openApplicant = useCallback(
    (applicationId: string) =>
      navigation.push('ApplicantDetail', { applicationId, listParams: params, totalCount }),
    [navigation, params, totalCount],
  );
  const selectedIds = new Set(selection.applications.map(({ id }) => id));

  return (
    <PagedList
      query={query}
      {...refreshProps}
      ListHeaderComponent={
        opportunity && (
          <>
            <PlacesProgress opportunity={opportunity} className="mb-4" />
            <ClosingPrompt opportunity={opportunity} className="mb-3" />
          </>
        )
      }
      renderItem={({ item }) => (
        <ApplicantRow
          application={item}
          isSelecting={selection.isSelecting}
          isSelected={selectedIds.has(item.id)}
          onOpen={openApplicant}
          onToggle={selection.toggleApplication}
        />
      )}
      emptyState={
        <NoApplicantsState
          isFiltered={hasPlayerFilters || params.status !== undefined}
          onShowAll={onShowAll}
          onRefresh={refreshList}
        />
      }
    />
  );
}
