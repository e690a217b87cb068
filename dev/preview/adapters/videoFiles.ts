import type { VideoFilesAdapter } from '@/device/types/videoFiles';

import { fetchBlob } from './blobs';

export const videoFiles: VideoFilesAdapter = {
  async readBytes(uri, startOffset, endOffset) {
    const blob = await fetchBlob(uri, { range: `bytes=${startOffset}-${endOffset - 1}` });
    return new Uint8Array(await blob.arrayBuffer());
  },

  createTemporaryFile() {
    let blob = new Blob();
    return {
      writeBytes(offset, bytes) {
        const padding = new Uint8Array(Math.max(0, offset - blob.size));
        blob = new Blob([
          blob.slice(0, offset),
          padding,
          bytes.slice(),
          blob.slice(offset + bytes.length),
        ]);
        return Promise.resolve();
      },
      close: () => Promise.resolve(URL.createObjectURL(blob)),
    };
  },

  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};
