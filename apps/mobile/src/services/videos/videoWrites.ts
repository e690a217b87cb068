import { type Video, videoSchema } from '@lucarne/contracts';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { ignoreNotFound } from '@/services/http/apiError';
import { updateCachedResponses } from '@/services/offline/cacheUpdates';
import { QueuedWrite } from '@/services/offline/QueuedWrite';
import { profileApi } from '@/services/profile/profileApi';
import type { AppThunk } from '@/store/AppThunk';

import { videosApi } from './videosApi';

const { deleteVideo, reorderVideos, updateVideo } = videosApi.endpoints;

export const videoDetailsSchema = videoSchema.pick({
  title: true,
  shirtNumber: true,
  description: true,
  matchDate: true,
});

function updateOwnVideos(update: (videos: Video[]) => Video[]): AppThunk<void> {
  return (dispatch) => {
    dispatch(updateCachedResponses(videosApi.endpoints.listOwnVideos, update));
    dispatch(
      updateCachedResponses(profileApi.endpoints.getOwnProfile, (profile) => ({
        ...profile,
        videos: update(profile.videos),
      })),
    );
  };
}

export const videoChangeWrite = new QueuedWrite({
  type: 'videoChange',
  schema: z.object({ id: z.string(), title: z.string(), details: videoDetailsSchema.partial() }),
  tab: 'Profile',
  getKey: ({ id }) => id,
  getLabel: ({ title }) => i18n.t('outbox.labels.videoDetails', { name: title }),
  mergePayloads: (older, newer) => ({ ...older, details: { ...older.details, ...newer.details } }),
  async send({ id, details }, { store: { dispatch } }) {
    const request = dispatch(updateVideo.initiate({ videoId: id, details }, { track: false }));
    const savedVideo = await request.unwrap();
    dispatch(
      updateOwnVideos((videos) => videos.map((video) => (video.id === id ? savedVideo : video))),
    );
  },
});

export const videoDeletionWrite = new QueuedWrite({
  type: 'videoDeletion',
  /** A deletion converted from `v1` storage has no `title`. */
  schema: z.object({ id: z.string(), title: z.string().optional() }),
  tab: 'Profile',
  getKey: ({ id }) => id,
  getLabel: ({ title }) =>
    i18n.t('outbox.labels.deletion', { name: title ?? i18n.t('videos.details.newTitle') }),
  // A creation still in flight could arrive after the deletion.
  isPaused: (state, { id }) => state.uploadProgress.videoId === id,
  async send({ id }, { store: { dispatch } }) {
    await dispatch(deleteVideo.initiate(id, { track: false }))
      .unwrap()
      .catch(ignoreNotFound);
    dispatch(updateOwnVideos((videos) => videos.filter((video) => video.id !== id)));
  },
});

export const videoOrderWrite = new QueuedWrite({
  type: 'videoOrder',
  schema: z.object({ videoIds: z.array(z.string()) }),
  tab: 'Profile',
  getKey: () => 'profile',
  getLabel: () => i18n.t('outbox.labels.videoOrder'),
  async send({ videoIds }, { store: { dispatch } }) {
    const { items } = await dispatch(reorderVideos.initiate(videoIds, { track: false })).unwrap();
    dispatch(updateOwnVideos(() => items));
  },
});
