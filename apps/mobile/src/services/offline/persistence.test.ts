import AsyncStorage from '@react-native-async-storage/async-storage';

import { preferencesChanged } from '@/store/preferencesSlice';

import { createTestStore, restartTestStore, saveState } from '../../../testing/createTestStore';
import { createTestAccount } from '../../../testing/fixtures/account';
import { getStorageKey } from './persistence';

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
