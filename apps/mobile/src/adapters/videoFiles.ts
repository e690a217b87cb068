import { randomUUID } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

import type { VideoFilesAdapter } from '@/device/types/videoFiles';

import { CUT_VIDEOS_DIRECTORY, deleteIfExists } from './files';

export const videoFiles: VideoFilesAdapter = {
  readBytes(uri, startOffset, endOffset) {
    // Android closes the descriptor of a document at a garbage collection, so no handle is kept.
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = startOffset;
      return Promise.resolve(handle.readBytes(endOffset - startOffset));
    } finally {
      handle.close();
    }
  },

  createTemporaryFile() {
    const file = new File(Paths.cache, CUT_VIDEOS_DIRECTORY, `${randomUUID()}.mp4`);
    file.create({ intermediates: true });
    const handle = file.open(FileMode.ReadWrite);
    return {
      writeBytes(offset, bytes) {
        handle.offset = offset;
        return Promise.resolve(handle.writeBytes(bytes));
      },
      close() {
        handle.close();
        return Promise.resolve(file.uri);
      },
    };
  },

  deleteTemporaryFile: (uri) => deleteIfExists(new File(uri)),
};
