import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { accountApi } from '@/services/account/accountApi';
import { applicantChangeWrite } from '@/services/applicants/applicantChangeWrite';
import { REFRESH_TOKEN_KEY } from '@/services/http/TokenManager';
import { selectHasUnsentWork } from '@/services/session/unsentWork';
import { sessionExpired, sessionStarted } from '@/store/sessionSlice';

import {
  createTestStore,
  restartTestStore,
  type TestContext,
} from '../../../testing/createTestStore';
import { createDeferredHandler } from '../../../testing/fakeServer';
import { createTestAccount } from '../../../testing/fixtures/account';
import { sampleApi } from '../../../testing/sampleApi';
import { signOut } from './signOut';

/** Account `awa` with one cached profile and unsent work. */
async function createPopulatedStore(): Promise<TestContext> {
  const context = await createTestStore({
    account: createTestAccount({ id: 'awa', displayName: 'Awa' }),
    handlers: { 'GET /samples/1': { name: 'Moussa' } },
  });
  await context.store.dispatch(sampleApi.endpoints.getSample.initiate('1'));
  await context.store.dispatch(applicantChangeWrite.enqueue({ id: '1', privateNote: 'Unsent' }));
  return context;
}

async function signInAs({ server, store }: TestContext, accountId: string): Promise<void> {
  server.setHandlers({ 'GET /account': createTestAccount({ id: accountId }) });
  store.dispatch(sessionStarted());
  await store.dispatch(accountApi.endpoints.getAccount.initiate());
  await waitFor(() => expect(store.getState().session.account?.id).toBe(accountId));
}

describe('signOut', () => {
  it('leaves nothing of the account in memory or storage', async () => {
    const { store } = await createPopulatedStore();

    await store.dispatch(signOut());

    const storedValues = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify([store.getState(), storedValues])).not.toMatch(/Awa|Moussa|Unsent/);
  });

  it('deletes the upload files, the image cache and the alerts', async () => {
    const { store, device } = await createPopulatedStore();

    await store.dispatch(signOut());

    expect(device.uploadFiles.deleteAllFiles).toHaveBeenCalled();
    expect(device.caches.clearAll).toHaveBeenCalled();
    expect(device.notifications.dismissAllAlerts).toHaveBeenCalled();
  });

  it('deletes the refresh token without waiting for its revocation', async () => {
    const { store, device } = await createTestStore({
      handlers: { 'POST /auth/revoke': createDeferredHandler().handler },
    });

    await store.dispatch(signOut());

    expect(await device.secureStore.getItem(REFRESH_TOKEN_KEY)).toBeNull();
  });

  it('keeps the preferences', async () => {
    const { store } = await createTestStore({ preferences: { theme: 'dark' } });

    await store.dispatch(signOut());

    expect(store.getState().preferences.theme).toBe('dark');
  });
});

describe('after a refused refresh and a restart', () => {
  async function createExpiredStore(): Promise<TestContext> {
    const context = await createPopulatedStore();
    context.store.dispatch(sessionExpired());
    return restartTestStore(context);
  }

  it('has no cached response', async () => {
    const { store } = await createExpiredStore();

    expect(store.getState().recentResponses).toEqual([]);
  });

  it('keeps unsent work for the same account', async () => {
    const context = await createExpiredStore();

    await signInAs(context, 'awa');

    expect(selectHasUnsentWork(context.store.getState())).toBe(true);
    expect(context.device.uploadFiles.deleteAllFiles).not.toHaveBeenCalled();
  });
});
