import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '@/device/DeviceContext';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLinkListener } from '@/hooks/useLinkListener';
import { convertToApiError, isTransientError } from '@/services/http/apiError';
import {
  type AuthorizationMode,
  completeSignIn,
  openAuthorizationPage,
} from '@/services/session/signIn';
import { useAppDispatch } from '@/store/hooks';

interface SignInFailure {
  message: string;
  /** Set when the same authorization code can be exchanged again. */
  retryExchange?: () => Promise<void>;
}

export function useSignIn() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { browser } = useDevice();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [isBrowserOpen, setIsBrowserOpen] = useState(false);
  const [isExchanging, setIsExchanging] = useState(false);
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const lastCallbackUrlRef = useRef<string | null>(null);

  async function exchangeCode(callbackUrl: string): Promise<void> {
    setFailure(null);
    setIsExchanging(true);
    try {
      await dispatch(completeSignIn(callbackUrl));
    } catch (cause) {
      const error = convertToApiError(cause);
      setFailure(
        isTransientError(error)
          ? { message: getErrorMessage(error), retryExchange: () => exchangeCode(callbackUrl) }
          : { message: t('auth.welcome.signInFailed') },
      );
    } finally {
      setIsExchanging(false);
    }
  }

  // Android can deliver one callback as the browser's result and as a link. The code is single-use.
  function handleUrl(url: string | null): void {
    if (!url?.startsWith(browser.redirectUri) || url === lastCallbackUrlRef.current) return;
    lastCallbackUrlRef.current = url;
    void exchangeCode(url);
  }
  useLinkListener(handleUrl);

  async function startSignIn(mode: AuthorizationMode): Promise<void> {
    if (!isOnline) return setFailure({ message: t('requests.errors.offline') });
    setFailure(null);
    setIsBrowserOpen(true);
    try {
      handleUrl(await dispatch(openAuthorizationPage(mode)));
    } catch {
      setFailure({ message: t('auth.welcome.signInFailed') });
    } finally {
      setIsBrowserOpen(false);
    }
  }

  return { startSignIn, isBrowserOpen, isExchanging, failure };
}
