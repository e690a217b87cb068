import isMatch from 'lodash/isMatch';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { ignoreNotFound } from '@/services/http/apiError';
import { hasFailed } from '@/services/offline/outboxSlice';
import { QueuedWrite, RefusalError, type SendContext } from '@/services/offline/QueuedWrite';
import { clipSchema } from '@/services/videos/drafts/videoDraftSlice';
import { refetchOwnVideos, videosApi } from '@/services/videos/videosApi';
import {
  videoChangeWrite,
  videoDeletionWrite,
  videoDetailsSchema,
} from '@/services/videos/videoWrites';
import type { RootState } from '@/store/RootState';

import { findResumeOffset, transferFile } from './transferFile';
import { uploadProgressed, uploadStopped } from './uploadProgressSlice';

/** Excludes the one-byte ranges of `findResumeOffset`, which every attempt can add. */
const MIN_PROGRESS_BYTES = 1024;

const queuedUploadSchema = clipSchema.extend({
  /** Also the ID of the video on the server. */
  id: z.string(),
  details: videoDetailsSchema,
  /** The server has confirmed the creation of the video. */
  isCreated: z.boolean(),
  /** The last offset that the server confirmed. It can be stale, so each attempt requests it. */
  offset: z.number(),
});
export type QueuedUpload = z.output<typeof queuedUploadSchema>;

export function selectPauseReason({ connectivity, preferences }: RootState) {
  if (!connectivity.isOnline) return 'offline';
  return connectivity.isCellular && preferences.isUploadWifiOnly ? 'wifiRequired' : null;
}

function selectIsDeleting(state: RootState): boolean {
  return videoDeletionWrite.selectEntries(state).some((entry) => !hasFailed(entry));
}

/** Every attempt gets a new upload token, so none is stored and an expired one is never reused. */
async function sendUpload(upload: QueuedUpload, context: SendContext): Promise<void> {
  const { store, device, reportProgress } = context;
  const { details, filePath, thumbnailPath, isCreated, offset, ...input } = upload;
  const { id } = upload;

  if (offset < upload.sizeBytes && !(await device.uploadFiles.hasFile(filePath))) {
    throw new RefusalError('file_missing', i18n.t('videos.failures.file_missing'));
  }
  if (isCreated) {
    // createVideo would restore a video that was deleted on another phone or by the operator.
    const videos = await store.dispatch(refetchOwnVideos());
    if (!videos.some((video) => video.id === id)) return;
  }

  const video = await store
    .dispatch(videosApi.endpoints.createVideo.initiate({ ...details, ...input }, { track: false }))
    .unwrap();
  // `updateVideoDetails` cannot send an edit until the video exists.
  const currentDetails = uploadWrite.selectEntry(store.getState(), id)?.payload.details;
  if (!isCreated && currentDetails && !isMatch(video, currentDetails)) {
    void store.dispatch(
      videoChangeWrite.enqueue({ id, title: video.title, details: currentDetails }),
    );
  }
  await store.dispatch(uploadWrite.updatePayload(id, { isCreated: true }));

  const task = { ...context, upload, access: video };
  await transferFile(task, isCreated ? await findResumeOffset(task) : 0, (confirmedOffset) => {
    void store.dispatch(uploadWrite.updatePayload(id, { offset: confirmedOffset }));
    if (confirmedOffset - offset >= MIN_PROGRESS_BYTES) reportProgress();
  });

  await store.dispatch(refetchOwnVideos());
  // A short clip can be ready already, in which case videoProcessingService never sees it.
  store.dispatch(videosApi.util.invalidateTags(['OwnProfile']));
}

export const uploadWrite: QueuedWrite<QueuedUpload> = new QueuedWrite({
  type: 'upload',
  schema: queuedUploadSchema,
  tab: 'Profile',
  retryIntervalMs: 5 * 60_000,
  getKey: ({ id }) => id,
  getLabel: ({ details }) => i18n.t('outbox.labels.upload', { name: details.title }),
  // A deletion goes first, because it can free the slot that a new video needs.
  isPaused: (state, { isCreated }) =>
    selectPauseReason(state) !== null || (!isCreated && selectIsDeleting(state)),
  listFilePaths: ({ filePath, thumbnailPath }) => [filePath, thumbnailPath],
  async send(upload, context) {
    const { dispatch } = context.store;
    dispatch(uploadProgressed({ videoId: upload.id, uploadedBytes: upload.isCreated ? null : 0 }));
    await sendUpload(upload, context)
      .catch(ignoreNotFound)
      .finally(() => dispatch(uploadStopped()));
  },
});
