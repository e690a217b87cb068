import {
  closeOpportunityInputSchema,
  clubOpportunityQuerySchema,
  clubOpportunitySchema,
  createChangesSchema,
  createOpportunityInputSchema,
  createPageSchema,
  idParamsSchema,
  opportunityInputSchema,
  opportunityQuerySchema,
  opportunitySchema,
  opportunitySummarySchema,
  ROLES,
} from '@lucarne/contracts';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { getActor, getClubActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { getClubOpportunity, listClubOpportunities } from './club-opportunities';
import { closeOpportunity } from './opportunity-closing';
import { getOpportunity } from './opportunity-detail';
import { createDraft, deleteDraft, updateOpportunity } from './opportunity-editing';
import { listOpportunities } from './opportunity-list';
import { publishOpportunity } from './opportunity-publication';

function registerReadRoutes(app: App, context: AppContext): void {
  app.get('/opportunities', {
    config: { access: ROLES },
    schema: {
      summary: 'List open opportunities by event date, then distance',
      querystring: opportunityQuerySchema,
      response: { 200: createPageSchema(opportunitySummarySchema) },
    },
    handler: (request) => listOpportunities(context, getActor(request), request.query),
  });

  app.get('/opportunities/:id', {
    config: { access: ROLES },
    schema: {
      summary: 'Get an opportunity; only its club can get a draft',
      params: idParamsSchema,
      response: { 200: opportunitySchema },
    },
    handler: (request) => getOpportunity(context, getActor(request), request.params.id),
  });

  app.get('/club/opportunities', {
    config: { access: ['club'] },
    schema: {
      summary: 'List the caller’s opportunities and drafts, with applicant counts',
      querystring: clubOpportunityQuerySchema,
      response: { 200: createPageSchema(clubOpportunitySchema) },
    },
    handler: (request) => listClubOpportunities(context, getClubActor(request), request.query),
  });

  app.get('/club/opportunities/:id', {
    config: { access: ['club'] },
    schema: {
      summary: 'Get one of the caller’s opportunities, with applicant counts',
      params: idParamsSchema,
      response: { 200: clubOpportunitySchema },
    },
    handler: (request) => getClubOpportunity(context, getClubActor(request), request.params.id),
  });
}

function registerWriteRoutes(app: App, context: AppContext): void {
  app.post('/opportunities', {
    config: { access: ['club'] },
    schema: {
      summary: 'Create a draft',
      body: createOpportunityInputSchema,
      response: { 201: opportunitySchema },
    },
    handler: async (request, reply) =>
      reply.code(201).send(await createDraft(context, getClubActor(request), request.body)),
  });

  app.put('/opportunities/:id', {
    config: { access: ['club'] },
    schema: {
      summary: 'Update the given fields of an opportunity that is neither cancelled nor past',
      params: idParamsSchema,
      body: createChangesSchema(opportunityInputSchema),
      response: { 200: opportunitySchema },
    },
    handler: (request) =>
      updateOpportunity(context, getClubActor(request), request.params.id, request.body),
  });

  app.delete('/opportunities/:id', {
    config: { access: ['club'] },
    schema: { summary: 'Delete a draft', params: idParamsSchema, response: { 204: z.undefined() } },
    handler: async (request, reply) => {
      await deleteDraft(context, getClubActor(request), request.params.id);
      return reply.code(204).send();
    },
  });

  app.post('/opportunities/:id/publish', {
    config: { access: ['club'] },
    schema: {
      summary: 'Publish a draft, or reopen a closed opportunity before its deadline',
      params: idParamsSchema,
      response: { 200: opportunitySchema },
    },
    handler: (request) => publishOpportunity(context, getClubActor(request), request.params.id),
  });

  app.post('/opportunities/:id/close', {
    config: { access: ['club'] },
    schema: {
      summary: 'Close an opportunity, or cancel it with a reason',
      params: idParamsSchema,
      body: closeOpportunityInputSchema,
      response: { 200: opportunitySchema },
    },
    handler: (request) =>
      closeOpportunity(context, getClubActor(request), request.params.id, request.body),
  });
}

export function registerOpportunityRoutes(app: App, context: AppContext): void {
  registerReadRoutes(app, context);
  registerWriteRoutes(app, context);
}
