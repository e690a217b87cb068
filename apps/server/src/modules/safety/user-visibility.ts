import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import type { DB } from '../../database/schema.generated';

/** The `users` row is neither deleted nor suspended. */
export function isUserActive(): Expression<SqlBool> {
  const eb = expressionBuilder<DB, 'users'>();
  return eb.and([eb('users.deletedAt', 'is', null), eb('users.suspendedAt', 'is', null)]);
}

/** The `users` row is active, and neither it nor the viewer has blocked the other. */
export function isUserVisible(viewerUserId: string): Expression<SqlBool> {
  const eb = expressionBuilder<DB, 'users'>();
  const blockedUserIds = eb
    .selectFrom('blocks')
    .select('blocks.blockedUserId as userId')
    .where('blocks.blockerUserId', '=', viewerUserId);
  const blockerUserIds = eb
    .selectFrom('blocks')
    .select('blocks.blockerUserId as userId')
    .where('blocks.blockedUserId', '=', viewerUserId);
  return eb.and([
    isUserActive(),
    eb('users.id', 'not in', blockedUserIds.unionAll(blockerUserIds)),
  ]);
}
