import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useDevice } from '@/device/DeviceContext';
import { getPublishedDurationSec } from '@/services/videos/drafts/clips';
import type { Clip } from '@/services/videos/drafts/videoDraftSlice';

import { ReelPlayback } from './moments/ReelPlayback';
import { VideoPlayback } from './VideoPlayback';
import { PlayBadge, VideoThumbnail } from './VideoThumbnail';

/** The thumbnail of a clip that is not sent yet. A tap plays it from the phone. */
export function ClipPreview({ clip }: { clip: Clip }) {
  const { t } = useTranslation();
  const { uploadFiles } = useDevice();
  const [status, setStatus] = useState<'idle' | 'playing' | 'failed'>('idle');
  const positionRef = useRef(0);
  const uri = uploadFiles.resolveUri(clip.filePath);
  const handleError = () => setStatus('failed');

  if (status === 'failed') return <Notice message={t('videos.details.unplayable')} />;

  if (status === 'idle') {
    return (
      <Pressable
        role="button"
        aria-label={t('videos.details.watch')}
        className="active:opacity-60"
        onPress={() => setStatus('playing')}
      >
        <VideoThumbnail
          uri={clip.thumbnailPath && uploadFiles.resolveUri(clip.thumbnailPath)}
          durationSec={getPublishedDurationSec(clip)}
          className="w-full"
        >
          <PlayBadge />
        </VideoThumbnail>
      </Pressable>
    );
  }

  return (
    <View className="aspect-video w-full bg-black">
      {clip.segments ? (
        <ReelPlayback
          uri={uri}
          durationSec={clip.durationSec}
          segments={clip.segments}
          onEnd={() => setStatus('idle')}
          onError={handleError}
        />
      ) : (
        <VideoPlayback url={uri} positionRef={positionRef} onError={handleError} />
      )}
    </View>
  );
}
