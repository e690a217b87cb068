import type { Video } from '@lucarne/contracts';
import Play from 'lucide-react-native/icons/play';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CachedImage } from '@/components/ui/CachedImage';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppSelector } from '@/store/hooks';

import { findRendition, selectPreferredResolution } from './renditions';
import { VideoDescription } from './VideoDescription';
import { VideoPlayback } from './VideoPlayback';

type PlaybackStatus = 'idle' | 'playing' | 'failed';

interface VideoPageProps {
  video: Video;
  isVisible: boolean;
  /** The user opened the gallery with this video's thumbnail, which shows its size. */
  shouldAutoPlay: boolean;
}

/** A page of the gallery. A swipe to it downloads only the poster. */
export function VideoPage({ video, isVisible, shouldAutoPlay }: VideoPageProps) {
  const { t } = useTranslation();
  const { formatMegabytes } = useFormatters();
  const isOnline = useIsOnline();
  const preferredResolution = useAppSelector(selectPreferredResolution);
  const [selectedResolution, setSelectedResolution] = useState(
    shouldAutoPlay ? preferredResolution : undefined,
  );
  const [status, setStatus] = useState<PlaybackStatus>(shouldAutoPlay ? 'playing' : 'idle');
  const [isLandscape, setIsLandscape] = useState(true);
  const positionRef = useRef(0);

  if (!isVisible && status !== 'idle') setStatus('idle');

  const rendition = findRendition(video.renditions, selectedResolution ?? preferredResolution);
  if (rendition === undefined) return null;

  const startPlayback = () => {
    // A change of network must not restart the download in another resolution.
    setSelectedResolution(rendition.resolution);
    setStatus('playing');
  };

  return (
    <ScrollView contentContainerClassName="grow" alwaysBounceVertical={false}>
      <View className="min-h-52 grow items-center justify-center bg-black p-4">
        {video.thumbUrl !== null && (
          <CachedImage
            uri={video.thumbUrl}
            contentFit="contain"
            onLoad={({ source }) => setIsLandscape(source.width > source.height)}
          />
        )}
        {status === 'idle' && (
          <Button
            label={t('videos.gallery.play', { size: formatMegabytes(rendition.sizeBytes) })}
            icon={Play}
            onPress={startPlayback}
          />
        )}
        {status === 'playing' && (
          <VideoPlayback
            key={rendition.url}
            url={rendition.url}
            orientation={isLandscape ? 'landscape' : 'portrait'}
            positionRef={positionRef}
            onError={() => setStatus('failed')}
          />
        )}
        {status === 'failed' && (
          <Notice
            tone="error"
            className="self-stretch"
            message={t(isOnline ? 'videos.gallery.playbackError' : 'videos.gallery.offlineError')}
            action={{ label: t('common.actions.retry'), onPress: startPlayback }}
          />
        )}
      </View>
      <View className="gap-3 p-4">
        <VideoDescription video={video} />
        {video.renditions.length > 1 && (
          <SegmentedControl
            label={t('videos.gallery.quality')}
            options={video.renditions.map(({ resolution, sizeBytes }) => ({
              value: resolution,
              label: `${resolution} · ${formatMegabytes(sizeBytes)}`,
            }))}
            value={rendition.resolution}
            onChange={setSelectedResolution}
          />
        )}
      </View>
    </ScrollView>
  );
}
