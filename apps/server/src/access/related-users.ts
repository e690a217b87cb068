import { expressionBuilder, sql } from 'kysely';

import type { AppContext } from '../context';
import type { Condition } from '../database/filters';
import type { DB } from '../database/schema.generated';
import { getCurrentDate } from '../infrastructure/clock';
import type { Actor } from './actor';
import { meetsAgeRule } from './age-rules';
import { isConnectionBetween, isConnectionVisible, isUserReachable } from './connection-visibility';
import { isPlayerVisible } from './player-visibility';
import { selectUsersWithProfiles } from './user-summary';
import { isUserActive, isUserVisible, selectBlockerUserIds } from './user-visibility';
import type { UserViewer } from './viewer';

/**
 * The user `userId`, if `actor` may block or report them: they are visible, or the two have had a
 * connection or a block. Otherwise, hiding a profile or blocking first would evade both measures.
 */
export function selectReportableUser(context: AppContext, actor: Actor, userId: string) {
  const connection = context.database
    .selectFrom('connections')
    .select('connections.id')
    .where(isConnectionBetween(actor.userId, userId));

  return selectUsersWithProfiles(context.database)
    .select('users.id')
    .where('users.id', '=', userId)
    .where('users.id', '!=', actor.userId)
    .where(isUserActive())
    .where((eb) => {
      const hasBlock = eb.not(isUserVisible(actor.userId));
      return eb.or([
        eb('users.role', '!=', 'player'),
        isPlayerVisible(actor, getCurrentDate(context.clock)),
        eb.exists(connection),
        hasBlock,
      ]);
    });
}

/** Blocking a player in return must not let `actor` keep reading that player's current name. */
export function isBlockedUserNameVisible(actor: UserViewer, currentDate: string): Condition {
  const eb = expressionBuilder<DB, 'users'>();
  const hasNotBlockedActor = eb('users.id', 'not in', selectBlockerUserIds(actor.userId));
  return eb('users.role', '!=', 'player').or(
    hasNotBlockedActor.and(meetsAgeRule(actor, 'see', currentDate)),
  );
}

/** `viewer`, and the users whose name some route shows to them. */
export function selectNameableUsers({ database, clock }: AppContext, viewer: UserViewer) {
  const currentDate = getCurrentDate(clock);
  const connection = database
    .selectFrom('connections')
    .select('connections.id')
    .where(
      sql<boolean>`(from_user_id, to_user_id) in ((${viewer.userId}, users.id), (users.id, ${viewer.userId}))`,
    )
    .where(isConnectionVisible(viewer, currentDate));
  const blockedIds = database
    .selectFrom('blocks')
    .select('blockedUserId')
    .where('blockerUserId', '=', viewer.userId);

  return selectUsersWithProfiles(database).where((eb) =>
    eb.or([
      eb('users.id', '=', viewer.userId),
      isUserReachable(viewer, currentDate),
      eb.exists(connection),
      eb.and([
        eb('users.id', 'in', blockedIds),
        isUserActive(),
        isBlockedUserNameVisible(viewer, currentDate),
      ]),
    ]),
  );
}
