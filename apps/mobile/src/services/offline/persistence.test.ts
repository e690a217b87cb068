import AsyncStorage from '@react-native-async-storage/async-storage';

import { STORED_SLICES } from '@/root/storedSlices';
import { preferencesChanged } from '@/store/preferencesSlice';

import { createTestStore, restartTestStore, saveState } from '../../../testing/createTestStore';
import { createTestAccount } from '../../../testing/fixtures/account';
import { getStorageKey, readPersistedState } from './persistence';

it('restores the preferences after a restart', async () => {
  const context = await createTestStore({ preferences: { theme: 'dark', isUploadWifiOnly: true } });

  const { store } = await restartTestStore(context);

  expect(store.getState().preferences).toMatchObject({ theme: 'dark', isUploadWifiOnly: true });
});

it('restores the account with no request', async () => {
  const account = createTestAccount({ role: 'scout' });

  const { store, server } = await restartTestStore(await createTestStore({ account }));

  expect(store.getState().session.account).toEqual(account);
  expect(server.getRequests('GET /account')).toEqual([]);
});

it('restores the other slices when one stored value is corrupt', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const context = await createTestStore({ preferences: { theme: 'dark' } });
  await saveState(context.store);
  await AsyncStorage.setItem(getStorageKey('recentResponses'), '[{"data":');

  const { store } = await restartTestStore(context);

  expect(store.getState()).toMatchObject({
    recentResponses: [],
    preferences: { theme: 'dark' },
  });
});

it('repeats a write that failed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const context = await createTestStore();
  await saveState(context.store);
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk is full'));

  context.store.dispatch(preferencesChanged({ theme: 'light' }));
  const { store } = await restartTestStore(context);

  expect(store.getState().preferences.theme).toBe('light');
});

it('ignores a stored slice of the wrong shape', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await AsyncStorage.setItem(getStorageKey('savedSearches'), '{"players":{"position":3}}');

  expect(await readPersistedState(AsyncStorage, STORED_SLICES)).toEqual({});
});

it('keeps the other outbox entries when one is invalid', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const entry = { type: 'videoOrder', status: 'queued', error: null, wasAttempted: false };
  const entries = [
    { ...entry, payload: null },
    { ...entry, payload: { videoIds: ['a'] } },
  ];
  await AsyncStorage.setItem(getStorageKey('outbox'), JSON.stringify(entries));

  const { outbox } = await readPersistedState(AsyncStorage, STORED_SLICES);

  expect(outbox).toMatchObject([{ payload: { videoIds: ['a'] } }]);
});

describe('an interrupted migration', () => {
  const V1_KEY = 'lucarne.privateNoteQueue.v1';

  beforeEach(() => AsyncStorage.setItem(V1_KEY, '[{"applicationId":"1","privateNote":"Quick"}]'));

  it('keeps the v1 value when its conversion cannot be written', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk is full'));

    const { outbox } = await readPersistedState(AsyncStorage, STORED_SLICES);

    expect(outbox).toHaveLength(1);
    expect(await AsyncStorage.getAllKeys()).toEqual([V1_KEY]);
  });

  it('does not queue again what has been sent since', async () => {
    await AsyncStorage.setItem(getStorageKey('outbox'), '[]');

    expect((await readPersistedState(AsyncStorage, STORED_SLICES)).outbox).toEqual([]);
  });
});
