import { MARKER_HOLD_MS, type Segment } from '@lucarne/contracts';
import type { VideoPlayer } from 'expo-video';

/** Footage that plays, or with `marker`, one frame that is held. */
export type PreviewStep = Segment;

// About one frame: a timer cannot stop the player more precisely.
const END_TOLERANCE_MS = 30;

export function seekPlayer(player: VideoPlayer, timeMs: number): void {
  player.currentTime = timeMs / 1000;
}

export function listPreviewSteps(segments: Segment[]): PreviewStep[] {
  return segments
    .flatMap(({ startMs, endMs, marker }): PreviewStep[] => {
      if (!marker) return [{ startMs, endMs }];
      return [
        { startMs, endMs: marker.timeMs },
        { startMs: marker.timeMs, endMs: marker.timeMs + MARKER_HOLD_MS, marker },
        { startMs: marker.timeMs, endMs },
      ];
    })
    .filter(({ startMs, endMs }) => endMs - startMs > END_TOLERANCE_MS);
}

/** Returns the function that cancels the call of `onEnd`. */
export function startPreviewStep(
  player: VideoPlayer,
  { startMs, endMs, marker }: PreviewStep,
  onEnd: () => void,
): () => void {
  seekPlayer(player, startMs);
  if (marker) player.pause();
  else player.play();

  /** A seek or a slow decoder puts the player behind the clock. */
  function checkEnd() {
    const remainingMs = Math.min(endMs, player.duration * 1000) - player.currentTime * 1000;
    if (marker || remainingMs <= END_TOLERANCE_MS) onEnd();
    else timer = setTimeout(checkEnd, remainingMs);
  }
  let timer = setTimeout(checkEnd, endMs - startMs);
  return () => clearTimeout(timer);
}
