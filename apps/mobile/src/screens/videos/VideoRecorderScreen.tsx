import VideoIcon from 'lucide-react-native/icons/video';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScrollScreen } from '@/components/ui/Screen';
import { NewVideoModal } from '@/components/videos/NewVideoModal';
import { Viewfinder } from '@/components/videos/Viewfinder';
import { useDevice } from '@/device/DeviceContext';
import { usePermission } from '@/hooks/usePermission';
import { DEFAULT_ORIENTATION, VIEWFINDER_ORIENTATION } from '@/navigation/orientations';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { NewVideo } from '@/services/videos/uploads/uploadWrite';

export function VideoRecorderScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { camera, links } = useDevice();
  const { permission, requestPermission } = usePermission(camera);
  const [recording, setRecording] = useState<NewVideo | null>(null);
  const header = <ScreenHeader title={t('videos.manager.record')} />;
  const hasViewfinder = permission === 'granted' && recording === null;

  useLayoutEffect(() => {
    const orientation = hasViewfinder ? VIEWFINDER_ORIENTATION : DEFAULT_ORIENTATION;
    navigation.setOptions({ orientation });
  }, [hasViewfinder, navigation]);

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

  return (
    <Screen header={header}>
      {recording === null ? (
        <Viewfinder onRecorded={setRecording} />
      ) : (
        <NewVideoModal
          isRecording
          video={recording}
          onClosed={(isQueued) => (isQueued ? navigation.goBack() : setRecording(null))}
        />
      )}
    </Screen>
  );
}
