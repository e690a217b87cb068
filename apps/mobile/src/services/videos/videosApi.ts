import {
  type CreateVideoInput,
  type Page,
  type UpdateVideoInput,
  type Video,
  videoSchema,
  type VideoUpload,
} from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { storeWhole } from '@/services/offline/cachePolicy';
import type { AppThunk } from '@/store/AppThunk';

/** Screens change videos through the outbox. */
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
    updateVideo: build.mutation<Video, { videoId: string; details: UpdateVideoInput }>({
      query: ({ videoId, details }) => ({
        url: `/videos/${videoId}`,
        method: 'PATCH',
        body: details,
      }),
    }),
    reorderVideos: build.mutation<Page<Video>, string[]>({
      query: (videoIds) => ({ url: '/videos/order', method: 'PUT', body: { videoIds } }),
    }),
    deleteVideo: build.mutation<void, string>({
      query: (videoId) => ({ url: `/videos/${videoId}`, method: 'DELETE' }),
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
