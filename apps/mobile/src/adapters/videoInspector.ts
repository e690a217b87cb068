import { getThumbnailAsync } from 'expo-video-thumbnails';

import type { VideoInspectorAdapter } from '@/device/types/videoInspector';

export const videoInspector: VideoInspectorAdapter = {
  async createThumbnail(videoUri, timeMs) {
    try {
      const options = { time: Math.round(timeMs), quality: 0.7 };
      const { uri, width, height } = await getThumbnailAsync(videoUri, options);
      return { uri, aspectRatio: width / height };
    } catch {
      return null;
    }
  },
};
