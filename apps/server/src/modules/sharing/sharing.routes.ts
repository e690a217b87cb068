import {
  createSharedProfileDeepLink,
  playerDetailSchema,
  shareLinkInputSchema,
  shareLinkSchema,
} from '@lucarne/contracts';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { getPlayerActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { getRequestLanguage } from '../../http/language';
import { registerPages } from '../../http/page-routes';
import { getPageLanguage, sendPage } from '../../http/pages';
import { createSharePageView } from './share-page';
import { createShareLink, getSharedProfile, getSharePageUrl } from './sharing.service';

const tokenParamsSchema = z.object({ token: z.string() });

export async function registerSharingRoutes(app: App, context: AppContext): Promise<void> {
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

  await registerPages(app, context, (pages) => {
    pages.get('/p/:token', {
      config: { access: 'public' },
      schema: { hide: true, params: tokenParamsSchema },
      handler: async (request, reply) => {
        const { token } = request.params;
        const language = getPageLanguage(request);
        const player = await getSharedProfile(context, token, language);
        return sendPage(context, reply.header('x-robots-tag', 'noindex'), 'share/profile', {
          ...createSharePageView(player, language),
          pageUrl: getSharePageUrl(context, token),
          deepLink: createSharedProfileDeepLink(token),
        });
      },
    });
  });
}
