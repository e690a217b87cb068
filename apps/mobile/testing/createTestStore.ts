import type { Account } from '@lucarne/contracts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { createAppStore } from '@/root/createAppStore';
import { STORED_SLICES } from '@/root/storedSlices';
import { api } from '@/services/http/api';
import { REFRESH_TOKEN_KEY } from '@/services/http/TokenManager';
import { readPersistedState } from '@/services/offline/persistence';
import type { AppStore } from '@/store/AppStore';
import { preferencesChanged, type PreferencesState } from '@/store/preferencesSlice';
import type { RootState } from '@/store/RootState';
import { accountLoaded, sessionStarted } from '@/store/sessionSlice';

import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import { createFakeServer, type FakeServer, type Handlers } from './fakeServer';
import { createTestAccount, createTestTokens } from './fixtures/account';

export const TEST_API_URL = 'https://api.lucarne.test';

export interface TestStoreOptions {
  /** The signed-in account, a player by default. Null is signed out. */
  account?: Account | null;
  handlers?: Handlers;
  device?: FakeAdapters;
  isOnline?: boolean;
  preferences?: Partial<PreferencesState>;
  preloadedState?: Partial<RootState>;
}

export interface TestContext {
  store: AppStore;
  device: FakeAdapters;
  server: FakeServer;
}

const openStores: AppStore[] = [];

export function saveState(store: AppStore): Promise<void> {
  return store.dispatch((_dispatch, _getState, dependencies) => dependencies.saveState());
}

afterEach(async () => {
  cleanup();
  for (const store of openStores.splice(0)) {
    // Cancels RTK Query's polling and cache expiry timers.
    store.dispatch(api.util.resetApiState());
    await saveState(store);
  }
  await AsyncStorage.clear();
});

async function openStore(device: FakeAdapters, server: FakeServer, state?: Partial<RootState>) {
  const store = createAppStore({
    device,
    storage: AsyncStorage,
    apiUrl: TEST_API_URL,
    httpAdapter: server.httpAdapter,
    preloadedState: { connectivity: await device.connectivity.getState(), ...state },
  });
  openStores.push(store);
  return store;
}

/** The real store, on fake device adapters and a fake server. No account service is started. */
export async function createTestStore({
  account = createTestAccount(),
  handlers,
  device = createFakeAdapters(),
  isOnline = true,
  preferences,
  preloadedState,
}: TestStoreOptions = {}): Promise<TestContext> {
  const server = createFakeServer({
    'POST /auth/token': createTestTokens(),
    'POST /auth/revoke': {},
    ...(account && { 'GET /account': account }),
    ...handlers,
  });
  if (!isOnline) device.emitConnectivity({ isOnline, isCellular: false });

  const store = await openStore(device, server, preloadedState);
  store.dispatch(preferencesChanged({ language: 'en', ...preferences }));
  await i18n.changeLanguage(store.getState().preferences.language);
  if (account !== null) {
    await device.secureStore.setItem(REFRESH_TOKEN_KEY, 'stored-refresh-token');
    store.dispatch(sessionStarted());
    store.dispatch(accountLoaded(account));
  }
  return { store, device, server };
}

/** Simulates a cold start: a new store from storage, on the same device and server. */
export async function restartTestStore(context: TestContext): Promise<TestContext> {
  const { store, device, server } = context;
  await saveState(store);
  return {
    store: await openStore(device, server, await readPersistedState(AsyncStorage, STORED_SLICES)),
    device,
    server,
  };
}
