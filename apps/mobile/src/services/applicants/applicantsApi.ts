import {
  type Application,
  type ApplicationState,
  type ApplicationSummary,
  type BulkDecisionInput,
  type BulkDecisionResult,
  type DecisionNoteInput,
  type Page,
  UNDECIDED_STATUSES,
  type UpdateApplicationInput,
} from '@lucarne/contracts';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { applicationsApi } from '@/services/applications/applicationsApi';
import { createPagedQuery, type Cursor, type PagedData } from '@/services/http/pagedQuery';
import type { ApplicantParams } from '@/utils/searchFilters';

type ClubUpdate = { id: string } & Partial<Omit<UpdateApplicationInput, 'attendanceStatus'>>;
type ApiState = { api: ReturnType<typeof applicationsApi.reducer> };

const pagedQuery = createPagedQuery((params: ApplicantParams) => ({
  url: '/applications',
  params: { ...params, isCompact: true },
}));

export function hasSeveralPages(data: PagedData<unknown> | undefined): boolean {
  return data !== undefined && data.pages.length > 1;
}

const applicantListApi = applicationsApi.injectEndpoints({
  endpoints: (build) => ({
    /**
     * A refetch restarts from the first page, which would lose the club's position in a long list.
     * Decisions therefore patch the loaded rows, and a long list ignores the `Application` tag.
     */
    listApplicants: build.infiniteQuery<Page<ApplicationSummary>, ApplicantParams, Cursor>({
      ...pagedQuery,
      infiniteQueryOptions: { ...pagedQuery.infiniteQueryOptions, refetchCachedPages: false },
      providesTags: (data) =>
        hasSeveralPages(data) ? ['Applicant', 'Player'] : ['Applicant', 'Player', 'Application'],
    }),
    listApplicantStates: build.query<{ items: ApplicationState[] }, ApplicantParams>({
      query: (params) => ({ url: '/applications/states', params }),
      providesTags: ['Applicant'],
    }),
  }),
});

/** Applies `changes` to the matching rows of every list, and drops those that left its status. */
function patchApplicantLists(
  isMatch: (application: ApplicationSummary) => boolean,
  changes: Partial<ApplicationSummary>,
): ThunkAction<void, ApiState, unknown, UnknownAction> {
  const { util } = applicantListApi;

  return (dispatch, getState) => {
    for (const params of util.selectCachedArgsForQuery(getState(), 'listApplicants')) {
      const patch = util.updateQueryData('listApplicants', params, ({ pages }) => {
        for (const page of pages) {
          for (const item of page.items.filter(isMatch)) Object.assign(item, changes);
          if (params.status)
            page.items = page.items.filter(({ status }) => status === params.status);
        }
      });
      dispatch(patch);
      // A request in flight overwrites the list with the rows that it had at its start.
      void dispatch(util.getRunningQueryThunk('listApplicants', params))?.then(() =>
        dispatch(patch),
      );
    }
  };
}

/** `Opportunity` refreshes the counts. An error can be a conflict, or a lost success. */
function getDecisionTags(result: unknown): ['Application' | 'Opportunity'] {
  return [result === undefined ? 'Application' : 'Opportunity'];
}

export const applicantsApi = applicantListApi.injectEndpoints({
  endpoints: (build) => ({
    updateApplicant: build.mutation<Application, ClubUpdate>({
      query: ({ id, ...body }) => ({ url: `/applications/${id}`, method: 'PATCH', body }),
      invalidatesTags: (result, _error, { status }) => (status ? getDecisionTags(result) : []),
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result === null) return;
        const { status, attendanceStatus, privateNote } = result.data;
        dispatch(applicationsApi.util.updateQueryData('getApplication', id, () => result.data));
        dispatch(
          patchApplicantLists((item) => item.id === id, { status, attendanceStatus, privateNote }),
        );
      },
    }),
    decideApplicants: build.mutation<BulkDecisionResult, BulkDecisionInput>({
      query: (body) => ({ url: '/applications/decisions', method: 'POST', body }),
      // The app sends only allowed transitions, so a skipped ID means that the rows are stale.
      invalidatesTags: (result) =>
        result?.skippedIds.length ? ['Applicant', 'Application'] : getDecisionTags(result),
      async onQueryStarted({ applicationIds, status }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result === null) return;
        const updatedIds = new Set(applicationIds);
        for (const id of result.data.skippedIds) updatedIds.delete(id);
        dispatch(
          patchApplicantLists(({ id }) => updatedIds.has(id), { status, attendanceStatus: null }),
        );
      },
    }),
    rejectRemainingApplicants: build.mutation<
      BulkDecisionResult,
      DecisionNoteInput & { opportunityId: string }
    >({
      query: ({ opportunityId, ...body }) => ({
        url: `/opportunities/${opportunityId}/reject-remaining`,
        method: 'POST',
        body,
      }),
      invalidatesTags: getDecisionTags,
      async onQueryStarted({ opportunityId }, { dispatch, queryFulfilled }) {
        if ((await queryFulfilled.catch(() => null)) === null) return;
        const isRemaining = (item: ApplicationSummary) =>
          item.opportunityId === opportunityId && UNDECIDED_STATUSES.includes(item.status);
        dispatch(patchApplicantLists(isRemaining, { status: 'rejected' }));
      },
    }),
  }),
});

export const {
  useDecideApplicantsMutation,
  useListApplicantsInfiniteQuery,
  useRejectRemainingApplicantsMutation,
  useUpdateApplicantMutation,
} = applicantsApi;
