import type { Segment } from '@lucarne/contracts';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import clamp from 'lodash/clamp';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { listPreviewSteps, seekPlayer, startPreviewStep } from './reelPreview';

const POSITION_UPDATE_INTERVAL_SEC = 0.1;
const END_MARGIN_MS = 200;

function configurePlayer(player: VideoPlayer): void {
  player.timeUpdateEventInterval = POSITION_UPDATE_INTERVAL_SEC;
}

/** It speeds up repeated seeks, but Android does not play while it is enabled. */
function setScrubbingMode(player: VideoPlayer, scrubbingModeEnabled: boolean): void {
  player.scrubbingModeOptions = { scrubbingModeEnabled };
}

interface PlaybackOptions {
  /** Null takes the player's duration. */
  durationSec: number | null;
  initialPositionMs?: number;
  /** Previewed as soon as the video has loaded. */
  initialSegments?: Segment[];
}

/** A player of a local file, with exact seeking and the preview of a reel. */
export function usePlayback(
  uri: string,
  { durationSec, initialPositionMs = 0, initialSegments = [] }: PlaybackOptions,
) {
  const player = useVideoPlayer({ uri }, configurePlayer);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const [hasLoaded, setHasLoaded] = useState(false);
  const [positionMs, setPositionMs] = useState(initialPositionMs);
  const [previewSteps, setPreviewSteps] = useState(() => listPreviewSteps(initialSegments));
  // The player reports its old time for a moment after a pause and a seek.
  const isPlayRequestedRef = useRef(false);

  if (status === 'readyToPlay' && !hasLoaded) setHasLoaded(true);
  const playerDurationSec = hasLoaded && Number.isFinite(player.duration) ? player.duration : 0;
  const durationMs = Math.floor((durationSec ?? playerDurationSec) * 1000);
  const clampTime = (timeMs: number) => clamp(Math.round(timeMs), 0, Math.max(0, durationMs - 1));

  const restorePosition = useEffectEvent(() => seekPlayer(player, positionMs));
  useEffect(() => {
    if (hasLoaded) restorePosition();
  }, [hasLoaded]);

  useEffect(() => {
    const [step, ...nextSteps] = previewSteps;
    if (!hasLoaded || step === undefined) return undefined;
    return startPreviewStep(player, step, () => {
      setPreviewSteps(nextSteps);
      if (nextSteps.length === 0) player.pause();
    });
  }, [hasLoaded, player, previewSteps]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (isPlayRequestedRef.current) setPositionMs(clampTime(currentTime * 1000));
  });

  function seekTo(timeMs: number): void {
    isPlayRequestedRef.current = false;
    player.pause();
    seekPlayer(player, clampTime(timeMs));
    setPositionMs(clampTime(timeMs));
    setPreviewSteps([]);
  }

  return {
    player,
    hasLoaded,
    hasFailed: status === 'error' || (hasLoaded && durationMs === 0),
    durationMs,
    positionMs,
    isPlaying: isPlaying || previewSteps.length > 0,
    isPreviewing: previewSteps.length > 0,
    heldMarker: previewSteps[0]?.marker,
    /** Also pauses. */
    seekTo,
    /** Leaves the frame at `positionMs` on screen, so that a marker refers to what the user sees. */
    pause: () => seekTo(positionMs),
    play: (): void => {
      const hasEnded = durationMs - positionMs <= END_MARGIN_MS;
      if (hasEnded) seekTo(0);
      isPlayRequestedRef.current = true;
      player.play();
    },
    startPreview: (segments: Segment[]): void => {
      isPlayRequestedRef.current = true;
      setPreviewSteps(listPreviewSteps(segments));
    },
    setScrubbing: (isScrubbing: boolean) => setScrubbingMode(player, isScrubbing),
  };
}

export type Playback = ReturnType<typeof usePlayback>;
