import { ACCOUNT_DELETED_DESCRIPTION, type TokenResponse } from '@lucarne/contracts';
import { sql } from 'kysely';

import { ACCESS_TOKEN_LIFETIME_MS, createAccessToken } from '../../access/access-tokens';
import { runInTransaction, type AppContext } from '../../context';
import type { Database } from '../../database/client';
import { AppError } from '../../errors';
import { DAY_MS, getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { verifyToken } from '../../infrastructure/signed-tokens';
import { OAuthError } from './oauth-error';
import { createOpaqueToken, hashToken } from './opaque-tokens';

export const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

async function assertNotSuspended(database: Database, identityId: string): Promise<void> {
  const user = await database
    .selectFrom('users')
    .select('suspendedAt')
    .where('authSubject', '=', identityId)
    .executeTakeFirst();
  if (user?.suspendedAt) throw new OAuthError('invalid_grant', 'The account is suspended');
}

async function issueTokens(
  context: AppContext,
  sessionId: string,
  generation: number,
): Promise<TokenResponse> {
  const refreshToken = createOpaqueToken();
  await context.database
    .insertInto('refreshTokens')
    .values({
      tokenHash: hashToken(refreshToken),
      sessionId,
      generation,
      expiresAt: getTimestamp(context.clock, REFRESH_TOKEN_LIFETIME_MS),
    })
    .execute();
  return {
    access_token: createAccessToken(context, sessionId),
    token_type: 'Bearer',
    expires_in: ACCESS_TOKEN_LIFETIME_MS / 1000,
    refresh_token: refreshToken,
  };
}

/** A session is one token family: deleting its row revokes all its access and refresh tokens. */
export async function createSession(
  context: AppContext,
  identityId: string,
): Promise<TokenResponse> {
  await assertNotSuspended(context.database, identityId);
  const session = await context.database
    .insertInto('sessions')
    .values({ identityId, createdAt: getTimestamp(context.clock) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return issueTokens(context, session.id, 1);
}

/** Returns null instead of throwing, so that the revocation of a reused token's family commits. */
async function rotateRefreshToken(
  context: AppContext,
  refreshToken: string,
): Promise<TokenResponse | null> {
  const token = await context.database
    .updateTable('sessions')
    .from('refreshTokens')
    .set({ lastUsedGeneration: sql`greatest(last_used_generation, generation)` })
    .whereRef('refreshTokens.sessionId', '=', 'sessions.id')
    .where('refreshTokens.tokenHash', '=', hashToken(refreshToken))
    .where('refreshTokens.expiresAt', '>', getTimestamp(context.clock))
    .returning(['sessionId', 'identityId', 'generation', 'lastUsedGeneration'])
    .executeTakeFirst();
  if (token === undefined) return null;

  if (token.generation < token.lastUsedGeneration) {
    await context.database.deleteFrom('sessions').where('id', '=', token.sessionId).execute();
    return null;
  }
  await assertNotSuspended(context.database, token.identityId);
  await consumeRateLimit(context, 'tokenRefresh', token.identityId);
  return issueTokens(context, token.sessionId, token.generation + 1);
}

/** Lets each phone of the identity learn of its deletion, even if the response to it was lost. */
export async function recordDeletedAccountTokens(
  transaction: Database,
  identityId: string,
): Promise<void> {
  await transaction
    .insertInto('deletedAccountTokens')
    .columns(['tokenHash', 'expiresAt'])
    .expression(
      transaction
        .selectFrom('refreshTokens')
        .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
        .select(['refreshTokens.tokenHash', 'refreshTokens.expiresAt'])
        .where('sessions.identityId', '=', identityId),
    )
    .execute();
}

async function assertAccountNotDeleted(database: Database, refreshToken: string): Promise<void> {
  const deletedToken = await database
    .selectFrom('deletedAccountTokens')
    .select('tokenHash')
    .where('tokenHash', '=', hashToken(refreshToken))
    .executeTakeFirst();
  if (deletedToken) throw new OAuthError('invalid_grant', ACCOUNT_DELETED_DESCRIPTION);
}

/**
 * A phone can lose the response, so `refreshToken` is accepted until a token of a later generation
 * has been used. After that it indicates theft, and revokes the session.
 */
export async function refreshSession(
  context: AppContext,
  refreshToken: string,
): Promise<TokenResponse> {
  const tokens = await runInTransaction(context, (transactionContext) =>
    rotateRefreshToken(transactionContext, refreshToken),
  );
  if (tokens === null) {
    await assertAccountNotDeleted(context.database, refreshToken);
    throw new OAuthError('invalid_grant', 'refresh_token is unknown, expired or revoked');
  }
  return tokens;
}

async function findSessionId(context: AppContext, token: string): Promise<string | null> {
  const refreshToken = await context.database
    .selectFrom('refreshTokens')
    .select('sessionId')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  try {
    return refreshToken?.sessionId ?? verifyToken(context, 'access', token);
  } catch (error) {
    if (error instanceof AppError) return null;
    throw error;
  }
}

/** `token` is a refresh token or an access token. RFC 7009 treats an unknown one as revoked. */
export async function revokeSession(context: AppContext, token: string): Promise<void> {
  const sessionId = await findSessionId(context, token);
  if (sessionId === null) return;
  await context.database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
