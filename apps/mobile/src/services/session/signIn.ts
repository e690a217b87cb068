import { languageSchema, OAUTH_CLIENT_ID } from '@lucarne/contracts';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';

import { changeLanguage } from '@/services/account/changeLanguage';
import type { AppThunk } from '@/store/AppThunk';
import { sessionStarted } from '@/store/sessionSlice';

/** In the secure store, because the OS can kill the app while the browser is open. */
const AUTHORIZATION_KEY = 'pendingAuthorization';

interface PendingAuthorization {
  state: string;
  codeVerifier: string;
}

export type AuthorizationMode = 'signIn' | 'signUp';

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** Opens the hosted page. Resolves to the callback URL, or null when the user closes the page. */
export function openAuthorizationPage(mode: AuthorizationMode): AppThunk<Promise<string | null>> {
  return async (_dispatch, getState, { device, http }) => {
    // RFC 7636 requires a verifier of 43 to 128 characters; a UUID has 36.
    const authorization: PendingAuthorization = {
      state: randomUUID(),
      codeVerifier: randomUUID() + randomUUID(),
    };
    await device.secureStore.setItem(AUTHORIZATION_KEY, JSON.stringify(authorization));

    const params = {
      response_type: 'code',
      client_id: OAUTH_CLIENT_ID,
      redirect_uri: device.browser.redirectUri,
      state: authorization.state,
      code_challenge: await createCodeChallenge(authorization.codeVerifier),
      code_challenge_method: 'S256',
      ui_locales: getState().preferences.language,
      prompt: mode === 'signUp' ? 'create' : undefined,
    };
    return device.browser.openAuthSession(http.getUri({ url: '/auth/authorize', params }));
  };
}

/** Exchanges the code of `callbackUrl`. Ignores a URL whose `state` is not the pending one. */
export function completeSignIn(callbackUrl: string): AppThunk {
  return async (dispatch, _getState, { device, tokens }) => {
    const { searchParams } = new URL(callbackUrl);
    const code = searchParams.get('code');
    const json = await device.secureStore.getItem(AUTHORIZATION_KEY);
    if (code === null || json === null) return;

    const { state, codeVerifier } = JSON.parse(json) as PendingAuthorization;
    if (searchParams.get('state') !== state) return;

    await tokens.exchangeCode({ code, codeVerifier, redirectUri: device.browser.redirectUri });
    await device.secureStore.deleteItem(AUTHORIZATION_KEY);
    // The hosted page has its own language switch.
    const { data: language } = languageSchema.safeParse(searchParams.get('ui_locales'));
    if (language) await dispatch(changeLanguage(language));
    dispatch(sessionStarted());
  };
}
