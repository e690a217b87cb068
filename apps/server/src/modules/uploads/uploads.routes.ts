import { idParamsSchema, uploadStateSchema } from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { getBearerToken } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { getUploadState } from '../videos/upload-access';
import { parseContentRange } from './content-range';
import { discardBody } from './request-body';
import { receiveChunk } from './uploads.service';

export function registerUploadRoutes(app: App, context: AppContext): void {
  // The handler streams the body, whatever its Content-Type.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  // Mobile HTTP stacks read the response only after sending the whole body. A connection that is
  // not kept alive closes with the response, so that response has to wait for the body's end.
  app.addHook('onSend', async (request, reply) => {
    const bodyEnd = discardBody(request.raw);
    if (!reply.raw.shouldKeepAlive) await bodyEnd;
  });

  app.get('/uploads/:id', {
    config: { access: 'public' },
    schema: {
      summary: 'Get the offset of a video upload',
      description: 'The bearer token is the `uploadToken` of the video.',
      params: idParamsSchema,
      response: { 200: uploadStateSchema },
    },
    handler: (request) => getUploadState(context, request.params.id, getBearerToken(request)),
  });

  app.put('/uploads/:id', {
    config: { access: 'public', hasUnlimitedBodyTime: true },
    schema: {
      summary: 'Store a byte range of a video',
      description:
        'The bearer token is the `uploadToken` of the video. The body is `application/octet-stream`, with `Content-Range: bytes first-last/total`.',
      params: idParamsSchema,
      response: { 200: uploadStateSchema },
    },
    handler: (request) =>
      receiveChunk(context, request.params.id, getBearerToken(request), {
        range: parseContentRange(request.headers),
        body: request.raw,
      }),
  });
}
