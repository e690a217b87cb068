import { expressionBuilder } from 'kysely';

import type { AppContext } from '../context';
import type { Condition } from '../database/filters';
import type { DB } from '../database/schema.generated';
import { getCurrentDate } from '../infrastructure/clock';
import type { Actor } from './actor';
import { meetsAgeRule } from './age-rules';
import { isConnectionBetween } from './connection-visibility';
import { isPlayerVisible } from './player-visibility';
import { selectUsersWithProfiles } from './user-summary';
import { isUserActive, isUserVisible, selectBlockerUserIds } from './user-visibility';

/**
 * The user `userId`, if `actor` may block or report them: they are visible, or the two have had a
 * connection or a block. Otherwise, hiding a profile or blocking first would evade both measures.
 */
export function selectKnownUser(context: AppContext, actor: Actor, userId: string) {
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
export function isBlockedUserNameVisible(actor: Actor, currentDate: string): Condition {
  const eb = expressionBuilder<DB, 'users'>();
  const hasNotBlockedActor = eb('users.id', 'not in', selectBlockerUserIds(actor.userId));
  return eb('users.role', '!=', 'player').or(
    hasNotBlockedActor.and(meetsAgeRule(actor, 'see', currentDate)),
  );
}
