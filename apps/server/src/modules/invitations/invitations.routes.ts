import {
  idParamsSchema,
  invitationInputSchema,
  invitationOptionListSchema,
  invitationSchema,
} from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { getClubActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { invitePlayer, listInvitationOptions } from './invitations.service';

export function registerInvitationRoutes(app: App, context: AppContext): void {
  app.get('/players/:id/invitation-options', {
    config: { access: ['club'] },
    schema: {
      summary: 'List the caller’s opportunities that take applications, with this player’s state',
      params: idParamsSchema,
      response: { 200: invitationOptionListSchema },
    },
    handler: async (request) => ({
      items: await listInvitationOptions(context, getClubActor(request), request.params.id),
    }),
  });

  app.post('/opportunities/:id/invitations', {
    config: { access: ['club'] },
    schema: {
      summary: 'Invite a player to apply',
      params: idParamsSchema,
      body: invitationInputSchema,
      response: { 201: invitationSchema },
    },
    handler: async (request, reply) =>
      reply
        .code(201)
        .send(await invitePlayer(context, getClubActor(request), request.params.id, request.body)),
  });
}
