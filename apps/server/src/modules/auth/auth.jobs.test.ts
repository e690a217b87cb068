import { expect, it } from 'vitest';

import { refreshTokens, signUpThroughForm, submitSignInForm } from '../../../testing/oauth';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { DAY_MS } from '../../infrastructure/clock';
import { createPasswordResetLink } from './password-reset.service';

const server = await setUpTestServer();

async function runCleanupJob(): Promise<void> {
  await server.jobQueue.addJob(server.database, 'delete_expired_auth_rows', {});
  await server.runJobs();
}

it.each([
  'authorizationCodes',
  'passwordResetTokens',
  'rateLimitCounters',
  'refreshTokens',
  'sessions',
] as const)('deletes the expired rows of %s', async (table) => {
  const { credentials } = await signUpThroughForm(server);
  await submitSignInForm(server, credentials);
  await createPasswordResetLink(server, credentials.email);
  server.clock.advanceTime(365 * DAY_MS);

  await runCleanupJob();

  expect(await server.database.selectFrom(table).selectAll().execute()).toEqual([]);
});

it('keeps a session of 120 days that was refreshed 60 days ago', async () => {
  const { tokens } = await signUpThroughForm(server);
  server.clock.advanceTime(60 * DAY_MS);
  const successor = await requireSuccess(refreshTokens(server, tokens));
  server.clock.advanceTime(60 * DAY_MS);

  await runCleanupJob();

  expect((await refreshTokens(server, successor)).status).toBe(200);
});
