import type { Video, VideoDetailsInput } from '@lucarne/contracts';
import { createSelector } from '@reduxjs/toolkit';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { hasFailed, type OutboxEntry } from '@/services/offline/outboxSlice';
import type { RootState } from '@/store/RootState';

import { getPublishedDurationSec } from './drafts/clips';
import { type QueuedUpload, uploadWrite } from './uploads/uploadWrite';
import { videoChangeWrite, videoDeletionWrite, videoOrderWrite } from './videoWrites';

/** A video of the signed-in player, in this phone's outbox or on the server. */
export interface OwnVideo
  extends
    VideoDetailsInput,
    Pick<Video, 'id' | 'status' | 'failureCode' | 'durationSec' | 'sizeBytes' | 'thumbUrl'>,
    Partial<Pick<Video, 'renditions' | 'createdAt'>> {
  /** Set while the video is in this phone's outbox. */
  upload?: OutboxEntry<QueuedUpload>;
}

function convertUpload(upload: OutboxEntry<QueuedUpload>): OwnVideo {
  const { id, details, sizeBytes } = upload.payload;
  const durationSec = getPublishedDurationSec(upload.payload);
  const status = hasFailed(upload) ? 'failed' : 'uploading';
  return {
    ...details,
    id,
    status,
    failureCode: null,
    durationSec,
    sizeBytes,
    thumbUrl: null,
    upload,
  };
}

/** The uploads, then the other `serverVideos` with their unsent edits, deletions and order. */
export const selectOwnVideos = createSelector(
  (_state: RootState, serverVideos: Video[] | undefined) => serverVideos,
  uploadWrite.selectEntries,
  videoChangeWrite.selectEntries,
  videoDeletionWrite.selectEntries,
  videoOrderWrite.selectEntries,
  (serverVideos, uploads, changes, deletions, [order]): OwnVideo[] => {
    const omittedIds = [...uploads, ...deletions].map(({ payload }) => payload.id);
    const videos = (serverVideos ?? [])
      .filter(({ id }) => !omittedIds.includes(id))
      .map((video) => {
        const change = changes.find(({ payload }) => payload.id === video.id);
        return change ? { ...video, ...change.payload.details } : video;
      });
    const requestedIds = order && order.status !== 'refused' ? order.payload.videoIds : [];
    const orderedIds = [...requestedIds, ...videos.map(({ id }) => id)];
    return [...uploads.map(convertUpload), ...sortBy(videos, ({ id }) => orderedIds.indexOf(id))];
  },
);

export function findLatestVideo(videos: OwnVideo[]): OwnVideo | undefined {
  return videos.filter((video) => video.upload).at(-1) ?? maxBy(videos, 'createdAt');
}
