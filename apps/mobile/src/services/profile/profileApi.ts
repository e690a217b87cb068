import {
  type PlayerDetail,
  playerDetailSchema,
  type PlayerProfile,
  playerProfileSchema,
  type ShareLink,
  shareLinkSchema,
} from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { hasErrorCode } from '@/services/http/apiError';
import { storeRecent, storeWhole } from '@/services/offline/cachePolicy';
import {
  createResponseHandler,
  redactCachedPlayer,
  setCachedResponse,
  updateCachedResponses,
} from '@/services/offline/cacheUpdates';
import type { AppThunk } from '@/store/AppThunk';

import type { ProfileValues } from './profileMerge';

function cacheOwnProfile(profile: PlayerProfile): AppThunk<void> {
  return updateCachedResponses(profileApi.endpoints.getOwnProfile, (cachedProfile) =>
    cachedProfile.updatedAt > profile.updatedAt ? cachedProfile : profile,
  );
}

function cacheShareLink(link: ShareLink): AppThunk<void> {
  return setCachedResponse(profileApi.endpoints.getShareLink, undefined, link);
}

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The signed-in player's profile as the server has it, without unsent edits. */
    getOwnProfile: build.query<PlayerProfile, void>({
      query: () => ({ url: '/profile' }),
      extraOptions: storeWhole(playerProfileSchema),
      providesTags: ['OwnProfile'],
    }),
    /** Screens save through `saveProfileInput`, which also works offline. */
    saveOwnProfile: build.mutation<
      PlayerProfile,
      Partial<ProfileValues> & { expectedUpdatedAt?: string }
    >({
      query: (body) => ({ url: '/profile', method: 'PUT', body }),
      // An opportunity says whether the profile meets its criteria.
      invalidatesTags: (profile) => (profile ? ['Opportunity'] : []),
      onQueryStarted: createResponseHandler(cacheOwnProfile),
    }),
    getPlayer: build.query<PlayerDetail, string>({
      query: (profileId) => ({ url: `/players/${profileId}` }),
      extraOptions: storeRecent(playerDetailSchema),
      providesTags: ['Player'],
      async onQueryStarted(profileId, { dispatch, queryFulfilled }) {
        await queryFulfilled.catch(({ error }: { error: unknown }) => {
          if (hasErrorCode(error, 'profile_unavailable')) dispatch(redactCachedPlayer(profileId));
        });
      },
    }),
    getSharedProfile: build.query<PlayerDetail, string>({
      query: (shareToken) => ({ url: `/shared-profiles/${shareToken}` }),
      extraOptions: storeRecent(playerDetailSchema),
      providesTags: ['Player'],
    }),
    /** This POST is idempotent. As a query, its result is available offline. */
    getShareLink: build.query<ShareLink, void>({
      query: () => ({ url: '/profile/share-link', method: 'POST', body: {} }),
      extraOptions: storeWhole(shareLinkSchema),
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
      onQueryStarted: createResponseHandler(cacheShareLink),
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
