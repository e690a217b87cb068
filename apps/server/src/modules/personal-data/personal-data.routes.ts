import path from 'node:path';

import {
  createPageSchema,
  personalDataRequestInputSchema,
  personalDataRequestSchema,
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
import { getOwnArchivePath, listExports, requestExport } from './exports.service';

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
      body: personalDataRequestInputSchema,
      response: { 201: personalDataRequestSchema },
    },
    handler: async (request, reply) => {
      const personalDataRequest =
        request.body.kind === 'export'
          ? await requestExport(context, getActor(request), request.body.id ?? undefined)
          : await deleteAccount(context, getCaller(request).identityId);
      // A concurrent request has deleted the account.
      if (personalDataRequest === null) throw new AppError('unauthenticated');
      return reply.code(201).send(personalDataRequest);
    },
  });

  app.get('/deletion-requests', {
    config: { access: ROLES },
    schema: {
      summary: 'List the caller’s pending and available exports, newest first',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(personalDataRequestSchema) },
    },
    handler: (request) => listExports(context, getActor(request), request.query),
  });

  app.get('/deletion-requests/:id/archive', {
    config: { access: ROLES },
    schema: { summary: 'Download the ZIP archive of a finished export', params: idParamsSchema },
    handler: async (request, reply) => {
      const archivePath = await getOwnArchivePath(context, getActor(request), request.params.id);
      return reply
        .header('content-disposition', `attachment; filename="${ARCHIVE_FILE_NAME}"`)
        .sendFile(ARCHIVE_FILE_NAME, path.dirname(archivePath), { cacheControl: false });
    },
  });
}
