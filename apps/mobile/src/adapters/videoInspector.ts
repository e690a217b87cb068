import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { VideoInspectorAdapter } from '@/device/types/videoInspector';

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
