import { MAX_VIDEO_COUNT } from '@lucarne/contracts';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import VideoIcon from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { NewVideoModal } from './NewVideoModal';
import { useVideoPicker } from './useVideoPicker';

/** The footer of the Video Manager: the button, or the reason why a video cannot be added. */
export function AddVideoButton({ usedCount }: { usedCount: number }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { state, pickVideo, resetPicker } = useVideoPicker();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function openMenu() {
    resetPicker();
    setIsMenuVisible(true);
  }

  return (
    <>
      {state.status === 'refused' && (
        <Notice
          tone="error"
          title={t('videos.refusal.title')}
          message={state.message}
          action={state.action}
        />
      )}
      {usedCount >= MAX_VIDEO_COUNT ? (
        <Notice message={t('videos.manager.full', { maxCount: MAX_VIDEO_COUNT })} />
      ) : (
        <Button
          label={t('videos.manager.add')}
          icon={Plus}
          busy={state.status === 'picking'}
          onPress={openMenu}
        />
      )}
      <ActionMenu
        visible={isMenuVisible}
        title={t('videos.manager.add')}
        actions={[
          { label: t('videos.manager.pick'), icon: Images, onPress: pickVideo },
          {
            label: t('videos.manager.record'),
            icon: VideoIcon,
            onPress: () => navigation.navigate('VideoRecorder'),
          },
        ]}
        onClose={() => setIsMenuVisible(false)}
      />
      {state.status === 'picked' && <NewVideoModal video={state.video} onClosed={resetPicker} />}
    </>
  );
}
