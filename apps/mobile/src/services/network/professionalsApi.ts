import type {
  Page,
  Professional,
  ProfessionalQuery,
  ProProfile,
  ProProfileInput,
  UserSummary,
} from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';

export type DirectoryFilters = Required<
  Pick<ProfessionalQuery, 'displayName' | 'role' | 'country'>
>;

const professionalsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listProfessionals: build.infiniteQuery<Page<UserSummary>, DirectoryFilters, Cursor>({
      ...createPagedQuery((params: DirectoryFilters) => ({ url: '/professionals', params })),
      providesTags: ['Professional'],
    }),
    getProfessional: build.query<Professional, string>({
      query: (userId) => ({ url: `/professionals/${userId}` }),
      providesTags: ['Professional'],
    }),
    getOwnProProfile: build.query<ProProfile, void>({
      query: () => ({ url: '/profile' }),
      providesTags: ['OwnProfile'],
    }),
    saveOwnProProfile: build.mutation<ProProfile, ProProfileInput>({
      query: (body) => ({ url: '/profile', method: 'PUT', body }),
      invalidatesTags: (profile) => (profile ? ['OwnProfile'] : []),
    }),
  }),
});

export const {
  useListProfessionalsInfiniteQuery,
  useGetProfessionalQuery,
  useGetOwnProProfileQuery,
  useSaveOwnProProfileMutation,
} = professionalsApi;
