import type { Language } from '@lucarne/contracts';

import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { AppError } from '../../errors';
import { MINUTE_MS } from '../../infrastructure/clock';
import { signToken, verifyToken } from '../../infrastructure/signed-tokens';
import type { Actor, Caller } from './actor';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export function createAccessToken(context: AppContext, sessionId: string): string {
  return signToken(context, {
    audience: 'access',
    subject: sessionId,
    lifetimeMs: ACCESS_TOKEN_LIFETIME_MS,
  });
}

/** Every request runs this query, and PostgreSQL plans subqueries faster than further joins. */
function getActiveSession(database: Database, sessionId: string) {
  return database
    .selectFrom('sessions')
    .leftJoin('users', 'users.authSubject', 'sessions.identityId')
    .select((eb) => [
      'sessions.identityId',
      'users.id as userId',
      'users.role',
      'users.cityId',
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
    ])
    .where('sessions.id', '=', sessionId)
    .where('users.suspendedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new AppError('unauthenticated'));
}

type ActiveSession = Awaited<ReturnType<typeof getActiveSession>>;

function createActor(session: ActiveSession, language: Language): Actor | null {
  const { userId, role, cityId, profileId, clubId } = session;
  if (userId === null || role === null || cityId === null) return null;

  const user = { userId, cityId, language };
  if (role === 'scout' || role === 'agent') return { ...user, role };
  if (role === 'player' && profileId !== null) return { ...user, role, profileId };
  if (role === 'club' && clubId !== null) return { ...user, role, clubId };
  throw new Error(`User ${userId} has no profile row for role ${role}`);
}

/** Reads the session on every request, so sign-out, suspension and deletion take effect at once. */
export async function authenticateAccessToken(
  context: AppContext,
  accessToken: string,
  language: Language,
): Promise<Caller> {
  const sessionId = verifyToken(context, 'access', accessToken);
  const session = await getActiveSession(context.database, sessionId);
  return { identityId: session.identityId, language, actor: createActor(session, language) };
}
