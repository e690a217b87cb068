import { ACCOUNT_SERVICES } from '@/root/accountServices';
import { AppNavigator } from '@/root/navigators/AppNavigator';

import { type RenderOptions, renderWithStore } from './renderScreen';

/** Renders the whole app. It loads every screen, so prefer `renderScreen` for a single one. */
export function renderApp(options: RenderOptions = {}) {
  return renderWithStore(<AppNavigator />, { services: ACCOUNT_SERVICES, ...options });
}
