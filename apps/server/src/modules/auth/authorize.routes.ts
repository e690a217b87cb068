import { OAUTH_CLIENT_ID, withMessage } from '@lucarne/contracts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { parseInput } from '../../errors';
import type { App } from '../../http/app-type';
import { convertToFormState, createFormState, type FormState } from '../../http/page-forms';
import { createPageQuery, getPageLanguage, sendFormPage, sendMessagePage } from '../../http/pages';
import { AUTH_TEXT } from '../../locales/auth';
import { createAuthorizationCode } from './authorization-codes.service';
import { isEmailBanned } from './banned-emails';
import {
  createIdentity,
  credentialsSchema,
  emailSchema,
  verifyCredentials,
  type Identity,
} from './credentials.service';
import { newPasswordSchema } from './passwords';

const clientQuerySchema = z.object({
  client_id: z.literal(OAUTH_CLIENT_ID),
  redirect_uri: z.string(),
  response_type: z.string().optional(),
  state: z.string().max(1024).optional(),
});
type ClientQuery = z.output<typeof clientQuerySchema>;

const authorizationQuerySchema = clientQuerySchema.extend({
  response_type: z.literal('code'),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  prompt: z.string().optional(),
});
type AuthorizationQuery = z.output<typeof authorizationQuerySchema>;

// A browser omits an unchecked checkbox.
const termsSchema = z.object({
  acceptTerms: z
    .stringbool()
    .catch(false)
    .refine((isChecked) => isChecked, withMessage({ key: 'termsRequired' })),
});
const signUpSchema = termsSchema.extend({ email: emailSchema, password: newPasswordSchema });

function redirectToClient(reply: FastifyReply, query: ClientQuery, result: Record<string, string>) {
  const searchParams = new URLSearchParams(result);
  if (query.state !== undefined) searchParams.set('state', query.state);
  return reply.redirect(`${query.redirect_uri}?${searchParams.toString()}`, 303);
}

export function sendSuspensionPage(context: AppContext, reply: FastifyReply) {
  const { supportEmail } = context.config;
  return sendMessagePage(context, reply.code(403), {
    ...AUTH_TEXT[getPageLanguage(reply.request)].suspended,
    link: { label: supportEmail, url: `mailto:${supportEmail}` },
  });
}

export function registerAuthorizeRoutes(app: App, context: AppContext): void {
  function sendForm(reply: FastifyReply, query: AuthorizationQuery, form: FormState) {
    const { request } = reply;
    return sendFormPage(
      context,
      reply,
      query.prompt === 'create' ? 'auth/sign-up' : 'auth/sign-in',
      {
        ...form,
        text: AUTH_TEXT[getPageLanguage(request)],
        hasAcceptedTerms: termsSchema.safeParse(request.body).success,
        signInQuery: createPageQuery(request, { prompt: null }),
        signUpQuery: createPageQuery(request, { prompt: 'create' }),
      },
    );
  }

  async function authorizeIdentity(
    reply: FastifyReply,
    query: AuthorizationQuery,
    identity: Identity,
  ) {
    if (identity.suspendedAt !== null) return sendSuspensionPage(context, reply);
    const code = await createAuthorizationCode(context, identity, {
      codeChallenge: query.code_challenge,
      redirectUri: query.redirect_uri,
    });
    return redirectToClient(reply, query, { code, ui_locales: getPageLanguage(reply.request) });
  }

  async function submitForm(reply: FastifyReply, query: AuthorizationQuery) {
    const { body, ip } = reply.request;
    const text = AUTH_TEXT[getPageLanguage(reply.request)];
    if (query.prompt === 'create') {
      const credentials = parseInput(signUpSchema, body);
      if (await isEmailBanned(context, credentials.email))
        return sendSuspensionPage(context, reply);
      const identity = await createIdentity(context, credentials, ip);
      if (identity !== null) return authorizeIdentity(reply, query, identity);
      return sendForm(reply, query, createFormState(reply.code(409), text.signUp.emailTaken));
    }
    const identity = await verifyCredentials(context, parseInput(credentialsSchema, body), ip);
    if (identity !== null) return authorizeIdentity(reply, query, identity);
    return sendForm(reply, query, createFormState(reply.code(400), text.signIn.wrongCredentials));
  }

  function handleAuthorizationRequest(request: FastifyRequest, reply: FastifyReply) {
    // RFC 6749, section 4.1.2.1: an error is redirected only to a registered `redirect_uri`.
    const { data: client } = clientQuerySchema.safeParse(request.query);
    if (client === undefined || !context.config.oauthRedirectUris.includes(client.redirect_uri)) {
      const text = AUTH_TEXT[getPageLanguage(request)];
      return sendMessagePage(context, reply.code(400), text.invalidRequest);
    }
    const { data: query } = authorizationQuerySchema.safeParse(request.query);
    if (query === undefined) {
      const isSupportedType = (client.response_type ?? 'code') === 'code';
      const error = isSupportedType ? 'invalid_request' : 'unsupported_response_type';
      return redirectToClient(reply, client, { error });
    }

    if (request.method !== 'POST') return sendForm(reply, query, createFormState(reply));
    return submitForm(reply, query).catch((error: unknown) =>
      sendForm(reply, query, convertToFormState(reply, error)),
    );
  }

  app.route({
    method: ['GET', 'POST'],
    url: '/auth/authorize',
    config: { access: 'public' },
    schema: { hide: true },
    handler: handleAuthorizationRequest,
  });
}
