import { idParamsSchema, PROFESSIONAL_ROLES, profileViewCountsSchema } from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { getActor, getClubActor, getPlayerActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import {
  countProfileViews,
  recordApplicationView,
  recordProfileView,
} from './profile-views.service';

/** A GET records no view, because the app also prefetches and refreshes what it does not display. */
export function registerProfileViewRoutes(app: App, context: AppContext): void {
  app.post('/players/:id/views', {
    config: { access: PROFESSIONAL_ROLES },
    schema: { summary: 'Record that a player’s profile was displayed', params: idParamsSchema },
    handler: async (request, reply) => {
      await recordProfileView(context, getActor(request), request.params.id);
      return reply.code(204).send();
    },
  });

  app.post('/applications/:id/views', {
    config: { access: ['club'] },
    schema: { summary: 'Record that an application was displayed', params: idParamsSchema },
    handler: async (request, reply) => {
      await recordApplicationView(context, getClubActor(request), request.params.id);
      return reply.code(204).send();
    },
  });

  app.get('/profile/views', {
    config: { access: ['player'] },
    schema: {
      summary: 'Count the accounts that displayed the caller’s profile in the last 30 days',
      response: { 200: profileViewCountsSchema },
    },
    handler: (request) => countProfileViews(context, getPlayerActor(request)),
  });
}
