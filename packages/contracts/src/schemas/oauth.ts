import { z } from 'zod';

export const OAUTH_CLIENT_ID = 'lucarne-mobile';
export const OAUTH_REDIRECT_URI = 'lucarne://auth/callback';

/** The `error_description` of `invalid_grant` for a refresh token of a deleted account. */
export const ACCOUNT_DELETED_DESCRIPTION = 'The account is deleted';

export const tokenResponseSchema = z.object({
  access_token: z.string(),
  token_type: z.literal('Bearer'),
  expires_in: z.int(),
  refresh_token: z.string(),
});
export type TokenResponse = z.infer<typeof tokenResponseSchema>;
