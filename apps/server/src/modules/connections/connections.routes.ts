import {
  connectionAnswerInputSchema,
  connectionInputSchema,
  connectionQuerySchema,
  connectionSchema,
  connectionStateQuerySchema,
  connectionStateSchema,
  createPageSchema,
  idParamsSchema,
  ROLES,
} from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { getActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { getConnection, listConnections } from './connection-queries';
import { getConnectionState } from './connection-state';
import { answerConnection, endConnection, requestConnection } from './connections.service';

export function registerConnectionRoutes(app: App, context: AppContext): void {
  app.get('/connections', {
    config: { access: ROLES },
    schema: {
      summary: 'List contacts and requests, latest activity first',
      querystring: connectionQuerySchema,
      response: { 200: createPageSchema(connectionSchema) },
    },
    handler: (request) => listConnections(context, getActor(request), request.query),
  });

  app.post('/connections', {
    config: { access: ROLES },
    schema: {
      summary: 'Send a connection request, or accept the one that this user has sent',
      body: connectionInputSchema,
      response: { 201: connectionSchema },
    },
    handler: async (request, reply) => {
      const connection = await requestConnection(context, getActor(request), request.body);
      return reply.code(201).send(connection);
    },
  });

  app.get('/connections/state', {
    config: { access: ROLES },
    schema: {
      summary: 'Get the connection state with a user, and whether a request can be sent',
      querystring: connectionStateQuerySchema,
      response: { 200: connectionStateSchema },
    },
    handler: (request) => getConnectionState(context, getActor(request), request.query.userId),
  });

  app.get('/connections/:id', {
    config: { access: ROLES },
    schema: {
      summary: 'Get a connection',
      params: idParamsSchema,
      response: { 200: connectionSchema },
    },
    handler: (request) => getConnection(context, getActor(request), request.params.id),
  });

  app.patch('/connections/:id', {
    config: { access: ROLES },
    schema: {
      summary: 'Accept or decline an incoming request',
      params: idParamsSchema,
      body: connectionAnswerInputSchema,
      response: { 200: connectionSchema },
    },
    handler: (request) =>
      answerConnection(context, getActor(request), request.params.id, request.body),
  });

  app.delete('/connections/:id', {
    config: { access: ROLES },
    schema: { summary: 'Withdraw a sent request, or remove a contact', params: idParamsSchema },
    handler: async (request, reply) => {
      await endConnection(context, getActor(request), request.params.id);
      return reply.code(204).send();
    },
  });
}
