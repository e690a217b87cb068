import { expect, it } from 'vitest';

import { setUpTestServer } from '../../testing/set-up-test-server';
import { DAY_MS } from './clock';
import { consumeRateLimit, resetRateLimit } from './rate-limiter';
import type { RateLimitName } from './rate-limits';

const server = await setUpTestServer();

// It allows 3 attempts a day.
const LIMIT: RateLimitName = 'dataExport';

async function countAllowedAttempts(
  subject: string,
  attemptCount: number,
  limit: RateLimitName = LIMIT,
) {
  const results = await Promise.allSettled(
    Array.from({ length: attemptCount }, () => consumeRateLimit(server, limit, subject)),
  );
  return results.filter(({ status }) => status === 'fulfilled').length;
}

it('allows exactly maxCount of 20 concurrent attempts', async () => {
  expect(await countAllowedAttempts('concurrent', 20)).toBe(3);
});

it('reports the seconds that remain in the window', async () => {
  await countAllowedAttempts('delay', 3);
  server.clock.advanceTime(DAY_MS - 15_000);

  await expect(consumeRateLimit(server, LIMIT, 'delay')).rejects.toMatchObject({
    code: 'rate_limited',
    extensions: { retryAfterSec: 15 },
  });
});

it('starts a new window after windowMs', async () => {
  await countAllowedAttempts('window', 5);
  server.clock.advanceTime(DAY_MS);

  expect(await countAllowedAttempts('window', 5)).toBe(3);
});

it('counts each subject separately', async () => {
  await countAllowedAttempts('first', 5);

  expect(await countAllowedAttempts('second', 5)).toBe(3);
});

it('counts each limit name separately', async () => {
  await countAllowedAttempts('shared', 5);

  expect(await countAllowedAttempts('shared', 5, 'report')).toBe(5);
});

it('counts an amount as that many attempts', async () => {
  await consumeRateLimit(server, LIMIT, 'amount', 2);

  expect(await countAllowedAttempts('amount', 5)).toBe(1);
});

it('allows attempts again after resetRateLimit', async () => {
  await countAllowedAttempts('reset', 5);

  await resetRateLimit(server, LIMIT, 'reset');

  expect(await countAllowedAttempts('reset', 5)).toBe(3);
});

it('does not store the subject', async () => {
  await consumeRateLimit(server, LIMIT, 'awa@lucarne.example');

  const rows = await server.database.selectFrom('rateLimitCounters').selectAll().execute();

  expect(JSON.stringify(rows)).not.toContain('awa@lucarne.example');
});
