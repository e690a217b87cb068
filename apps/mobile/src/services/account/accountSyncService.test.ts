import { waitFor } from '@testing-library/react-native';

import { startServices } from '@/root/serviceRunner';

import { createTestStore } from '../../../testing/createTestStore';
import { accountSyncService } from './accountSyncService';
import { changeLanguage } from './changeLanguage';

it('sends a language selected offline to the server on reconnection', async () => {
  const { store, server, device } = await createTestStore({ isOnline: false });
  startServices(store, device, [accountSyncService]);
  await store.dispatch(changeLanguage('fr'));

  device.emitConnectivity({ isOnline: true, isCellular: false });

  await waitFor(() =>
    expect(server.getRequests('PATCH /account')).toMatchObject([{ body: { language: 'fr' } }]),
  );
});
