import type { PersonalDataRequest, Page } from '@lucarne/contracts';

import { api } from '@/services/http/api';

export const personalDataApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Null when no export is pending or available. */
    getLatestExport: build.query<PersonalDataRequest | null, void>({
      query: () => ({ url: '/deletion-requests', params: { limit: 1 } }),
      transformResponse: (page: Page<PersonalDataRequest>) => page.items[0] ?? null,
      providesTags: ['PersonalDataRequest'],
    }),
    requestExport: build.mutation<PersonalDataRequest, void>({
      query: () => ({ url: '/deletion-requests', method: 'POST', body: { kind: 'export' } }),
      invalidatesTags: ['PersonalDataRequest'],
    }),
    requestDeletion: build.mutation<PersonalDataRequest, void>({
      query: () => ({ url: '/deletion-requests', method: 'POST', body: { kind: 'delete' } }),
    }),
    deleteAccount: build.mutation<void, void>({
      query: () => ({ url: '/account', method: 'DELETE' }),
    }),
  }),
});

export const {
  useGetLatestExportQuery,
  useRequestExportMutation,
  useRequestDeletionMutation,
  useDeleteAccountMutation,
} = personalDataApi;
