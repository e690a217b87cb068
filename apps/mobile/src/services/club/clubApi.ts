import type { Club, ClubInput } from '@lucarne/contracts';

import { api } from '@/services/http/api';

export const clubApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOwnClub: build.query<Club, void>({
      query: () => ({ url: '/club' }),
      providesTags: ['OwnClub'],
    }),
    getClub: build.query<Club, string>({
      query: (clubId) => ({ url: `/clubs/${clubId}` }),
      providesTags: ['Club'],
    }),
    saveOwnClub: build.mutation<Club, ClubInput>({
      query: (body) => ({ url: '/club', method: 'PUT', body }),
      // Each opportunity embeds the name and logo of its club.
      invalidatesTags: (club) => (club ? ['OwnClub', 'Club', 'Opportunity'] : []),
    }),
  }),
});

export const { useGetClubQuery, useGetOwnClubQuery, useSaveOwnClubMutation } = clubApi;
