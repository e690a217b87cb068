import {
  blockedUserSchema,
  blockInputSchema,
  createPageSchema,
  pageQuerySchema,
  reportInputSchema,
  reportReceiptSchema,
  ROLES,
} from '@lucarne/contracts';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { getActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { blockUser, listBlockedUsers, unblockUser } from './blocks.service';
import { createReport } from './reports.service';

export function registerSafetyRoutes(app: App, context: AppContext): void {
  app.get('/blocks', {
    config: { access: ROLES },
    schema: {
      summary: 'List the users whom the caller has blocked, latest first',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(blockedUserSchema) },
    },
    handler: (request) => listBlockedUsers(context, getActor(request), request.query),
  });

  app.post('/blocks', {
    config: { access: ROLES },
    schema: {
      summary: 'Block a user, which hides each from the other and ends their connection',
      body: blockInputSchema,
      response: { 204: z.undefined() },
    },
    handler: async (request, reply) => {
      await blockUser(context, getActor(request), request.body.userId);
      return reply.code(204).send();
    },
  });

  app.delete('/blocks/:userId', {
    config: { access: ROLES },
    schema: {
      summary: 'Unblock a user',
      params: blockInputSchema,
      response: { 204: z.undefined() },
    },
    handler: async (request, reply) => {
      await unblockUser(context, getActor(request), request.params.userId);
      return reply.code(204).send();
    },
  });

  app.post('/reports', {
    config: { access: ROLES },
    schema: {
      summary: 'Report a user, a video, an opportunity or a message to the operator',
      body: reportInputSchema,
      response: { 201: reportReceiptSchema },
    },
    handler: async (request, reply) =>
      reply.code(201).send(await createReport(context, getActor(request), request.body)),
  });
}
