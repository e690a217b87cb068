import type {
  PlayerDetail,
  PlayerProfile,
  PlayerProfileInput,
  ShareLink,
} from '@lucarne/contracts';

import { api } from '@/services/http/api';

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The signed-in player's profile as the server has it, without the local draft. */
    getOwnProfile: build.query<PlayerProfile, void>({
      query: () => ({ url: '/profile' }),
      providesTags: ['OwnProfile'],
    }),
    /** Screens save through `saveProfileEdit`, which also works offline. */
    saveOwnProfile: build.mutation<PlayerProfile, PlayerProfileInput>({
      query: (body) => ({ url: '/profile', method: 'PUT', body }),
      // An opportunity says whether the profile meets its criteria.
      invalidatesTags: (profile) => (profile ? ['Opportunity'] : []),
    }),
    getPlayer: build.query<PlayerDetail, string>({
      query: (profileId) => ({ url: `/players/${profileId}` }),
      providesTags: ['Player'],
    }),
    getSharedProfile: build.query<PlayerDetail, string>({
      query: (shareToken) => ({ url: `/shared-profiles/${shareToken}` }),
      providesTags: ['Player'],
    }),
    /** This POST is idempotent. As a query, its result is available offline. */
    getShareLink: build.query<ShareLink, void>({
      query: () => ({ url: '/profile/share-link', method: 'POST', body: {} }),
      providesTags: ['ShareLink'],
    }),
    replaceShareLink: build.mutation<ShareLink, void>({
      query: () => ({
        url: '/profile/share-link',
        method: 'POST',
        body: { shouldRotateToken: true },
      }),
      // After a lost response, the token can have been replaced all the same.
      invalidatesTags: (link) => (link ? [] : ['ShareLink']),
      async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result)
          dispatch(profileApi.util.updateQueryData('getShareLink', undefined, () => result.data));
      },
    }),
  }),
});

export const {
  useGetOwnProfileQuery,
  useGetPlayerQuery,
  useGetSharedProfileQuery,
  useGetShareLinkQuery,
  useReplaceShareLinkMutation,
} = profileApi;
