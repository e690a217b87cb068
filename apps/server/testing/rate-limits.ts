import { runInTransaction, type AppContext } from '../src/context';
import { consumeRateLimit, type RateLimit } from '../src/infrastructure/rate-limiter';

/** Counts every attempt that `limit` allows, without the cost of the requests. */
export function exhaustRateLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  return runInTransaction(context, async (transactionContext) => {
    for (let count = 0; count < limit.maxCount; count++) {
      await consumeRateLimit(transactionContext, limit, subject);
    }
  });
}
