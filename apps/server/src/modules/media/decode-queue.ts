import pLimit, { type LimitFunction } from 'p-limit';

/** A 16-megapixel photo. The app sends far smaller ones. */
export const MAX_SMALL_DECODE_BYTES = 50_000_000;

export type DecodeQueue = <Result>(
  request: { userId: string; decodedBytes: number },
  decode: () => Promise<Result>,
) => Promise<Result>;

/**
 * Runs one decode at a time for each user, and a small image never waits for a large one. Each
 * decode occupies one of Node's four worker threads, so three slots leave one for file access.
 */
export function createDecodeQueue(): DecodeQueue {
  const limitSmallDecodes = pLimit(2);
  const limitLargeDecodes = pLimit(1);
  const userQueues = new Map<string, { limit: LimitFunction; decodeCount: number }>();

  return async ({ userId, decodedBytes }, decode) => {
    const limit = decodedBytes <= MAX_SMALL_DECODE_BYTES ? limitSmallDecodes : limitLargeDecodes;
    const userQueue = userQueues.get(userId) ?? { limit: pLimit(1), decodeCount: 0 };
    userQueues.set(userId, userQueue);
    userQueue.decodeCount++;
    try {
      return await userQueue.limit(() => limit(decode));
    } finally {
      userQueue.decodeCount--;
      if (userQueue.decodeCount === 0) userQueues.delete(userId);
    }
  };
}
