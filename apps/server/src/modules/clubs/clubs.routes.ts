import {
  clubInputSchema,
  clubSchema,
  createChangesSchema,
  idParamsSchema,
  ROLES,
} from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { getActor, getClubActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { getClub, saveClub } from './clubs.service';

export function registerClubRoutes(app: App, context: AppContext): void {
  app.get('/club', {
    config: { access: ['club'] },
    schema: { summary: 'Get the caller’s club', response: { 200: clubSchema } },
    handler: (request) => {
      const club = getClubActor(request);
      return getClub(context, club, club.clubId);
    },
  });

  app.put('/club', {
    config: { access: ['club'] },
    schema: {
      summary: 'Update the given fields of the caller’s club',
      body: createChangesSchema(clubInputSchema),
      response: { 200: clubSchema },
    },
    handler: (request) => saveClub(context, getClubActor(request), request.body),
  });

  app.get('/clubs/:id', {
    config: { access: ROLES },
    schema: {
      summary: 'Get a club, with its response rate',
      params: idParamsSchema,
      response: { 200: clubSchema },
    },
    handler: (request) => getClub(context, getActor(request), request.params.id),
  });
}
