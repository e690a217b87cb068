import Film from 'lucide-react-native/icons/film';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { QueryView } from '@/components/query/QueryView';
import { usePullToRefresh } from '@/components/query/usePullToRefresh';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/Screen';
import { AddVideoButton } from '@/components/videos/AddVideoButton';
import { OwnVideoList } from '@/components/videos/OwnVideoList';
import { useOwnVideos } from '@/components/videos/useOwnVideos';
import { VideoDraftCard } from '@/components/videos/VideoDraftCard';
import { VideoSlots } from '@/components/videos/VideoSlots';
import { useAccount } from '@/context/AccountContext';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function VideoManagerScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: userId, displayName } = useAccount();
  const { videos, query } = useOwnVideos();
  const refreshProps = usePullToRefresh(query.refetch);
  const serverVideos = query.currentData;

  const openGallery = useCallback(
    (videoId: string) => {
      const player = { userId, displayName, photoUrl: null, videos: serverVideos ?? [] };
      navigation.navigate('MediaGallery', { player, videoId });
    },
    [displayName, navigation, serverVideos, userId],
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('videos.highlights')} />}
      footer={<AddVideoButton usedCount={videos.length} />}
      {...refreshProps}
    >
      {serverVideos && <VideoSlots usedCount={videos.length} />}
      <VideoDraftCard />
      {/* Outside QueryView, because the queue is shown even when the server's list is not. */}
      <OwnVideoList videos={videos} onOpen={openGallery} />
      <QueryView query={query}>
        {() =>
          videos.length === 0 && (
            <EmptyState
              icon={Film}
              title={t('videos.manager.emptyTitle')}
              message={t('videos.manager.emptyMessage')}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
