import { MAX_VIDEO_DURATION_SEC } from './video-limits';

export const MAX_SEGMENT_COUNT = 12;
export const MAX_REEL_DURATION_MS = MAX_VIDEO_DURATION_SEC * 1000;

/** How long a reel holds a marked frame. */
export const MARKER_HOLD_MS = 1000;

/** The worker and the app's preview draw the same spotlight. Ratios are of the frame's short side. */
export const SPOTLIGHT = { radiusRatio: 0.13, ringWidthRatio: 0.01, surroundBrightness: 0.45 };

export function calculateReelDurationMs(
  segments: { startMs: number; endMs: number; marker?: object | null }[],
): number {
  return segments.reduce(
    (totalMs, { startMs, endMs, marker }) =>
      totalMs + endMs - startMs + (marker ? MARKER_HOLD_MS : 0),
    0,
  );
}
