import { type ProfileViewCounts, profileViewCountsSchema } from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { storeWhole } from '@/services/offline/cachePolicy';

export const profileViewsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProfileViewCounts: build.query<ProfileViewCounts, void>({
      query: () => ({ url: '/profile/views' }),
      extraOptions: storeWhole(profileViewCountsSchema),
      providesTags: ['OwnProfile'],
    }),
    recordView: build.mutation<void, { collection: 'players' | 'applications'; id: string }>({
      query: ({ collection, id }) => ({ url: `/${collection}/${id}/views`, method: 'POST' }),
    }),
  }),
});

export const { useGetProfileViewCountsQuery } = profileViewsApi;
