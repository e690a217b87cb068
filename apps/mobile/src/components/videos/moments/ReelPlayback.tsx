import type { Segment } from '@lucarne/contracts';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useFrame, useFrameLoader } from './frameImages';
import { usePlayback } from './usePlayback';
import { VideoStage } from './VideoStage';

interface ReelPlaybackProps {
  uri: string;
  durationSec: number | null;
  segments: Segment[];
  /** The reel has ended, or the user has stopped it. */
  onEnd: () => void;
  onError: () => void;
}

/** Plays the `segments` of a local file once, as the server will render them. It fills its parent. */
export function ReelPlayback({ uri, durationSec, segments, onEnd, onError }: ReelPlaybackProps) {
  const { t } = useTranslation();
  const playback = usePlayback(uri, { durationSec, initialSegments: segments });
  const frame = useFrame(useFrameLoader(uri), segments[0]?.startMs ?? 0);
  const { hasFailed, isPreviewing } = playback;

  useEffect(() => {
    if (hasFailed) onError();
    else if (!isPreviewing) onEnd();
  }, [hasFailed, isPreviewing, onEnd, onError]);

  return (
    <VideoStage
      playback={playback}
      aspectRatio={frame?.aspectRatio}
      spotlight={playback.heldMarker}
      label={t('moments.stopPreview')}
      onTap={onEnd}
    />
  );
}
