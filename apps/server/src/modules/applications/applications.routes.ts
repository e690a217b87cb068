import {
  applicationCountSchema,
  applicationFiltersSchema,
  applicationQuerySchema,
  applicationSchema,
  applicationStateListSchema,
  applicationSummarySchema,
  bulkDecisionInputSchema,
  bulkDecisionResultSchema,
  createApplicationInputSchema,
  createPageSchema,
  idParamsSchema,
  rejectRemainingInputSchema,
  updateApplicationInputSchema,
} from '@lucarne/contracts';
import type { FastifyRequest } from 'fastify';

import type { AppContext } from '../../context';
import { getActor, getClubActor, getPlayerActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import type { ApplicationActor } from './application-access';
import {
  countApplications,
  getApplication,
  listApplications,
  listApplicationStates,
} from './application-queries';
import { submitApplication } from './application-submission';
import { updateApplication } from './application-updates';
import { decideApplications, rejectRemainingApplications } from './bulk-decisions';

function getApplicationActor(request: FastifyRequest): ApplicationActor {
  return getActor(request).role === 'club' ? getClubActor(request) : getPlayerActor(request);
}

export function registerApplicationRoutes(app: App, context: AppContext): void {
  app.post('/applications', {
    config: { access: ['player'] },
    schema: {
      summary: 'Apply to an opportunity',
      body: createApplicationInputSchema,
      response: { 201: applicationSchema },
    },
    handler: async (request, reply) =>
      reply.code(201).send(await submitApplication(context, getPlayerActor(request), request.body)),
  });

  app.get('/applications', {
    config: { access: ['player', 'club'] },
    schema: {
      summary: 'List the applications that a player sent or a club received',
      querystring: applicationQuerySchema,
      response: { 200: createPageSchema(applicationSummarySchema) },
    },
    handler: (request) => listApplications(context, getApplicationActor(request), request.query),
  });

  app.get('/applications/count', {
    config: { access: ['club'] },
    schema: {
      summary: 'Count the applications that match the filters of the list',
      querystring: applicationFiltersSchema,
      response: { 200: applicationCountSchema },
    },
    handler: (request) => countApplications(context, getClubActor(request), request.query),
  });

  app.get('/applications/states', {
    config: { access: ['club'] },
    schema: {
      summary: 'List the ID and status of up to 1,000 matching applications, for a bulk decision',
      querystring: applicationFiltersSchema,
      response: { 200: applicationStateListSchema },
    },
    handler: async (request) => ({
      items: await listApplicationStates(context, getClubActor(request), request.query),
    }),
  });

  app.get('/applications/:id', {
    config: { access: ['player', 'club'] },
    schema: {
      summary: 'Get an application with its history',
      params: idParamsSchema,
      response: { 200: applicationSchema },
    },
    handler: (request) => getApplication(context, getApplicationActor(request), request.params.id),
  });

  app.patch('/applications/:id', {
    config: { access: ['player', 'club'] },
    schema: {
      summary: 'Change the status, the private note or the attendance of an application',
      params: idParamsSchema,
      body: updateApplicationInputSchema,
      response: { 200: applicationSchema },
    },
    handler: (request) =>
      updateApplication(context, getApplicationActor(request), request.params.id, request.body),
  });

  app.post('/applications/decisions', {
    config: { access: ['club'] },
    schema: {
      summary: 'Give one status to several applications',
      body: bulkDecisionInputSchema,
      response: { 200: bulkDecisionResultSchema },
    },
    handler: (request) => decideApplications(context, getClubActor(request), request.body),
  });

  app.post('/opportunities/:id/reject-remaining', {
    config: { access: ['club'] },
    schema: {
      summary:
        'Reject the applications still submitted or in review, and after the event the shortlisted',
      params: idParamsSchema,
      body: rejectRemainingInputSchema,
      response: { 200: bulkDecisionResultSchema },
    },
    handler: (request) =>
      rejectRemainingApplications(context, getClubActor(request), request.params.id, request.body),
  });
}
