import {
  type Application,
  applicationSchema,
  type ApplicationCount,
  type ApplicationState,
  type ApplicationSummary,
  applicationSummarySchema,
  type BulkDecisionInput,
  type BulkDecisionResult,
  createPageSchema,
  type Page,
  type RejectRemainingInput,
  UNDECIDED_STATUSES,
  type UpdateApplicationInput,
} from '@lucarne/contracts';
import pick from 'lodash/pick';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';
import { redactListPlayer, redactRowPlayer, storeRecent } from '@/services/offline/cachePolicy';
import {
  createResponseHandler,
  setCachedResponse,
  updateCachedRows,
} from '@/services/offline/cacheUpdates';
import { updateCachedRoster } from '@/services/roster/rosterApi';
import type { AppThunk } from '@/store/AppThunk';
import type { ApplicantParams } from '@/utils/searchFilters';

type ClubUpdate = { id: string } & Partial<Omit<UpdateApplicationInput, 'attendanceStatus'>>;
type RemainingRejection = RejectRemainingInput & { opportunityId: string };

/** Applies `changes` to the matching rows of every list, and drops those that left its status. */
function updateCachedApplicants(
  isMatch: (application: ApplicationSummary) => boolean,
  changes: Partial<ApplicationSummary>,
): AppThunk<void> {
  return updateCachedRows(applicantsApi.endpoints.listApplicants, (rows, params) =>
    rows
      .map((row) => (isMatch(row) ? { ...row, ...changes } : row))
      .filter(({ status }) => status === (params.status ?? status)),
  );
}

function cacheApplicant(application: Application): AppThunk<void> {
  const { id, status, attendanceStatus, privateNote } = application;
  return (dispatch) => {
    dispatch(setCachedResponse(applicantsApi.endpoints.getApplicant, id, application));
    dispatch(
      updateCachedApplicants((row) => row.id === id, { status, attendanceStatus, privateNote }),
    );
    dispatch(
      updateCachedRoster(
        [id],
        pick(application, 'isCheckedIn', 'bibNumber', 'rating', 'privateNote'),
      ),
    );
  };
}

function cacheBulkDecision(
  { skippedIds }: BulkDecisionResult,
  { applicationIds, status }: BulkDecisionInput,
): AppThunk<void> {
  const updatedIds = new Set(applicationIds);
  for (const id of skippedIds) updatedIds.delete(id);
  return updateCachedApplicants(({ id }) => updatedIds.has(id), { status, attendanceStatus: null });
}

function cacheRemainingRejection(
  _result: BulkDecisionResult,
  { opportunityId }: RemainingRejection,
): AppThunk<void> {
  return updateCachedApplicants(
    (row) => row.opportunityId === opportunityId && UNDECIDED_STATUSES.includes(row.status),
    { status: 'rejected' },
  );
}

/** `Opportunity` refreshes the counts. An error can be a conflict, or a lost success. */
function getDecisionTags(result: unknown): ['Application' | 'Opportunity'] {
  return [result === undefined ? 'Application' : 'Opportunity'];
}

/** A decision updates the cached rows, because a refetch would request every loaded page. */
export const applicantsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getApplicant: build.query<Application, string>({
      query: (id) => ({ url: `/applications/${id}` }),
      extraOptions: storeRecent(applicationSchema, redactRowPlayer),
      providesTags: ['Application'],
    }),
    listApplicants: build.infiniteQuery<Page<ApplicationSummary>, ApplicantParams, Cursor>({
      ...createPagedQuery((params: ApplicantParams) => ({
        url: '/applications',
        params: { ...params, isCompact: true },
      })),
      extraOptions: storeRecent(createPageSchema(applicationSummarySchema), redactListPlayer),
      providesTags: ['Application', 'Player'],
    }),
    countApplicants: build.query<ApplicationCount, ApplicantParams>({
      query: (params) => ({ url: '/applications/count', params }),
      providesTags: ['Application', 'Opportunity'],
    }),
    listApplicantStates: build.query<{ items: ApplicationState[] }, ApplicantParams>({
      query: (params) => ({ url: '/applications/states', params }),
      providesTags: ['Applicant'],
    }),
    updateApplicant: build.mutation<Application, ClubUpdate>({
      query: ({ id, ...body }) => ({ url: `/applications/${id}`, method: 'PATCH', body }),
      invalidatesTags: (result, _error, { status }) => (status ? getDecisionTags(result) : []),
      onQueryStarted: createResponseHandler(cacheApplicant),
    }),
    decideApplicants: build.mutation<BulkDecisionResult, BulkDecisionInput>({
      query: (body) => ({ url: '/applications/decisions', method: 'POST', body }),
      // The app sends only allowed transitions, so a skipped ID means that the rows are stale.
      invalidatesTags: (result) =>
        result?.skippedIds.length ? ['Application'] : getDecisionTags(result),
      onQueryStarted: createResponseHandler(cacheBulkDecision),
    }),
    rejectRemainingApplicants: build.mutation<BulkDecisionResult, RemainingRejection>({
      query: ({ opportunityId, ...body }) => ({
        url: `/opportunities/${opportunityId}/reject-remaining`,
        method: 'POST',
        body,
      }),
      invalidatesTags: getDecisionTags,
      onQueryStarted: createResponseHandler(cacheRemainingRejection),
    }),
  }),
});

export const {
  useGetApplicantQuery,
  useCountApplicantsQuery,
  useDecideApplicantsMutation,
  useListApplicantsInfiniteQuery,
  useRejectRemainingApplicantsMutation,
  useUpdateApplicantMutation,
} = applicantsApi;
