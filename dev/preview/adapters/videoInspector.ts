import type { VideoInspectorAdapter } from '@/device/types/videoInspector';

import { encodeCanvas } from './blobs';
import { createElement } from './systemUi';

const THUMBNAIL_TIME_SEC = 0.1;

/** Resolves once a frame is decoded, or with null when the browser cannot play the file. */
function loadVideo(videoUri: string): Promise<HTMLVideoElement | null> {
  return new Promise((resolve) => {
    const video = createElement('video', { src: videoUri, currentTime: THUMBNAIL_TIME_SEC });
    video.onseeked = () => resolve(video);
    video.onerror = () => resolve(null);
  });
}

export const videoInspector: VideoInspectorAdapter = {
  async createThumbnail(videoUri) {
    const video = await loadVideo(videoUri);
    // videoWidth is 0 when only the audio track is decodable, as with HEVC in Chromium on Linux.
    if (video === null || video.videoWidth === 0) return null;
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    return encodeCanvas(canvas, 'image/jpeg');
  },
};

export async function readDurationSec(videoUri: string): Promise<number | null> {
  const video = await loadVideo(videoUri);
  return video !== null && Number.isFinite(video.duration) ? video.duration : null;
}
