import path from 'node:path';

import {
  createPageSchema,
  deletionRequestInputSchema,
  deletionRequestSchema,
  downloadLinkSchema,
  idParamsSchema,
  pageQuerySchema,
  ROLES,
} from '@lucarne/contracts';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import { getActor, getCaller } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { deleteAccount } from './account-deletion';
import { registerDeletionPageRoutes } from './deletion-page.routes';
import { ARCHIVE_FILE_NAME } from './export-archive';
import {
  createDownloadLink,
  listExports,
  requestExport,
  verifyDownloadToken,
} from './exports.service';

export async function registerPersonalDataRoutes(app: App, context: AppContext): Promise<void> {
  await registerDeletionPageRoutes(app, context);

  app.delete('/account', {
    config: { access: 'identity' },
    schema: { summary: 'Delete the account and all its data', response: { 204: z.undefined() } },
    handler: async (request, reply) => {
      await deleteAccount(context, getCaller(request).identityId);
      return reply.code(204).send();
    },
  });

  app.post('/deletion-requests', {
    config: { access: ROLES },
    schema: {
      summary: 'Request an export of the caller’s data, or delete the account',
      body: deletionRequestInputSchema,
      response: { 201: deletionRequestSchema },
    },
    handler: async (request, reply) => {
      const deletionRequest =
        request.body.kind === 'export'
          ? await requestExport(context, getActor(request))
          : await deleteAccount(context, getCaller(request).identityId);
      // A concurrent request has deleted the account.
      if (deletionRequest === null) throw new AppError('unauthenticated');
      return reply.code(201).send(deletionRequest);
    },
  });

  app.get('/deletion-requests', {
    config: { access: ROLES },
    schema: {
      summary: 'List the caller’s pending and available exports, newest first',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(deletionRequestSchema) },
    },
    handler: (request) => listExports(context, getActor(request), request.query),
  });

  app.post('/deletion-requests/:id/download-link', {
    config: { access: ROLES },
    schema: {
      summary: 'Create a 15-minute link to the archive of a finished export',
      params: idParamsSchema,
      response: { 200: downloadLinkSchema },
    },
    handler: (request) => createDownloadLink(context, getActor(request), request.params.id),
  });

  app.get('/exports/download', {
    config: { access: 'public' },
    schema: {
      summary: 'Download the ZIP archive of an export through its link',
      querystring: z.object({ token: z.string() }),
    },
    handler: async (request, reply) => {
      const archivePath = await verifyDownloadToken(context, request.query.token);
      return reply
        .header('content-disposition', `attachment; filename="${ARCHIVE_FILE_NAME}"`)
        .sendFile(ARCHIVE_FILE_NAME, path.dirname(archivePath), { cacheControl: false });
    },
  });
}
