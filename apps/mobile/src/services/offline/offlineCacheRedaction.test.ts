import AsyncStorage from '@react-native-async-storage/async-storage';

import { getPagedItems } from '@/services/http/pagedQuery';
import { playerSearchApi } from '@/services/players/playerSearchApi';

import { createTestStore, restartTestStore, saveState } from '../../../testing/createTestStore';
import { failWithNetworkError } from '../../../testing/fakeServer';
import { createTestPage } from '../../../testing/fixtures/page';

const { searchPlayers } = playerSearchApi.endpoints;
const filters = { radiusKm: 50, country: ['SN', 'ML'], maxAge: 18 };

async function searchFromDevicePosition() {
  const handlers = {
    'GET /players': createTestPage([{ id: '1', distanceKm: 19.37 }], 'after-19.37'),
  };
  const context = await createTestStore({ handlers });
  await context.store.dispatch(searchPlayers.initiate({ ...filters, lat: 14.72, lng: -17.27 }));
  return context;
}

it('stores neither the device position nor a distance from it', async () => {
  const { store } = await searchFromDevicePosition();

  await saveState(store);

  const storedText = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).toContain('searchPlayers');
  expect(storedText).not.toMatch(/14\.72|17\.27|19\.37/);
});

it.each([
  ['another position', { lat: 14.8, lng: -17.3 }],
  ['no position', {}],
])('restores the results offline with %s', async (_description, position) => {
  const context = await searchFromDevicePosition();
  context.server.setHandlers({ 'GET /players': failWithNetworkError });
  const { store } = await restartTestStore(context);

  const { data } = await store.dispatch(searchPlayers.initiate({ ...filters, ...position }));

  expect(getPagedItems(data)).toEqual([{ id: '1', distanceKm: null }]);
});
