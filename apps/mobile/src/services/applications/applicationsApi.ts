import {
  type Application,
  applicationSchema,
  type ApplicationSummary,
  applicationSummarySchema,
  type AttendanceStatus,
  createPageSchema,
  type Page,
} from '@lucarne/contracts';
import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';
import { redactRowPlayer, storeWhole } from '@/services/offline/cachePolicy';
import {
  createResponseHandler,
  setCachedResponse,
  updateCachedRows,
} from '@/services/offline/cacheUpdates';
import type { AppThunk } from '@/store/AppThunk';

type PlayerUpdate = { id: string } & (
  { status: 'withdrawn' } | { attendanceStatus: AttendanceStatus }
);

export function cacheOwnApplication(application: Application): AppThunk<void> {
  const { getApplication, listOwnApplications } = applicationsApi.endpoints;
  return (dispatch) => {
    dispatch(setCachedResponse(getApplication, application.id, application));
    dispatch(
      updateCachedRows(listOwnApplications, (rows) =>
        orderBy(unionBy([application], rows, 'id'), 'createdAt', 'desc'),
      ),
    );
  };
}

/** The player's endpoints. */
export const applicationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOwnApplications: build.infiniteQuery<Page<ApplicationSummary>, void, Cursor>({
      ...createPagedQuery(() => ({ url: '/applications', params: { isCompact: true } })),
      extraOptions: storeWhole(createPageSchema(applicationSummarySchema)),
      providesTags: ['Application'],
    }),
    getApplication: build.query<Application, string>({
      query: (id) => ({ url: `/applications/${id}` }),
      extraOptions: storeWhole(applicationSchema, redactRowPlayer),
      providesTags: ['Application'],
    }),
    updateOwnApplication: build.mutation<Application, PlayerUpdate>({
      query: ({ id, ...body }) => ({ url: `/applications/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Application', 'Opportunity'],
      onQueryStarted: createResponseHandler(cacheOwnApplication),
    }),
  }),
});

export const {
  useGetApplicationQuery,
  useListOwnApplicationsInfiniteQuery,
  useUpdateOwnApplicationMutation,
} = applicationsApi;
