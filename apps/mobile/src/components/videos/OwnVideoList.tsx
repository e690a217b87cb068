import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OutboxEntryList } from '@/components/outbox/OutboxEntryList';
import { Section } from '@/components/ui/Section';
import type { OwnVideo } from '@/services/videos/ownVideos';
import { videoDeletionWrite, videoOrderWrite } from '@/services/videos/videoWrites';

import { OwnVideoCard } from './OwnVideoCard';
import { listReadyVideos } from './readyVideos';
import { VideoMenu } from './VideoMenu';
import { WifiOnlySwitch } from './WifiOnlySwitch';

interface OwnVideoListProps {
  videos: OwnVideo[];
  onOpen: (videoId: string) => void;
}

/** The videos that are not ready yet, then those on the profile. */
export function OwnVideoList({ videos, onOpen }: OwnVideoListProps) {
  const { t } = useTranslation();
  const [menu, setMenu] = useState<{ video: OwnVideo; visible: boolean }>();
  const openMenu = useCallback((video: OwnVideo) => setMenu({ video, visible: true }), []);
  const readyVideos = listReadyVideos(videos);
  const pendingVideos = videos.filter((video) => !readyVideos.includes(video));

  return (
    <>
      <OutboxEntryList<object> writes={[videoDeletionWrite, videoOrderWrite]} />
      {pendingVideos.length > 0 && (
        <Section title={t('videos.manager.uploads')}>
          {pendingVideos.map((video) => (
            <OwnVideoCard key={video.id} video={video} onOpen={onOpen} onOpenMenu={openMenu} />
          ))}
          {pendingVideos.some((video) => video.upload) && <WifiOnlySwitch />}
        </Section>
      )}
      {readyVideos.length > 0 && (
        <Section title={t('videos.manager.published')}>
          {readyVideos.map((video, index) => (
            <OwnVideoCard
              key={video.id}
              video={video}
              isFeatured={index === 0}
              onOpen={onOpen}
              onOpenMenu={openMenu}
            />
          ))}
        </Section>
      )}
      {menu && (
        <VideoMenu
          {...menu}
          orderedIds={readyVideos.map(({ id }) => id)}
          onClose={() => setMenu({ ...menu, visible: false })}
        />
      )}
    </>
  );
}
