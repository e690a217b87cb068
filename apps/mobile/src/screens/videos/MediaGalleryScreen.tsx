import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { CachedImage } from '@/components/ui/CachedImage';
import { Screen } from '@/components/ui/Screen';
import { PageControls } from '@/components/videos/PageControls';
import { listReadyVideos } from '@/components/videos/readyVideos';
import { VideoPage } from '@/components/videos/VideoPage';
import { useDevice } from '@/device/DeviceContext';
import type { StackScreenProps } from '@/navigation/routes';

function PhotoPage({ uri, name }: { uri: string; name: string }) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 bg-black">
      <CachedImage
        accessible
        uri={uri}
        contentFit="contain"
        accessibilityLabel={t('videos.gallery.photoOf', { name })}
      />
    </View>
  );
}

export function MediaGalleryScreen({ route }: StackScreenProps<'MediaGallery'>) {
  const { player, videoId } = route.params;
  const { Pager } = useDevice();
  const isFocused = useIsFocused();
  const videos = listReadyVideos(player.videos);
  const [pageIndex, setPageIndex] = useState(
    videoId === undefined ? videos.length : videos.findIndex(({ id }) => id === videoId),
  );

  const pages = videos.map((video, index) => (
    <VideoPage
      key={video.id}
      video={video}
      isVisible={isFocused && index === pageIndex}
      shouldAutoPlay={video.id === videoId}
    />
  ));
  if (player.photoUrl !== null) {
    pages.push(<PhotoPage key="photo" uri={player.photoUrl} name={player.displayName} />);
  }

  const visibleVideo = videos[pageIndex];
  const safetyMenu = (
    <SafetyMenu
      userId={player.userId}
      displayName={player.displayName}
      content={visibleVideo && { targetType: 'video', targetId: visibleVideo.id }}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={player.displayName} actions={safetyMenu} />}
      footer={
        pages.length > 1 && (
          <PageControls
            pageIndex={pageIndex}
            pageCount={pages.length}
            onPageChange={setPageIndex}
          />
        )
      }
    >
      <Pager pageIndex={pageIndex} onPageChange={setPageIndex}>
        {pages}
      </Pager>
    </Screen>
  );
}
