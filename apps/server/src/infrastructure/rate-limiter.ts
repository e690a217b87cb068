import { createHmac } from 'node:crypto';

import { sql } from 'kysely';

import type { AppContext } from '../context';
import { AppError } from '../errors';
import { getTimestamp } from './clock';
import { RATE_LIMITS, type RateLimitName } from './rate-limits';

// Subjects are emails, user IDs and IP addresses, none of which the table may retain.
function createCounterKey(context: AppContext, name: RateLimitName, subject: string): string {
  return createHmac('sha256', context.config.secretKey)
    .update(`rate-limit:${name}:${subject}`)
    .digest('base64url');
}

/**
 * Adds `amount` to the fixed window of each subject, and throws `rate_limited` when one exceeds the
 * limit. Counters are in PostgreSQL, so every API process shares them, and a transaction that fails
 * counts nothing.
 */
export async function consumeRateLimit(
  context: AppContext,
  name: RateLimitName,
  subjects: string | string[],
  amount = 1,
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const expiresAt = getTimestamp(context.clock, windowMs);
  const now = getTimestamp(context.clock);
  const keys = [subjects].flat().map((subject) => createCounterKey(context, name, subject));
  if (keys.length === 0) return;

  const isExpired = sql`rate_limit_counters.expires_at <= ${now}`;
  const counters = await context.database
    .insertInto('rateLimitCounters')
    .columns(['key', 'attemptCount', 'expiresAt'])
    .expression(sql`select unnest(${keys}::text[]), ${amount}, ${expiresAt}`)
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attemptCount: sql`${amount} + case when ${isExpired} then 0 else rate_limit_counters.attempt_count end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limit_counters.expires_at end`,
      }),
    )
    .returning(['attemptCount', 'expiresAt'])
    .execute();

  const exceededCounter = counters.find((counter) => counter.attemptCount > maxCount);
  if (exceededCounter !== undefined) {
    const waitMs = Date.parse(exceededCounter.expiresAt) - Date.parse(now);
    throw new AppError('rate_limited', { limit: name, retryAfterSec: Math.ceil(waitMs / 1000) });
  }
}

export async function resetRateLimit(
  context: AppContext,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await context.database
    .deleteFrom('rateLimitCounters')
    .where('key', '=', createCounterKey(context, name, subject))
    .execute();
}
