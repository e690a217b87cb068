import { type Verification, type VerificationInput, verificationSchema } from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { storeWhole } from '@/services/offline/cachePolicy';
import { createResponseHandler, setCachedResponse } from '@/services/offline/cacheUpdates';
import type { AppThunk } from '@/store/AppThunk';

/** A save that sends a name or an organisation can end the verification. */
export function getRenameTags(sentName: string | null | undefined) {
  return sentName === undefined ? [] : (['Account', 'Verification'] as const);
}

/** A decision can be read before its notification is polled, and it changes whom the user sees. */
function refreshAfterDecision({ status }: Verification): AppThunk<void> {
  return (dispatch, getState) => {
    if (getState().session.account?.isVerified === (status === 'verified')) return;
    dispatch(api.util.invalidateTags(['Account', 'OwnClub', 'Player', 'Connection', 'Applicant']));
  };
}

function cacheVerification(verification: Verification): AppThunk<void> {
  return setCachedResponse(verificationApi.endpoints.getVerification, undefined, verification);
}

export const verificationApi = api.injectEndpoints({
  endpoints: (build) => ({
    getVerification: build.query<Verification, void>({
      query: () => ({ url: '/account/verification' }),
      extraOptions: storeWhole(verificationSchema),
      providesTags: ['Verification'],
      onQueryStarted: createResponseHandler(refreshAfterDecision),
    }),
    requestVerification: build.mutation<Verification, VerificationInput>({
      query: (body) => ({ url: '/account/verification', method: 'POST', body }),
      onQueryStarted: createResponseHandler(cacheVerification),
    }),
    requestEmailConfirmation: build.mutation<void, void>({
      query: () => ({ url: '/account/email-confirmation', method: 'POST' }),
    }),
  }),
});

export const {
  useGetVerificationQuery,
  useRequestVerificationMutation,
  useRequestEmailConfirmationMutation,
} = verificationApi;
