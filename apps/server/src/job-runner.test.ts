import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';

import { setUpTestServer } from '../testing/set-up-test-server';
import { createTestIdentity, createTestUser } from '../testing/users';
import { recoverEmailJobs } from './infrastructure/email-jobs';
import type { Mailer } from './infrastructure/mailer';
import { startJobRunner } from './job-runner';

const sendEmail = vi.fn<Mailer['sendEmail']>();
const server = await setUpTestServer({ mailer: { sendEmail } });

const POLL_OPTIONS = { timeout: 30_000 };

/** Returns the recipient. */
async function enqueueEmail(): Promise<string> {
  const { identityId, email } = await createTestIdentity(server);
  const payload = { identityId, language: 'en' } as const;
  await server.jobQueue.addJob(server.database, 'send_password_reset_email', payload);
  return email;
}

async function listRecipientsAfterRecovery(lockAge: string): Promise<string[]> {
  await sql`
    update graphile_worker._private_jobs
    set locked_by = 'other-worker', locked_at = now() - ${lockAge}::interval
  `.execute(server.database);
  await recoverEmailJobs(server.database);
  await server.runJobs();
  return sendEmail.mock.calls.map(([email]) => email.to);
}

it('sends an email whose worker was killed over a minute ago', async () => {
  const recipient = await enqueueEmail();

  expect(await listRecipientsAfterRecovery('61 seconds')).toContain(recipient);
});

it('does not repeat an email that another worker has just started', async () => {
  const recipient = await enqueueEmail();

  expect(await listRecipientsAfterRecovery('0 seconds')).not.toContain(recipient);
});

it('purges an account while every email hangs', async () => {
  const { client, account } = await createTestUser(server, { role: 'scout' });
  let endDeliveries = () => {};
  sendEmail.mockReset().mockReturnValue(new Promise((resolve) => (endDeliveries = resolve)));
  await Promise.all(Array.from({ length: 10 }, enqueueEmail));
  const runner = await startJobRunner(server);
  onTestFinished(async () => {
    endDeliveries();
    await runner.stop();
  });
  await vi.waitFor(() => expect(sendEmail).toHaveBeenCalled(), POLL_OPTIONS);

  await client.delete('/account');

  const selectUser = server.database.selectFrom('users').select('id').where('id', '=', account.id);
  await expect.poll(() => selectUser.execute(), POLL_OPTIONS).toEqual([]);
});
