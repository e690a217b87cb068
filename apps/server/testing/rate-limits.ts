import type { AppContext } from '../src/context';
import { consumeRateLimit, resetRateLimit } from '../src/infrastructure/rate-limiter';
import { RATE_LIMITS, type RateLimitName } from '../src/infrastructure/rate-limits';

/** Counts every attempt that the limit allows, without the cost of the requests. */
export async function exhaustRateLimit(
  context: AppContext,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await resetRateLimit(context, name, subject);
  await consumeRateLimit(context, name, subject, RATE_LIMITS[name].maxCount);
}
