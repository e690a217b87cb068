import type { PersonalDataRequest } from '@lucarne/contracts';

import { runInTransaction, type AppContext } from '../../context';
import { getTimestamp } from '../../infrastructure/clock';
import { releasePlaces } from '../applications/attendance';
import { banEmail } from '../auth/banned-emails';
import { recordDeletedAccountTokens } from '../auth/sessions.service';
import {
  cancelClubOpportunities,
  deleteOrphanedOpportunities,
  eraseClubData,
} from '../opportunities/opportunity-erasure';
import { copyUserReportThreads } from '../reports/report-evidence';
import { enqueueExportRebuilds } from './related-exports';
import { insertRequest } from './request-queue';
import { listUserDirectories } from './user-files';

/**
 * Revokes every token, frees the email unless the user is suspended, hides the user and enqueues the purge.
 * Returns null when the identity has no user, and so nothing to purge.
 */
export function deleteAccount(
  context: AppContext,
  identityId: string,
): Promise<PersonalDataRequest | null> {
  return runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    const deletedAt = getTimestamp(context.clock);
    // The lock waits for a concurrent role selection, whose user would otherwise be orphaned.
    const identity = await database
      .selectFrom('identities')
      .select('email')
      .where('id', '=', identityId)
      .forUpdate()
      .executeTakeFirst();
    const user = await database
      .updateTable('users')
      .set({ deletedAt })
      .where('authSubject', '=', identityId)
      .returning(['id', 'suspendedAt'])
      .executeTakeFirst();
    if (user !== undefined) {
      await cancelClubOpportunities(transactionContext, user.id);
      await releasePlaces(transactionContext, user.id);
    }
    if (identity && user?.suspendedAt) await banEmail(transactionContext, identity.email);
    await recordDeletedAccountTokens(database, identityId);
    // This clears `authSubject`, which blocks new references to the user, so it follows other locks.
    await database.deleteFrom('identities').where('id', '=', identityId).execute();
    return user === undefined ? null : insertRequest(transactionContext, user.id, 'delete');
  });
}

/** Foreign keys cascade from the `users` row to every other row of the user. */
export async function purgeUser(context: AppContext, userId: string): Promise<void> {
  const directories = await listUserDirectories(context.database, userId);
  async function removeDirectories(): Promise<void> {
    for (const { category, id } of directories)
      await context.fileStore.removeDirectory(category, id);
  }

  // Files are deleted before rows, because a retry after a crash lists them from the rows.
  await removeDirectories();
  await runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    // The jobs run after the commit, and so read none of the user's data.
    await enqueueExportRebuilds(transactionContext, userId);
    await copyUserReportThreads(database, userId);
    await eraseClubData(database, userId);
    await database.deleteFrom('users').where('id', '=', userId).execute();
  });
  // An upload in progress can have created its directory again.
  await removeDirectories();
  await deleteOrphanedOpportunities(context.database);
}
