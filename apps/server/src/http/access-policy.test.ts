import { expect, it } from 'vitest';

import { createBearerClient } from '../../testing/oauth';
import { setUpTestServer } from '../../testing/set-up-test-server';
import { createTestIdentity, createTestUser } from '../../testing/users';
import { createAccessToken } from '../access/access-tokens';
import { createApp } from '../app';
import { MINUTE_MS } from '../infrastructure/clock';
import { signToken } from '../infrastructure/signed-tokens';

const server = await setUpTestServer();

async function getAccountStatus(accessToken: string): Promise<number> {
  return (await createBearerClient(server, accessToken).get('/account')).status;
}

it('refuses to register a route that has no policy', async () => {
  const app = await createApp(server);

  expect(() => app.get('/unprotected', () => 'content')).toThrow(
    'Route GET /unprotected has no config.access policy',
  );
});

it('returns 401 with a Bearer challenge when there is no token', async () => {
  const response = await server.anonymousClient.get('/account');

  expect(response.status).toBe(401);
  expect(response.headers.get('www-authenticate')).toBe('Bearer');
});

it.each([
  [14, 200],
  [16, 401],
])('answers an access token that is %i minutes old with %i', async (minuteCount, expected) => {
  const { sessionId } = await createTestUser(server, { role: 'scout' });
  const token = createAccessToken(server, sessionId);

  server.clock.advanceTime(minuteCount * MINUTE_MS);

  expect(await getAccountStatus(token)).toBe(expected);
});

it.each(['text', 'a.b.c', 'e30.e30.'])('returns 401 for the malformed token %s', async (token) => {
  expect(await getAccountStatus(token)).toBe(401);
});

it('returns 401 for a token signed with another key', async () => {
  const { sessionId } = await createTestUser(server, { role: 'scout' });
  const config = { ...server.config, secretKey: 'k'.repeat(32) };

  expect(await getAccountStatus(createAccessToken({ ...server, config }, sessionId))).toBe(401);
});

it('returns 401 for a token with the upload audience', async () => {
  const { sessionId: subject } = await createTestUser(server, { role: 'scout' });
  const token = signToken(server, { audience: 'upload', subject, lifetimeMs: MINUTE_MS });

  expect(await getAccountStatus(token)).toBe(401);
});

it('returns 403 account_required before a role is selected', async () => {
  const { client } = await createTestIdentity(server);

  expect((await client.get('/players')).body).toMatchObject({
    status: 403,
    code: 'account_required',
  });
});

it('returns 403 role_forbidden for a role that the policy does not list', async () => {
  const { client } = await createTestUser(server, { role: 'player' });

  expect((await client.get('/players')).body).toMatchObject({
    status: 403,
    code: 'role_forbidden',
  });
});

it('forbids caching by default', async () => {
  const { client } = await createTestUser(server, { role: 'player' });

  expect((await client.get('/account')).headers.get('cache-control')).toBe('no-store');
});
