import { AppState } from 'react-native';

export const INACTIVITY_TIMEOUT_MS = 60_000;

/** Resolves after `delayMs`, or as soon as `signal` aborts. A zero delay uses no timer. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  if (delayMs === 0 || signal.aborted) return Promise.resolve();

  return new Promise((resolve) => {
    const timer = setTimeout(endWait, delayMs);
    signal.addEventListener('abort', endWait);

    function endWait() {
      clearTimeout(timer);
      signal.removeEventListener('abort', endWait);
      resolve();
    }
  });
}

/**
 * Calls `onTimeout` after a foreground period with no call of `restartTimer`. A suspended iOS app
 * gets no progress event while its request continues, so background time must not count.
 */
export function startInactivityTimer(onTimeout: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let appState = AppState.currentState;

  function restartTimer() {
    clearTimeout(timer);
    if (appState !== 'background') timer = setTimeout(onTimeout, INACTIVITY_TIMEOUT_MS);
  }

  const subscription = AppState.addEventListener('change', (nextAppState) => {
    appState = nextAppState;
    restartTimer();
  });

  function stopTimer() {
    clearTimeout(timer);
    subscription.remove();
  }

  restartTimer();
  return { restartTimer, stopTimer };
}
