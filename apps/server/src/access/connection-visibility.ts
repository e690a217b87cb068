import { expressionBuilder } from 'kysely';

import type { Condition } from '../database/filters';
import type { DB } from '../database/schema.generated';
import { meetsPairAgeRule } from './age-rules';
import { isPlayerVisible } from './player-visibility';
import { isUserVisible } from './user-visibility';
import type { UserViewer } from './viewer';

// In these conditions, `users` is the other user, with a left join to their `playerProfiles` row.
const eb = expressionBuilder<DB, 'connections' | 'users' | 'playerProfiles'>();

const isProfessional = eb('users.role', '!=', 'player');

/** `viewer` can find the other user. Players find professionals only. */
export function isUserReachable(viewer: UserViewer, currentDate: string): Condition {
  const isListed = isProfessional.and(isUserVisible(viewer.userId));
  return viewer.role === 'player'
    ? isListed
    : eb.or([isListed, isPlayerVisible(viewer, currentDate)]);
}

/**
 * Decides whether a connection, its messages and its notifications exist for `viewer`. It is
 * evaluated on each read, so a change of consent, birth date or verification applies at once.
 * Hiding a profile stops discovery only: the player keeps their contacts and the requests they sent.
 */
export function isConnectionVisible(viewer: UserViewer, currentDate: string): Condition {
  return eb.and([
    eb.not('connections.isEnded'),
    isUserVisible(viewer.userId),
    meetsPairAgeRule(viewer, 'contact', currentDate),
    eb.or([
      eb('connections.status', '=', 'accepted'),
      eb('connections.toUserId', '=', viewer.userId),
      isUserReachable(viewer, currentDate),
    ]),
  ]);
}

/** The `connections` row of two users, in the form that the table's unique index serves. */
export function isConnectionBetween(firstUserId: string, secondUserId: string): Condition {
  const userIds = [firstUserId, secondUserId].map((userId) => eb.cast(eb.val(userId), 'uuid'));
  const columns = ['connections.fromUserId', 'connections.toUserId'] as const;
  return eb.and([
    eb(eb.fn('least', columns), '=', eb.fn('least', userIds)),
    eb(eb.fn('greatest', columns), '=', eb.fn('greatest', userIds)),
  ]);
}
