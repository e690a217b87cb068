import { AppState, type AppStateStatus } from 'react-native';

import { INACTIVITY_TIMEOUT_MS, startInactivityTimer } from './uploadTimers';

function changeAppState(appState: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](appState);
}

it('does not time out in the background', () => {
  const onTimeout = jest.fn();
  const timer = startInactivityTimer(onTimeout);

  changeAppState('background');
  timer.restartTimer();
  jest.advanceTimersByTime(10 * INACTIVITY_TIMEOUT_MS);

  expect(onTimeout).not.toHaveBeenCalled();
});

it('times out one period after the return to the foreground', () => {
  const onTimeout = jest.fn();
  startInactivityTimer(onTimeout);
  changeAppState('background');

  changeAppState('active');
  jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS);

  expect(onTimeout).toHaveBeenCalledTimes(1);
});
