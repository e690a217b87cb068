import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/useConfirm';
import { deleteVideo } from '@/services/videos/ownVideoActions';
import type { OwnVideo } from '@/services/videos/ownVideos';
import { useAppDispatch } from '@/store/hooks';

/** Returns a function that deletes a video after a confirmation. */
export function useDeleteVideo(): (video: OwnVideo) => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  return async (video) => {
    const isConfirmed = await confirm({
      title: t('videos.manager.deleteTitle'),
      message: t('videos.manager.deleteMessage', { title: video.title }),
      confirmLabel: t('common.actions.delete'),
      destructive: true,
    });
    if (isConfirmed) await dispatch(deleteVideo(video));
  };
}
