import { File } from 'expo-file-system';
import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { VideoInspectorAdapter } from '../types/videoInspector';
import type { LocalVideo } from '../types/videoPicker';
import { measureDuration } from './measureDuration';

export const videoInspector: VideoInspectorAdapter = {
  async createThumbnail(videoUri) {
    try {
      const { uri } = await getThumbnailAsync(videoUri, { quality: 0.7 });
      return uri;
    } catch {
      return null;
    }
  },
};

/** Measures the duration when `durationMs` is missing or 0. */
export async function describeVideo(uri: string, durationMs?: number | null): Promise<LocalVideo> {
  const durationSec = durationMs ? durationMs / 1000 : await measureDuration(uri);
  return { uri, sizeBytes: new File(uri).size, durationSec };
}
