import { MAX_VIDEO_COUNT } from '@lucarne/contracts';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import Scissors from 'lucide-react-native/icons/scissors';
import VideoIcon from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useDiscardVideoDraft } from './useDiscardVideoDraft';
import { useVideoPicker } from './useVideoPicker';

/** The footer of the Video Manager: the button, or the reason why a video cannot be added. */
export function AddVideoButton({ usedCount }: { usedCount: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isBusy, refusal, pickClip, pickMatch, clearRefusal } = useVideoPicker();
  const discardDraft = useDiscardVideoDraft();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function openMenu() {
    clearRefusal();
    setIsMenuVisible(true);
  }

  async function replaceDraft(startDraft: () => unknown) {
    if (await discardDraft()) startDraft();
  }

  return (
    <>
      {refusal && <Notice tone="error" title={t('videos.refusal.title')} {...refusal} />}
      {usedCount >= MAX_VIDEO_COUNT ? (
        <Notice message={t('videos.manager.full', { maxCount: MAX_VIDEO_COUNT })} />
      ) : (
        <Button label={t('videos.manager.add')} icon={Plus} busy={isBusy} onPress={openMenu} />
      )}
      <ActionMenu
        visible={isMenuVisible}
        title={t('videos.manager.add')}
        actions={[
          {
            label: t('videos.manager.cut'),
            description: t('videos.manager.cutHint'),
            icon: Scissors,
            onPress: () => replaceDraft(pickMatch),
          },
          {
            label: t('videos.manager.pick'),
            description: t('videos.manager.pickHint'),
            icon: Images,
            onPress: () => replaceDraft(pickClip),
          },
          {
            label: t('videos.manager.record'),
            icon: VideoIcon,
            onPress: () => replaceDraft(() => navigation.navigate('VideoRecorder')),
          },
        ]}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
