import type { VideoDetailsInput } from '@lucarne/contracts';
import sortBy from 'lodash/sortBy';

import type { AppThunk } from '@/store/AppThunk';

import { removeUpload } from './uploads/uploadActions';
import { selectUpload, uploadUpdated } from './uploads/uploadQueueSlice';
import { deleteServerVideo, updateServerVideo, videosApi } from './videosApi';

/** An unfinished upload is edited on the phone, and the queue sends the change at its end. */
export function updateVideoDetails(videoId: string, details: VideoDetailsInput): AppThunk {
  return async (dispatch, getState) => {
    const upload = selectUpload(getState(), videoId);
    const isUnfinished = upload !== undefined && upload.offset < upload.sizeBytes;
    if (!isUnfinished) await dispatch(updateServerVideo(videoId, details));
    dispatch(uploadUpdated({ id: videoId, details }));
  };
}

/** A queued upload can be deleted offline. */
export function deleteVideo(videoId: string): AppThunk {
  return (dispatch, getState) => {
    const upload = selectUpload(getState(), videoId);
    if (upload === undefined) return dispatch(deleteServerVideo(videoId));
    return dispatch(removeUpload(upload, { isCancelled: true }));
  };
}

export function retryUpload(videoId: string) {
  return uploadUpdated({ id: videoId, failureCode: null });
}

/** Shows the order of `videoIds` at once, and restores the previous one when the request fails. */
export function reorderVideos(videoIds: string[]): AppThunk {
  return async (dispatch) => {
    const patch = dispatch(
      videosApi.util.updateQueryData('listOwnVideos', undefined, (videos) =>
        sortBy(videos, ({ id }) => videoIds.indexOf(id)),
      ),
    );
    try {
      await dispatch(
        videosApi.endpoints.reorderVideos.initiate(videoIds, { track: false }),
      ).unwrap();
    } catch (error) {
      patch.undo();
      throw error;
    }
  };
}
