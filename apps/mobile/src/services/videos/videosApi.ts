import {
  type CreateVideoInput,
  type Page,
  type Video,
  type VideoDetailsInput,
  videoSchema,
  type VideoUpload,
} from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { hasErrorCode } from '@/services/http/apiError';
import { storeWhole } from '@/services/offline/cachePolicy';
import type { AppThunk } from '@/store/AppThunk';

/** Screens change videos through `ownVideoActions.ts`, which also covers queued uploads. */
export const videosApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** The first page holds every video of a player. */
    listOwnVideos: build.query<Video[], void>({
      query: () => ({ url: '/videos' }),
      transformResponse: (page: Page<Video>) => page.items,
      extraOptions: storeWhole(videoSchema.array()),
      providesTags: ['OwnVideos'],
    }),
    /** Repeating it for the same `id` returns a new upload token. */
    createVideo: build.mutation<VideoUpload, CreateVideoInput>({
      query: (body) => ({ url: '/videos', method: 'POST', body }),
    }),
    updateVideo: build.mutation<Video, { videoId: string; details: VideoDetailsInput }>({
      query: ({ videoId, details }) => ({
        url: `/videos/${videoId}`,
        method: 'PATCH',
        body: details,
      }),
      invalidatesTags: ['OwnProfile'],
    }),
    reorderVideos: build.mutation<Page<Video>, string[]>({
      query: (videoIds) => ({ url: '/videos/order', method: 'PUT', body: { videoIds } }),
      invalidatesTags: ['OwnProfile', 'OwnVideos'],
    }),
    deleteVideo: build.mutation<void, string>({
      query: (videoId) => ({ url: `/videos/${videoId}`, method: 'DELETE' }),
      invalidatesTags: ['OwnProfile'],
    }),
  }),
});

export const { useListOwnVideosQuery } = videosApi;
export const selectOwnVideosQuery = videosApi.endpoints.listOwnVideos.select();

/** Resolves with a list requested after this call. A refetch would reuse a request in flight. */
export function refetchOwnVideos(): AppThunk<Promise<Video[]>> {
  return async (dispatch) => {
    await dispatch(videosApi.util.getRunningQueryThunk('listOwnVideos', undefined));
    const options = { subscribe: false, forceRefetch: true };
    return dispatch(videosApi.endpoints.listOwnVideos.initiate(undefined, options)).unwrap();
  };
}

/** Also succeeds when the video does not exist. */
export function deleteServerVideo(videoId: string): AppThunk {
  return async (dispatch) => {
    try {
      await dispatch(videosApi.endpoints.deleteVideo.initiate(videoId, { track: false })).unwrap();
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
    dispatch(
      videosApi.util.updateQueryData('listOwnVideos', undefined, (videos) =>
        videos.filter(({ id }) => id !== videoId),
      ),
    );
  };
}

export function updateServerVideo(videoId: string, details: VideoDetailsInput): AppThunk {
  return async (dispatch) => {
    const updatedVideo = await dispatch(
      videosApi.endpoints.updateVideo.initiate({ videoId, details }, { track: false }),
    ).unwrap();
    dispatch(
      videosApi.util.updateQueryData('listOwnVideos', undefined, (videos) =>
        videos.map((video) => (video.id === videoId ? updatedVideo : video)),
      ),
    );
  };
}
