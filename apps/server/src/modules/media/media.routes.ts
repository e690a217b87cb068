import multipart, { type MultipartFile } from '@fastify/multipart';
import { idParamsSchema, imageSchema, MAX_IMAGE_SIZE_BYTES, ROLES } from '@lucarne/contracts';
import { z } from 'zod';

import { IMAGE_VARIANTS } from '../../access/image-urls';
import { verifyMediaUrl } from '../../access/media-urls';
import type { AppContext } from '../../context';
import { AppError, ValidationError } from '../../errors';
import { getActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { sendMediaFile } from '../../http/send-media-file';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { assertStorageAvailable } from '../storage/free-space';
import { createDecodeQueue } from './decode-queue';
import { assertImageVisible, createImage, getImageFilePath } from './media.service';

/** The parser reports a malformed or cut body as a plain Error, which would become a 500. */
function throwInvalidBodyError(): never {
  throw new AppError('invalid_input');
}

async function* readFileContent({ file }: MultipartFile): AsyncGenerator<Buffer> {
  try {
    yield* file;
  } catch {
    throwInvalidBodyError();
  }
  if (file.truncated) throw new AppError('image_too_large');
}

export async function registerMediaRoutes(app: App, context: AppContext): Promise<void> {
  const enqueueDecode = createDecodeQueue();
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
      await assertStorageAvailable(context, MAX_IMAGE_SIZE_BYTES);
      const file = await request.file().catch(throwInvalidBodyError);
      if (file === undefined) throw new ValidationError({ file: { key: 'required' } });
      const upload = { content: readFileContent(file), enqueueDecode };
      return reply.code(201).send(await createImage(context, actor, upload));
    },
    // Mobile HTTP stacks read the response only after sending the whole body.
    onError(request, _reply, _error, done) {
      request.raw.unpipe().resume();
      done();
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
