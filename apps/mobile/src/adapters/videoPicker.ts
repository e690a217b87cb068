import { File } from 'expo-file-system';
import {
  type ImagePickerOptions,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { LocalVideo, VideoPickerAdapter } from '@/device/types/videoPicker';

import { describeVideo } from './describeVideo';

async function pickFromGallery(options: ImagePickerOptions): Promise<LocalVideo | null> {
  // The picker opens after a refusal too. With the permission, iOS copies a video much faster.
  if (Platform.OS === 'ios') await requestMediaLibraryPermissionsAsync();
  const result = await launchImageLibraryAsync({ mediaTypes: 'videos', ...options });
  const asset = result.assets?.[0];
  return asset ? describeVideo(asset.uri, asset.duration) : null;
}

/** Android's image picker copies the file. Its document picker grants lasting access instead. */
async function pickDocument(): Promise<LocalVideo | null> {
  const { result } = await File.pickFileAsync({ mimeTypes: ['video/*'] });
  return result && { ...(await describeVideo(result.uri)), isDocument: true };
}

export const videoPicker: VideoPickerAdapter = {
  // iOS only. Three minutes of 4K would exceed the size limit, and the server keeps only 720p.
  pickVideo: () => pickFromGallery({ videoExportPreset: VideoExportPreset.H264_1280x720 }),

  pickMatch() {
    if (Platform.OS === 'android') return pickDocument();
    return pickFromGallery({
      videoExportPreset: VideoExportPreset.Passthrough,
      shouldDownloadFromNetwork: true,
    });
  },
};
