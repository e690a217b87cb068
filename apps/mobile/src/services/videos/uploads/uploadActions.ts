import type { VideoDetailsInput } from '@lucarne/contracts';
import { randomUUID } from 'expo-crypto';
import compact from 'lodash/compact';

import type { LocalVideo } from '@/device/types/videoPicker';
import type { AppThunk } from '@/store/AppThunk';

import { type QueuedUpload, uploadAdded, uploadRemoved } from './uploadQueueSlice';

export interface NewVideo extends LocalVideo {
  thumbnailUri: string | null;
}

/** Resolves once the upload would survive a restart. It needs no connection. */
export function enqueueUpload(video: NewVideo, details: VideoDetailsInput): AppThunk {
  return async (dispatch, _getState, { device, saveState }) => {
    const { uri, thumbnailUri, sizeBytes, durationSec } = video;
    const filePath = await device.uploadFiles.storeFile(uri);
    // The video has been moved by now, so a thumbnail must not keep it out of the queue.
    const thumbnailPath =
      thumbnailUri && (await device.uploadFiles.storeFile(thumbnailUri).catch(() => null));

    dispatch(
      uploadAdded({
        id: randomUUID(),
        details,
        sizeBytes,
        durationSec,
        filePath,
        thumbnailPath,
        isCreated: false,
        offset: 0,
        failureCode: null,
      }),
    );
    await saveState();
  };
}

/** Deletes `upload` and its files. With `isCancelled`, the queue later deletes the server's video. */
export function removeUpload(upload: QueuedUpload, { isCancelled = false } = {}): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(uploadRemoved({ id: upload.id, isCancelled }));
    try {
      for (const path of compact([upload.filePath, upload.thumbnailPath])) {
        await device.uploadFiles.deleteFile(path);
      }
    } catch (error) {
      console.warn(`Cannot delete the files of upload ${upload.id}`, error);
    }
  };
}
