import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getPageText, openPage, submitForm } from '../../../testing/hosted-pages';
import {
  createAuthorizeUrl,
  createCredentials,
  getRedirectUrl,
  signUpThroughForm,
  submitSignInForm,
  submitSignUpForm,
} from '../../../testing/oauth';
import { exhaustRateLimit } from '../../../testing/rate-limits';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { MINUTE_MS } from '../../infrastructure/clock';
import type { Credentials } from './credentials.service';

const server = await setUpTestServer();

function submitWrongPasswords(email: string, attemptCount: number) {
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      submitSignInForm(server, { email, password: 'wrong password' }),
    ),
  );
}

describe('authorization request', () => {
  it.each([
    ['client_id', 'other-app'],
    ['redirect_uri', 'lucarne://auth/callback/other'],
    ['redirect_uri', 'other-app://auth/callback'],
  ])('shows an error page and does not redirect when %s is %s', async (name, value) => {
    const page = await openPage(createAuthorizeUrl(server, { [name]: value }));

    expect(page.status).toBe(400);
    expect(getPageText(page, 'h1')).toBe('This sign-in link is not valid');
  });

  it.each([
    ['code_challenge', '', 'invalid_request'],
    ['code_challenge_method', 'plain', 'invalid_request'],
    ['response_type', 'token', 'unsupported_response_type'],
  ])('answers %s=%j with a redirect that has the error %s', async (name, value, expectedError) => {
    const page = await openPage(createAuthorizeUrl(server, { [name]: value, state: 'abc' }));

    expect(getRedirectUrl(page).search).toBe(`?error=${expectedError}&state=abc`);
  });

  it('returns state unchanged with the code', async () => {
    const { credentials } = await signUpThroughForm(server);
    const form = await openPage(createAuthorizeUrl(server, { state: 'a b&c="é"' }));

    const redirect = await submitForm(form, credentials);

    expect(redirect.status).toBe(303);
    expect(getRedirectUrl(redirect).href).toMatch(/^lucarne:\/\/auth\/callback\?code=[\w-]{43}&/);
    expect(getRedirectUrl(redirect).searchParams.get('state')).toBe('a b&c="é"');
  });

  it('shows the form again to a browser that has just signed in', async () => {
    const { cookie } = await submitSignUpForm(server, createCredentials());

    const page = await openPage(createAuthorizeUrl(server), { cookie });

    expect(page.status).toBe(200);
    expect(page.document.querySelector('#email')?.getAttribute('value')).toBe('');
  });
});

describe('sign-up', () => {
  it('stores the password as an Argon2id hash', async () => {
    const { credentials } = await signUpThroughForm(server);

    const { passwordHash } = await server.database
      .selectFrom('identities')
      .select('passwordHash')
      .where('email', '=', credentials.email)
      .executeTakeFirstOrThrow();

    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it.each([
    ['an email with no @', { email: 'awa.example' }, 'Enter a valid email address.'],
    ['a password of 9 characters', { password: 'nine char' }, 'Use at least 10 characters.'],
    ['a password of 129 characters', { password: 'x'.repeat(129) }, 'Use at most 128 characters.'],
    [
      'a common password',
      { password: 'Manchester' },
      'This password is too common. Choose one that is harder to guess.',
    ],
  ])('refuses %s with a field error', async (_description, overrides, expectedError) => {
    const page = await submitSignUpForm(server, createCredentials(overrides));

    expect(page.status).toBe(400);
    expect(getPageText(page, '.field-error')).toBe(expectedError);
  });

  it('requires the age and terms checkbox', async () => {
    const form = await openPage(createAuthorizeUrl(server, { prompt: 'create', ui_locales: 'fr' }));

    const page = await submitForm(form, createCredentials());

    expect(getPageText(page, '.field-error')).toBe('Cochez cette case pour créer votre compte.');
  });

  it('refills the email and the checkbox after an error', async () => {
    const page = await submitSignUpForm(server, createCredentials({ email: '"><b>awa' }));

    expect(page.document.querySelector('#email')?.getAttribute('value')).toBe('"><b>awa');
    expect(page.document.querySelector('[name="acceptTerms"]')?.hasAttribute('checked')).toBe(true);
  });

  it('does not return the password after an error', async () => {
    const page = await submitSignUpForm(server, { email: 'awa', password: 'my own secret' });

    expect(page.status).toBe(400);
    expect(page.document.toString()).not.toContain('my own secret');
  });

  it('returns 409 when the email has an account with another password', async () => {
    await signUpThroughForm(server, { email: 'taken@lucarne.example' });

    const page = await submitSignUpForm(server, {
      email: 'Taken@lucarne.example',
      password: 'another long password',
    });

    expect(page.status).toBe(409);
  });

  it('accepts both submissions of a form that is sent twice', async () => {
    const credentials = createCredentials();

    const pages = await Promise.all([
      submitSignUpForm(server, credentials),
      submitSignUpForm(server, credentials),
    ]);

    expect(pages.map((page) => page.status)).toEqual([303, 303]);
  });

  it('accepts 50 concurrent sign-ups from one IP address', async () => {
    const pages = await Promise.all(
      Array.from({ length: 50 }, () => submitSignUpForm(server, createCredentials())),
    );

    expect(pages.filter((page) => page.status === 303)).toHaveLength(50);
  });
});

describe('sign-in', () => {
  it.each([
    ['uppercase letters', "N'Golo@Lucarne.example"],
    ['surrounding spaces', " n'golo@lucarne.example\u00a0"],
    ['direction marks', "\u202an'golo@lucarne.example\u202c"],
    ['a curly apostrophe', 'n’golo@lucarne.example'],
  ])('accepts an email typed with %s', async (_description, email) => {
    const { credentials } = await signUpThroughForm(server, { email: "n'golo@lucarne.example" });

    const page = await submitSignInForm(server, { ...credentials, email });

    expect(page.status).toBe(303);
  });

  it('accepts an accented password in another Unicode normalization form', async () => {
    const password = 'détection à Abidjan';
    const { credentials } = await signUpThroughForm(server, { password });

    const page = await submitSignInForm(server, {
      ...credentials,
      password: password.normalize('NFD'),
    });

    expect(page.status).toBe(303);
  });

  it('returns the same error for an unknown email and a wrong password', async () => {
    const { credentials } = await signUpThroughForm(server);

    const pages = [
      await submitSignInForm(server, { ...credentials, email: 'unknown@lucarne.example' }),
      await submitSignInForm(server, { ...credentials, password: 'wrong password' }),
    ];

    for (const page of pages) {
      expect(page.status).toBe(400);
      expect(getPageText(page, '.alert')).toBe('The email or the password is incorrect.');
    }
  });

  it('returns 400 for arbitrary text in its fields', async () => {
    const form = await openPage(createAuthorizeUrl(server));
    const text = fc.string({ unit: 'binary' });

    await fc.assert(
      fc.asyncProperty(text, text, async (email, password) => {
        expect((await submitForm(form, { email, password })).status).toBe(400);
      }),
      {
        seed: 1,
        numRuns: 20,
        examples: [
          ['a\u0000@lucarne.example', 'x'],
          ['a@lucarne.example', '\u0000'],
        ],
      },
    );
  });
});

describe('sign-in throttling', () => {
  /** The test client is on loopback, like a reverse proxy on the same host. */
  async function signInFromOtherAddress(credentials: Credentials) {
    const form = await openPage(createAuthorizeUrl(server));
    return submitForm(form, credentials, { 'x-forwarded-for': '203.0.113.7' });
  }

  it('admits the owner while another IP address is refused', async () => {
    const { credentials } = await signUpThroughForm(server);
    await submitWrongPasswords(credentials.email, 11);

    expect((await signInFromOtherAddress(credentials)).status).toBe(303);
  });

  it('refuses every IP address after the limit per email', async () => {
    const { credentials } = await signUpThroughForm(server);
    await exhaustRateLimit(server, 'passwordFailurePerEmail', credentials.email);

    expect((await signInFromOtherAddress(credentials)).status).toBe(429);
  });

  it('counts forms by the address that a loopback proxy forwards', async () => {
    await exhaustRateLimit(server, 'formPerIp', '203.0.113.8');
    const form = await openPage(createAuthorizeUrl(server));

    const page = await submitForm(form, createCredentials(), { 'x-forwarded-for': '203.0.113.8' });

    expect(getPageText(page, 'h1')).toBe('Too many attempts. Try again in 10 min.');
  });

  it('verifies only 10 of 25 concurrent wrong passwords', async () => {
    const { credentials } = await signUpThroughForm(server);

    const pages = await submitWrongPasswords(credentials.email, 25);

    expect(pages.filter((page) => page.status === 400)).toHaveLength(10);
    expect(pages.filter((page) => page.status === 429)).toHaveLength(15);
  });

  it('refuses the correct password after 10 failures', async () => {
    const { credentials } = await signUpThroughForm(server);
    await submitWrongPasswords(credentials.email, 10);

    const page = await submitSignInForm(server, credentials);

    expect(page.status).toBe(429);
    expect(getPageText(page, '.alert')).toBe('Too many attempts. Try again in 15 min.');
  });

  it('applies to attempts made through the sign-up form', async () => {
    const { credentials } = await signUpThroughForm(server);
    await submitWrongPasswords(credentials.email, 10);

    const page = await submitSignUpForm(server, credentials);

    expect(page.status).toBe(429);
  });

  it('ends after 15 minutes', async () => {
    const { credentials } = await signUpThroughForm(server);
    await submitWrongPasswords(credentials.email, 10);
    server.clock.advanceTime(15 * MINUTE_MS);

    const page = await submitSignInForm(server, credentials);

    expect(page.status).toBe(303);
  });

  it('resets the failure count after a successful sign-in', async () => {
    const { credentials } = await signUpThroughForm(server);
    await submitWrongPasswords(credentials.email, 9);
    await submitSignInForm(server, credentials);

    const page = await submitSignInForm(server, credentials);

    expect(page.status).toBe(303);
  });
});
