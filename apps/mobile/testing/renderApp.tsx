import { AppNavigator } from '@/navigation/AppNavigator';
import { ACCOUNT_SERVICES } from '@/services/accountServices';

import { type RenderOptions, renderWithStore } from './renderScreen';

/** Renders the whole app. It loads every screen, so prefer `renderScreen` for a single one. */
export function renderApp(options: RenderOptions = {}) {
  return renderWithStore(<AppNavigator />, { services: ACCOUNT_SERVICES, ...options });
}
