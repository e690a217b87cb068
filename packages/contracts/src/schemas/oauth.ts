import { z } from 'zod';

export const OAUTH_CLIENT_ID = 'lucarne-mobile';
export const OAUTH_REDIRECT_URI = 'lucarne://auth/callback';

export const tokenResponseSchema = z.object({
  access_token: z.string(),
  token_type: z.literal('Bearer'),
  expires_in: z.int(),
  refresh_token: z.string(),
});
export type TokenResponse = z.infer<typeof tokenResponseSchema>;
