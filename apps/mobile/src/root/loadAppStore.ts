import AsyncStorage from '@react-native-async-storage/async-storage';
import once from 'lodash/once';

import type { DeviceAdapters } from '@/device/DeviceAdapters';
import { i18n } from '@/i18n';
import { readPersistedState } from '@/services/offline/persistence';
import type { AppStore } from '@/store/AppStore';

import { createAppStore } from './createAppStore';
import { STORED_SLICES } from './storedSlices';

/**
 * Returns the one store of this process. The UI and the background task share it: two stores
 * would overwrite each other's stored state and rotate the same refresh token.
 */
export const loadAppStore = once(async (device: DeviceAdapters): Promise<AppStore> => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

  const [persistedState, connectivity] = await Promise.all([
    readPersistedState(AsyncStorage, STORED_SLICES),
    device.connectivity.getState(),
  ]);
  const preloadedState = { ...persistedState, connectivity };
  const store = createAppStore({ device, storage: AsyncStorage, apiUrl, preloadedState });
  await i18n.changeLanguage(store.getState().preferences.language);
  return store;
});
