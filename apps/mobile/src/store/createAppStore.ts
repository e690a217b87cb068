import { configureStore } from '@reduxjs/toolkit';

import type { DeviceAdapters } from '@/device/DeviceAdapters';
import { api } from '@/services/api';
import { createHttpClient, type HttpOptions } from '@/services/http/httpClient';
import { TokenManager } from '@/services/http/TokenManager';
import { createSessionMiddleware } from '@/services/session/sessionMiddleware';

import { offlineCacheMiddleware } from './offlineCacheMiddleware';
import { createStateWriter } from './persistence';
import { rootReducer, type RootState } from './rootReducer';
import type { ThunkDependencies } from './ThunkDependencies';

interface AppStoreOptions extends HttpOptions {
  device: DeviceAdapters;
  preloadedState: Partial<RootState>;
}

export function createAppStore({ device, preloadedState, ...httpOptions }: AppStoreOptions) {
  const http = createHttpClient(httpOptions);
  const dependencies: ThunkDependencies = {
    device,
    http,
    tokens: new TokenManager(http, device.secureStore),
    saveState: createStateWriter(() => store.getState(), preloadedState),
  };

  const store = configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks would traverse the whole offline cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(createSessionMiddleware(), api.middleware, offlineCacheMiddleware),
    // The default batches by animation frame, and no frame is drawn in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  store.subscribe(() => void dependencies.saveState());
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
