import { useMemo } from 'react';

import { profileApi } from '@/services/profile/profileApi';
import { mergeOwnVideos } from '@/services/videos/ownVideos';
import { selectCancelledIds, selectUploads } from '@/services/videos/uploads/uploadQueueSlice';
import { useListOwnVideosQuery } from '@/services/videos/videosApi';
import { useAppSelector } from '@/store/hooks';

/** The server's videos merged with the upload queue, and the query that loads the former. */
export function useOwnVideos() {
  const query = useListOwnVideosQuery();
  const { data: profile } = profileApi.endpoints.getOwnProfile.useQueryState();
  const uploads = useAppSelector(selectUploads);
  const cancelledIds = useAppSelector(selectCancelledIds);

  // The cached profile has the same list, which serves a first visit while offline.
  const serverVideos = query.currentData ?? profile?.videos;
  const videos = useMemo(
    () => mergeOwnVideos(serverVideos ?? [], uploads, cancelledIds),
    [serverVideos, uploads, cancelledIds],
  );

  return { videos, query: { ...query, currentData: serverVideos } };
}
