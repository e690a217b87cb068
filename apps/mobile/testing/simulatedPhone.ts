import type { AxiosAdapter } from 'axios';

import { createAppStore } from '@/root/createAppStore';
import { outboxService } from '@/root/queuedWrites';
import { STORED_SLICES } from '@/root/storedSlices';
import { REFRESH_TOKEN_KEY } from '@/services/http/TokenManager';
import {
  getStorageKey,
  type KeyValueStorage,
  readPersistedState,
} from '@/services/offline/persistence';
import { connectivityChanged } from '@/store/connectivitySlice';

import { TEST_API_URL } from './createTestStore';
import type { FakeAccountServer } from './fakeAccountServer';
import { createFakeAdapters } from './fakeAdapters';
import { failWithTimeout } from './fakeServer';
import { createTestAccount } from './fixtures/account';

/** What the network does to one request. */
export interface NetworkFault {
  requestDelayMs: number;
  responseDelayMs: number;
  lostPart: 'none' | 'request' | 'response';
}

const NO_FAULT: NetworkFault = { requestDelayMs: 0, responseDelayMs: 0, lostPart: 'none' };

interface PhoneOptions {
  getNextFault?: () => NetworkFault | undefined;
  isOnline?: boolean;
  /** By storage key. The default has only a session. */
  storedValues?: Record<string, unknown>;
}

const account = createTestAccount();
const session = { status: 'authenticated', account, dataOwnerId: account.id };

/** The real store and outbox of a signed-in phone, with its own storage, files and network. */
export async function createSimulatedPhone(server: FakeAccountServer, options: PhoneOptions) {
  const initialValues = options.storedValues ?? { [getStorageKey('session')]: session };
  const storedValues = new Map(
    Object.entries(initialValues).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const device = createFakeAdapters();
  device.emitConnectivity({ isOnline: options.isOnline ?? true, isCellular: false });
  await device.secureStore.setItem(REFRESH_TOKEN_KEY, 'stored-refresh-token');

  async function launchApp() {
    let isKilled = false;

    /** Never resolves in a killed process, which therefore sends and stores nothing more. */
    async function waitWhileAlive(delayMs: number): Promise<void> {
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (isKilled) await new Promise(() => undefined);
    }

    async function transmitRequest<Response>(handleRequest: () => Promise<Response>) {
      const { requestDelayMs, responseDelayMs, lostPart } = options.getNextFault?.() ?? NO_FAULT;
      await waitWhileAlive(requestDelayMs);
      const { isOnline } = await device.connectivity.getState();
      if (!isOnline || lostPart === 'request') failWithTimeout();
      return handleRequest().finally(async () => {
        await waitWhileAlive(responseDelayMs);
        if (lostPart === 'response') failWithTimeout();
      });
    }

    const storage: KeyValueStorage = {
      getAllKeys: () => Promise.resolve([...storedValues.keys()]),
      getItem: (key) => Promise.resolve(storedValues.get(key) ?? null),
      multiRemove: (keys) => Promise.resolve(keys.forEach((key) => storedValues.delete(key))),
      async multiSet(entries) {
        await waitWhileAlive(0);
        for (const [key, value] of entries) storedValues.set(key, value);
      },
    };
    const httpAdapter: AxiosAdapter = (config) => transmitRequest(() => server.httpAdapter(config));
    const sendRange: typeof server.acceptRange = (range) =>
      transmitRequest(() => server.acceptRange(range));

    const appDevice = { ...device, uploadFiles: { ...device.uploadFiles, sendRange } };
    const preloadedState = {
      ...(await readPersistedState(storage, STORED_SLICES)),
      connectivity: await device.connectivity.getState(),
    };
    const store = createAppStore({
      device: appDevice,
      storage,
      apiUrl: TEST_API_URL,
      httpAdapter,
      preloadedState,
    });
    const stopOutbox = outboxService.start(store, appDevice);

    function killApp(): void {
      isKilled = true;
      stopOutbox();
    }
    return { store, killApp };
  }

  const phone = {
    ...(await launchApp()),
    device,
    listStorageKeys: () => [...storedValues.keys()],
    async restartApp(): Promise<void> {
      phone.killApp();
      Object.assign(phone, await launchApp());
    },
    setOnline(isOnline: boolean): void {
      device.emitConnectivity({ isOnline, isCellular: false });
      phone.store.dispatch(connectivityChanged({ isOnline, isCellular: false }));
    },
  };
  return phone;
}

export type SimulatedPhone = Awaited<ReturnType<typeof createSimulatedPhone>>;
