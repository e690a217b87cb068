import { waitFor } from '@testing-library/react-native';

import { createTestStore } from '../../../testing/createTestStore';
import type { RecordedRequest } from '../../../testing/fakeServer';
import { sampleApi } from '../../../testing/sampleApi';
import { changeLanguage } from './changeLanguage';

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
