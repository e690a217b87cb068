import {
  type BlockedUser,
  blockedUserSchema,
  createPageSchema,
  type Page,
  type ReportInput,
  type ReportReceipt,
} from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';
import { storeRecent } from '@/services/offline/cachePolicy';
import { createResponseHandler, redactCachedPlayer } from '@/services/offline/cacheUpdates';
import { RESPONSE_SLICES } from '@/services/offline/storedResponseSlices';
import type { AppThunk } from '@/store/AppThunk';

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

/** Tags reach only the queries in memory; stored responses would still show the user. */
function eraseBlockedUser(_response: void, userId: string): AppThunk<void> {
  return (dispatch) => {
    dispatch(redactCachedPlayer(userId));
    dispatch(RESPONSE_SLICES.recentResponses.actions.responsesCleared());
  };
}

export const safetyApi = api.injectEndpoints({
  endpoints: (build) => ({
    listBlockedUsers: build.infiniteQuery<Page<BlockedUser>, void, Cursor>({
      ...createPagedQuery(() => ({ url: '/blocks' })),
      extraOptions: storeRecent(createPageSchema(blockedUserSchema)),
      providesTags: ['Block'],
    }),
    blockUser: build.mutation<void, string>({
      query: (userId) => ({ url: '/blocks', method: 'POST', body: { userId } }),
      invalidatesTags: getChangedTags,
      onQueryStarted: createResponseHandler(eraseBlockedUser),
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
