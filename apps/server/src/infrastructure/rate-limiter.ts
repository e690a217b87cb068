import { createHmac } from 'node:crypto';

import { sql } from 'kysely';

import type { AppContext } from '../context';
import { AppError } from '../errors';
import { getTimestamp } from './clock';

/** A fixed window. Counters are in PostgreSQL, so every API process shares them. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

// Subjects are emails, user IDs and IP addresses, none of which the table may retain.
function createCounterKey(context: AppContext, limit: RateLimit, subject: string): string {
  return createHmac('sha256', context.config.secretKey)
    .update(`rate-limit:${limit.name}:${subject}`)
    .digest('base64url');
}

/** Counts one attempt, and throws `rate_limited` when it exceeds `limit.maxCount`. */
export async function consumeRateLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = getTimestamp(context.clock);
  const isExpired = sql`rate_limit_counters.expires_at <= ${now}`;
  const counter = await context.database
    .insertInto('rateLimitCounters')
    .values({
      key: createCounterKey(context, limit, subject),
      attemptCount: 1,
      expiresAt: getTimestamp(context.clock, limit.windowMs),
    })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attemptCount: sql`case when ${isExpired} then 1 else rate_limit_counters.attempt_count + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else rate_limit_counters.expires_at end`,
      }),
    )
    .returning(['attemptCount', 'expiresAt'])
    .executeTakeFirstOrThrow();

  if (counter.attemptCount > limit.maxCount) {
    const retryAfterSec = Math.ceil((Date.parse(counter.expiresAt) - Date.parse(now)) / 1000);
    throw new AppError('rate_limited', { retryAfterSec });
  }
}

export async function resetRateLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await context.database
    .deleteFrom('rateLimitCounters')
    .where('key', '=', createCounterKey(context, limit, subject))
    .execute();
}
