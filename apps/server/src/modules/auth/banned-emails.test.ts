import { expect, it } from 'vitest';

import { CITY_IDS } from '../../../testing/cities';
import { openPage, submitForm } from '../../../testing/hosted-pages';
import { signUpThroughForm, submitSignUpForm } from '../../../testing/oauth';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { DAY_MS } from '../../infrastructure/clock';
import { suspendAccount } from '../moderation/account-moderation';
import type { Credentials } from './credentials.service';

const server = await setUpTestServer();

async function submitPage(path: string, fields: Record<string, string>) {
  return submitForm(await openPage(`${server.config.publicUrl}${path}`), fields);
}

async function createSuspendedUser(): Promise<Credentials> {
  const { credentials, client } = await signUpThroughForm(server);
  await requireSuccess(
    client.post('/account', {
      role: 'scout',
      displayName: 'Max',
      cityId: CITY_IDS.lyon,
      language: 'en',
    }),
  );
  await suspendAccount(server, credentials.email);
  return credentials;
}

it.each([
  [364, 403],
  [366, 303],
])(
  'answers a sign-up %i days after a suspended user’s deletion with %i',
  async (dayCount, expectedStatus) => {
    const credentials = await createSuspendedUser();
    await submitPage('/account-deletion', { ...credentials, confirmation: 'on' });

    server.clock.advanceTime(dayCount * DAY_MS);

    expect((await submitSignUpForm(server, credentials)).status).toBe(expectedStatus);
  },
);

it('refuses to move another account to a banned email', async () => {
  const bannedCredentials = await createSuspendedUser();
  await submitPage('/account-deletion', { ...bannedCredentials, confirmation: 'on' });
  const { credentials } = await signUpThroughForm(server);

  const page = await submitPage('/auth/change-email', {
    ...credentials,
    newEmail: bannedCredentials.email,
  });

  expect(page.status).toBe(409);
});

it('does not let a suspended user free their email by changing it', async () => {
  const credentials = await createSuspendedUser();

  const page = await submitPage('/auth/change-email', {
    ...credentials,
    newEmail: 'new@lucarne.example',
  });

  expect(page.status).toBe(403);
});
