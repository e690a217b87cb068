import { createNotFoundError } from '../errors';
import type { Database } from './client';

/**
 * Serializes the transactions that involve these users, and throws `not_found` if one is deleted.
 * No deletion can start before the commit, so a new reference to them never races with a purge.
 */
export async function lockUsers(transaction: Database, userIds: string[]): Promise<void> {
  const users = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .where('deletedAt', 'is', null)
    // A fixed lock order prevents deadlocks.
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  if (users.length < new Set(userIds).size) throw createNotFoundError();
}
