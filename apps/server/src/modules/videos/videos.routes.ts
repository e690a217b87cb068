import {
  createPageSchema,
  createVideoInputSchema,
  idParamsSchema,
  pageQuerySchema,
  updateVideoInputSchema,
  videoOrderInputSchema,
  videoSchema,
  videoUploadSchema,
} from '@lucarne/contracts';
import { z } from 'zod';

import { verifyMediaUrl } from '../../access/media-urls';
import type { AppContext } from '../../context';
import { getPlayerActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { sendMediaFile } from '../../http/send-media-file';
import { SERVED_FILE_NAMES } from './video-files';
import { getVisibleVideo } from './video-queries';
import {
  createVideo,
  deleteVideo,
  getOwnVideo,
  listOwnVideos,
  reorderVideos,
  updateVideo,
} from './videos.service';

const videoPageSchema = createPageSchema(videoSchema);

export function registerVideoRoutes(app: App, context: AppContext): void {
  app.post('/videos', {
    config: { access: ['player'] },
    schema: {
      summary: 'Create a video, or renew the upload token of an existing one',
      body: createVideoInputSchema,
      response: { 200: videoUploadSchema, 201: videoUploadSchema },
    },
    handler: async (request, reply) => {
      const { upload, isNew } = await createVideo(context, getPlayerActor(request), request.body);
      return reply.code(isNew ? 201 : 200).send(upload);
    },
  });

  app.get('/videos', {
    config: { access: ['player'] },
    schema: {
      summary: 'List own videos in display order',
      querystring: pageQuerySchema,
      response: { 200: videoPageSchema },
    },
    handler: (request) => listOwnVideos(context, getPlayerActor(request), request.query),
  });

  app.put('/videos/order', {
    config: { access: ['player'] },
    schema: {
      summary: 'Set the display order of own videos',
      body: videoOrderInputSchema,
      response: { 200: videoPageSchema },
    },
    handler: (request) => reorderVideos(context, getPlayerActor(request), request.body.videoIds),
  });

  app.get('/videos/:id', {
    config: { access: ['player'] },
    schema: { summary: 'Get an own video', params: idParamsSchema, response: { 200: videoSchema } },
    handler: (request) => getOwnVideo(context, getPlayerActor(request), request.params.id),
  });

  app.patch('/videos/:id', {
    config: { access: ['player'] },
    schema: {
      summary: 'Change the title, shirt number, description or match date of a video',
      params: idParamsSchema,
      body: updateVideoInputSchema,
      response: { 200: videoSchema },
    },
    handler: (request) =>
      updateVideo(context, getPlayerActor(request), request.params.id, request.body),
  });

  app.delete('/videos/:id', {
    config: { access: ['player'] },
    schema: {
      summary: 'Delete a video and its files',
      params: idParamsSchema,
      response: { 204: z.undefined() },
    },
    handler: async (request, reply) => {
      await deleteVideo(context, getPlayerActor(request), request.params.id);
      return reply.code(204).send();
    },
  });

  app.get('/media/videos/:id/:fileName', {
    config: { access: 'public' },
    schema: {
      summary: 'Download a thumbnail or a rendition through its signed URL',
      params: idParamsSchema.extend({ fileName: z.enum(SERVED_FILE_NAMES) }),
    },
    handler: async (request, reply) => {
      const viewer = await verifyMediaUrl(context, request.url);
      const video = await getVisibleVideo(context, viewer, request.params.id);
      const filePath = context.fileStore.getPath('videos', video.id, request.params.fileName);
      return sendMediaFile(reply, filePath);
    },
  });
}
