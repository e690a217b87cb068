import { describe, expect, it } from 'vitest';

import { getPageText, openPage, submitForm } from '../../../testing/hosted-pages';
import { createTestMailer } from '../../../testing/mailer';
import { createCredentials, signUpThroughForm, submitSignInForm } from '../../../testing/oauth';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import type { AppContext } from '../../context';
import type { Credentials } from './credentials.service';
import { createPasswordResetLink } from './password-reset.service';

const NEW_PASSWORD = 'another long password';

const server = await setUpTestServer();
const mailer = createTestMailer();
const mailServer = await setUpTestServer({ mailer });

function openForm(context: AppContext, path: string) {
  return openPage(`${context.config.publicUrl}${path}`);
}

async function canSignIn(context: AppContext, credentials: Credentials): Promise<boolean> {
  return (await submitSignInForm(context, credentials)).status === 303;
}

describe('a change of password', () => {
  async function changePassword(credentials: Credentials) {
    return submitForm(await openForm(server, '/auth/change-password'), {
      ...credentials,
      newPassword: NEW_PASSWORD,
    });
  }

  it('replaces the password', async () => {
    const { credentials } = await signUpThroughForm(server);

    await changePassword(credentials);

    expect(await canSignIn(server, credentials)).toBe(false);
    expect(await canSignIn(server, { ...credentials, password: NEW_PASSWORD })).toBe(true);
  });

  it('signs every phone out', async () => {
    const { credentials, client } = await signUpThroughForm(server);

    await changePassword(credentials);

    expect((await client.get('/account')).status).toBe(401);
  });

  it('needs the current password', async () => {
    const { credentials } = await signUpThroughForm(server);

    await changePassword({ ...credentials, password: 'a wrong password' });

    expect(await canSignIn(server, credentials)).toBe(true);
  });
});

describe('a change of email', () => {
  async function changeEmail(context: AppContext, newEmail = createCredentials().email) {
    const { credentials } = await signUpThroughForm(context);
    const page = await submitForm(await openForm(context, '/auth/change-email'), {
      ...credentials,
      newEmail,
    });
    return { page, newCredentials: { ...credentials, email: newEmail } };
  }

  it('is immediate without SMTP_URL', async () => {
    const { newCredentials } = await changeEmail(server);

    expect(await canSignIn(server, newCredentials)).toBe(true);
  });

  it('refuses the address of another account', async () => {
    const { credentials } = await signUpThroughForm(server);

    const { page } = await changeEmail(server, credentials.email);

    expect(page.status).toBe(409);
  });

  it('waits for the link sent to the new address with SMTP_URL', async () => {
    const { newCredentials } = await changeEmail(mailServer);
    await mailServer.runJobs();
    const email = mailer.sentEmails.find(({ to }) => to === newCredentials.email);
    expect(await canSignIn(mailServer, newCredentials)).toBe(false);

    await submitForm(await openPage(String(email?.text.match(/http\S+/))), {});

    expect(await canSignIn(mailServer, newCredentials)).toBe(true);
  });
});

describe('a form that is submitted twice', () => {
  it.each([
    ['/auth/change-password', { newPassword: NEW_PASSWORD }, 'Your password has been changed'],
    ['/auth/change-email', { newEmail: createCredentials().email }, 'Your email has been changed'],
    ['/account-deletion', { confirmation: 'on' }, 'Your account has been deleted'],
  ])('reports the success of %s', async (path, fields, expectedTitle) => {
    const { credentials } = await signUpThroughForm(server);
    const form = await openForm(server, path);
    await submitForm(form, { ...credentials, ...fields });

    const page = await submitForm(form, { ...credentials, ...fields });

    expect(getPageText(page, 'h1')).toBe(expectedTitle);
  });

  it('reports the success of a password reset', async () => {
    const { credentials } = await signUpThroughForm(server);
    const form = await openPage(String(await createPasswordResetLink(server, credentials.email)));
    await submitForm(form, { password: NEW_PASSWORD });

    const page = await submitForm(form, { password: NEW_PASSWORD });

    expect(getPageText(page, 'h1')).toBe('Your password has been changed');
  });
});
