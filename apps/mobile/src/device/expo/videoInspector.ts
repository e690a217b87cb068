import { File } from 'expo-file-system';
import { createVideoPlayer } from 'expo-video';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { VideoInspectorAdapter } from '../types/videoInspector';
import type { LocalVideo } from '../types/videoPicker';
import { awaitWithTimeout } from './timers';

const LOAD_TIMEOUT_MS = 5_000;

export const videoInspector: VideoInspectorAdapter = {
  async createThumbnail(videoUri) {
    try {
      const { uri } = await getThumbnailAsync(videoUri, { quality: 0.7 });
      return uri;
    } catch {
      return null;
    }
  },

  async measureDuration(videoUri) {
    const player = createVideoPlayer(videoUri);
    const loadedDuration = new Promise<number | null>((resolve) => {
      player.addListener('sourceLoad', ({ duration }) => {
        // iOS also emits this event, without a duration, for a player that has no item yet.
        if (duration > 0) resolve(duration);
      });
      player.addListener('statusChange', ({ status }) => {
        if (status === 'error') resolve(null);
      });
    });
    const durationSec = await awaitWithTimeout(loadedDuration, LOAD_TIMEOUT_MS);
    player.release();
    return durationSec;
  },
};

/** Measures the duration when `durationMs` is missing or 0. */
export async function describeVideo(uri: string, durationMs?: number | null): Promise<LocalVideo> {
  const durationSec = durationMs ? durationMs / 1000 : await videoInspector.measureDuration(uri);
  return { uri, sizeBytes: new File(uri).size, durationSec };
}
