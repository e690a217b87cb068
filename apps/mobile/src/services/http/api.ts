import { createApi } from '@reduxjs/toolkit/query/react';

import { sendEndpointRequest } from './pagedQuery';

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
  'OpportunityAlert',
  'OwnClub',
  'OwnProfile',
  'OwnVideos',
  'Player',
  'Professional',
  'ShareLink',
  'Shortlist',
  'Verification',
] as const;

/**
 * Each feature adds its endpoints in its own file, with `api.injectEndpoints`. A query is available
 * offline only if it declares a policy of services/offline/cachePolicy.ts.
 */
export const api = createApi({
  baseQuery: sendEndpointRequest,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  // The default delays an invalidation until no request is pending, which is slow on 3G.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
