import { CHUNK_BYTES } from '@/device/mediaSettings';
import type { RangeRequest, RangeResponse, UploadFilesAdapter } from '@/device/types/uploadFiles';

import { fetchBlob } from './blobs';
import {
  deleteAllStoredFiles,
  deleteStoredFile,
  getStoredFileUri,
  readStoredFile,
  writeStoredFile,
} from './storedFiles';

async function sendRange(range: RangeRequest): Promise<RangeResponse> {
  const file = await readStoredFile(range.path);
  range.signal.throwIfAborted();

  // fetch reports no upload progress.
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', range.url);
    for (const [name, value] of Object.entries(range.headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({ loaded }) => range.onProgress(loaded);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`PUT at offset ${range.offset} failed`));
    request.onabort = () => reject(new Error(`PUT at offset ${range.offset} was aborted`));
    range.signal.addEventListener('abort', () => request.abort());
    const endOffset = range.offset + range.lengthBytes;
    request.send(file.slice(range.offset, endOffset, 'application/octet-stream'));
  });
}

export const uploadFiles: UploadFilesAdapter = {
  async storeFile(temporaryUri) {
    const path = crypto.randomUUID();
    await writeStoredFile(path, await fetchBlob(temporaryUri));
    // A phone moves the file, so the temporary URI must stop working here too.
    URL.revokeObjectURL(temporaryUri);
    return path;
  },
  resolveUri: (path) => getStoredFileUri(path) ?? 'about:blank',
  hasFile: (path) => Promise.resolve(getStoredFileUri(path) !== undefined),
  deleteFile: deleteStoredFile,
  deleteAllFiles: deleteAllStoredFiles,
  maxRangeBytes: CHUNK_BYTES,
  sendRange,

  async createImageFormData(imageUri) {
    const formData = new FormData();
    formData.append('file', await fetchBlob(imageUri), 'image');
    return formData;
  },
};
