import { createHash, randomBytes } from 'node:crypto';

export function createOpaqueToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The stored form of an opaque token. It is also the S256 transformation of PKCE. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
