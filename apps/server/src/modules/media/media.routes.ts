import multipart from '@fastify/multipart';
import { idParamsSchema, imageSchema, MAX_IMAGE_SIZE_BYTES, ROLES } from '@lucarne/contracts';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { IMAGE_VARIANTS } from '../../access/image-urls';
import { verifyMediaUrl } from '../../access/media-urls';
import type { AppContext } from '../../context';
import { AppError, ValidationError } from '../../errors';
import { getActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { sendMediaFile } from '../../http/send-media-file';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { assertImageVisible, createImage, getImageFilePath } from './media.service';

async function readUploadedFile(request: FastifyRequest): Promise<Buffer | undefined> {
  try {
    const file = await request.file();
    return await file?.toBuffer();
  } catch (error) {
    // The parser reports a malformed body as a plain Error, which would otherwise become a 500.
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new AppError(isTooLarge ? 'image_too_large' : 'invalid_input');
  }
}

export async function registerMediaRoutes(app: App, context: AppContext): Promise<void> {
  await app.register(multipart, {
    limits: { files: 1, fileSize: MAX_IMAGE_SIZE_BYTES, fields: 10, fieldSize: 1000 },
  });

  app.post('/media', {
    config: { access: ROLES },
    schema: {
      summary: 'Upload a photo or logo (JPEG, PNG or WebP) in the multipart field `file`',
      response: { 201: imageSchema },
    },
    handler: async (request, reply) => {
      const actor = getActor(request);
      await consumeRateLimit(context, 'imageUpload', actor.userId);
      const file = await readUploadedFile(request);
      if (file === undefined) throw new ValidationError({ file: { key: 'required' } });
      return reply.code(201).send(await createImage(context, actor, file));
    },
  });

  app.get('/media/images/:id/:variant.webp', {
    config: { access: 'public' },
    schema: {
      summary: 'Download an image through its signed URL',
      params: idParamsSchema.extend({ variant: z.enum(IMAGE_VARIANTS) }),
    },
    handler: async (request, reply) => {
      const { id, variant } = request.params;
      await assertImageVisible(context, await verifyMediaUrl(context, request.url), id);
      return sendMediaFile(reply, getImageFilePath(context, id, variant));
    },
  });
}
