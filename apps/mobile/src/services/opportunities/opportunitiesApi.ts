import type {
  Application,
  CloseOpportunityInput,
  ClubOpportunity,
  ClubOpportunityQuery,
  CreateApplicationInput,
  Opportunity,
  OpportunityInput,
  OpportunityQuery,
  OpportunitySummary,
  Page,
} from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';

type OpportunityParams = Omit<OpportunityQuery, 'cursor' | 'limit'>;
type ClubOpportunityParams = Pick<ClubOpportunityQuery, 'status'>;
type WithId<Input> = Input & { id: string };

/** Mutations also invalidate after an error, because a lost response can hide a success. */
export const opportunitiesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOpportunities: build.infiniteQuery<Page<OpportunitySummary>, OpportunityParams, Cursor>({
      ...createPagedQuery((params: OpportunityParams) => ({ url: '/opportunities', params })),
      providesTags: ['Opportunity'],
    }),
    getOpportunity: build.query<Opportunity, string>({
      query: (id) => ({ url: `/opportunities/${id}` }),
      providesTags: ['Opportunity'],
    }),
    /** The signed-in club's opportunities, newest first, with applicant counts. */
    listClubOpportunities: build.infiniteQuery<
      Page<ClubOpportunity>,
      ClubOpportunityParams,
      Cursor
    >({
      ...createPagedQuery((params: ClubOpportunityParams) => ({
        url: '/club/opportunities',
        params,
      })),
      providesTags: ['Opportunity', 'Application'],
    }),
    getClubOpportunity: build.query<ClubOpportunity, string>({
      query: (id) => ({ url: `/club/opportunities/${id}` }),
      providesTags: ['Opportunity', 'Application'],
    }),
    /** The app generates `id`, so a repeated request updates the draft and creates no other. */
    createOpportunity: build.mutation<Opportunity, WithId<OpportunityInput>>({
      query: (body) => ({ url: '/opportunities', method: 'POST', body }),
      invalidatesTags: ['Opportunity'],
    }),
    updateOpportunity: build.mutation<Opportunity, WithId<OpportunityInput>>({
      query: ({ id, ...body }) => ({ url: `/opportunities/${id}`, method: 'PUT', body }),
      invalidatesTags: ['Opportunity'],
    }),
    publishOpportunity: build.mutation<Opportunity, string>({
      query: (id) => ({ url: `/opportunities/${id}/publish`, method: 'POST' }),
      invalidatesTags: ['Opportunity'],
    }),
    closeOpportunity: build.mutation<Opportunity, WithId<Partial<CloseOpportunityInput>>>({
      query: ({ id, ...body }) => ({ url: `/opportunities/${id}/close`, method: 'POST', body }),
      invalidatesTags: ['Opportunity', 'Application'],
    }),
    deleteDraft: build.mutation<void, string>({
      query: (id) => ({ url: `/opportunities/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Opportunity'],
      // The editor returns to the list of drafts before its refetch ends.
      async onQueryStarted(id, { dispatch, queryFulfilled }) {
        if ((await queryFulfilled.catch(() => null)) === null) return;
        const params: ClubOpportunityParams = { status: ['draft'] };
        dispatch(
          opportunitiesApi.util.updateQueryData('listClubOpportunities', params, ({ pages }) => {
            for (const page of pages) page.items = page.items.filter((item) => item.id !== id);
          }),
        );
      },
    }),
    submitApplication: build.mutation<Application, CreateApplicationInput>({
      query: (body) => ({ url: '/applications', method: 'POST', body }),
      invalidatesTags: ['Opportunity', 'Application'],
      // Replaces Apply with the status at once, without waiting for the refetch.
      async onQueryStarted({ opportunityId }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result === null) return;
        dispatch(
          opportunitiesApi.util.updateQueryData('getOpportunity', opportunityId, (opportunity) => {
            opportunity.application = { id: result.data.id, status: result.data.status };
          }),
        );
      },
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
