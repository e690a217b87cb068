import { configureStore } from '@reduxjs/toolkit';

import type { DeviceAdapters } from '@/device/DeviceAdapters';
import { api } from '@/services/http/api';
import { createHttpClient, type HttpOptions } from '@/services/http/httpClient';
import { TokenManager } from '@/services/http/TokenManager';
import { pendingUpdateMiddleware } from '@/services/offline/cacheUpdates';
import { createStateWriter, type KeyValueStorage } from '@/services/offline/persistence';
import { storedResponseMiddleware } from '@/services/offline/storedResponseMiddleware';
import { createSessionMiddleware } from '@/services/session/sessionMiddleware';
import type { AppStore } from '@/store/AppStore';
import type { RootState } from '@/store/RootState';
import type { ThunkDependencies } from '@/store/ThunkDependencies';

import { rootReducer } from './rootReducer';
import { STORED_SLICES } from './storedSlices';

declare module '@/store/ThunkDependencies' {
  interface ThunkDependencies {
    tokens: TokenManager;
  }
}

interface AppStoreOptions extends HttpOptions {
  device: DeviceAdapters;
  storage: KeyValueStorage;
  preloadedState: Partial<RootState>;
}

export function createAppStore({
  device,
  storage,
  preloadedState,
  ...httpOptions
}: AppStoreOptions): AppStore {
  const http = createHttpClient(httpOptions);
  const dependencies: ThunkDependencies = {
    device,
    http,
    tokens: new TokenManager(http, device.secureStore),
    saveState: createStateWriter(storage, STORED_SLICES, () => store.getState(), preloadedState),
  };

  const store = configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks would traverse all stored responses on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        pendingUpdateMiddleware,
        createSessionMiddleware(),
        api.middleware,
        storedResponseMiddleware,
      ),
    // The default batches by animation frame, and no frame is drawn in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  store.subscribe(() => void dependencies.saveState());
  return store;
}
