import { expect, it } from 'vitest';

import { setUpTestServer } from '../../testing/set-up-test-server';
import { consumeRateLimit, resetRateLimit, type RateLimit } from './rate-limiter';

const server = await setUpTestServer();

const LIMIT: RateLimit = { name: 'test', maxCount: 3, windowMs: 60_000 };

async function countAllowedAttempts(subject: string, attemptCount: number, limit = LIMIT) {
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
  server.clock.advanceTime(45_000);

  await expect(consumeRateLimit(server, LIMIT, 'delay')).rejects.toMatchObject({
    code: 'rate_limited',
    extensions: { retryAfterSec: 15 },
  });
});

it('starts a new window after windowMs', async () => {
  await countAllowedAttempts('window', 5);
  server.clock.advanceTime(60_000);

  expect(await countAllowedAttempts('window', 5)).toBe(3);
});

it('counts each subject separately', async () => {
  await countAllowedAttempts('first', 5);

  expect(await countAllowedAttempts('second', 5)).toBe(3);
});

it('counts each limit name separately', async () => {
  await countAllowedAttempts('shared', 5);

  expect(await countAllowedAttempts('shared', 5, { ...LIMIT, name: 'other' })).toBe(3);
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
