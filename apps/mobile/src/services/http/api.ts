import { createAction } from '@reduxjs/toolkit';
import { type CombinedState, createApi } from '@reduxjs/toolkit/query/react';

import { sendApiRequest } from './baseQuery';

/** Every query provides at least one tag, so that a language change can refetch it. */
export const TAG_TYPES = [
  'Account',
  'Applicant',
  'Application',
  'Block',
  'Club',
  'Connection',
  'PersonalDataRequest',
  'Message',
  'Notification',
  'Opportunity',
  'OwnClub',
  'OwnProfile',
  'OwnVideos',
  'Player',
  'Professional',
  'ShareLink',
  'Shortlist',
] as const;

type ApiState = CombinedState<Record<never, never>, (typeof TAG_TYPES)[number], 'api'>;

export const queriesRehydrated = createAction<ApiState>('offlineCache/queriesRehydrated');

/** Each feature adds its endpoints in its own file, with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: sendApiRequest,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  // The default delays an invalidation until no request is pending, which is slow on 3G.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: (action) =>
    queriesRehydrated.match(action) ? action.payload : undefined,
  endpoints: () => ({}),
});
