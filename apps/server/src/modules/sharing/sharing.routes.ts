import {
  createSharedProfileDeepLink,
  playerDetailSchema,
  shareLinkInputSchema,
  shareLinkSchema,
} from '@lucarne/contracts';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import { findOptionalActor, getPlayerActor } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { getRequestLanguage } from '../../http/language';
import { registerPages } from '../../http/page-routes';
import { getPageLanguage, sendMessagePage, sendPage } from '../../http/pages';
import { getCurrentDate } from '../../infrastructure/clock';
import { ERROR_MESSAGES } from '../../locales/errors';
import { SHARE_PAGE_TEXT } from '../../locales/share-page';
import { createSharePageView } from './share-page';
import { createShareLink, getSharedProfile, getSharePageUrl } from './sharing.service';

const tokenParamsSchema = z.object({ token: z.string() });

async function sendSharePage(context: AppContext, reply: FastifyReply, token: string) {
  const language = getPageLanguage(reply.request);
  reply.header('x-robots-tag', 'noindex');
  try {
    const player = await getSharedProfile(context, token, language);
    return sendPage(context, reply, 'share/profile', {
      ...createSharePageView(player, language, getCurrentDate(context.clock)),
      pageUrl: getSharePageUrl(context, token),
      deepLink: createSharedProfileDeepLink(token),
    });
  } catch (error) {
    if (!(error instanceof AppError && error.code === 'profile_unavailable')) throw error;
    return sendMessagePage(context, reply.code(404), {
      title: ERROR_MESSAGES.profile_unavailable[language],
      message: SHARE_PAGE_TEXT[language].unavailableHint,
    });
  }
}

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
    handler: async (request) => {
      const actor = await findOptionalActor(context, request);
      return getSharedProfile(context, request.params.token, getRequestLanguage(request), actor);
    },
  });

  await registerPages(app, context, (pages) => {
    pages.get('/p/:token', {
      config: { access: 'public' },
      schema: { hide: true, params: tokenParamsSchema },
      handler: (request, reply) => sendSharePage(context, reply, request.params.token),
    });
  });
}
