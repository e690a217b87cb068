import {
  ACCOUNT_DELETED_DESCRIPTION,
  OAUTH_CLIENT_ID,
  type TokenResponse,
  tokenResponseSchema,
} from '@lucarne/contracts';
import { type AxiosInstance, isAxiosError } from 'axios';

import type { SecureStoreAdapter } from '@/device/types/secureStore';

export const REFRESH_TOKEN_KEY = 'refreshToken';

interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

interface OAuthError {
  error?: string;
  error_description?: string;
}

/** A proxy or captive portal can answer 4xx too; only the OAuth error code is a refusal. */
function findGrantRefusal(error: unknown): OAuthError | undefined {
  const body = isAxiosError<OAuthError | null>(error) ? error.response?.data : undefined;
  return body?.error === 'invalid_grant' ? body : undefined;
}

/** Keeps the access token in memory and the refresh token in the secure store. */
export class TokenManager {
  /** Changes when a session starts or ends, which identifies the responses of an earlier one. */
  sessionId = 0;
  /** The server refused the refresh token because its account no longer exists. */
  isAccountDeleted = false;
  private accessToken: string | null = null;
  private pendingRefresh: Promise<string | null> | null = null;

  constructor(
    private readonly http: AxiosInstance,
    private readonly secureStore: SecureStoreAdapter,
  ) {}

  async exchangeCode({ code, codeVerifier, redirectUri }: AuthorizationGrant): Promise<void> {
    const tokens = await this.requestTokens({
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
    });
    this.resetSession();
    await this.saveTokens(tokens);
  }

  /**
   * Returns an access token other than `rejectedToken`, or null when the refresh token is missing
   * or refused. Concurrent callers share one refresh. Any other failure rejects.
   */
  async getAccessToken(rejectedToken?: string): Promise<string | null> {
    if (this.accessToken !== null && this.accessToken !== rejectedToken) return this.accessToken;

    const refresh = (this.pendingRefresh ??= this.refreshTokens());
    try {
      return await refresh;
    } finally {
      if (this.pendingRefresh === refresh) this.pendingRefresh = null;
    }
  }

  /** Deletes both tokens, and revokes them without waiting, so that it also works offline. */
  async discardTokens(): Promise<void> {
    this.resetSession();
    const refreshToken = await this.secureStore.getItem(REFRESH_TOKEN_KEY);
    if (refreshToken === null) return;
    await this.secureStore.deleteItem(REFRESH_TOKEN_KEY);
    this.postForm('/auth/revoke', { token: refreshToken }).catch(() => {
      console.warn('POST /auth/revoke failed; the deleted refresh token is left to expire');
    });
  }

  private async refreshTokens(): Promise<string | null> {
    const { sessionId } = this;
    const refreshToken = await this.secureStore.getItem(REFRESH_TOKEN_KEY);
    if (refreshToken === null) return null;

    try {
      const tokens = await this.requestTokens({
        grant_type: 'refresh_token',
        refresh_token: refreshToken,
      });
      if (sessionId !== this.sessionId) return null;
      await this.saveTokens(tokens);
      return tokens.access_token;
    } catch (error) {
      const refusal = findGrantRefusal(error);
      if (refusal === undefined) throw error;
      this.isAccountDeleted = refusal.error_description === ACCOUNT_DELETED_DESCRIPTION;
      return null;
    }
  }

  private resetSession(): void {
    this.sessionId += 1;
    this.isAccountDeleted = false;
    this.accessToken = null;
    this.pendingRefresh = null;
  }

  private async saveTokens(tokens: TokenResponse): Promise<void> {
    this.accessToken = tokens.access_token;
    await this.secureStore.setItem(REFRESH_TOKEN_KEY, tokens.refresh_token);
  }

  private async requestTokens(fields: Record<string, string>): Promise<TokenResponse> {
    const response = await this.postForm('/auth/token', fields);
    return tokenResponseSchema.parse(response.data);
  }

  private postForm(url: string, fields: Record<string, string>) {
    const body = new URLSearchParams({ client_id: OAUTH_CLIENT_ID, ...fields }).toString();
    return this.http.post<unknown>(url, body, {
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    });
  }
}
