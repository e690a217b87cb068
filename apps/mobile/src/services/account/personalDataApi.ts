import { type Page, type PersonalDataRequest, personalDataRequestSchema } from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { storeRecent } from '@/services/offline/cachePolicy';

/** After a lost response, the refetch of the account reveals whether it was deleted. */
function getDeletionTags(_result: unknown, error: unknown) {
  return error ? (['Account'] as const) : [];
}

export const personalDataApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Null when no export is pending or available. */
    getLatestExport: build.query<PersonalDataRequest | null, void>({
      query: () => ({ url: '/deletion-requests', params: { limit: 1 } }),
      transformResponse: (page: Page<PersonalDataRequest>) => page.items[0] ?? null,
      extraOptions: storeRecent(personalDataRequestSchema.nullable()),
      providesTags: ['PersonalDataRequest'],
    }),
    requestExport: build.mutation<PersonalDataRequest, void>({
      query: () => ({ url: '/deletion-requests', method: 'POST', body: { kind: 'export' } }),
      invalidatesTags: ['PersonalDataRequest'],
    }),
    requestDeletion: build.mutation<PersonalDataRequest, void>({
      query: () => ({ url: '/deletion-requests', method: 'POST', body: { kind: 'delete' } }),
      invalidatesTags: getDeletionTags,
    }),
    deleteAccount: build.mutation<void, void>({
      query: () => ({ url: '/account', method: 'DELETE' }),
      invalidatesTags: getDeletionTags,
    }),
  }),
});

export const {
  useGetLatestExportQuery,
  useRequestExportMutation,
  useRequestDeletionMutation,
  useDeleteAccountMutation,
} = personalDataApi;
