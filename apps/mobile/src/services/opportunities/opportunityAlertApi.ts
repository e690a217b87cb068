import {
  type AlertFilters,
  type OpportunityAlert,
  opportunityAlertSchema,
} from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { storeWhole } from '@/services/offline/cachePolicy';

const opportunityAlertApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOpportunityAlert: build.query<OpportunityAlert, void>({
      query: () => ({ url: '/opportunity-alert' }),
      extraOptions: storeWhole(opportunityAlertSchema),
      providesTags: ['OpportunityAlert'],
    }),
    /** Null removes the alert. */
    saveOpportunityAlert: build.mutation<unknown, AlertFilters | null>({
      query: (filters) => ({
        url: '/opportunity-alert',
        method: filters ? 'PUT' : 'DELETE',
        body: filters ?? undefined,
      }),
      invalidatesTags: ['OpportunityAlert'],
    }),
  }),
});

export const { useGetOpportunityAlertQuery, useSaveOpportunityAlertMutation } = opportunityAlertApi;
