import { expressionBuilder, sql, type SqlBool } from 'kysely';

import type { Condition } from '../database/filters';
import type { DB } from '../database/schema.generated';

const eb = expressionBuilder<DB, 'users'>();

/** The `users` row is neither deleted nor suspended. */
export function isUserActive(): Condition {
  return eb.and([eb('users.deletedAt', 'is', null), eb('users.suspendedAt', 'is', null)]);
}

export function selectBlockerUserIds(blockedUserId: string) {
  return eb
    .selectFrom('blocks')
    .select('blocks.blockerUserId as userId')
    .where('blocks.blockedUserId', '=', blockedUserId);
}

/** The `users` row is active, and neither it nor the viewer has blocked the other. */
export function isUserVisible(viewerUserId: string): Condition {
  const blockedUserIds = eb
    .selectFrom('blocks')
    .select('blocks.blockedUserId as userId')
    .where('blocks.blockerUserId', '=', viewerUserId);
  const excludedUserIds = blockedUserIds.unionAll(selectBlockerUserIds(viewerUserId));
  // Unlike NOT IN, a comparison with an array can use an index when the condition is negated.
  return eb.and([isUserActive(), sql<SqlBool>`users.id <> all(array${excludedUserIds})`]);
}
