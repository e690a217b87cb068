export const OAUTH_ERROR_CODES = [
  'invalid_request',
  'invalid_client',
  'invalid_grant',
  'unsupported_grant_type',
] as const;

/** An error response of the token or revocation endpoint, as in RFC 6749, section 5.2. */
export class OAuthError extends Error {
  constructor(
    readonly code: (typeof OAUTH_ERROR_CODES)[number],
    description: string,
  ) {
    super(description);
  }
}
