import * as oauth from 'oauth4webapi';
import { describe, expect, it } from 'vitest';

import { openPage, submitForm } from '../../../testing/hosted-pages';
import {
  createAuthorizeUrl,
  createBearerClient,
  createCredentials,
  exchangeCode,
  getRedirectUrl,
  postOAuthForm,
  refreshTokens,
  signUpThroughForm,
  submitSignInForm,
  submitSignUpForm,
} from '../../../testing/oauth';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { DAY_MS, MINUTE_MS } from '../../infrastructure/clock';

const server = await setUpTestServer();

const INVALID_GRANT = { status: 400, body: { error: 'invalid_grant' } };

it('completes the code exchange and a refresh with oauth4webapi', async () => {
  const { publicUrl } = server.config;
  const issuer = { issuer: publicUrl, token_endpoint: `${publicUrl}/auth/token` };
  const client = { client_id: 'lucarne-mobile' };
  const options = { [oauth.allowInsecureRequests]: true };
  const state = oauth.generateRandomState();
  const verifier = oauth.generateRandomCodeVerifier();
  const challenge = await oauth.calculatePKCECodeChallenge(verifier);
  const url = createAuthorizeUrl(server, { prompt: 'create', state, code_challenge: challenge });

  const redirect = await submitForm(await openPage(url), {
    ...createCredentials(),
    acceptTerms: 'on',
  });
  const callback = oauth.validateAuthResponse(issuer, client, getRedirectUrl(redirect), state);
  const { refresh_token: refreshToken = '' } = await oauth.processAuthorizationCodeResponse(
    issuer,
    client,
    await oauth.authorizationCodeGrantRequest(
      issuer,
      client,
      oauth.None(),
      callback,
      'lucarne://auth/callback',
      verifier,
      options,
    ),
  );
  const refreshed = await oauth.processRefreshTokenResponse(
    issuer,
    client,
    await oauth.refreshTokenGrantRequest(issuer, client, oauth.None(), refreshToken, options),
  );

  const response = await createBearerClient(server, refreshed.access_token).get('/account');
  expect(response.body.code).toBe('not_found');
});

describe('authorization_code grant', () => {
  it('accepts only one of two concurrent exchanges of a code', async () => {
    const redirect = await submitSignUpForm(server, createCredentials());

    const responses = await Promise.all([
      exchangeCode(server, redirect),
      exchangeCode(server, redirect),
    ]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it.each([
    [9, 200],
    [10, 400],
  ])('answers a code that is %i minutes old with %i', async (minuteCount, expectedStatus) => {
    const redirect = await submitSignUpForm(server, createCredentials());
    server.clock.advanceTime(minuteCount * MINUTE_MS);

    expect((await exchangeCode(server, redirect)).status).toBe(expectedStatus);
  });

  it.each([
    ['code', '\u0000', 'invalid_grant'],
    ['code_verifier', 'x'.repeat(43), 'invalid_grant'],
    ['code_verifier', '', 'invalid_request'],
    ['redirect_uri', 'lucarne://other', 'invalid_grant'],
    ['client_id', 'other-app', 'invalid_client'],
    ['grant_type', 'password', 'unsupported_grant_type'],
  ])('answers %s=%j with %s', async (name, value, expectedError) => {
    const redirect = await submitSignUpForm(server, createCredentials());

    const response = await exchangeCode(server, redirect, { [name]: value });

    expect(response).toMatchObject({ status: 400, body: { error: expectedError } });
  });

  it('answers a JSON body with invalid_request', async () => {
    const response = await server.anonymousClient.post('/auth/token', {
      grant_type: 'refresh_token',
    });

    expect(response).toMatchObject({ status: 400, body: { error: 'invalid_request' } });
  });
});

describe('refresh_token grant', () => {
  it('returns a new refresh token', async () => {
    const { tokens } = await signUpThroughForm(server);

    const successor = await requireSuccess(refreshTokens(server, tokens));

    expect(successor.refresh_token).not.toBe(tokens.refresh_token);
  });

  it('does not store the refresh token in plain text', async () => {
    const { tokens } = await signUpThroughForm(server);

    const rows = await server.database.selectFrom('refreshTokens').selectAll().execute();

    expect(JSON.stringify(rows)).not.toContain(tokens.refresh_token);
  });

  it('continues the session after lost responses', async () => {
    const { tokens } = await signUpThroughForm(server);
    await refreshTokens(server, tokens);
    await refreshTokens(server, tokens);

    const successor = await requireSuccess(refreshTokens(server, tokens));

    expect((await refreshTokens(server, successor)).status).toBe(200);
  });

  it.each([
    ['first', 0],
    ['second', 1],
  ] as const)(
    'accepts the token from the %s of two concurrent refreshes',
    async (_description, index) => {
      const { tokens } = await signUpThroughForm(server);

      const responses = await Promise.all([
        refreshTokens(server, tokens),
        refreshTokens(server, tokens),
      ]);

      expect((await refreshTokens(server, responses[index].body)).status).toBe(200);
    },
  );

  it('revokes the token family when a token is reused after its successor', async () => {
    const { tokens: first, client } = await signUpThroughForm(server);
    const second = await requireSuccess(refreshTokens(server, first));
    const third = await requireSuccess(refreshTokens(server, second));

    expect(await refreshTokens(server, first)).toMatchObject(INVALID_GRANT);

    expect(await refreshTokens(server, third)).toMatchObject(INVALID_GRANT);
    expect((await client.get('/account')).status).toBe(401);
  });

  it('refuses a token that was not used for 90 days', async () => {
    const { tokens } = await signUpThroughForm(server);
    server.clock.advanceTime(90 * DAY_MS);

    expect(await refreshTokens(server, tokens)).toMatchObject(INVALID_GRANT);
  });
});

describe('POST /auth/revoke', () => {
  it.each(['refresh_token', 'access_token'] as const)(
    'ends the session when given its %s',
    async (name) => {
      const { tokens, client } = await signUpThroughForm(server);

      await postOAuthForm(server, '/auth/revoke', { token: tokens[name] });

      expect(await refreshTokens(server, tokens)).toMatchObject(INVALID_GRANT);
      expect((await client.get('/account')).status).toBe(401);
    },
  );

  it('keeps the other sessions of the account', async () => {
    const { tokens, credentials } = await signUpThroughForm(server);
    const otherSession = await exchangeCode(server, await submitSignInForm(server, credentials));

    await postOAuthForm(server, '/auth/revoke', { token: tokens.refresh_token });

    expect((await refreshTokens(server, otherSession.body)).status).toBe(200);
  });

  it('returns 200 for an unknown token', async () => {
    const response = await postOAuthForm(server, '/auth/revoke', { token: 'unknown' });

    expect(response.status).toBe(200);
  });
});
