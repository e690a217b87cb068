import { playerDetailSchema, shareLinkInputSchema, shareLinkSchema } from '@lucarne/contracts';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { getPlayerActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { getRequestLanguage } from '../../http/language';
import { createShareLink, getSharedProfile } from './sharing.service';

const tokenParamsSchema = z.object({ token: z.string() });

export function registerSharingRoutes(app: App, context: AppContext): void {
  app.post('/profile/share-link', {
    config: { access: ['player'] },
    schema: {
      summary: 'Get the share link, creating or replacing its token',
      body: shareLinkInputSchema,
      response: { 200: shareLinkSchema },
    },
    handler: (request) => createShareLink(context, getPlayerActor(request), request.body),
  });

  app.get('/shared-profiles/:token', {
    config: { access: 'public' },
    schema: {
      summary: 'Get the player that a share link identifies',
      params: tokenParamsSchema,
      response: { 200: playerDetailSchema },
    },
    handler: (request) =>
      getSharedProfile(context, request.params.token, getRequestLanguage(request)),
  });
}
