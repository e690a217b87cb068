import type { Video, VideoDetailsInput, VideoFailureCode, VideoStatus } from '@lucarne/contracts';

import type { QueuedUpload, UploadFailureCode } from './uploads/uploadQueueSlice';

/** A video of the signed-in player, in this phone's queue or on the server. */
export interface OwnVideo extends VideoDetailsInput {
  id: string;
  status: VideoStatus;
  failureCode: VideoFailureCode | UploadFailureCode | null;
  durationSec: number | null;
  thumbUrl: string | null;
  /** Set while the video is in this phone's queue. */
  upload?: QueuedUpload;
}

function convertUpload(upload: QueuedUpload): OwnVideo {
  const { id, details, durationSec, failureCode } = upload;
  const status = failureCode === null ? 'uploading' : 'failed';
  return { ...details, id, status, failureCode, durationSec, thumbUrl: null, upload };
}

/** A queued upload replaces the server's video of the same ID. Cancelled uploads are omitted. */
export function mergeOwnVideos(
  serverVideos: Video[],
  uploads: QueuedUpload[],
  cancelledIds: string[],
): OwnVideo[] {
  const localIds = [...uploads.map(({ id }) => id), ...cancelledIds];
  return [
    ...uploads.map(convertUpload),
    ...serverVideos.filter(({ id }) => !localIds.includes(id)),
  ];
}
