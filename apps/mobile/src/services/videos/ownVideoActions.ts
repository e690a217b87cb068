import { createVideoInputSchema, type VideoDetailsInput } from '@lucarne/contracts';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';

import type { AppThunk } from '@/store/AppThunk';

import type { OwnVideo } from './ownVideos';
import { uploadWrite } from './uploads/uploadWrite';
import { videosApi } from './videosApi';
import { videoChangeWrite, videoDeletionWrite } from './videoWrites';

type DisplayedVideo = VideoDetailsInput & { id: string };

/** Queues the fields of `input` that differ from those of `video`, where the form started. */
export function updateVideoDetails(video: DisplayedVideo, input: VideoDetailsInput): AppThunk {
  return async (dispatch, getState) => {
    const { id, title } = video;
    const details = pickBy(input, (value, name) => value !== video[name as keyof typeof input]);
    if (isEmpty(details)) return;

    const upload = uploadWrite.selectEntry(getState(), id)?.payload;
    if (!upload || upload.isCreated)
      await dispatch(videoChangeWrite.enqueue({ id, title, details }));
    if (upload) {
      await dispatch(uploadWrite.updatePayload(id, { details: { ...upload.details, ...details } }));
    }
  };
}

export function deleteVideo({ id, title }: DisplayedVideo): AppThunk {
  return async (dispatch, getState) => {
    const canExistOnServer = uploadWrite.selectEntry(getState(), id)?.wasAttempted ?? true;
    // With no await between them, the three changes are stored in one write.
    if (canExistOnServer) void dispatch(videoDeletionWrite.enqueue({ id, title }));
    void dispatch(videoChangeWrite.removeEntry(id));
    await dispatch(uploadWrite.removeEntry(id));
  };
}

/** Resumes a failed upload, or has the server encode again the original that it kept. */
export function retryVideo({ id, title, sizeBytes, upload }: OwnVideo): AppThunk {
  return async (dispatch) => {
    if (upload) return dispatch(uploadWrite.retryEntry(id));
    const input = createVideoInputSchema.parse({ id, title, sizeBytes });
    await dispatch(videosApi.endpoints.createVideo.initiate(input, { track: false })).unwrap();
    dispatch(videosApi.util.invalidateTags(['OwnVideos', 'OwnProfile']));
  };
}
