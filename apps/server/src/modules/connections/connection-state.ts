import type { ConnectionState } from '@lucarne/contracts';

import type { Actor } from '../../access/actor';
import { selectContactRefusal } from '../../access/age-rules';
import { isConnectionBetween, isUserReachable } from '../../access/connection-visibility';
import { selectUsersWithProfiles } from '../../access/user-summary';
import type { AppContext } from '../../context';
import { createNotFoundError } from '../../errors';
import { getCurrentDate, getTimestamp } from '../../infrastructure/clock';
import { selectVisibleConnections } from './connection-queries';

async function getUnconnectedState(
  context: AppContext,
  actor: Actor,
  otherUserId: string,
): Promise<ConnectionState> {
  const currentDate = getCurrentDate(context.clock);
  const { refusalReason, resendAt } = await selectUsersWithProfiles(context.database)
    .leftJoin('connectionDeclines', (join) =>
      join
        .on('connectionDeclines.fromUserId', '=', actor.userId)
        .on('connectionDeclines.toUserId', '=', otherUserId)
        .on('connectionDeclines.resendAt', '>', getTimestamp(context.clock)),
    )
    .select([
      selectContactRefusal(actor, currentDate).as('refusalReason'),
      'connectionDeclines.resendAt',
    ])
    .where('users.id', '=', otherUserId)
    .where('users.id', '!=', actor.userId)
    .where(isUserReachable(actor, currentDate))
    .executeTakeFirstOrThrow(createNotFoundError);

  if (refusalReason !== null) {
    return { state: 'not_allowed', connectionId: null, resendAt: null, refusalReason };
  }
  return { state: resendAt === null ? 'none' : 'declined', connectionId: null, resendAt };
}

/** Throws `not_found` when `actor` has no connection with that user and cannot find them. */
export async function getConnectionState(
  context: AppContext,
  actor: Actor,
  otherUserId: string,
): Promise<ConnectionState> {
  const connection = await selectVisibleConnections(context, actor)
    .where(isConnectionBetween(actor.userId, otherUserId))
    .where('connections.status', '!=', 'declined')
    .executeTakeFirst();
  if (connection === undefined) return getUnconnectedState(context, actor, otherUserId);

  const direction = connection.fromUserId === actor.userId ? 'outgoing' : 'incoming';
  const state = connection.status === 'accepted' ? 'connected' : direction;
  return { state, connectionId: connection.id, resendAt: null };
}
