import formBody from '@fastify/formbody';
import { ERROR_STATUSES, OAUTH_CLIENT_ID, tokenResponseSchema } from '@lucarne/contracts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import type { AppContext } from '../../context';
import { ValidationError } from '../../errors';
import type { App } from '../../http/app-type';
import { convertToAppError, handleError } from '../../http/error-handler';
import { exchangeAuthorizationCode } from './authorization-codes.service';
import { OAUTH_ERROR_CODES, OAuthError } from './oauth-error';
import { refreshSession, revokeSession } from './sessions.service';

const FORM_CONTENT_TYPE = 'application/x-www-form-urlencoded';

const tokenRequestSchema = z.object({
  grant_type: z.string().meta({ description: '`authorization_code` or `refresh_token`' }),
  client_id: z.string().optional(),
  code: z.string().optional(),
  code_verifier: z.string().optional(),
  redirect_uri: z.string().optional(),
  refresh_token: z.string().optional(),
});
type TokenRequest = z.output<typeof tokenRequestSchema>;

const oauthErrorSchema = z.object({
  error: z.enum(OAUTH_ERROR_CODES),
  error_description: z.string(),
});

function handleOAuthError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  if (error instanceof OAuthError) {
    return reply.code(400).send({ error: error.code, error_description: error.message });
  }
  const appError = convertToAppError(error);
  // OAuth clients treat a 400 as final, so a temporary failure must keep its status.
  const isTemporary = appError.code === 'rate_limited' || ERROR_STATUSES[appError.code] >= 500;
  if (isTemporary) return handleError(error, request, reply);

  const description =
    appError instanceof ValidationError
      ? `Missing or repeated parameter: ${Object.keys(appError.fieldMessages).join(', ')}`
      : `The body is too large or is not ${FORM_CONTENT_TYPE}`;
  return reply.code(400).send({ error: 'invalid_request', error_description: description });
}

function assertKnownClient(clientId = OAUTH_CLIENT_ID): void {
  if (clientId !== OAUTH_CLIENT_ID) throw new OAuthError('invalid_client', 'client_id is unknown');
}

function requireParameter(body: TokenRequest, name: keyof TokenRequest): string {
  const value = body[name];
  if (!value) throw new OAuthError('invalid_request', `Missing parameter: ${name}`);
  return value;
}

function grantTokens(context: AppContext, body: TokenRequest) {
  assertKnownClient(body.client_id);
  switch (body.grant_type) {
    case 'authorization_code':
      return exchangeAuthorizationCode(context, {
        code: requireParameter(body, 'code'),
        codeVerifier: requireParameter(body, 'code_verifier'),
        redirectUri: requireParameter(body, 'redirect_uri'),
      });
    case 'refresh_token':
      return refreshSession(context, requireParameter(body, 'refresh_token'));
    default:
      throw new OAuthError(
        'unsupported_grant_type',
        'grant_type must be authorization_code or refresh_token',
      );
  }
}

export async function registerTokenRoutes(app: App, context: AppContext): Promise<void> {
  app.removeAllContentTypeParsers();
  await app.register(formBody);
  app.setErrorHandler(handleOAuthError);

  app.post('/auth/token', {
    config: { access: 'public' },
    schema: {
      summary: 'Exchange an authorization code or a refresh token for new tokens',
      consumes: [FORM_CONTENT_TYPE],
      body: tokenRequestSchema,
      response: { 200: tokenResponseSchema, 400: oauthErrorSchema },
    },
    handler: async (request, reply) =>
      reply.header('pragma', 'no-cache').send(await grantTokens(context, request.body)),
  });

  app.post('/auth/revoke', {
    config: { access: 'public' },
    schema: {
      summary: 'Sign out, by revoking the session of a refresh token or an access token',
      consumes: [FORM_CONTENT_TYPE],
      body: z.object({ token: z.string().min(1), client_id: z.string().optional() }),
      response: { 200: z.object({}), 400: oauthErrorSchema },
    },
    handler: async (request) => {
      assertKnownClient(request.body.client_id);
      await revokeSession(context, request.body.token);
      return {};
    },
  });
}
