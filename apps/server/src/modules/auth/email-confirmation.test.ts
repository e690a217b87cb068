import { randomUUID } from 'node:crypto';

import type { Account, Verification } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { getPageText, openPage, submitForm } from '../../../testing/hosted-pages';
import { createTestMailer } from '../../../testing/mailer';
import { exhaustRateLimit } from '../../../testing/rate-limits';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { createTestUser, type TestUser } from '../../../testing/users';
import { VERIFICATION_INPUT } from '../../../testing/verification';
import { DAY_MS } from '../../infrastructure/clock';
import { requestEmailConfirmation } from './email-confirmation.service';

const mailer = createTestMailer();
const server = await setUpTestServer({ mailer });

function createScout(): Promise<TestUser> {
  return createTestUser(server, { role: 'scout' });
}

async function receiveLink(email: string): Promise<string> {
  await server.runJobs();
  return mailer.findLatestLink(email) ?? '';
}

async function requestLink({ client, email }: Pick<TestUser, 'client' | 'email'>): Promise<string> {
  await requireSuccess(client.post('/account/email-confirmation'));
  return receiveLink(email);
}

async function needsConfirmation({ client }: TestUser): Promise<boolean> {
  const { body } = await client.get<Verification>('/account/verification');
  return body.needsEmailConfirmation;
}

describe('a verification request', () => {
  it('is refused until the email is confirmed', async () => {
    const { client } = await createScout();

    const response = await client.post('/account/verification', VERIFICATION_INPUT);

    expect(response.body).toMatchObject({ status: 409, code: 'email_not_confirmed' });
  });

  it('is accepted once the email is confirmed', async () => {
    const scout = await createScout();
    await submitForm(await openPage(await requestLink(scout)), {});

    const response = await scout.client.post('/account/verification', VERIFICATION_INPUT);

    expect(response.body).toMatchObject({ status: 'pending' });
  });
});

describe('the confirmation link', () => {
  it.each(['GET', 'HEAD'])('is neither applied nor consumed by %s', async (method) => {
    const scout = await createScout();
    const link = await requestLink(scout);

    expect((await fetch(link, { method })).status).toBe(200);

    expect(await needsConfirmation(scout)).toBe(true);
    await submitForm(await openPage(link), {});
    expect(await needsConfirmation(scout)).toBe(false);
  });

  it('gives the same answer to a form that is submitted twice', async () => {
    const page = await openPage(await requestLink(await createScout()));
    await submitForm(page, {});

    expect(getPageText(await submitForm(page, {}), 'h1')).toBe('Your email is confirmed');
  });

  it('stays valid when another one is sent', async () => {
    const scout = await createScout();
    const firstLink = await requestLink(scout);

    expect(await requestLink(scout)).not.toBe(firstLink);
    expect((await openPage(firstLink)).status).toBe(200);
  });

  it('expires after 24 hours', async () => {
    const page = await openPage(await requestLink(await createScout()));

    server.clock.advanceTime(DAY_MS);

    expect(getPageText(await submitForm(page, {}), 'h1')).toBe('This link no longer works');
  });

  it('opens in the language of the app', async () => {
    const { client, email } = await createScout();

    const link = await requestLink({
      client: client.withHeaders({ 'accept-language': 'fr' }),
      email,
    });

    expect(getPageText(await openPage(link), 'h1')).toBe('Confirmez votre adresse e-mail');
  });

  it('is rate limited', async () => {
    const { client, identityId } = await createScout();
    await exhaustRateLimit(server, 'emailConfirmation', identityId);

    expect((await client.post('/account/email-confirmation')).status).toBe(429);
  });
});

describe('a link for a new address', () => {
  async function requestChangeLink({ identityId }: TestUser, newEmail: string): Promise<string> {
    await requestEmailConfirmation(server, { identityId, language: 'en' }, newEmail);
    return receiveLink(newEmail);
  }

  it('replaces the address of the account', async () => {
    const scout = await createScout();
    const newEmail = `${randomUUID()}@lucarne.example`;

    await submitForm(await openPage(await requestChangeLink(scout, newEmail)), {});

    expect((await scout.client.get<Account>('/account')).body.email).toBe(newEmail);
  });

  it('ends the links of the previous address', async () => {
    const scout = await createScout();
    const previousLink = await requestLink(scout);
    const changeLink = await requestChangeLink(scout, `${randomUUID()}@lucarne.example`);

    await submitForm(await openPage(changeLink), {});

    expect((await openPage(previousLink)).status).toBe(400);
  });

  it('is refused when another account has that address', async () => {
    const link = await requestChangeLink(await createScout(), (await createScout()).email);

    expect((await submitForm(await openPage(link), {})).status).toBe(409);
  });
});
