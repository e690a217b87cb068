import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useShowError } from '@/components/form/useShowError';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { retryVideo } from '@/services/videos/ownVideoActions';
import type { OwnVideo } from '@/services/videos/ownVideos';
import { useAppDispatch } from '@/store/hooks';

import { UploadProgressBar } from './UploadProgressBar';
import { useDeleteVideo } from './useDeleteVideo';

function FailureActions({ video }: { video: OwnVideo }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const deleteVideo = useDeleteVideo();

  return (
    <View className="flex-row flex-wrap gap-2">
      {(video.upload ?? video.failureCode === 'processing_failed') && (
        <Button
          label={t('common.actions.retry')}
          icon={RotateCw}
          className="grow"
          onPress={() => dispatch(retryVideo(video)).catch(showError)}
        />
      )}
      <Button
        label={t('common.actions.delete')}
        variant="secondary"
        className="grow"
        onPress={() => deleteVideo(video)}
      />
    </View>
  );
}

/** Says why a video is not on the profile yet, and what the player can do about it. */
export function PendingVideoStatus({ video }: { video: OwnVideo }) {
  const { t } = useTranslation();

  if (video.status === 'failed') {
    return (
      <>
        <Text>
          {video.upload?.error?.detail ??
            t(`videos.failures.${video.failureCode ?? 'retries_exhausted'}`)}
        </Text>
        <FailureActions video={video} />
      </>
    );
  }
  if (video.upload) return <UploadProgressBar entry={video.upload} />;

  const hintKey = video.status === 'processing' ? 'processingHint' : 'incompleteHint';
  return <Text color="foreground-secondary">{t(`videos.status.${hintKey}`)}</Text>;
}
