import type { Video } from '@lucarne/contracts';
import { View } from 'react-native';

import { OutboxEntryList } from '@/components/outbox/OutboxEntryList';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { selectOwnVideos } from '@/services/videos/ownVideos';
import {
  videoChangeWrite,
  videoDeletionWrite,
  videoOrderWrite,
} from '@/services/videos/videoWrites';
import { useAppSelector } from '@/store/hooks';

import { PendingVideoStatus } from './PendingVideoStatus';
import { VideoDraftCard } from './VideoDraftCard';
import { VideoStatusChips } from './VideoStatusChips';

/** The player's videos and video changes that the published profile does not show yet. */
export function PendingVideos({ serverVideos }: { serverVideos: Video[] }) {
  const videos = useAppSelector((state) => selectOwnVideos(state, serverVideos));

  return (
    <>
      <VideoDraftCard />
      {videos
        .filter(({ status }) => status !== 'ready')
        .map((video) => (
          <Card key={video.id} className="gap-2 p-3">
            <View className="flex-row items-center justify-between gap-3">
              <Text variant="strong" numberOfLines={2} className="flex-1">
                {video.title}
              </Text>
              <VideoStatusChips video={video} isFeatured={false} />
            </View>
            <PendingVideoStatus video={video} />
          </Card>
        ))}
      <OutboxEntryList<object> writes={[videoChangeWrite, videoDeletionWrite, videoOrderWrite]} />
    </>
  );
}
