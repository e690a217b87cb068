import type { AppContext } from '../../context';
import { getCurrentDate } from '../../infrastructure/clock';
import { selectUsersWithProfiles } from '../accounts/user-summary';
import type { Actor } from '../auth/actor';
import { isConnectionBetween } from '../connections/connection-visibility';
import { isPlayerVisible } from '../players/player-visibility';
import { isUserActive, isUserVisible } from './user-visibility';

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
