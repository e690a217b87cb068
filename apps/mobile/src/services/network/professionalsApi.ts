import {
  createPageSchema,
  type Page,
  type Professional,
  type ProfessionalQuery,
  professionalSchema,
  type ScoutAgentProfile,
  type ScoutAgentProfileInput,
  scoutAgentProfileSchema,
  type UserSummary,
  userSummarySchema,
} from '@lucarne/contracts';

import { getRenameTags } from '@/services/account/verificationApi';
import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';
import { storeRecent, storeWhole } from '@/services/offline/cachePolicy';
import { createResponseHandler, setCachedResponse } from '@/services/offline/cacheUpdates';
import type { AppThunk } from '@/store/AppThunk';

export type DirectoryFilters = Required<
  Pick<ProfessionalQuery, 'displayName' | 'role' | 'country'>
> & { isVerified: true | undefined };

function cacheOwnProfile(profile: ScoutAgentProfile): AppThunk<void> {
  return setCachedResponse(professionalsApi.endpoints.getOwnScoutAgentProfile, undefined, profile);
}

const professionalsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listProfessionals: build.infiniteQuery<Page<UserSummary>, DirectoryFilters, Cursor>({
      ...createPagedQuery((params: DirectoryFilters) => ({ url: '/professionals', params })),
      extraOptions: storeRecent(createPageSchema(userSummarySchema)),
      providesTags: ['Professional'],
    }),
    getProfessional: build.query<Professional, string>({
      query: (userId) => ({ url: `/professionals/${userId}` }),
      extraOptions: storeRecent(professionalSchema),
      providesTags: ['Professional'],
    }),
    getOwnScoutAgentProfile: build.query<ScoutAgentProfile, void>({
      query: () => ({ url: '/profile' }),
      extraOptions: storeWhole(scoutAgentProfileSchema),
      providesTags: ['OwnProfile'],
    }),
    saveOwnScoutAgentProfile: build.mutation<ScoutAgentProfile, Partial<ScoutAgentProfileInput>>({
      query: (body) => ({ url: '/profile', method: 'PUT', body }),
      // An error can hide a success.
      invalidatesTags: (profile, _error, { organisation }) => [
        ...(profile ? [] : (['OwnProfile'] as const)),
        ...getRenameTags(organisation),
      ],
      onQueryStarted: createResponseHandler(cacheOwnProfile),
    }),
  }),
});

export const {
  useListProfessionalsInfiniteQuery,
  useGetProfessionalQuery,
  useGetOwnScoutAgentProfileQuery,
  useSaveOwnScoutAgentProfileMutation,
} = professionalsApi;
