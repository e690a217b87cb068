import { AppNavigator } from '@/navigation/AppNavigator';
import { ACCOUNT_SERVICES } from '@/services/accountServices';

import { type RenderOptions, renderWithStore } from './renderScreen';

// The tab navigator sets state from a 32 ms timer, which with real time can fire outside act().
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

/** Renders the whole app. It loads every screen, so prefer `renderScreen` for a single one. */
export function renderApp(options: RenderOptions = {}) {
  return renderWithStore(<AppNavigator />, { services: ACCOUNT_SERVICES, ...options });
}
