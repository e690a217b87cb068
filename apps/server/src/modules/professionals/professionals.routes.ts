import {
  createPageSchema,
  idParamsSchema,
  professionalQuerySchema,
  professionalSchema,
  ROLES,
  userSummarySchema,
} from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { getActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { getProfessional, listProfessionals } from './professionals.service';

export function registerProfessionalRoutes(app: App, context: AppContext): void {
  app.get('/professionals', {
    config: { access: ROLES },
    schema: {
      summary: 'List scouts, agents and clubs, newest first',
      querystring: professionalQuerySchema,
      response: { 200: createPageSchema(userSummarySchema) },
    },
    handler: (request) => listProfessionals(context, getActor(request), request.query),
  });

  app.get('/professionals/:id', {
    config: { access: ROLES },
    schema: {
      summary: 'Get a scout, an agent or a club by user ID',
      params: idParamsSchema,
      response: { 200: professionalSchema },
    },
    handler: (request) => getProfessional(context, getActor(request), request.params.id),
  });
}
