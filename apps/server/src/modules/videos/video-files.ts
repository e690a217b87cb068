import type { Resolution } from '@lucarne/contracts';

export const ORIGINAL_FILE_NAME = 'original';
export const THUMBNAIL_FILE_NAME = 'thumbnail.jpg';

/** The other entries of a video's directory are temporary, and are never served. */
export const SERVED_FILE_NAMES = [THUMBNAIL_FILE_NAME, '720p.mp4', '360p.mp4'] as const;
export type ServedFileName = (typeof SERVED_FILE_NAMES)[number];

export function getRenditionFileName(resolution: Resolution): ServedFileName {
  return `${resolution}.mp4`;
}
