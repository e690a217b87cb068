import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { CHUNK_BYTES } from '@/device/mediaSettings';
import type { UploadFilesAdapter } from '@/device/types/uploadFiles';

import { deleteIfExists } from './files';
import { getRangeDirectory, uploadRange } from './uploadRange';

const UPLOADS_DIRECTORY = 'uploads';

function getStoredFile(path: string): File {
  return new File(Paths.document, path);
}

export const uploadFiles: UploadFilesAdapter = {
  async storeFile(temporaryUri) {
    const file = new File(temporaryUri);
    const path = `${UPLOADS_DIRECTORY}/${randomUUID()}${file.extension}`;
    new Directory(Paths.document, UPLOADS_DIRECTORY).create({ idempotent: true });
    await file.move(getStoredFile(path));
    return path;
  },

  resolveUri: (path) => getStoredFile(path).uri,
  hasFile: (path) => Promise.resolve(getStoredFile(path).exists),

  deleteFile(path) {
    const file = getStoredFile(path);
    deleteIfExists(getRangeDirectory(file));
    deleteIfExists(file);
    return Promise.resolve();
  },

  deleteAllFiles() {
    deleteIfExists(new Directory(Paths.document, UPLOADS_DIRECTORY));
    return Promise.resolve();
  },

  maxRangeBytes: Platform.OS === 'ios' ? Infinity : CHUNK_BYTES,
  sendRange: (request) => uploadRange(getStoredFile(request.path), request),

  createImageFormData(imageUri) {
    const { uri, name, type } = new File(imageUri);
    const formData = new FormData();
    // React Native's XMLHttpRequest reads a part of this shape from disk; the DOM types omit it.
    formData.append('file', { uri, name, type } as unknown as Blob);
    return Promise.resolve(formData);
  },
};
