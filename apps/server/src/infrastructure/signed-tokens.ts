import { createSigner, createVerifier, TokenError } from 'fast-jwt';

import type { AppContext } from '../context';
import { AppError } from '../errors';
import { getTimeMs } from './clock';

/** The JWT `aud` claim, which keeps a token of one kind from being used as another. */
type TokenAudience = 'access' | 'upload';

export function signToken(
  context: AppContext,
  claims: { audience: TokenAudience; subject: string; lifetimeMs: number },
): string {
  const sign = createSigner({
    key: context.config.secretKey,
    algorithm: 'HS256',
    aud: claims.audience,
    sub: claims.subject,
    expiresIn: claims.lifetimeMs,
    clockTimestamp: getTimeMs(context.clock),
  });
  return sign({});
}

/** Returns the token's subject, or throws `unauthenticated`. */
export function verifyToken(context: AppContext, audience: TokenAudience, token: string): string {
  const verify = createVerifier({
    key: context.config.secretKey,
    algorithms: ['HS256'],
    allowedAud: audience,
    requiredClaims: ['aud', 'exp', 'sub'],
    clockTimestamp: getTimeMs(context.clock),
  });
  try {
    return (verify(token) as { sub: string }).sub;
  } catch (error) {
    throw error instanceof TokenError ? new AppError('unauthenticated') : error;
  }
}
