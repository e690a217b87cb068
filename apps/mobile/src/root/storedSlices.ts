import { savedSearchesSchema } from '@/services/filters/savedSearchesSlice';
import { seenNotificationsSchema } from '@/services/notifications/seenNotificationsSlice';
import type { StoredSlices } from '@/services/offline/persistence';
import { createOutboxSchema } from '@/services/offline/QueuedWrite';
import { describeStoredResponses } from '@/services/offline/storedResponseSlices';
import { seenOpportunitiesSchema } from '@/services/opportunities/seenOpportunitiesSlice';
import { profileInputSchema } from '@/services/profile/profileInputSlice';
import { firstBibNumbersSchema } from '@/services/roster/firstBibNumbersSlice';
import { videoDraftSchema } from '@/services/videos/drafts/videoDraftSlice';
import { pendingLinkSchema } from '@/store/pendingLinkSlice';
import { preferencesSchema } from '@/store/preferencesSlice';
import { sessionSchema } from '@/store/sessionSlice';

import { convertV1Queues } from './convertV1Queues';
import { QUEUED_WRITES } from './queuedWrites';

/**
 * The slices that survive a restart. Each change of such a slice is written to storage, so keep
 * fast-changing values in another one.
 */
export const STORED_SLICES: StoredSlices = {
  firstBibNumbers: { schema: firstBibNumbersSchema },
  outbox: { schema: createOutboxSchema(QUEUED_WRITES), convertV1: convertV1Queues },
  pendingLink: { schema: pendingLinkSchema },
  preferences: { schema: preferencesSchema },
  profileInput: { schema: profileInputSchema },
  recentResponses: describeStoredResponses('recentResponses'),
  savedSearches: { schema: savedSearchesSchema },
  seenNotifications: { schema: seenNotificationsSchema },
  seenOpportunities: { schema: seenOpportunitiesSchema },
  session: { schema: sessionSchema },
  videoDraft: { schema: videoDraftSchema },
  wholeResponses: describeStoredResponses('wholeResponses'),
};
