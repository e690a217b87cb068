import type { Rendition, Resolution } from '@lucarne/contracts';

import type { RootState } from '@/store/RootState';

export function selectPreferredResolution({ connectivity, preferences }: RootState): Resolution {
  if (preferences.playbackQuality !== 'auto') return preferences.playbackQuality;
  return connectivity.isCellular ? '360p' : '720p';
}

/** Falls back to another rendition: a video is ready before its 360p rendition exists. */
export function findRendition(
  renditions: Rendition[],
  resolution: Resolution,
): Rendition | undefined {
  return renditions.find((rendition) => rendition.resolution === resolution) ?? renditions[0];
}
