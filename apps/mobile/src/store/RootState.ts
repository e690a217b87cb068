import type { ConnectivityState } from '@/device/types/connectivity';

import type { PendingLinkState } from './pendingLinkSlice';
import type { PreferencesState } from './preferencesSlice';
import type { SessionState } from './sessionSlice';

/** root/rootReducer.ts adds the slices of `services` by declaration merging. */
export interface RootState {
  connectivity: ConnectivityState;
  pendingLink: PendingLinkState;
  preferences: PreferencesState;
  session: SessionState;
}
