import { describe, expect, it } from 'vitest';

import { getPageText, openPage, submitForm } from '../../../testing/hosted-pages';
import { createTestMailer } from '../../../testing/mailer';
import {
  exchangeCode,
  refreshTokens,
  signUpThroughForm,
  submitSignInForm,
} from '../../../testing/oauth';
import { exhaustRateLimit } from '../../../testing/rate-limits';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createApp } from '../../app';
import { HOUR_MS } from '../../infrastructure/clock';
import { createPasswordResetLink } from './password-reset.service';

const NEW_PASSWORD = 'volley into the top corner';

const mailer = createTestMailer();
const server = await setUpTestServer({ mailer });

async function submitResetRequest(email: string, language = 'en') {
  const url = `${server.config.publicUrl}/auth/forgot-password?ui_locales=${language}`;
  const page = await submitForm(await openPage(url), { email });
  await server.runJobs();
  return { page, emails: mailer.sentEmails.filter(({ to }) => to === email) };
}

async function requestResetLink(email: string): Promise<string> {
  await submitResetRequest(email);
  return mailer.findLatestLink(email) ?? '';
}

async function changePassword(email: string, password: string) {
  return submitForm(await openPage(await requestResetLink(email)), { password });
}

describe('reset request', () => {
  it('sends the email in the language of the page', async () => {
    const { credentials } = await signUpThroughForm(server);

    const { emails } = await submitResetRequest(credentials.email, 'fr');

    expect(emails).toMatchObject([{ subject: 'Réinitialisez votre mot de passe Lucarne' }]);
  });

  it('shows the same page for an unknown email', async () => {
    const { credentials } = await signUpThroughForm(server);

    const known = await submitResetRequest(credentials.email);
    const unknown = await submitResetRequest('unknown@lucarne.example');

    expect(unknown.page.status).toBe(known.page.status);
    expect(getPageText(unknown.page, 'main')).toBe(getPageText(known.page, 'main'));
  });

  it('sends nothing to an unknown email', async () => {
    const { emails } = await submitResetRequest('unknown@lucarne.example');

    expect(emails).toEqual([]);
  });

  it('sends at most 5 emails an hour to one address', async () => {
    const { credentials } = await signUpThroughForm(server);
    for (let index = 0; index < 5; index++) await submitResetRequest(credentials.email);

    const { page, emails } = await submitResetRequest(credentials.email);

    expect(page.status).toBe(429);
    expect(emails).toHaveLength(5);
  });

  it('shows the support address instead of a form when there is no mailer', async () => {
    const app = await createApp({ ...server, mailer: null });

    const { body } = await app.inject('/auth/forgot-password');

    expect(body).toContain('>support@lucarne.example<');
    expect(body).not.toContain('<form');
  });
});

describe('reset link', () => {
  it('replaces the password', async () => {
    const { credentials } = await signUpThroughForm(server);

    await changePassword(credentials.email, NEW_PASSWORD);

    const newCredentials = { ...credentials, password: NEW_PASSWORD };
    expect((await submitSignInForm(server, credentials)).status).toBe(400);
    expect((await submitSignInForm(server, newCredentials)).status).toBe(303);
  });

  it('revokes access and refresh tokens', async () => {
    const { credentials, tokens, client } = await signUpThroughForm(server);

    await changePassword(credentials.email, NEW_PASSWORD);

    expect((await client.get('/account')).status).toBe(401);
    expect((await refreshTokens(server, tokens)).body.error).toBe('invalid_grant');
  });

  it('revokes an unused authorization code', async () => {
    const { credentials } = await signUpThroughForm(server);
    const redirect = await submitSignInForm(server, credentials);

    await changePassword(credentials.email, NEW_PASSWORD);

    expect((await exchangeCode(server, redirect)).body.error).toBe('invalid_grant');
  });

  it('revokes the other reset links', async () => {
    const { credentials } = await signUpThroughForm(server);
    const earlierLink = await requestResetLink(credentials.email);

    await changePassword(credentials.email, NEW_PASSWORD);

    expect((await openPage(earlierLink)).status).toBe(400);
  });

  it('ends sign-in throttling', async () => {
    const { email } = (await signUpThroughForm(server)).credentials;
    await exhaustRateLimit(server, 'passwordFailurePerEmail', email);
    await exhaustRateLimit(server, 'passwordFailurePerEmailAndIp', `${email} 127.0.0.1`);

    await changePassword(email, NEW_PASSWORD);

    expect((await submitSignInForm(server, { email, password: NEW_PASSWORD })).status).toBe(303);
  });

  it('accepts only one of two concurrent submissions', async () => {
    const { credentials } = await signUpThroughForm(server);
    const form = await openPage(await requestResetLink(credentials.email));

    const pages = await Promise.all([
      submitForm(form, { password: 'the first new password' }),
      submitForm(form, { password: 'the second new password' }),
    ]);

    expect(pages.map((page) => page.status).sort()).toEqual([200, 400]);
  });

  it('stays valid after a refused password', async () => {
    const { credentials } = await signUpThroughForm(server);
    const refusedForm = await changePassword(credentials.email, 'short');

    const page = await submitForm(refusedForm, { password: NEW_PASSWORD });

    expect(getPageText(page, 'h1')).toBe('Your password has been changed');
  });

  it('expires after one hour', async () => {
    const { credentials } = await signUpThroughForm(server);
    const form = await openPage(await requestResetLink(credentials.email));
    server.clock.advanceTime(HOUR_MS);

    const page = await submitForm(form, { password: NEW_PASSWORD });

    expect(getPageText(page, 'h1')).toBe('This link no longer works');
  });
});

describe('createPasswordResetLink', () => {
  it('returns a link that is still valid after 23 hours', async () => {
    await signUpThroughForm(server, { email: 'kofi@lucarne.example' });

    const link = await createPasswordResetLink(server, ' Kofi@lucarne.example');
    server.clock.advanceTime(23 * HOUR_MS);

    expect(getPageText(await openPage(link ?? ''), 'h1')).toBe('Choose a new password');
  });

  it('returns null for an unknown email', async () => {
    expect(await createPasswordResetLink(server, 'unknown@lucarne.example')).toBeNull();
  });
});
