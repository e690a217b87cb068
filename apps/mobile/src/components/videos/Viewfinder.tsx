import { MAX_VIDEO_DURATION_SEC } from '@lucarne/contracts';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { useDiscardGuard } from '@/components/form/useDiscardGuard';
import { ErrorState } from '@/components/ui/ErrorState';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/device/DeviceContext';
import type { CameraRecorderHandle } from '@/device/types/camera';
import type { LocalVideo } from '@/device/types/videoPicker';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { formatDuration } from '@/utils/format';

const TIMER_INTERVAL_MS = 250;
// The second tap of a double tap would stop the recording before its first frame.
const MIN_RECORDING_DURATION_MS = 1000;

function RecordingTimer({ isRunning }: { isRunning: boolean }) {
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    if (!isRunning) return undefined;
    const startTimeMs = Date.now();
    const timer = setInterval(() => {
      setElapsedSec(
        Math.min(Math.floor((Date.now() - startTimeMs) / 1000), MAX_VIDEO_DURATION_SEC),
      );
    }, TIMER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return (
    <Text
      role="timer"
      variant="subtitle"
      color={isRunning ? 'error' : 'foreground'}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {`${formatDuration(elapsedSec)} / ${formatDuration(MAX_VIDEO_DURATION_SEC)}`}
    </Text>
  );
}

type CameraStatus = 'starting' | 'ready' | 'recording' | 'failed';

/** The camera with its timer and shutter. It needs the camera permission. */
export function Viewfinder({ onRecorded }: { onRecorded: (video: LocalVideo) => void }) {
  const { t } = useTranslation();
  const { camera } = useDevice();
  const isLandscape = useIsLandscape();
  const recorderRef = useRef<CameraRecorderHandle>(null);
  const startTimeMsRef = useRef(0);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const isRecording = status === 'recording';
  useDiscardGuard(isRecording);

  const handleReady = useCallback(() => {
    setStatus((currentStatus) => (currentStatus === 'starting' ? 'ready' : currentStatus));
  }, []);

  async function recordVideo() {
    setStatus('recording');
    startTimeMsRef.current = Date.now();
    const video = await recorderRef.current?.recordVideo(MAX_VIDEO_DURATION_SEC).catch(() => null);
    if (!video || video.sizeBytes === 0) return setStatus('failed');
    onRecorded(video);
  }

  function toggleRecording() {
    if (!isRecording) void recordVideo();
    else if (Date.now() - startTimeMsRef.current >= MIN_RECORDING_DURATION_MS) {
      recorderRef.current?.stopRecording();
    }
  }

  if (status === 'failed') {
    return (
      <ScrollView contentContainerClassName="grow">
        <ErrorState
          title={t('videos.recorder.errorTitle')}
          message={t('videos.recorder.errorMessage')}
          onRetry={() => setStatus('starting')}
        />
      </ScrollView>
    );
  }

  return (
    <View className={isLandscape ? 'flex-1 flex-row' : 'flex-1'}>
      <View className="flex-1 bg-black">
        <camera.Recorder
          ref={recorderRef}
          onReady={handleReady}
          onError={() => setStatus('failed')}
        />
        {!isRecording && (
          <View className="absolute inset-x-4 bottom-4 bg-black/80 px-3 py-2">
            <Text className="text-center text-white">{t('videos.recorder.hint')}</Text>
          </View>
        )}
      </View>
      <View className="items-center justify-center gap-2 p-3">
        <RecordingTimer isRunning={isRecording} />
        <Pressable
          role="button"
          aria-label={t(isRecording ? 'videos.recorder.stop' : 'videos.recorder.start')}
          disabled={status === 'starting'}
          className="h-[72px] w-[72px] items-center justify-center rounded-full border-2 border-foreground active:opacity-60"
          onPress={toggleRecording}
        >
          <View className={`bg-error ${isRecording ? 'h-7 w-7' : 'h-14 w-14 rounded-full'}`} />
        </Pressable>
      </View>
    </View>
  );
}
