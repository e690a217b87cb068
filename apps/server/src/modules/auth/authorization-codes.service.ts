import type { TokenResponse } from '@lucarne/contracts';

import { runInTransaction, type AppContext } from '../../context';
import { AppError } from '../../errors';
import { getTimestamp, MINUTE_MS } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import type { Identity } from './credentials.service';
import { OAuthError } from './oauth-error';
import { createOpaqueToken, hashToken } from './opaque-tokens';
import { createSession } from './sessions.service';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;

export async function createAuthorizationCode(
  context: AppContext,
  { identityId, passwordHash }: Identity,
  request: { codeChallenge: string; redirectUri: string },
): Promise<string> {
  await consumeRateLimit(context, 'signIn', identityId);
  const code = createOpaqueToken();
  await runInTransaction(context, async ({ database }) => {
    // A password reset or a deletion can commit between the verification and this transaction.
    await database
      .selectFrom('identities')
      .select('id')
      .where('id', '=', identityId)
      .where('passwordHash', '=', passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(() => new AppError('unauthenticated'));
    await database
      .insertInto('authorizationCodes')
      .values({
        ...request,
        codeHash: hashToken(code),
        identityId,
        expiresAt: getTimestamp(context.clock, CODE_LIFETIME_MS),
      })
      .execute();
  });
  return code;
}

export function exchangeAuthorizationCode(
  context: AppContext,
  grant: { code: string; codeVerifier: string; redirectUri: string },
): Promise<TokenResponse> {
  return runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    const authorization = await database
      .deleteFrom('authorizationCodes')
      .where('codeHash', '=', hashToken(grant.code))
      .where('expiresAt', '>', getTimestamp(context.clock))
      .returningAll()
      .executeTakeFirst();
    if (authorization === undefined) {
      throw new OAuthError('invalid_grant', 'code is unknown, expired or already used');
    }
    if (authorization.codeChallenge !== hashToken(grant.codeVerifier)) {
      throw new OAuthError('invalid_grant', 'code_verifier does not match code_challenge');
    }
    if (authorization.redirectUri !== grant.redirectUri) {
      throw new OAuthError('invalid_grant', 'redirect_uri differs from the authorization request');
    }
    return createSession(transactionContext, authorization.identityId);
  });
}
