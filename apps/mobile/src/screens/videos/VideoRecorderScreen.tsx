import VideoIcon from 'lucide-react-native/icons/video';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import { Viewfinder } from '@/components/videos/Viewfinder';
import { useDevice } from '@/device/DeviceContext';
import type { LocalVideo } from '@/device/types/videoPicker';
import { usePermission } from '@/hooks/usePermission';
import { DEFAULT_ORIENTATION, VIEWFINDER_ORIENTATION } from '@/navigation/orientations';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { prepareClip, startVideoDraft } from '@/services/videos/drafts/videoDraftActions';
import { useAppDispatch } from '@/store/hooks';

export function VideoRecorderScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { camera, links } = useDevice();
  const { permission, requestPermission } = usePermission(camera);
  const [recording, setRecording] = useState<LocalVideo | null>(null);
  const [hasStorageError, setHasStorageError] = useState(false);
  const header = <ScreenHeader title={t('videos.manager.record')} />;
  const hasViewfinder = permission === 'granted' && recording === null;

  useLayoutEffect(() => {
    const orientation = hasViewfinder ? VIEWFINDER_ORIENTATION : DEFAULT_ORIENTATION;
    navigation.setOptions({ orientation });
  }, [hasViewfinder, navigation]);

  async function storeRecording(video: LocalVideo) {
    setRecording(video);
    try {
      await dispatch(startVideoDraft(video, 'camera'));
    } catch {
      return setHasStorageError(true);
    }
    await dispatch(prepareClip());
    if (navigation.isFocused()) navigation.replace('NewVideo');
  }

  if (permission === undefined) return <Screen header={header}>{null}</Screen>;

  if (permission !== 'granted') {
    const isBlocked = permission === 'blocked';
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon={VideoIcon}
          title={t('videos.recorder.permissionTitle')}
          message={t(`videos.recorder.${isBlocked ? 'blockedMessage' : 'permissionMessage'}`)}
          action={
            isBlocked
              ? { label: t('common.actions.openSettings'), onPress: links.openSystemSettings }
              : { label: t('common.actions.continue'), onPress: requestPermission }
          }
        />
      </ScrollScreen>
    );
  }

  if (recording !== null && hasStorageError) {
    return (
      <ScrollScreen header={header}>
        <ErrorState
          message={t('videos.recorder.storageError')}
          onRetry={() => storeRecording(recording)}
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen header={header}>
      {hasViewfinder ? <Viewfinder onRecorded={storeRecording} /> : <Spinner className="flex-1" />}
    </Screen>
  );
}
