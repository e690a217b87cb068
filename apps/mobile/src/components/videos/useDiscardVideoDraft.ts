import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/useConfirm';
import { discardVideoDraft } from '@/services/videos/drafts/videoDraftActions';
import { selectVideoDraft } from '@/services/videos/drafts/videoDraftSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Returns a function that asks, with what would be lost, and resolves to true when no draft is left. */
export function useDiscardVideoDraft() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const origin = useAppSelector((state) => selectVideoDraft(state)?.source.origin);

  return async (): Promise<boolean> => {
    if (origin === undefined) return true;
    const subject = origin === 'camera' ? 'recording' : 'draft';
    const isConfirmed = await confirm({
      title: t(`videos.discard.${subject}.question`),
      message: t(`videos.discard.${subject}.message`),
      confirmLabel: t('videos.discard.confirm'),
      destructive: true,
    });
    if (isConfirmed) await dispatch(discardVideoDraft());
    return isConfirmed;
  };
}
