import { waitFor } from '@testing-library/react-native';

import { createTestStore } from '../../testing/createTestStore';
import type { RecordedRequest } from '../../testing/fakeServer';
import { sampleApi } from '../../testing/sampleApi';
import { accountSyncService } from './accountSyncService';
import { changeLanguage } from './changeLanguage';
import { startServices } from './serviceRunner';

it('refetches the open queries in the new language', async () => {
  const { getSample } = sampleApi.endpoints;
  const { store } = await createTestStore({
    handlers: {
      'GET /samples/1': ({ headers }: RecordedRequest) => ({
        name: headers['Accept-Language'] === 'fr' ? 'Londres' : 'London',
      }),
    },
  });
  await store.dispatch(getSample.initiate('1'));

  await store.dispatch(changeLanguage('fr'));

  await waitFor(() => expect(getSample.select('1')(store.getState()).data?.name).toBe('Londres'));
});

it('sends a language selected offline to the server on reconnection', async () => {
  const { store, server, device } = await createTestStore({ isOnline: false });
  startServices(store, device, [accountSyncService]);
  await store.dispatch(changeLanguage('fr'));

  device.emitConnectivity({ isOnline: true, isCellular: false });

  await waitFor(() =>
    expect(server.getRequests('PATCH /account')).toMatchObject([{ body: { language: 'fr' } }]),
  );
});
