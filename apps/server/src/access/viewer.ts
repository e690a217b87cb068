import { expressionBuilder, type InferResult } from 'kysely';

import type { Database } from '../database/client';
import type { DB } from '../database/schema.generated';
import { createNotFoundError } from '../errors';
import { isUserActive } from './user-visibility';

interface BaseViewer {
  userId: string;
  cityId: number;
  isVerified: boolean;
}

/** What the access rules know about a signed-in user. Only `createViewer` builds one. */
export type UserViewer = BaseViewer &
  (
    | { role: 'player'; profileId: string }
    | { role: 'club'; clubId: string }
    | { role: 'scout' | 'agent' }
  );

/** A link shows the player to whoever the family sends it to, except across a block. */
interface ShareLinkViewer {
  shareToken: string;
  signedInUser?: UserViewer | null;
}

export type Viewer = UserViewer | ShareLinkViewer;

const eb = expressionBuilder<DB, 'users'>();

/** Every request selects these, and PostgreSQL plans subqueries faster than further joins. */
export const VIEWER_COLUMNS = [
  'users.id as userId',
  'users.role',
  'users.cityId',
  'users.isVerified',
  eb
    .selectFrom('playerProfiles')
    .select('playerProfiles.id')
    .whereRef('playerProfiles.userId', '=', 'users.id')
    .as('profileId'),
  eb
    .selectFrom('clubs')
    .select('clubs.id')
    .whereRef('clubs.ownerUserId', '=', 'users.id')
    .as('clubId'),
] as const;

function selectViewers(database: Database) {
  return database.selectFrom('users').select(VIEWER_COLUMNS);
}

type ViewerRow = InferResult<ReturnType<typeof selectViewers>>[number];

export function createViewer({ role, profileId, clubId, ...user }: ViewerRow): UserViewer {
  if (role === 'scout' || role === 'agent') return { ...user, role };
  if (role === 'player' && profileId !== null) return { ...user, role, profileId };
  if (role === 'club' && clubId !== null) return { ...user, role, clubId };
  throw new Error(`User ${user.userId} has no profile row for role ${role}`);
}

/** For work that has no access token. Throws `not_found` for a suspended or deleted user. */
export async function getActiveViewer(database: Database, userId: string): Promise<UserViewer> {
  const row = await selectViewers(database)
    .where('users.id', '=', userId)
    .where(isUserActive())
    .executeTakeFirstOrThrow(createNotFoundError);
  return createViewer(row);
}

/** For an export, to which a suspended user is entitled too. */
export async function getViewer(database: Database, userId: string): Promise<UserViewer> {
  const row = await selectViewers(database)
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return createViewer(row);
}
