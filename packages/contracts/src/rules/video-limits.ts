export const MAX_VIDEO_SIZE_BYTES = 300_000_000;
export const MAX_VIDEO_DURATION_SEC = 180;

// Containers round the duration up, so a recording stopped at the limit can report slightly more.
export const DURATION_TOLERANCE_SEC = 1;

export function findVideoLimitViolation(video: {
  sizeBytes: number;
  durationSec: number | null;
}): 'video_too_long' | 'video_too_large' | null {
  if ((video.durationSec ?? 0) > MAX_VIDEO_DURATION_SEC + DURATION_TOLERANCE_SEC) {
    return 'video_too_long';
  }
  return video.sizeBytes > MAX_VIDEO_SIZE_BYTES ? 'video_too_large' : null;
}
