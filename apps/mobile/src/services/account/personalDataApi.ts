import type { DeletionRequest, Page } from '@lucarne/contracts';

import { api } from '@/services/http/api';

export const personalDataApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Null when no export is pending or available. */
    getLatestExport: build.query<DeletionRequest | null, void>({
      query: () => ({ url: '/deletion-requests', params: { limit: 1 } }),
      transformResponse: (page: Page<DeletionRequest>) => page.items[0] ?? null,
      providesTags: ['DeletionRequest'],
    }),
    requestExport: build.mutation<DeletionRequest, void>({
      query: () => ({ url: '/deletion-requests', method: 'POST', body: { kind: 'export' } }),
      invalidatesTags: ['DeletionRequest'],
    }),
    requestDeletion: build.mutation<DeletionRequest, void>({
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
