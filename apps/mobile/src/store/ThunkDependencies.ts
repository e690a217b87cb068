import type { AxiosInstance } from 'axios';

import type { DeviceAdapters } from '@/device/DeviceAdapters';
import type { TokenManager } from '@/services/http/TokenManager';

/** The third argument of every thunk. */
export interface ThunkDependencies {
  device: DeviceAdapters;
  /** Sends no access token: API calls go through the endpoints of `api`. */
  http: AxiosInstance;
  tokens: TokenManager;
  /** Resolves when the current state of the persisted slices is in storage. */
  saveState: () => Promise<void>;
}
