import {
  arrivalTimeInputSchema,
  createAnnouncementInputSchema,
  createPageSchema,
  idParamsSchema,
  outcomeInputSchema,
  pageQuerySchema,
  rosterSchema,
  rosterUpdateResultSchema,
  sentAnnouncementSchema,
} from '@lucarne/contracts';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { getClubActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { registerPages } from '../../http/page-routes';
import { createAnnouncement, listSentAnnouncements } from './announcements';
import { sendPassPage } from './pass-page';
import { createRosterCsv } from './roster-csv';
import { listRosterItems } from './roster-queries';
import { setArrivalTimes, setOutcomes } from './roster-updates';

export async function registerTrialDayRoutes(app: App, context: AppContext): Promise<void> {
  app.get('/opportunities/:id/roster', {
    config: { access: ['club'] },
    schema: {
      summary: 'List every accepted player who is expected, with check-ins, bibs and ratings',
      params: idParamsSchema,
      response: { 200: rosterSchema },
    },
    handler: async (request) => ({
      items: await listRosterItems(context, getClubActor(request), request.params.id),
    }),
  });

  app.get('/opportunities/:id/roster.csv', {
    config: { access: ['club'] },
    schema: {
      summary: 'Download the roster as a spreadsheet, with the list separator of the language',
      params: idParamsSchema,
    },
    handler: async (request, reply) => {
      const club = getClubActor(request);
      const items = await listRosterItems(context, club, request.params.id);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="roster.csv"')
        .send(createRosterCsv(items, club.language));
    },
  });

  app.post('/opportunities/:id/arrival-times', {
    config: { access: ['club'] },
    schema: {
      summary: 'Give one arrival time to several accepted players',
      params: idParamsSchema,
      body: arrivalTimeInputSchema,
      response: { 200: rosterUpdateResultSchema },
    },
    handler: (request) =>
      setArrivalTimes(context, getClubActor(request), request.params.id, request.body),
  });

  app.post('/opportunities/:id/outcomes', {
    config: { access: ['club'] },
    schema: {
      summary: 'Mark several accepted players as called back or not retained',
      params: idParamsSchema,
      body: outcomeInputSchema,
      response: { 200: rosterUpdateResultSchema },
    },
    handler: (request) =>
      setOutcomes(context, getClubActor(request), request.params.id, request.body),
  });

  app.get('/opportunities/:id/announcements', {
    config: { access: ['club'] },
    schema: {
      summary: 'List the announcements that the club sent, newest first',
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(sentAnnouncementSchema) },
    },
    handler: (request) =>
      listSentAnnouncements(context, getClubActor(request), request.params.id, request.query),
  });

  app.post('/opportunities/:id/announcements', {
    config: { access: ['club'] },
    schema: {
      summary: 'Write to all accepted players, or to some of them',
      params: idParamsSchema,
      body: createAnnouncementInputSchema,
      response: { 200: sentAnnouncementSchema, 201: sentAnnouncementSchema },
    },
    handler: async (request, reply) => {
      const club = getClubActor(request);
      const result = await createAnnouncement(context, club, request.params.id, request.body);
      return reply.code(result.isNew ? 201 : 200).send(result.announcement);
    },
  });

  await registerPages(app, context, (pages) => {
    pages.get('/pass/:token', {
      config: { access: 'public' },
      schema: { hide: true, params: z.object({ token: z.string() }) },
      handler: (request, reply) => sendPassPage(context, reply, request.params.token),
    });
  });
}
