import isMatch from 'lodash/isMatch';

import { refetchOwnVideos, updateServerVideo, videosApi } from '@/services/videos/videosApi';

import { findResumeOffset, transferFile } from './transferFile';
import { isRetryableError, MissingFileError } from './uploadErrors';
import { uploadInterrupted } from './uploadProgressSlice';
import { type QueuedUpload, selectUpload, uploadUpdated } from './uploadQueueSlice';
import type { UploadTask } from './UploadTask';
import { waitForDelay } from './uploadTimers';

/** The first retry needs no timer, because Android pauses timers in the background. */
const RETRY_DELAYS_MS = [0, 10_000, 30_000];

/** Excludes the one-byte ranges of `findResumeOffset`, which every attempt can add. */
const MIN_PROGRESS_BYTES = 1024;

function getQueuedUpload({ store, upload }: UploadTask): QueuedUpload {
  const queuedUpload = selectUpload(store.getState(), upload.id);
  if (queuedUpload === undefined) throw new Error(`Upload ${upload.id} is not in the queue`);
  return queuedUpload;
}

/** Every attempt gets a new upload token, so none is stored and an expired one is never reused. */
async function runAttempt(task: UploadTask): Promise<void> {
  const { store, device } = task;
  const { id, details, sizeBytes, durationSec, filePath, isCreated, offset } =
    getQueuedUpload(task);

  if (offset < sizeBytes && !(await device.uploadFiles.hasFile(filePath))) {
    throw new MissingFileError(filePath);
  }
  if (isCreated) {
    // createVideo would restore a video that was deleted on another phone or by the operator.
    const videos = await store.dispatch(refetchOwnVideos());
    if (!videos.some((video) => video.id === id)) return;
  }

  const input = { ...details, id, sizeBytes, durationSec };
  const video = await store
    .dispatch(videosApi.endpoints.createVideo.initiate(input, { track: false }))
    .unwrap();
  store.dispatch(uploadUpdated({ id, isCreated: true }));

  await transferFile(task, video, isCreated ? await findResumeOffset(task, video) : 0);

  const currentDetails = getQueuedUpload(task).details;
  if (!isMatch(video, currentDetails)) await store.dispatch(updateServerVideo(id, currentDetails));
  await store.dispatch(refetchOwnVideos());
  // A short clip can be ready already, in which case videoProcessingService never sees it.
  store.dispatch(videosApi.util.invalidateTags(['OwnProfile']));
}

/**
 * Resolves when nothing is left to send. Rejects after an abort, after an error that no retry can
 * fix, or when the retries of `RETRY_DELAYS_MS` have all failed with no progress.
 */
export async function uploadVideo(task: UploadTask): Promise<void> {
  const { store, upload, signal } = task;
  let retryCount = 0;

  while (!signal.aborted) {
    const startOffset = getQueuedUpload(task).offset;
    try {
      return await runAttempt(task);
    } catch (error) {
      if (signal.aborted || !isRetryableError(error)) throw error;
      if (getQueuedUpload(task).offset - startOffset >= MIN_PROGRESS_BYTES) retryCount = 0;
      const delayMs = RETRY_DELAYS_MS[retryCount];
      if (delayMs === undefined) throw error;

      retryCount += 1;
      store.dispatch(uploadInterrupted(upload.id));
      await waitForDelay(delayMs, signal);
    }
  }
  throw new Error(`Upload ${upload.id} was aborted at retryCount ${retryCount}`);
}
