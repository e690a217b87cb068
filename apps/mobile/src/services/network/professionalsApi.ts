import type {
  Page,
  Professional,
  ProfessionalQuery,
  ScoutAgentProfile,
  ScoutAgentProfileInput,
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
    getOwnScoutAgentProfile: build.query<ScoutAgentProfile, void>({
      query: () => ({ url: '/profile' }),
      providesTags: ['OwnProfile'],
    }),
    saveOwnScoutAgentProfile: build.mutation<ScoutAgentProfile, ScoutAgentProfileInput>({
      query: (body) => ({ url: '/profile', method: 'PUT', body }),
      invalidatesTags: (profile) => (profile ? ['OwnProfile'] : []),
    }),
  }),
});

export const {
  useListProfessionalsInfiniteQuery,
  useGetProfessionalQuery,
  useGetOwnScoutAgentProfileQuery,
  useSaveOwnScoutAgentProfileMutation,
} = professionalsApi;
