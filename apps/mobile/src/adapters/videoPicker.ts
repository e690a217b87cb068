import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { VideoPickerAdapter } from '@/device/types/videoPicker';

import { describeVideo } from './describeVideo';
import { convertPermission } from './permissions';

// Android's picker grants access to the chosen file. Up to Android 12 the library would request
// the storage permissions, which the manifest omits, and always report a refusal.
const USES_MEDIA_PERMISSION = Platform.OS === 'ios';

export const videoPicker: VideoPickerAdapter = {
  async getPermission() {
    if (!USES_MEDIA_PERMISSION) return 'granted';
    return convertPermission(await getMediaLibraryPermissionsAsync());
  },

  async requestPermission() {
    if (!USES_MEDIA_PERMISSION) return 'granted';
    return convertPermission(await requestMediaLibraryPermissionsAsync());
  },

  async pickVideo() {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'videos',
      // iOS only. Three minutes of 4K would exceed the size limit, and the server keeps only 720p.
      videoExportPreset: VideoExportPreset.H264_1280x720,
    });
    const asset = result.assets?.[0];
    return asset ? describeVideo(asset.uri, asset.duration) : null;
  },
};
