import type { BlockedUser, Page, ReportInput, ReportReceipt } from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';
import { otherUsersEvicted } from '@/services/offline/offlineCacheSlice';

/** The tags of every response that can show another user. */
const OTHER_USER_TAGS = [
  'Application',
  'Block',
  'Club',
  'Connection',
  'Message',
  'Notification',
  'Opportunity',
  'Player',
  'Professional',
  'Shortlist',
] as const;

function getChangedTags(_result: unknown, error: unknown) {
  return error ? [] : OTHER_USER_TAGS;
}

export const safetyApi = api.injectEndpoints({
  endpoints: (build) => ({
    listBlockedUsers: build.infiniteQuery<Page<BlockedUser>, void, Cursor>({
      ...createPagedQuery(() => ({ url: '/blocks' })),
      providesTags: ['Block'],
    }),
    blockUser: build.mutation<void, string>({
      query: (userId) => ({ url: '/blocks', method: 'POST', body: { userId } }),
      invalidatesTags: getChangedTags,
      // Tags reach only the queries in memory; the offline cache would still show the user.
      async onQueryStarted(_userId, { dispatch, queryFulfilled }) {
        if (await queryFulfilled.catch(() => null)) dispatch(otherUsersEvicted());
      },
    }),
    unblockUser: build.mutation<void, string>({
      query: (userId) => ({ url: `/blocks/${userId}`, method: 'DELETE' }),
      invalidatesTags: getChangedTags,
    }),
    createReport: build.mutation<ReportReceipt, ReportInput>({
      query: (body) => ({ url: '/reports', method: 'POST', body }),
    }),
  }),
});

export const {
  useListBlockedUsersInfiniteQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useCreateReportMutation,
} = safetyApi;
