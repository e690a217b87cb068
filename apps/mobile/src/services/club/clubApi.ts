import { type Club, type ClubInput, clubSchema } from '@lucarne/contracts';

import { getRenameTags } from '@/services/account/verificationApi';
import { api } from '@/services/http/api';
import { storeRecent, storeWhole } from '@/services/offline/cachePolicy';
import { createResponseHandler, setCachedResponse } from '@/services/offline/cacheUpdates';
import type { AppThunk } from '@/store/AppThunk';

function cacheOwnClub(club: Club): AppThunk<void> {
  return setCachedResponse(clubApi.endpoints.getOwnClub, undefined, club);
}

export const clubApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOwnClub: build.query<Club, void>({
      query: () => ({ url: '/club' }),
      extraOptions: storeWhole(clubSchema),
      providesTags: ['OwnClub'],
    }),
    getClub: build.query<Club, string>({
      query: (clubId) => ({ url: `/clubs/${clubId}` }),
      extraOptions: storeRecent(clubSchema),
      providesTags: ['Club'],
    }),
    saveOwnClub: build.mutation<Club, Partial<ClubInput>>({
      query: (body) => ({ url: '/club', method: 'PUT', body }),
      // Each opportunity embeds the name and logo of its club. An error can hide a success.
      invalidatesTags: (club, _error, { name }) => [
        ...(club ? (['Club', 'Opportunity'] as const) : (['OwnClub'] as const)),
        ...getRenameTags(name),
      ],
      onQueryStarted: createResponseHandler(cacheOwnClub),
    }),
  }),
});

export const { useGetClubQuery, useGetOwnClubQuery, useSaveOwnClubMutation } = clubApi;
