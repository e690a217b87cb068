import { profileApi } from '@/services/profile/profileApi';
import { selectOwnVideos } from '@/services/videos/ownVideos';
import { useListOwnVideosQuery } from '@/services/videos/videosApi';
import { useAppSelector } from '@/store/hooks';

/** The server's videos merged with the outbox, and the query that loads the former. */
export function useOwnVideos() {
  const query = useListOwnVideosQuery();
  const { data: profile } = profileApi.endpoints.getOwnProfile.useQueryState();

  // The cached profile has the same list, which serves a first visit while offline.
  const serverVideos = query.currentData ?? profile?.videos;
  const videos = useAppSelector((state) => selectOwnVideos(state, serverVideos));

  return { videos, query: { ...query, currentData: serverVideos } };
}
