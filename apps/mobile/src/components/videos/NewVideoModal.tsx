import type { VideoDetailsInput } from '@lucarne/contracts';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import {
  enqueueUpload,
  type NewVideo,
  selectPauseReason,
} from '@/services/videos/uploads/uploadWrite';
import { selectIsCellular } from '@/store/connectivitySlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { VideoDetailsModal } from './VideoDetailsModal';
import { VideoThumbnail } from './VideoThumbnail';
import { WifiOnlySwitch } from './WifiOnlySwitch';

interface NewVideoModalProps {
  video: NewVideo;
  /** A recording has no copy in the gallery, so closing always asks first. */
  isRecording?: boolean;
  /** The modal has left the screen and can be unmounted. */
  onClosed: (isQueued: boolean) => void;
}

/** Opens when it mounts. It shows the size of the upload, and queues it with its details. */
export function NewVideoModal({ video, isRecording, onClosed }: NewVideoModalProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const size = useFormatters().formatMegabytes(video.sizeBytes);
  const pauseReason = useAppSelector(selectPauseReason);
  const isCellular = useAppSelector(selectIsCellular);
  const [visible, setVisible] = useState(true);
  const isQueuedRef = useRef(false);

  async function queueVideo(details: VideoDetailsInput) {
    await dispatch(enqueueUpload(video, details));
    isQueuedRef.current = true;
  }

  return (
    <VideoDetailsModal
      visible={visible}
      title={t('videos.details.newTitle')}
      submitLabel={t(`videos.details.${pauseReason ? 'uploadLater' : 'upload'}`, { size })}
      hasUnsavedVideo={isRecording}
      onSubmit={queueVideo}
      onClose={() => setVisible(false)}
      onClosed={() => onClosed(isQueuedRef.current)}
    >
      <Card className="gap-1 p-3">
        <View className="flex-row items-start gap-3">
          <VideoThumbnail
            uri={video.thumbnailUri}
            durationSec={video.durationSec}
            className="w-2/5"
          />
          <View className="flex-1 gap-0.5">
            <Text variant="subtitle">{size}</Text>
            <Text variant="caption" color="foreground-secondary">
              {t(`videos.details.network.${pauseReason ?? (isCellular ? 'cellular' : 'wifi')}`)}
            </Text>
          </View>
        </View>
        {isCellular && <WifiOnlySwitch />}
      </Card>
    </VideoDetailsModal>
  );
}
