import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { OutboxStatus } from '@/components/outbox/OutboxStatus';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useDevice } from '@/device/DeviceContext';
import type { OwnVideo } from '@/services/videos/ownVideos';
import { videoChangeWrite } from '@/services/videos/videoWrites';
import { useAppSelector } from '@/store/hooks';

import { PendingVideoStatus } from './PendingVideoStatus';
import { VideoCaption } from './VideoCaption';
import { VideoStatusChips } from './VideoStatusChips';
import { VideoThumbnail } from './VideoThumbnail';

function VideoSummary({ video, isFeatured }: { video: OwnVideo; isFeatured: boolean }) {
  const { uploadFiles } = useDevice();
  const thumbnailPath = video.upload?.payload.thumbnailPath;

  return (
    <View className="flex-1 flex-row items-start gap-3">
      <VideoThumbnail
        uri={thumbnailPath ? uploadFiles.resolveUri(thumbnailPath) : video.thumbUrl}
        durationSec={video.durationSec}
        renditions={video.renditions}
        className="w-2/5 min-w-28"
      />
      <VideoCaption video={video}>
        <VideoStatusChips video={video} isFeatured={isFeatured} />
      </VideoCaption>
    </View>
  );
}

interface OwnVideoCardProps {
  video: OwnVideo;
  isFeatured?: boolean;
  onOpen: (videoId: string) => void;
  onOpenMenu: (video: OwnVideo) => void;
}

export const OwnVideoCard = memo(function OwnVideoCard({
  video,
  isFeatured = false,
  onOpen,
  onOpenMenu,
}: OwnVideoCardProps) {
  const { t } = useTranslation();
  const change = useAppSelector((state) => videoChangeWrite.selectEntry(state, video.id));
  const isReady = video.status === 'ready';

  return (
    <Card className="p-3">
      <View className="flex-row items-start">
        {isReady ? (
          <Pressable
            role="button"
            aria-label={t('videos.open', { title: video.title })}
            className="flex-1 flex-row active:opacity-60"
            onPress={() => onOpen(video.id)}
          >
            <VideoSummary video={video} isFeatured={isFeatured} />
          </Pressable>
        ) : (
          <VideoSummary video={video} isFeatured={isFeatured} />
        )}
        <IconButton
          icon={EllipsisVertical}
          label={t('videos.manager.actionsFor', { title: video.title })}
          className="-mr-3 -mt-2"
          onPress={() => onOpenMenu(video)}
        />
      </View>
      {!isReady && <PendingVideoStatus video={video} />}
      <OutboxStatus write={videoChangeWrite} entry={change} />
    </Card>
  );
});
