import {
  type Application,
  type CloseOpportunityInput,
  type ClubOpportunity,
  type ClubOpportunityQuery,
  clubOpportunitySchema,
  type CreateApplicationInput,
  createPageSchema,
  type Opportunity,
  type OpportunityInput,
  type OpportunityQuery,
  opportunitySchema,
  type OpportunitySummary,
  opportunitySummarySchema,
  type Page,
} from '@lucarne/contracts';

import { cacheOwnApplication } from '@/services/applications/applicationsApi';
import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';
import { storeRecent, storeWhole } from '@/services/offline/cachePolicy';
import {
  createResponseHandler,
  setCachedResponse,
  updateCachedResponses,
  updateCachedRows,
} from '@/services/offline/cacheUpdates';
import type { AppThunk } from '@/store/AppThunk';

type OpportunityParams = Omit<OpportunityQuery, 'cursor' | 'limit'>;
type ClubOpportunityParams = Pick<ClubOpportunityQuery, 'group' | 'status'>;
type WithId<Input> = Input & { id: string };

function cacheOpportunity(opportunity: Opportunity): AppThunk<void> {
  const { getOpportunity, getClubOpportunity, listClubOpportunities } = opportunitiesApi.endpoints;
  const summary = opportunitySummarySchema.parse(opportunity);
  const updateRow = (row: ClubOpportunity) =>
    row.id === summary.id ? { ...row, ...summary } : row;
  return (dispatch) => {
    dispatch(setCachedResponse(getOpportunity, opportunity.id, opportunity));
    dispatch(updateCachedResponses(getClubOpportunity, updateRow));
    dispatch(updateCachedRows(listClubOpportunities, (rows) => rows.map(updateRow)));
  };
}

function removeCachedDraft(_response: void, draftId: string): AppThunk<void> {
  const { listClubOpportunities } = opportunitiesApi.endpoints;
  return updateCachedRows(listClubOpportunities, (rows) => rows.filter(({ id }) => id !== draftId));
}

function cacheSubmission(application: Application): AppThunk<void> {
  const { id, status, opportunityId } = application;
  return (dispatch) => {
    dispatch(cacheOwnApplication(application));
    dispatch(
      updateCachedResponses(opportunitiesApi.endpoints.getOpportunity, (opportunity) =>
        opportunity.id === opportunityId
          ? { ...opportunity, application: { id, status } }
          : opportunity,
      ),
    );
  };
}

/** Mutations also invalidate after an error, because a lost response can hide a success. */
export const opportunitiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOpportunities: build.infiniteQuery<Page<OpportunitySummary>, OpportunityParams, Cursor>({
      ...createPagedQuery((params: OpportunityParams) => ({ url: '/opportunities', params })),
      extraOptions: storeRecent(createPageSchema(opportunitySummarySchema)),
      providesTags: ['Opportunity'],
    }),
    getOpportunity: build.query<Opportunity, string>({
      query: (id) => ({ url: `/opportunities/${id}` }),
      extraOptions: storeRecent(opportunitySchema),
      providesTags: ['Opportunity'],
    }),
    /** The signed-in club's opportunities, with applicant counts. */
    listClubOpportunities: build.infiniteQuery<
      Page<ClubOpportunity>,
      ClubOpportunityParams,
      Cursor
    >({
      ...createPagedQuery((params: ClubOpportunityParams) => ({
        url: '/club/opportunities',
        params,
      })),
      extraOptions: storeWhole(createPageSchema(clubOpportunitySchema)),
      providesTags: ['Opportunity', 'Application'],
    }),
    getClubOpportunity: build.query<ClubOpportunity, string>({
      query: (id) => ({ url: `/club/opportunities/${id}` }),
      extraOptions: storeWhole(clubOpportunitySchema),
      providesTags: ['Opportunity', 'Application'],
    }),
    /** The app generates `id`, so a repeated request updates the draft and creates no other. */
    createOpportunity: build.mutation<Opportunity, WithId<OpportunityInput>>({
      query: (body) => ({ url: '/opportunities', method: 'POST', body }),
      invalidatesTags: ['Opportunity'],
    }),
    updateOpportunity: build.mutation<Opportunity, WithId<Partial<OpportunityInput>>>({
      query: ({ id, ...body }) => ({ url: `/opportunities/${id}`, method: 'PUT', body }),
      onQueryStarted: createResponseHandler(cacheOpportunity),
      invalidatesTags: ['Opportunity'],
    }),
    publishOpportunity: build.mutation<Opportunity, string>({
      query: (id) => ({ url: `/opportunities/${id}/publish`, method: 'POST' }),
      onQueryStarted: createResponseHandler(cacheOpportunity),
      invalidatesTags: ['Opportunity'],
    }),
    closeOpportunity: build.mutation<Opportunity, WithId<Partial<CloseOpportunityInput>>>({
      query: ({ id, ...body }) => ({ url: `/opportunities/${id}/close`, method: 'POST', body }),
      onQueryStarted: createResponseHandler(cacheOpportunity),
      invalidatesTags: ['Opportunity', 'Application'],
    }),
    deleteDraft: build.mutation<void, string>({
      query: (id) => ({ url: `/opportunities/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Opportunity'],
      onQueryStarted: createResponseHandler(removeCachedDraft),
    }),
    submitApplication: build.mutation<Application, CreateApplicationInput>({
      query: (body) => ({ url: '/applications', method: 'POST', body }),
      invalidatesTags: ['Opportunity', 'Application'],
      onQueryStarted: createResponseHandler(cacheSubmission),
    }),
  }),
});

export const {
  useCloseOpportunityMutation,
  useCreateOpportunityMutation,
  useDeleteDraftMutation,
  useGetClubOpportunityQuery,
  useGetOpportunityQuery,
  useListClubOpportunitiesInfiniteQuery,
  useListOpportunitiesInfiniteQuery,
  usePublishOpportunityMutation,
  useSubmitApplicationMutation,
  useUpdateOpportunityMutation,
} = opportunitiesApi;
