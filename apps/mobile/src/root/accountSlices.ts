import { savedSearchesSlice } from '@/services/filters/savedSearchesSlice';
import { seenNotificationsSlice } from '@/services/notifications/seenNotificationsSlice';
import { outboxSlice } from '@/services/offline/outboxSlice';
import { RESPONSE_SLICES } from '@/services/offline/storedResponseSlices';
import { seenOpportunitiesSlice } from '@/services/opportunities/seenOpportunitiesSlice';
import { profileInputSlice } from '@/services/profile/profileInputSlice';
import { firstBibNumbersSlice } from '@/services/roster/firstBibNumbersSlice';
import { videoDraftSlice } from '@/services/videos/drafts/videoDraftSlice';
import { uploadProgressSlice } from '@/services/videos/uploads/uploadProgressSlice';

/** State of one account. It is reset on sign-out, and when another account signs in. */
export const accountReducers = {
  firstBibNumbers: firstBibNumbersSlice.reducer,
  outbox: outboxSlice.reducer,
  profileInput: profileInputSlice.reducer,
  recentResponses: RESPONSE_SLICES.recentResponses.reducer,
  savedSearches: savedSearchesSlice.reducer,
  seenNotifications: seenNotificationsSlice.reducer,
  seenOpportunities: seenOpportunitiesSlice.reducer,
  uploadProgress: uploadProgressSlice.reducer,
  videoDraft: videoDraftSlice.reducer,
  wholeResponses: RESPONSE_SLICES.wholeResponses.reducer,
};
