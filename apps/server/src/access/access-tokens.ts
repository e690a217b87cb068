import type { Language } from '@lucarne/contracts';

import type { AppContext } from '../context';
import { AppError } from '../errors';
import { MINUTE_MS } from '../infrastructure/clock';
import { signToken, verifyToken } from '../infrastructure/signed-tokens';
import type { Caller } from './actor';
import { createViewer, VIEWER_COLUMNS } from './viewer';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export function createAccessToken(context: AppContext, sessionId: string): string {
  return signToken(context, {
    audience: 'access',
    subject: sessionId,
    lifetimeMs: ACCESS_TOKEN_LIFETIME_MS,
  });
}

/** Reads the session on every request, so sign-out, suspension and deletion take effect at once. */
export async function authenticateAccessToken(
  context: AppContext,
  accessToken: string,
  language: Language,
): Promise<Caller> {
  const sessionId = verifyToken(context, 'access', accessToken);
  const { identityId, userId, role, cityId, isVerified, ...row } = await context.database
    .selectFrom('sessions')
    .leftJoin('users', 'users.authSubject', 'sessions.identityId')
    .select(['sessions.identityId', ...VIEWER_COLUMNS])
    .where('sessions.id', '=', sessionId)
    .where('users.suspendedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new AppError('unauthenticated'));

  if (userId === null || role === null || cityId === null || isVerified === null) {
    return { identityId, language, actor: null };
  }
  const viewer = createViewer({ ...row, userId, role, cityId, isVerified });
  return { identityId, language, actor: { ...viewer, language } };
}
