import { alertFiltersSchema, opportunityAlertSchema } from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { getPlayerActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { deleteAlert, getAlert, saveAlert } from './opportunity-alerts.service';

export function registerOpportunityAlertRoutes(app: App, context: AppContext): void {
  app.get('/opportunity-alert', {
    config: { access: ['player'] },
    schema: { summary: 'Get the caller’s alert', response: { 200: opportunityAlertSchema } },
    handler: (request) => getAlert(context, getPlayerActor(request)),
  });

  app.put('/opportunity-alert', {
    config: { access: ['player'] },
    schema: {
      summary: 'Be notified of publications that match these filters, in place of any other alert',
      body: alertFiltersSchema,
      response: { 200: opportunityAlertSchema },
    },
    handler: (request) => saveAlert(context, getPlayerActor(request), request.body),
  });

  app.delete('/opportunity-alert', {
    config: { access: ['player'] },
    schema: { summary: 'Delete the caller’s alert' },
    handler: async (request, reply) => {
      await deleteAlert(context, getPlayerActor(request));
      return reply.code(204).send();
    },
  });
}
