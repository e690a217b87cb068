import {
  createPageSchema,
  createShortlistInputSchema,
  idSchema,
  pageQuerySchema,
  PROFESSIONAL_ROLES,
  shortlistInputSchema,
  shortlistItemInputSchema,
  shortlistItemSchema,
  shortlistNoteInputSchema,
  shortlistQuerySchema,
  shortlistSchema,
} from '@lucarne/contracts';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { getActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import {
  addShortlistItem,
  listShortlistItems,
  removeShortlistItem,
  updateShortlistNote,
} from './shortlist-items.service';
import {
  createShortlist,
  deleteShortlist,
  getShortlist,
  listShortlists,
  renameShortlist,
} from './shortlists.service';

const listParamsSchema = z.object({ shortlistId: idSchema });
const itemParamsSchema = listParamsSchema.extend({ itemId: idSchema });

function registerListRoutes(app: App, context: AppContext): void {
  app.get('/shortlists', {
    config: { access: PROFESSIONAL_ROLES },
    schema: {
      summary: 'List the caller’s shortlists, newest first',
      querystring: shortlistQuerySchema,
      response: { 200: createPageSchema(shortlistSchema) },
    },
    handler: (request) => listShortlists(context, getActor(request), request.query),
  });

  app.post('/shortlists', {
    config: { access: PROFESSIONAL_ROLES },
    schema: {
      summary: 'Create a shortlist, optionally with its first player',
      body: createShortlistInputSchema,
      response: { 201: shortlistSchema },
    },
    handler: async (request, reply) =>
      reply.code(201).send(await createShortlist(context, getActor(request), request.body)),
  });

  app.get('/shortlists/:shortlistId', {
    config: { access: PROFESSIONAL_ROLES },
    schema: {
      summary: 'Get a shortlist',
      params: listParamsSchema,
      response: { 200: shortlistSchema },
    },
    handler: (request) => getShortlist(context, getActor(request), request.params.shortlistId),
  });

  app.patch('/shortlists/:shortlistId', {
    config: { access: PROFESSIONAL_ROLES },
    schema: {
      summary: 'Rename a shortlist',
      params: listParamsSchema,
      body: shortlistInputSchema,
      response: { 200: shortlistSchema },
    },
    handler: (request) =>
      renameShortlist(context, getActor(request), request.params.shortlistId, request.body.name),
  });

  app.delete('/shortlists/:shortlistId', {
    config: { access: PROFESSIONAL_ROLES },
    schema: {
      summary: 'Delete a shortlist and its items',
      params: listParamsSchema,
      response: { 204: z.undefined() },
    },
    handler: async (request, reply) => {
      await deleteShortlist(context, getActor(request), request.params.shortlistId);
      return reply.code(204).send();
    },
  });
}

function registerItemRoutes(app: App, context: AppContext): void {
  app.get('/shortlists/:shortlistId/items', {
    config: { access: PROFESSIONAL_ROLES },
    schema: {
      summary: 'List the players of a shortlist, latest added first',
      params: listParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(shortlistItemSchema) },
    },
    handler: (request) =>
      listShortlistItems(context, getActor(request), request.params.shortlistId, request.query),
  });

  app.post('/shortlists/:shortlistId/items', {
    config: { access: PROFESSIONAL_ROLES },
    schema: {
      summary: 'Add a player to a shortlist; 200 when it already holds that player',
      params: listParamsSchema,
      body: shortlistItemInputSchema,
      response: { 200: shortlistItemSchema, 201: shortlistItemSchema },
    },
    handler: async (request, reply) => {
      const actor = getActor(request);
      const { shortlistId } = request.params;
      const { item, isNew } = await addShortlistItem(context, actor, shortlistId, request.body);
      return reply.code(isNew ? 201 : 200).send(item);
    },
  });

  app.patch('/shortlists/:shortlistId/items/:itemId', {
    config: { access: PROFESSIONAL_ROLES },
    schema: {
      summary: 'Replace the note of a shortlist item',
      params: itemParamsSchema,
      body: shortlistNoteInputSchema,
      response: { 200: shortlistItemSchema },
    },
    handler: (request) =>
      updateShortlistNote(context, getActor(request), request.params, request.body.note),
  });

  app.delete('/shortlists/:shortlistId/items/:itemId', {
    config: { access: PROFESSIONAL_ROLES },
    schema: {
      summary: 'Remove a player from a shortlist',
      params: itemParamsSchema,
      response: { 204: z.undefined() },
    },
    handler: async (request, reply) => {
      await removeShortlistItem(context, getActor(request), request.params);
      return reply.code(204).send();
    },
  });
}

export function registerShortlistRoutes(app: App, context: AppContext): void {
  registerListRoutes(app, context);
  registerItemRoutes(app, context);
}
