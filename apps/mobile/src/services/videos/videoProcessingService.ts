import { profileApi } from '@/services/profile/profileApi';
import type { AccountService } from '@/store/AccountService';
import { selectIsOnline } from '@/store/connectivitySlice';
import { observeStore } from '@/store/observeStore';
import type { RootState } from '@/store/RootState';

import { selectOwnVideosQuery, videosApi } from './videosApi';

export const PROCESSING_POLL_INTERVAL_MS = 3000;

const selectOwnProfileQuery = profileApi.endpoints.getOwnProfile.select();

/** After a launch, only the profile lists the videos. */
function selectProcessingCount(state: RootState): number {
  const videos =
    selectOwnVideosQuery(state).data ?? selectOwnProfileQuery(state).data?.videos ?? [];
  return videos.filter((video) => video.status === 'processing').length;
}

function pollOwnVideos() {
  return videosApi.endpoints.listOwnVideos.initiate(undefined, {
    forceRefetch: false,
    subscriptionOptions: {
      pollingInterval: PROCESSING_POLL_INTERVAL_MS,
      skipPollingIfUnfocused: true,
    },
  });
}

/** Polls while the server processes a video, then refreshes the profile that shows it. */
export const videoProcessingService: AccountService = {
  start(store) {
    let subscription: { unsubscribe: () => void } | undefined;
    const stopPolling = observeStore(
      store,
      (state) => selectIsOnline(state) && selectProcessingCount(state) > 0,
      (shouldPoll) => {
        subscription?.unsubscribe();
        subscription = shouldPoll ? store.dispatch(pollOwnVideos()) : undefined;
      },
    );

    let previousCount = 0;
    const stopRefreshing = observeStore(store, selectProcessingCount, (count) => {
      if (count < previousCount) store.dispatch(videosApi.util.invalidateTags(['OwnProfile']));
      previousCount = count;
    });

    return () => {
      stopPolling();
      stopRefreshing();
      subscription?.unsubscribe();
    };
  },
};
