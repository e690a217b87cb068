import type { DeviceAdapters } from '@/device/DeviceAdapters';

import type { AppStore } from './AppStore';

/** Work that belongs to no screen and runs while an account is signed in. */
export interface AccountService {
  /** Called when the app shows a signed-in account. Returns the function that stops the service. */
  start: (store: AppStore, device: DeviceAdapters) => () => void;
  /** Called by the OS's periodic task, with or without a previous `start`. */
  runInBackground?: (store: AppStore, device: DeviceAdapters) => Promise<void>;
}
