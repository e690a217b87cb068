import type { Application, ApplicationSummary, AttendanceStatus, Page } from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';

type PlayerUpdate = { id: string } & (
  { status: 'withdrawn' } | { attendanceStatus: AttendanceStatus }
);

/** The player's endpoints, and `getApplication` for both parties. */
export const applicationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOwnApplications: build.infiniteQuery<Page<ApplicationSummary>, void, Cursor>({
      ...createPagedQuery(() => ({ url: '/applications', params: { isCompact: true } })),
      providesTags: ['Application'],
    }),
    getApplication: build.query<Application, string>({
      query: (id) => ({ url: `/applications/${id}` }),
      providesTags: ['Application'],
    }),
    updateOwnApplication: build.mutation<Application, PlayerUpdate>({
      query: ({ id, ...body }) => ({ url: `/applications/${id}`, method: 'PATCH', body }),
      invalidatesTags: ['Application', 'Opportunity'],
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result === null) return;
        dispatch(applicationsApi.util.updateQueryData('getApplication', id, () => result.data));
      },
    }),
  }),
});

export const {
  useGetApplicationQuery,
  useListOwnApplicationsInfiniteQuery,
  useUpdateOwnApplicationMutation,
} = applicationsApi;
