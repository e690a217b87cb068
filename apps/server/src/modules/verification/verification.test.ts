import type { Account, UserSummary, Verification } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { createTestApplication } from '../../../testing/applications';
import { createTestClub } from '../../../testing/clubs';
import { requestTestConnection } from '../../../testing/connections';
import { listTestNotifications } from '../../../testing/notifications';
import { listAllItems } from '../../../testing/pages';
import { exhaustRateLimit } from '../../../testing/rate-limits';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { createTestUser, setTestVerification, type TestUser } from '../../../testing/users';
import { requestTestVerification, VERIFICATION_INPUT } from '../../../testing/verification';
import { CommandError } from '../moderation/command-error';
import {
  approveVerificationRequest,
  refuseVerificationRequest,
} from '../moderation/verification-review';

const server = await setUpTestServer();

function createScout(isVerified = false): Promise<TestUser> {
  return createTestUser(server, { role: 'scout', displayName: 'Marc Roy', isVerified });
}

/** The verification of `user`, with the flag of the account. */
async function getState({ client }: TestUser) {
  const { isVerified } = await requireSuccess(client.get<Account>('/account'));
  return {
    isVerified,
    ...(await requireSuccess(client.get<Verification>('/account/verification'))),
  };
}

describe('a request', () => {
  it('is pending, and needs no email confirmation without SMTP_URL', async () => {
    const scout = await createScout();

    await scout.client.post('/account/verification', VERIFICATION_INPUT);

    expect(await getState(scout)).toMatchObject({
      ...VERIFICATION_INPUT,
      status: 'pending',
      isVerified: false,
    });
  });

  it('must say how to confirm the evidence', async () => {
    const { client } = await createScout();

    const response = await client.post('/account/verification', { confirmationMethod: ' ' });

    expect(response.body.fieldErrors).toEqual({ confirmationMethod: 'This field is required.' });
  });

  it('keeps its ID when it is retried', async () => {
    const scout = await createScout();
    const requestId = await requestTestVerification(server, scout);

    expect(await requestTestVerification(server, scout)).toBe(requestId);
  });

  it('leaves a verified account verified', async () => {
    const scout = await createScout(true);

    await scout.client.post('/account/verification', VERIFICATION_INPUT);

    expect(await getState(scout)).toMatchObject({ status: 'verified', isVerified: true });
  });

  it('is rate limited', async () => {
    const { client, account } = await createScout();
    await exhaustRateLimit(server, 'verificationRequest', account.id);

    expect((await client.post('/account/verification', VERIFICATION_INPUT)).status).toBe(429);
  });
});

describe('a decision', () => {
  it('verifies and notifies the author of an approved request', async () => {
    const scout = await createScout();

    await approveVerificationRequest(server, await requestTestVerification(server, scout));

    expect(await getState(scout)).toMatchObject({ status: 'verified', isVerified: true });
    expect(await listTestNotifications(scout)).toMatchObject([{ type: 'verification_approved' }]);
  });

  it('gives the reason to the author of a refused request', async () => {
    const scout = await createScout();
    const reason = 'The club does not know this licence.';

    await refuseVerificationRequest(server, await requestTestVerification(server, scout), reason);

    expect(await getState(scout)).toMatchObject({ status: 'refused', isVerified: false, reason });
    expect(await listTestNotifications(scout)).toMatchObject([
      { type: 'verification_refused', detail: reason },
    ]);
  });

  it('does not apply to a name that changed after the operator read the request', async () => {
    const scout = await createScout();
    const requestId = await requestTestVerification(server, scout);
    await scout.client.patch('/account', { displayName: 'Luís Campos' });
    await requestTestVerification(server, scout);

    await expect(approveVerificationRequest(server, requestId)).rejects.toThrow(CommandError);
  });
});

describe('an edit by a verified professional', () => {
  it.each([
    ['scout', 'patch', '/account', { displayName: 'Luís Campos' }, false],
    ['scout', 'patch', '/account', { displayName: ' Marc  Roy ', language: 'fr' }, true],
    ['scout', 'put', '/profile', { organisation: 'Paris Saint-Germain' }, false],
    ['scout', 'put', '/profile', { organisation: '', bio: 'Youth scout' }, true],
    ['club', 'put', '/club', { name: 'Paris Saint-Germain' }, false],
    ['club', 'put', '/club', { description: 'Founded in 1932.' }, true],
    ['club', 'patch', '/account', { displayName: 'New secretary' }, true],
  ] as const)(
    '%s, %s %s with %j, leaves isVerified %s',
    async (role, method, path, body, isVerified) => {
      const user =
        role === 'club'
          ? await createTestClub(server, { isVerified: true })
          : await createScout(true);

      await requireSuccess(user.client[method](path, body));

      expect(await getState(user)).toMatchObject({
        isVerified,
        status: isVerified ? 'verified' : 'renamed',
      });
    },
  );
});

it('ignores isVerified in a request body', async () => {
  const club = await createTestClub(server);

  await club.client.patch('/account', { isVerified: true });
  await club.client.put('/club', { isVerified: true });

  expect(await getState(club)).toMatchObject({ isVerified: false });
});

it.each([true, false])('sends isVerified %s wherever a player meets a club', async (isVerified) => {
  const { club, player, opportunity, application } = await createTestApplication(server);
  const connection = await requestTestConnection(club, player);
  await setTestVerification(server, club, isVerified);
  const expectedBodies = {
    [`/clubs/${club.profile.id}`]: { isVerified },
    [`/professionals/${club.account.id}`]: { isVerified },
    [`/opportunities/${opportunity.id}`]: { club: { isVerified } },
    [`/applications/${application.id}`]: { opportunity: { club: { isVerified } } },
    '/notifications': { items: [{ senderRole: 'club', isSenderVerified: isVerified }] },
    [`/connections/${connection.id}`]: { otherUser: { isVerified } },
  };

  for (const [path, expectedBody] of Object.entries(expectedBodies)) {
    expect((await player.client.get(path)).body, path).toMatchObject(expectedBody);
  }
});

it.each([true, false])('filters the directory on isVerified %s', async (isVerified) => {
  await Promise.all([createScout(true), createScout(false)]);
  const { client } = await createScout();

  const users = await listAllItems<UserSummary>(client, '/professionals', { isVerified });

  expect(new Set(users.map((user) => user.isVerified))).toEqual(new Set([isVerified]));
});
