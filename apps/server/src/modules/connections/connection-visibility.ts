import { ADULT_AGE, getLatestBirthDate } from '@lucarne/contracts';
import { expressionBuilder } from 'kysely';

import type { Condition } from '../../database/filters';
import type { DB } from '../../database/schema.generated';
import type { Actor } from '../auth/actor';
import { isPlayerVisible, meetsConsentRule } from '../players/player-visibility';
import { isUserVisible } from '../safety/user-visibility';

// In these conditions, `users` is the other user, with a left join to their `playerProfiles` row.
const eb = expressionBuilder<DB, 'connections' | 'users' | 'playerProfiles'>();

const isProfessional = eb('users.role', '!=', 'player');

/** The player of the pair, on whichever side, meets `condition`. True for two professionals. */
function matchesPlayerOfPair(actor: Actor, condition: Condition): Condition {
  if (actor.role !== 'player') return isProfessional.or(condition);
  // Inside the subquery, `playerProfiles` is the actor's own profile.
  return eb.exists(
    eb
      .selectFrom('playerProfiles')
      .select('playerProfiles.id')
      .where('playerProfiles.id', '=', actor.profileId)
      .where(condition),
  );
}

/** False for an agent and a player under 18 (FIFA Football Agent Regulations, article 13). */
export function meetsAgentRule(actor: Actor, currentDate: string): Condition {
  const isAdult = eb('playerProfiles.birthDate', '<=', getLatestBirthDate(ADULT_AGE, currentDate));
  const hasNoMinor = matchesPlayerOfPair(actor, isAdult);
  return actor.role === 'agent' ? hasNoMinor : eb('users.role', '!=', 'agent').or(hasNoMinor);
}

/** `actor` can find the other user. Players find professionals only. */
export function isUserReachable(actor: Actor, currentDate: string): Condition {
  const isListed = isProfessional.and(isUserVisible(actor.userId));
  return actor.role === 'player'
    ? isListed
    : eb.or([isListed, isPlayerVisible(actor, currentDate)]);
}

/**
 * Decides whether a connection, its messages and its notifications exist for `actor`. It is
 * evaluated on each read, so a withdrawn consent or a corrected birth date applies at once.
 * Hiding a profile stops discovery only: the player keeps their contacts and the requests they sent.
 */
export function isConnectionVisible(actor: Actor, currentDate: string): Condition {
  return eb.and([
    eb.not('connections.isEnded'),
    isUserVisible(actor.userId),
    matchesPlayerOfPair(actor, meetsConsentRule(currentDate)),
    meetsAgentRule(actor, currentDate),
    eb.or([
      eb('connections.status', '=', 'accepted'),
      eb('connections.toUserId', '=', actor.userId),
      isUserReachable(actor, currentDate),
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
