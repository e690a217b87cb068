import type { TokenResponse } from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { AppError } from '../../errors';
import { getTimestamp, MINUTE_MS } from '../../infrastructure/clock';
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
  const code = createOpaqueToken();
  await context.database.transaction().execute(async (transaction) => {
    // A password reset or a deletion can commit between the verification and this transaction.
    await transaction
      .selectFrom('identities')
      .select('id')
      .where('id', '=', identityId)
      .where('passwordHash', '=', passwordHash)
      .forShare()
      .executeTakeFirstOrThrow(() => new AppError('unauthenticated'));
    await transaction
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
  return context.database.transaction().execute(async (transaction) => {
    const authorization = await transaction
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
    return createSession(context, transaction, authorization.identityId);
  });
}
