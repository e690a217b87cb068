import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { CachesAdapter } from '@/device/types/caches';

import {
  CUT_VIDEOS_DIRECTORY,
  deleteIfExists,
  SHARED_FILES_DIRECTORY,
  UPLOAD_RANGES_DIRECTORY,
} from './files';

// The cache directory itself must stay: it holds the fonts and city lists that expo-asset loaded.
const TEMPORARY_DIRECTORIES = [
  CUT_VIDEOS_DIRECTORY,
  SHARED_FILES_DIRECTORY,
  UPLOAD_RANGES_DIRECTORY,
  // Output directories of the Expo modules, named alike on both platforms.
  'Camera',
  'ImageManipulator',
  'ImagePicker',
  'Print',
  'VideoThumbnails',
];

export const caches: CachesAdapter = {
  async clearAll() {
    for (const name of TEMPORARY_DIRECTORIES) {
      deleteIfExists(new Directory(Paths.cache, name));
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
