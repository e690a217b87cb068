import type { AppContext } from '../src/context';
import { getTimestamp } from '../src/infrastructure/clock';
import type { TestUser } from './users';

/** Each state that hides an account of any role from a viewer. */
export const RESTRICTIONS = ['deleted', 'suspended', 'blocked', 'blocking'] as const;

/** Writes the state directly, so no purge or other side effect follows. */
export async function restrictTestUser(
  context: AppContext,
  user: TestUser,
  restriction: (typeof RESTRICTIONS)[number],
  viewer: TestUser,
): Promise<void> {
  const timestamp = getTimestamp(context.clock);
  if (restriction === 'deleted' || restriction === 'suspended') {
    await context.database
      .updateTable('users')
      .set(`${restriction}At`, timestamp)
      .where('id', '=', user.account.id)
      .execute();
  } else {
    const [blocker, blocked] = restriction === 'blocking' ? [user, viewer] : [viewer, user];
    await context.database
      .insertInto('blocks')
      .values({
        blockerUserId: blocker.account.id,
        blockedUserId: blocked.account.id,
        createdAt: timestamp,
      })
      .execute();
  }
}
