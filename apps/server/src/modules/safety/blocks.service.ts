import type { BlockedUser, Page, PageQuery } from '@lucarne/contracts';
import { expressionBuilder } from 'kysely';

import { runInTransaction, type AppContext } from '../../context';
import type { Condition } from '../../database/filters';
import { createPage, paginateByRecency } from '../../database/pagination';
import type { DB } from '../../database/schema.generated';
import { createNotFoundError } from '../../errors';
import { getCurrentDate, getTimestamp } from '../../infrastructure/clock';
import { lockUsers } from '../accounts/user-lock';
import { selectPublicName, selectUsersWithProfiles } from '../accounts/user-summary';
import type { Actor } from '../auth/actor';
import { isConnectionBetween } from '../connections/connection-visibility';
import { meetsConsentRule } from '../players/player-visibility';
import { selectKnownUser } from './known-users';
import { isUserActive, selectBlockerUserIds } from './user-visibility';

export async function blockUser(
  context: AppContext,
  actor: Actor,
  blockedUserId: string,
): Promise<void> {
  await selectKnownUser(context, actor, blockedUserId).executeTakeFirstOrThrow(createNotFoundError);
  const createdAt = getTimestamp(context.clock);
  await runInTransaction(context, async ({ database }) => {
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

/** Blocking a player in return must not let `actor` keep reading that player's current name. */
function isNameVisible(actor: Actor, currentDate: string): Condition {
  const eb = expressionBuilder<DB, 'users'>();
  const hasNotBlockedActor = eb('users.id', 'not in', selectBlockerUserIds(actor.userId));
  return eb('users.role', '!=', 'player').or(hasNotBlockedActor.and(meetsConsentRule(currentDate)));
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
      'blocks.createdAt as blockedAt',
      eb
        .case()
        .when(isNameVisible(actor, getCurrentDate(context.clock)))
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
