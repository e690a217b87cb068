import {
  createPageSchema,
  messageInputSchema,
  messageQuerySchema,
  messageSchema,
  ROLES,
} from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { getActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { listMessages, sendMessage } from './messages.service';

export function registerMessageRoutes(app: App, context: AppContext): void {
  app.get('/messages', {
    config: { access: ROLES },
    schema: {
      summary: 'List the messages of an accepted connection, newest first',
      querystring: messageQuerySchema,
      response: { 200: createPageSchema(messageSchema) },
    },
    handler: (request) => listMessages(context, getActor(request), request.query),
  });

  app.post('/messages', {
    config: { access: ROLES },
    schema: {
      summary: 'Send a message; 200 when the caller has already sent one with this `id`',
      body: messageInputSchema,
      response: { 200: messageSchema, 201: messageSchema },
    },
    handler: async (request, reply) => {
      const { message, isNew } = await sendMessage(context, getActor(request), request.body);
      return reply.code(isNew ? 201 : 200).send(message);
    },
  });
}
