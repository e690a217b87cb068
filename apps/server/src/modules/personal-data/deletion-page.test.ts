import { expect, it } from 'vitest';

import { getPageText, openPage, submitForm } from '../../../testing/hosted-pages';
import { refreshTokens, signUpThroughForm } from '../../../testing/oauth';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();
const pageUrl = `${server.config.publicUrl}/account-deletion`;

it('renders in French for ui_locales=fr', async () => {
  const page = await openPage(`${pageUrl}?ui_locales=fr`);

  expect(getPageText(page, 'h1')).toBe('Supprimer votre compte');
});

it('deletes the account whose credentials are submitted', async () => {
  const { client, credentials } = await signUpThroughForm(server);

  const page = await submitForm(await openPage(pageUrl), { ...credentials, confirmation: 'on' });

  expect(getPageText(page, 'h1')).toBe('Your account has been deleted');
  expect((await client.get('/account')).status).toBe(401);
});

it.each<[string, Record<string, string>, number]>([
  ['a wrong password', { confirmation: 'on', password: 'wrong password' }, 400],
  ['no confirmation', {}, 400],
  ['an invalid CSRF token', { confirmation: 'on', _csrf: 'invalid' }, 403],
])('keeps the account when the form has %s', async (_description, fields, expectedStatus) => {
  const { tokens, credentials } = await signUpThroughForm(server);

  const page = await submitForm(await openPage(pageUrl), { ...credentials, ...fields });

  expect(page.status).toBe(expectedStatus);
  expect((await refreshTokens(server, tokens)).status).toBe(200);
});
