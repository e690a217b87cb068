import { createHash, createHmac, randomBytes } from 'node:crypto';

import type { AppContext } from '../../context';

export function createOpaqueToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The stored form of an opaque token. It is also the S256 transformation of PKCE. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

/** For a `value` that could be guessed from a plain hash, such as an email address. */
export function createKeyedHash({ config }: AppContext, value: string): string {
  return createHmac('sha256', config.secretKey).update(value).digest('base64url');
}
