import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { parseInput } from '../../errors';
import type { App } from '../../http/app-type';
import { convertToFormState, createFormState, type FormState } from '../../http/page-forms';
import { createPageQuery, getPageLanguage, sendFormPage, sendMessagePage } from '../../http/pages';
import { AUTH_TEXT } from '../../locales/auth';
import { emailSchema } from './credentials.service';
import { findResetEmail, requestPasswordReset, resetPassword } from './password-reset.service';
import { newPasswordSchema } from './passwords';

export const APP_URL = 'lucarne://';

export const tokenQuerySchema = z.object({ token: z.string().catch('') });

/** The page receives the authorization request's query when it is opened from the sign-in form. */
function getSignInUrl({ request }: FastifyReply): string {
  const query = createPageQuery(request);
  return new URLSearchParams(query).has('client_id') ? `/auth/authorize${query}` : APP_URL;
}

function sendRequestPage(
  context: AppContext,
  reply: FastifyReply,
  form: FormState,
  isSent = false,
) {
  return sendFormPage(context, reply, 'auth/forgot-password', {
    ...form,
    text: AUTH_TEXT[getPageLanguage(reply.request)],
    hasMailer: context.mailer !== null,
    isSent,
    query: createPageQuery(reply.request),
    signInUrl: getSignInUrl(reply),
  });
}

function sendInvalidLinkPage(context: AppContext, reply: FastifyReply) {
  const language = getPageLanguage(reply.request);
  const { linkLabel, ...text } = AUTH_TEXT[language].invalidResetLink;
  const link = { label: linkLabel, url: `/auth/forgot-password?ui_locales=${language}` };
  return sendMessagePage(context, reply.code(400), { ...text, link });
}

async function sendResetPage(
  context: AppContext,
  reply: FastifyReply,
  token: string,
  form: FormState,
) {
  const email = await findResetEmail(context, token);
  if (email === undefined) return sendInvalidLinkPage(context, reply);
  return sendFormPage(context, reply, 'auth/reset-password', {
    ...form,
    email,
    text: AUTH_TEXT[getPageLanguage(reply.request)],
    query: createPageQuery(reply.request),
  });
}

export function registerPasswordResetRoutes(app: App, context: AppContext): void {
  app.get('/auth/forgot-password', {
    config: { access: 'public' },
    schema: { hide: true },
    handler: (_request, reply) => sendRequestPage(context, reply, createFormState(reply)),
  });

  app.post('/auth/forgot-password', {
    config: { access: 'public' },
    schema: { hide: true },
    handler: async (request, reply) => {
      try {
        const { email } = parseInput(z.object({ email: emailSchema }), request.body);
        if (context.mailer) await requestPasswordReset(context, email, getPageLanguage(request));
      } catch (error) {
        return sendRequestPage(context, reply, convertToFormState(reply, error));
      }
      return sendRequestPage(context, reply, createFormState(reply), true);
    },
  });

  app.get('/auth/reset-password', {
    config: { access: 'public' },
    schema: { hide: true, querystring: tokenQuerySchema },
    handler: (request, reply) =>
      sendResetPage(context, reply, request.query.token, createFormState(reply)),
  });

  app.post('/auth/reset-password', {
    config: { access: 'public' },
    schema: { hide: true, querystring: tokenQuerySchema },
    handler: async (request, reply) => {
      const { token } = request.query;
      try {
        const { password } = parseInput(z.object({ password: newPasswordSchema }), request.body);
        const isReset = await resetPassword(context, request, token, password);
        if (!isReset) return sendInvalidLinkPage(context, reply);
      } catch (error) {
        return sendResetPage(context, reply, token, convertToFormState(reply, error));
      }
      const { linkLabel, ...text } = AUTH_TEXT[getPageLanguage(request)].passwordChanged;
      return sendMessagePage(context, reply, { ...text, link: { label: linkLabel, url: APP_URL } });
    },
  });
}
