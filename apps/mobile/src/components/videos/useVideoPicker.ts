import {
  FILE_SIGNATURE_BYTES,
  findVideoLimitViolation,
  isPhotoSignature,
} from '@lucarne/contracts';
import ceil from 'lodash/ceil';
import Scissors from 'lucide-react-native/icons/scissors';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/Button';
import { useDevice } from '@/device/DeviceContext';
import type { LocalVideo } from '@/device/types/videoPicker';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { prepareClip, startVideoDraft } from '@/services/videos/drafts/videoDraftActions';
import { useAppDispatch } from '@/store/hooks';
import { formatDuration } from '@/utils/format';

interface Refusal {
  message: string;
  /** A video over a limit, from which moments can still be cut. */
  video?: LocalVideo;
}

/** Picks a video and opens it as the draft, or says why it is refused before any byte is sent. */
export function useVideoPicker() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { formatMegabytes } = useFormatters();
  const { videoFiles, videoPicker } = useDevice();
  const [isBusy, setIsBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal>();
  const refusedVideo = refusal?.video;

  // The picker's copy can take gigabytes. Once it has become the draft, nothing is left to delete.
  useEffect(() => {
    return refusedVideo && (() => videoFiles.deleteTemporaryFile(refusedVideo.uri));
  }, [refusedVideo, videoFiles]);

  async function runStep(step: () => Promise<Refusal | undefined>): Promise<void> {
    setIsBusy(true);
    setRefusal(await step().catch(() => ({ message: t('videos.refusal.unreadable') })));
    setIsBusy(false);
  }

  async function openEditor(video: LocalVideo): Promise<undefined> {
    await dispatch(startVideoDraft(video, video.isDocument ? 'document' : 'gallery'));
    navigation.navigate('MomentEditor');
  }

  async function openDetails(video: LocalVideo): Promise<Refusal | undefined> {
    const violation = findVideoLimitViolation(video);
    if (violation !== null) {
      const duration = formatDuration(video.durationSec ?? 0);
      // Rounded up to a whole megabyte, so that a refused size never reads as the limit itself.
      const size = formatMegabytes(ceil(video.sizeBytes, -6));
      return { message: t(`videos.refusal.${violation}`, { duration, size }), video };
    }
    await dispatch(startVideoDraft(video, 'gallery'));
    await dispatch(prepareClip());
    navigation.navigate('NewVideo');
    return undefined;
  }

  function pickAndOpen(pickVideo: typeof videoPicker.pickVideo, openVideo: typeof openDetails) {
    return runStep(async () => {
      const video = await pickVideo();
      if (video === null) return undefined;
      if (video.sizeBytes === 0) return { message: t('videos.refusal.unreadable') };
      const signature = await videoFiles.readBytes(video.uri, 0, FILE_SIGNATURE_BYTES);
      return isPhotoSignature(signature)
        ? { message: t('videos.refusal.photo') }
        : openVideo(video);
    });
  }

  const action: Action | undefined = refusedVideo && {
    label: t('moments.choose'),
    icon: Scissors,
    onPress: () => runStep(() => openEditor(refusedVideo)),
  };

  return {
    isBusy,
    refusal: refusal && !isBusy ? { message: refusal.message, action } : undefined,
    pickClip: () => pickAndOpen(videoPicker.pickVideo, openDetails),
    pickMatch: () => pickAndOpen(videoPicker.pickMatch, openEditor),
    clearRefusal: () => setRefusal(undefined),
  };
}
