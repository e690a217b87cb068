import type { VideoInspectorAdapter } from '@/device/types/videoInspector';

import { encodeCanvas } from './blobs';
import { createElement } from './systemUi';

// A seek to 0 emits no event.
const MIN_SEEK_TIME_SEC = 0.001;

/** Resolves once a frame is decoded, or with null when the browser cannot play the file. */
function loadVideo(videoUri: string, timeMs = 0): Promise<HTMLVideoElement | null> {
  return new Promise((resolve) => {
    const currentTime = Math.max(MIN_SEEK_TIME_SEC, timeMs / 1000);
    const video = createElement('video', { src: videoUri, currentTime });
    video.onseeked = () => resolve(video);
    video.onerror = () => resolve(null);
  });
}

export const videoInspector: VideoInspectorAdapter = {
  async createThumbnail(videoUri, timeMs) {
    const video = await loadVideo(videoUri, timeMs);
    // videoWidth is 0 when only the audio track is decodable, as with HEVC in Chromium on Linux.
    if (video === null || video.videoWidth === 0) return null;
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d')?.drawImage(video, 0, 0);
    // Releases the decoder now instead of at a garbage collection.
    video.src = '';
    return {
      uri: await encodeCanvas(canvas, 'image/jpeg'),
      aspectRatio: canvas.width / canvas.height,
    };
  },
};

export async function readDurationSec(videoUri: string): Promise<number | null> {
  const video = await loadVideo(videoUri);
  return video !== null && Number.isFinite(video.duration) ? video.duration : null;
}
