import type { BlockedUser, Page, PageQuery } from '@lucarne/contracts';

import type { Actor } from '../../access/actor';
import { isConnectionBetween } from '../../access/connection-visibility';
import { isBlockedUserNameVisible, selectReportableUser } from '../../access/related-users';
import { selectPublicName, selectUsersWithProfiles } from '../../access/user-summary';
import { isUserActive } from '../../access/user-visibility';
import { runInTransaction, type AppContext } from '../../context';
import { createPage, paginateByRecency } from '../../database/pagination';
import { lockUsers } from '../../database/user-lock';
import { createNotFoundError } from '../../errors';
import { getCurrentDate, getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { releasePlaces } from '../applications/attendance';

export async function blockUser(
  context: AppContext,
  actor: Actor,
  blockedUserId: string,
): Promise<void> {
  await selectReportableUser(context, actor, blockedUserId).executeTakeFirstOrThrow(
    createNotFoundError,
  );
  await consumeRateLimit(context, 'block', actor.userId);
  const createdAt = getTimestamp(context.clock);
  await runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    await lockUsers(database, [actor.userId, blockedUserId]);
    await database
      .insertInto('blocks')
      .values({ blockerUserId: actor.userId, blockedUserId, createdAt })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await database
      .updateTable('connections')
      .set({ isEnded: true })
      .where(isConnectionBetween(actor.userId, blockedUserId))
      .execute();
    if (actor.role === 'player')
      await releasePlaces(transactionContext, actor.userId, blockedUserId);
    if (actor.role === 'club') await releasePlaces(transactionContext, blockedUserId, actor.userId);
  });
}

/** The connection stays ended: contact resumes only with a new accepted request. */
export async function unblockUser(
  context: AppContext,
  actor: Actor,
  blockedUserId: string,
): Promise<void> {
  await context.database
    .deleteFrom('blocks')
    .where('blockerUserId', '=', actor.userId)
    .where('blockedUserId', '=', blockedUserId)
    .execute();
}

export async function listBlockedUsers(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<Page<BlockedUser>> {
  const rows = await selectUsersWithProfiles(context.database)
    .innerJoin('blocks', 'blocks.blockedUserId', 'users.id')
    .select((eb) => [
      'users.id',
      'users.role',
      'users.isVerified',
      'blocks.createdAt as blockedAt',
      eb
        .case()
        .when(isBlockedUserNameVisible(actor, getCurrentDate(context.clock)))
        .then(selectPublicName())
        .end()
        .as('displayName'),
    ])
    .where('blocks.blockerUserId', '=', actor.userId)
    .where(isUserActive())
    .$call(paginateByRecency('blocks.createdAt', 'blocks.blockedUserId', query))
    .execute();
  return createPage(rows, query.limit, (row) => [row.blockedAt, row.id]);
}
