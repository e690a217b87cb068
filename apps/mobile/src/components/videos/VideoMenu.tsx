import compact from 'lodash/compact';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import type { OwnVideo } from '@/services/videos/ownVideos';
import { videoOrderWrite } from '@/services/videos/videoWrites';
import { useAppDispatch } from '@/store/hooks';

import { useDeleteVideo } from './useDeleteVideo';
import { VideoDetailsModal } from './VideoDetailsModal';

interface VideoMenuProps {
  visible: boolean;
  video: OwnVideo;
  /** The ready videos, in the order of the profile. */
  orderedIds: string[];
  onClose: () => void;
}

export function VideoMenu({ visible, video, orderedIds, onClose }: VideoMenuProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deleteVideo = useDeleteVideo();
  const [isEditing, setIsEditing] = useState(false);
  const index = orderedIds.indexOf(video.id);

  function moveVideo(targetIndex: number): Promise<void> {
    const videoIds = orderedIds.filter((id) => id !== video.id);
    videoIds.splice(targetIndex, 0, video.id);
    return dispatch(videoOrderWrite.enqueue({ videoIds }));
  }

  const actions = compact<MenuAction>([
    { label: t('videos.manager.edit'), icon: Pencil, onPress: () => setIsEditing(true) },
    index > 0 && { label: t('videos.manager.feature'), icon: Star, onPress: () => moveVideo(0) },
    index > 0 && {
      label: t('videos.manager.moveUp'),
      icon: ArrowUp,
      onPress: () => moveVideo(index - 1),
    },
    orderedIds.slice(0, -1).includes(video.id) && {
      label: t('videos.manager.moveDown'),
      icon: ArrowDown,
      onPress: () => moveVideo(index + 1),
    },
    {
      label: t('common.actions.delete'),
      icon: Trash,
      destructive: true,
      onPress: () => deleteVideo(video),
    },
  ]);

  return (
    <>
      <ActionMenu visible={visible} title={video.title} actions={actions} onClose={onClose} />
      <VideoDetailsModal visible={isEditing} video={video} onClose={() => setIsEditing(false)} />
    </>
  );
}
