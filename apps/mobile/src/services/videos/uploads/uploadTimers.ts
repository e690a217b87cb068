import { AppState } from 'react-native';

export const INACTIVITY_TIMEOUT_MS = 60_000;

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
