import type { PlayerDetail, Video } from '@lucarne/contracts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, type PressableProps, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { listReadyVideos } from './readyVideos';
import { VideoCaption } from './VideoCaption';
import { PlayBadge, VideoThumbnail } from './VideoThumbnail';

interface GalleryLinkProps extends PressableProps {
  player: PlayerDetail;
  video: Video;
}

function GalleryLink({ player, video, className = '', ...props }: GalleryLinkProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Pressable
      role="button"
      aria-label={t('videos.open', { title: video.title })}
      className={`active:opacity-60 ${className}`}
      onPress={() => navigation.navigate('MediaGallery', { player, videoId: video.id })}
      {...props}
    />
  );
}

/** A player's ready videos, the featured one first. Renders nothing when there is none. */
export function HighlightsSection({ player }: { player: PlayerDetail }) {
  const [featuredVideo, ...otherVideos] = listReadyVideos(player.videos);
  if (featuredVideo === undefined) return null;

  return (
    <View className="border border-border bg-surface">
      <GalleryLink player={player} video={featuredVideo}>
        <VideoThumbnail
          uri={featuredVideo.thumbUrl}
          durationSec={featuredVideo.durationSec}
          renditions={featuredVideo.renditions}
          className="w-full"
        >
          <PlayBadge />
        </VideoThumbnail>
        <View className="flex-row p-3">
          <VideoCaption video={featuredVideo} />
        </View>
      </GalleryLink>
      {otherVideos.map((video) => (
        <GalleryLink
          key={video.id}
          player={player}
          video={video}
          className="flex-row items-center gap-3 border-t border-border p-3"
        >
          <VideoThumbnail
            uri={video.thumbUrl}
            durationSec={video.durationSec}
            renditions={video.renditions}
            className="w-28"
          />
          <VideoCaption video={video} />
          <Icon icon={ChevronRight} />
        </GalleryLink>
      ))}
    </View>
  );
}
