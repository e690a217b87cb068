import { randomUUID } from 'node:crypto';

import { OAUTH_CLIENT_ID, OAUTH_REDIRECT_URI, type TokenResponse } from '@lucarne/contracts';

import type { AppContext } from '../src/context';
import type { Credentials } from '../src/modules/auth/credentials.service';
import { openPage, submitForm, type HostedPage } from './hosted-pages';
import { createTestClient, requireSuccess, type TestResponse } from './test-client';

type TokenResult = TestResponse<TokenResponse & { error?: string }>;

// The example pair of RFC 7636, appendix B.
const CODE_VERIFIER = 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk';
const CODE_CHALLENGE = 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM';

export function createCredentials(overrides: Partial<Credentials> = {}): Credentials {
  return {
    email: `${randomUUID()}@lucarne.example`,
    password: 'corner flag sunrise',
    ...overrides,
  };
}

export function createAuthorizeUrl(
  context: AppContext,
  query: Record<string, string> = {},
): string {
  const searchParams = new URLSearchParams({
    client_id: OAUTH_CLIENT_ID,
    redirect_uri: OAUTH_REDIRECT_URI,
    response_type: 'code',
    code_challenge: CODE_CHALLENGE,
    code_challenge_method: 'S256',
    ...query,
  });
  return `${context.config.publicUrl}/auth/authorize?${searchParams.toString()}`;
}

export async function submitSignUpForm(context: AppContext, credentials: Credentials) {
  const page = await openPage(createAuthorizeUrl(context, { prompt: 'create' }));
  return submitForm(page, { ...credentials, acceptTerms: 'on' });
}

export async function submitSignInForm(context: AppContext, credentials: Credentials) {
  return submitForm(await openPage(createAuthorizeUrl(context)), credentials);
}

export function getRedirectUrl(page: HostedPage): URL {
  const location = page.headers.get('location');
  if (location === null) throw new Error(`Expected a redirect, received status ${page.status}`);
  return new URL(location);
}

export async function postOAuthForm(
  context: AppContext,
  path: '/auth/token' | '/auth/revoke',
  fields: Record<string, string>,
): Promise<TokenResult> {
  const response = await fetch(`${context.config.publicUrl}${path}`, {
    method: 'POST',
    body: new URLSearchParams({ client_id: OAUTH_CLIENT_ID, ...fields }),
  });
  const body = (await response.json()) as TokenResult['body'];
  return { status: response.status, headers: response.headers, body };
}

/** `redirect` is the response to an accepted sign-in or sign-up form. */
export function exchangeCode(
  context: AppContext,
  redirect: HostedPage,
  overrides: Record<string, string> = {},
): Promise<TokenResult> {
  return postOAuthForm(context, '/auth/token', {
    grant_type: 'authorization_code',
    code: getRedirectUrl(redirect).searchParams.get('code') ?? '',
    code_verifier: CODE_VERIFIER,
    redirect_uri: OAUTH_REDIRECT_URI,
    ...overrides,
  });
}

export function refreshTokens(context: AppContext, tokens: TokenResponse): Promise<TokenResult> {
  return postOAuthForm(context, '/auth/token', {
    grant_type: 'refresh_token',
    refresh_token: tokens.refresh_token,
  });
}

export function createBearerClient(context: AppContext, accessToken: string) {
  return createTestClient(context.config.publicUrl, () => ({
    authorization: `Bearer ${accessToken}`,
  }));
}

/** An identity with a real password and real tokens, and no role yet. */
export async function signUpThroughForm(context: AppContext, overrides: Partial<Credentials> = {}) {
  const credentials = createCredentials(overrides);
  const redirect = await submitSignUpForm(context, credentials);
  const tokens = await requireSuccess(exchangeCode(context, redirect));
  return { credentials, tokens, client: createBearerClient(context, tokens.access_token) };
}
