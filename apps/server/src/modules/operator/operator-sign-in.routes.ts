import type { FastifyReply, FastifyRequest } from 'fastify';

import type { AppContext } from '../../context';
import type { App } from '../../http/app-type';
import { getBrowserSecret, getCookieSettings } from '../../http/page-routes';
import { createPageQuery, getPageLanguage, sendFormPage, sendMessagePage } from '../../http/pages';
import { OPERATOR_TEXT } from '../../locales/operator';
import { tokenQuerySchema } from '../auth/password-reset.routes';
import {
  endOperatorSession,
  exchangeOperatorLink,
  findLinkOperatorName,
  findSessionOperatorName,
  OPERATOR_SESSION_LIFETIME_MS,
} from '../moderation/operator-sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set in the scope of `requireOperatorSession`. */
    operatorName: string;
  }
}

function getSessionToken(context: AppContext, request: FastifyRequest): string {
  return request.cookies[getCookieSettings(context, 'operator').name] ?? '';
}

function sendSignedOutPage(context: AppContext, reply: FastifyReply) {
  const text = OPERATOR_TEXT[getPageLanguage(reply.request)];
  return sendMessagePage(context, reply.code(401), text.signedOut);
}

/** Every route of `pages` then needs an operator's cookie. An access token does not replace it. */
export function requireOperatorSession(pages: App, context: AppContext): void {
  pages.decorateRequest('operatorName', '');
  pages.addHook('onRequest', async (request, reply) => {
    const operatorName = await findSessionOperatorName(context, getSessionToken(context, request));
    if (operatorName === undefined) return sendSignedOutPage(context, reply);
    request.operatorName = operatorName;
  });
}

/** Chat and mail software opens links to preview them, so only the form's POST uses one. */
export function registerSignInPages(pages: App, context: AppContext): void {
  const cookie = getCookieSettings(context, 'operator');

  pages.get('/operator/sign-in', {
    config: { access: 'public' },
    schema: { hide: true, querystring: tokenQuerySchema },
    handler: async (request, reply) => {
      const operatorName = await findLinkOperatorName(context, request.query.token);
      if (operatorName === undefined) return reply.redirect('/operator', 303);
      return sendFormPage(context, reply, 'operator/sign-in', {
        operatorName,
        text: OPERATOR_TEXT[getPageLanguage(request)].signIn,
        query: createPageQuery(request),
      });
    },
  });

  pages.post('/operator/sign-in', {
    config: { access: 'public' },
    schema: { hide: true, querystring: tokenQuerySchema },
    handler: async (request, reply) => {
      const browserSecret = getBrowserSecret(context, request);
      const sessionToken = await exchangeOperatorLink(context, request.query.token, browserSecret);
      if (sessionToken === null) return sendSignedOutPage(context, reply);
      const maxAge = OPERATOR_SESSION_LIFETIME_MS / 1000;
      return reply
        .setCookie(cookie.name, sessionToken, { ...cookie.options, maxAge })
        .redirect(`/operator?ui_locales=${getPageLanguage(request)}`, 303);
    },
  });

  pages.post('/operator/sign-out', {
    config: { access: 'public' },
    schema: { hide: true },
    handler: async (request, reply) => {
      await endOperatorSession(context, getSessionToken(context, request));
      return reply.clearCookie(cookie.name, cookie.options).redirect('/operator', 303);
    },
  });
}
