import type { ApplicationSort, ClubOpportunity } from '@lucarne/contracts';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback } from 'react';

import { CancellationNotice } from '@/components/opportunities/CancellationNotice';
import { PagedList } from '@/components/query/PagedList';
import { useNextPagePrefetch } from '@/components/query/useNextPagePrefetch';
import { usePullToRefresh } from '@/components/query/usePullToRefresh';
import { RosterButton } from '@/components/roster/RosterButton';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useCountApplicantsQuery } from '@/services/applicants/applicantsApi';
import type { ApplicantParams } from '@/utils/searchFilters';

import { ApplicantRow } from './ApplicantRow';
import { ApplicantSortBar } from './ApplicantSortBar';
import { ClosingPrompt } from './ClosingPrompt';
import { NoApplicantsState } from './NoApplicantsState';
import { useApplicantList } from './useApplicantList';
import type { ApplicantSelection } from './useApplicantSelection';

interface ApplicantListProps {
  /** Memoise it: a new object re-renders every row. */
  params: ApplicantParams;
  hasPlayerFilters: boolean;
  opportunity: ClubOpportunity | undefined;
  selection: ApplicantSelection;
  onSort: (sort: ApplicationSort) => void;
  onShowAll: () => void;
  onRefreshCounts: () => unknown;
}

export function ApplicantList({
  params,
  hasPlayerFilters,
  opportunity,
  selection,
  onSort,
  onShowAll,
  onRefreshCounts,
}: ApplicantListProps) {
  const navigation = useAppNavigation();
  const { query, applications } = useApplicantList(params);
  useNextPagePrefetch(query, applications.length);
  const refreshList = () => Promise.all([query.refetch(), onRefreshCounts()]);
  const refreshProps = usePullToRefresh(refreshList);

  const { currentData: matches } = useCountApplicantsQuery(hasPlayerFilters ? params : skipToken);
  const counts = opportunity?.applicantCounts;
  const tabCount = params.status ? counts?.statusCounts[params.status] : counts?.totalCount;
  const totalCount = hasPlayerFilters ? matches?.count : tabCount;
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
      divided
      ListHeaderComponent={
        <>
          {opportunity?.isCancelled && <CancellationNotice />}
          {opportunity && <ClosingPrompt opportunity={opportunity} />}
          {opportunity && params.status === 'accepted' && (
            <RosterButton opportunity={opportunity} className="mx-4 mt-3" />
          )}
          {applications.length > 0 && (
            <ApplicantSortBar
              matchCount={totalCount}
              opportunity={opportunity}
              sort={params.sort ?? 'newest'}
              onSort={onSort}
            />
          )}
        </>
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
