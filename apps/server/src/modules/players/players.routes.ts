import {
  idParamsSchema,
  playerDetailSchema,
  playerSearchPageSchema,
  playerSearchQuerySchema,
  PROFESSIONAL_ROLES,
} from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { getActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { searchPlayers } from './player-search.service';
import { getPlayerDetail } from './players.service';

export function registerPlayerRoutes(app: App, context: AppContext): void {
  app.get('/players', {
    config: { access: PROFESSIONAL_ROLES },
    schema: {
      summary: 'Search players: nearest first with a radius, otherwise most recently updated first',
      querystring: playerSearchQuerySchema,
      response: { 200: playerSearchPageSchema },
    },
    handler: async (request) => {
      const actor = getActor(request);
      const page = await searchPlayers(context, actor, request.query);
      if (!actor.isVerified) {
        await consumeRateLimit(context, 'unverifiedSearchResult', actor.userId, page.items.length);
      }
      return page;
    },
  });

  app.get('/players/:id', {
    config: { access: PROFESSIONAL_ROLES },
    schema: {
      summary: 'Get a player with career and videos',
      params: idParamsSchema,
      response: { 200: playerDetailSchema },
    },
    handler: (request) => getPlayerDetail(context, getActor(request), request.params.id),
  });
}
