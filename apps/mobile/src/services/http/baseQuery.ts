import type { BaseQueryFn } from '@reduxjs/toolkit/query';

import type { PreferencesState } from '@/store/preferencesSlice';
import { accountDeleted, sessionExpired, type SessionState } from '@/store/sessionSlice';
import type { ThunkDependencies } from '@/store/ThunkDependencies';

import { type ApiError, convertToApiError } from './apiError';

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** An array repeats its key; null and undefined values are omitted. */
  params?: object;
  /** A JSON value, or `FormData`. */
  body?: unknown;
  /** Overrides the default of 15 s, for a large body or a waiting request. */
  timeoutMs?: number;
}

/** A subset of RootState, whose own type depends on this module. */
interface RequestState {
  preferences: PreferencesState;
  session: SessionState;
}

type ApiResult = { data: unknown; error?: undefined } | { error: ApiError };

/** Sends a request with the session's access token. A 401 causes one refresh and one retry. */
export const sendApiRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { url, method = 'GET', params, body, timeoutMs },
  { dispatch, extra, getState, signal },
) => {
  const { device, http, tokens } = extra as ThunkDependencies;
  const { preferences, session } = getState() as RequestState;
  const { sessionId } = tokens;

  async function sendWithToken(accessToken: string | null): Promise<ApiResult> {
    if (tokens.sessionId !== sessionId) return { error: { kind: 'cancelled' } };
    const headers = {
      'Accept-Language': preferences.language,
      ...(accessToken !== null && { Authorization: `Bearer ${accessToken}` }),
    };
    const config = { url, method, params, data: body, headers, timeout: timeoutMs, signal };
    try {
      return { data: (await http.request<unknown>(config)).data };
    } catch (error) {
      return { error: convertToApiError(error) };
    }
  }

  async function sendWithRefresh(): Promise<ApiResult> {
    const accessToken = session.status === 'authenticated' ? await tokens.getAccessToken() : null;
    const result = await sendWithToken(accessToken);
    if (result.error?.status !== 401) return result;

    const renewedToken = accessToken === null ? null : await tokens.getAccessToken(accessToken);
    if (renewedToken !== null) return sendWithToken(renewedToken);
    if (tokens.sessionId === sessionId) {
      dispatch(tokens.isAccountDeleted ? accountDeleted() : sessionExpired());
    }
    return result;
  }

  if (method !== 'GET' && !(await device.connectivity.getState()).isOnline) {
    return { error: { kind: 'offline' } };
  }
  try {
    const result = await sendWithRefresh();
    return tokens.sessionId === sessionId ? result : { error: { kind: 'cancelled' } };
  } catch (refreshError) {
    return { error: convertToApiError(refreshError) };
  }
};
