import type { Video } from '@lucarne/contracts';

/** The owner's own profile also lists the videos that are uploading, processing or failed. */
export function listReadyVideos<Item extends Pick<Video, 'status'>>(videos: Item[]): Item[] {
  return videos.filter((video) => video.status === 'ready');
}
