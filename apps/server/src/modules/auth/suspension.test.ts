import type { Account } from '@lucarne/contracts';
import { expect, it } from 'vitest';

import { CITY_IDS } from '../../../testing/cities';
import { getPageText } from '../../../testing/hosted-pages';
import {
  exchangeCode,
  refreshTokens,
  signUpThroughForm,
  submitSignInForm,
} from '../../../testing/oauth';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { suspendAccount } from '../moderation/account-moderation';

const server = await setUpTestServer();

/** `redirect` carries a code that was issued before the suspension. */
async function createSuspendedUser() {
  const user = await signUpThroughForm(server);
  const redirect = await submitSignInForm(server, user.credentials);
  const input = { role: 'scout', displayName: 'Sam', cityId: CITY_IDS.lyon, language: 'en' };
  const { id } = await requireSuccess(user.client.post<Account>('/account', input));
  await suspendAccount(server, id);
  return { ...user, redirect };
}

it('tells a suspended user why sign-in is refused', async () => {
  const { credentials } = await createSuspendedUser();

  const page = await submitSignInForm(server, credentials);

  expect(page.status).toBe(403);
  expect(getPageText(page, 'h1')).toBe('This account is suspended');
});

it('does not reveal a suspension without the password', async () => {
  const { credentials } = await createSuspendedUser();

  const page = await submitSignInForm(server, { ...credentials, password: 'wrong password' });

  expect(getPageText(page, '.alert')).toBe('The email or the password is incorrect.');
});

it('refuses the authorization code of a suspended user', async () => {
  const { redirect } = await createSuspendedUser();

  expect((await exchangeCode(server, redirect)).body.error).toBe('invalid_grant');
});

it('refuses the refresh token of a suspended user', async () => {
  const { tokens } = await createSuspendedUser();

  expect((await refreshTokens(server, tokens)).body.error).toBe('invalid_grant');
});

it('refuses the access token of a suspended user', async () => {
  const { client } = await createSuspendedUser();

  expect((await client.get('/account')).status).toBe(401);
});
