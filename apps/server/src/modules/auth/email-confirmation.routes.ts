import { ROLES } from '@lucarne/contracts';
import type { FastifyReply } from 'fastify';

import type { AppContext } from '../../context';
import { getCaller } from '../../http/access-policy';
import type { App } from '../../http/app-type';
import { createPageQuery, getPageLanguage, sendFormPage, sendMessagePage } from '../../http/pages';
import { EMAIL_CONFIRMATION_TEXT } from '../../locales/email-confirmation';
import {
  confirmEmail,
  findEmailConfirmation,
  requestEmailConfirmation,
} from './email-confirmation.service';
import { APP_URL, tokenQuerySchema } from './password-reset.routes';

const RESULT_STATUSES = { confirmed: 200, invalidLink: 400, emailTaken: 409 };

function sendResultPage(
  context: AppContext,
  reply: FastifyReply,
  result: keyof typeof RESULT_STATUSES,
) {
  const text = EMAIL_CONFIRMATION_TEXT[getPageLanguage(reply.request)];
  return sendMessagePage(context, reply.code(RESULT_STATUSES[result]), {
    ...text[result],
    link: { label: text.openApp, url: APP_URL },
  });
}

/** Mail scanners open every link, so only the form's POST confirms. */
export function registerEmailConfirmationPages(pages: App, context: AppContext): void {
  pages.get('/auth/confirm-email', {
    config: { access: 'public' },
    schema: { hide: true, querystring: tokenQuerySchema },
    handler: async (request, reply) => {
      const confirmation = await findEmailConfirmation(context, request.query.token);
      if (confirmation === undefined) return sendResultPage(context, reply, 'invalidLink');
      return sendFormPage(context, reply, 'auth/confirm-email', {
        email: confirmation.email,
        text: EMAIL_CONFIRMATION_TEXT[getPageLanguage(request)].form,
        query: createPageQuery(request),
      });
    },
  });

  pages.post('/auth/confirm-email', {
    config: { access: 'public' },
    schema: { hide: true, querystring: tokenQuerySchema },
    handler: async (request, reply) =>
      sendResultPage(context, reply, await confirmEmail(context, request.query.token)),
  });
}

export function registerEmailConfirmationRoute(app: App, context: AppContext): void {
  app.post('/account/email-confirmation', {
    config: { access: ROLES },
    schema: {
      summary: 'Email a link that confirms the address. Without SMTP_URL, none is needed or sent',
    },
    handler: async (request, reply) => {
      if (context.mailer) await requestEmailConfirmation(context, getCaller(request));
      return reply.code(204).send();
    },
  });
}
