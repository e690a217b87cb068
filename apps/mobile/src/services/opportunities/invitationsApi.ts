import type { Invitation, InvitationInput, InvitationOption } from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { createResponseHandler, updateCachedRows } from '@/services/offline/cacheUpdates';
import type { AppThunk } from '@/store/AppThunk';

function cacheInvitation({ opportunityId, playerProfileId }: Invitation): AppThunk<void> {
  return updateCachedRows(invitationsApi.endpoints.listInvitationOptions, (options, profileId) =>
    options.map((option) =>
      profileId === playerProfileId && option.opportunityId === opportunityId
        ? { ...option, state: 'invited' }
        : option,
    ),
  );
}

const invitationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listInvitationOptions: build.query<{ items: InvitationOption[] }, string>({
      query: (profileId) => ({ url: `/players/${profileId}/invitation-options` }),
      providesTags: ['Opportunity'],
    }),
    invitePlayer: build.mutation<Invitation, InvitationInput & { opportunityId: string }>({
      query: ({ opportunityId, ...body }) => ({
        url: `/opportunities/${opportunityId}/invitations`,
        method: 'POST',
        body,
      }),
      // An error can be a conflict, or a lost success.
      invalidatesTags: (invitation) => (invitation ? [] : ['Opportunity']),
      onQueryStarted: createResponseHandler(cacheInvitation),
    }),
  }),
});

export const { useInvitePlayerMutation, useListInvitationOptionsQuery } = invitationsApi;
