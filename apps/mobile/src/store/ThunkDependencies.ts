import type { AxiosInstance } from 'axios';

import type { DeviceAdapters } from '@/device/DeviceAdapters';

/** The third argument of every thunk. root/createAppStore.ts adds `tokens`. */
export interface ThunkDependencies {
  device: DeviceAdapters;
  /** Sends no access token: API calls go through the endpoints of `api`. */
  http: AxiosInstance;
  /** Resolves when the current state of the persisted slices is in storage. */
  saveState: () => Promise<void>;
}
