import { CHUNK_BYTES } from '@/device/mediaSettings';
import { waitForDelay } from '@/utils/waitForDelay';

import { uploadProgressed } from './uploadProgressSlice';
import { fetchOffset, sendRange, type UploadTask } from './uploadRequests';

const LOCK_POLL_INTERVAL_MS = 3000;

/**
 * Returns the offset from which no byte is sent twice. An interrupted request can still hold the
 * server's lock and uncommitted bytes, and a phone reads a refusal only after sending the whole
 * body. One-byte ranges are therefore sent until the server accepts one as its next byte.
 */
export async function findResumeOffset(task: UploadTask): Promise<number> {
  const { store, upload, access, signal } = task;
  let offset = await store.dispatch(fetchOffset(access));

  while (offset < upload.sizeBytes) {
    const result = await sendRange(task, { offset, lengthBytes: 1 });
    if (result === offset + 1) return result;
    if (result === 'locked') {
      store.dispatch(uploadProgressed({ videoId: upload.id, uploadedBytes: null }));
      await waitForDelay(LOCK_POLL_INTERVAL_MS, signal);
    } else {
      offset = result;
    }
  }
  return offset;
}

/** iOS can move a background request to cellular, so with "Wi-Fi only" a request is one chunk. */
function getMaxRangeBytes({ store, device }: UploadTask): number {
  const { isUploadWifiOnly } = store.getState().preferences;
  return isUploadWifiOnly ? CHUNK_BYTES : device.uploadFiles.maxRangeBytes;
}

async function sendNextRange(task: UploadTask, offset: number) {
  const { store, upload } = task;
  const onProgress = (sentBytes: number) =>
    store.dispatch(uploadProgressed({ videoId: upload.id, uploadedBytes: offset + sentBytes }));
  const lengthBytes = Math.min(getMaxRangeBytes(task), upload.sizeBytes - offset);

  const result = await sendRange(task, { offset, lengthBytes, onProgress });
  return result === 'locked' ? findResumeOffset(task) : result;
}

/** Sends the file from `startOffset` to its end. */
export async function transferFile(
  task: UploadTask,
  startOffset: number,
  onOffsetConfirmed: (offset: number) => void,
): Promise<void> {
  let offset = startOffset;
  onOffsetConfirmed(offset);

  while (offset < task.upload.sizeBytes) {
    offset = await sendNextRange(task, offset);
    onOffsetConfirmed(offset);
  }
}
