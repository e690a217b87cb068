import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from '@/services/http/api';
import { getPagedItems } from '@/services/http/pagedQuery';
import { playerSearchApi } from '@/services/players/playerSearchApi';
import { accountLoaded } from '@/store/sessionSlice';

import {
  createTestStore,
  restartTestStore,
  saveState,
  type TestContext,
} from '../../../testing/createTestStore';
import {
  createDeferredHandler,
  createFakeServer,
  createProblemReply,
  failWithNetworkError,
  type RecordedRequest,
  Reply,
} from '../../../testing/fakeServer';
import { createTestAccount } from '../../../testing/fixtures/account';
import { createTestPage } from '../../../testing/fixtures/page';
import { createTestPlayer } from '../../../testing/fixtures/player';
import { sampleApi } from '../../../testing/sampleApi';
import { setCachedResponse, updateCachedRows } from './cacheUpdates';
import { MAX_SIZE_BYTES } from './storedResponseSlices';

const { getSample, getUnstoredSample, listOwnSamples, listSamples } = sampleApi.endpoints;
const sample = { id: '1', name: 'Awa' };
const secondSample = { id: '2', name: 'Moussa' };

function serveTwoPages({ query }: RecordedRequest) {
  return query.has('cursor') ? createTestPage([secondSample]) : createTestPage([sample], 'second');
}

/** The store after a cold start, on a server that answers no request. */
async function restartOffline(context: TestContext) {
  return (await restartTestStore({ ...context, server: createFakeServer() })).store;
}

/** Each response takes 40% of the capacity, in a script of three bytes per character. */
async function fetchLargeSamples({ store, server }: TestContext, ids: string[]): Promise<void> {
  const name = 'ኳ'.repeat((MAX_SIZE_BYTES.recentResponses * 0.4) / 3);
  for (const id of ids) {
    server.setHandlers({ [`GET /samples/${id}`]: { id, name } });
    await store.dispatch(getSample.initiate(id, { subscribe: false }));
    store.dispatch(api.util.invalidateTags(['Player']));
  }
}

describe('a stored response', () => {
  it('is the data of its query after a cold start, while the request is pending', async () => {
    const context = await createTestStore({ handlers: { 'GET /samples/1': sample } });
    await context.store.dispatch(getSample.initiate('1'));
    context.server.setHandlers({ 'GET /samples/1': createDeferredHandler().handler });
    const { store } = await restartTestStore(context);

    void store.dispatch(getSample.initiate('1'));

    expect(getSample.select('1')(store.getState())).toMatchObject({
      status: 'pending',
      data: sample,
    });
  });

  it('outlives the entry that RTK Query deletes', async () => {
    const { store, server } = await createTestStore({ handlers: { 'GET /samples/1': sample } });
    await store.dispatch(getSample.initiate('1', { subscribe: false }));
    store.dispatch(api.util.invalidateTags(['Player']));
    server.setHandlers({ 'GET /samples/1': failWithNetworkError });

    const result = await store.dispatch(getSample.initiate('1'));

    expect(result).toMatchObject({ error: { kind: 'network' }, data: sample });
  });

  it('is ignored when it does not match the schema of its endpoint', async () => {
    const context = await createTestStore({ handlers: { 'GET /samples/1': { id: '1' } } });
    await context.store.dispatch(getSample.initiate('1'));
    const store = await restartOffline(context);

    expect((await store.dispatch(getSample.initiate('1'))).data).toBeUndefined();
  });

  it('is evicted when the server no longer shows the object', async () => {
    const { store, server } = await createTestStore({ handlers: { 'GET /samples/1': sample } });
    await store.dispatch(getSample.initiate('1'));
    server.setHandlers({ 'GET /samples/1': createProblemReply('not_found') });

    await store.dispatch(getSample.initiate('1'));

    expect(store.getState().recentResponses).toEqual([]);
  });

  it('is kept after a 404 from a proxy', async () => {
    const { store, server } = await createTestStore({ handlers: { 'GET /samples/1': sample } });
    await store.dispatch(getSample.initiate('1'));
    server.setHandlers({ 'GET /samples/1': new Reply(404, '<h1>Not Found</h1>') });

    await store.dispatch(getSample.initiate('1'));

    expect(store.getState().recentResponses).toMatchObject([{ data: sample }]);
  });

  it('is not rewritten when a poll returns the same data', async () => {
    const { store } = await createTestStore({ handlers: { 'GET /samples/1': sample } });
    await store.dispatch(getSample.initiate('1'));
    const { recentResponses } = store.getState();

    await store.dispatch(getSample.initiate('1'));

    expect(store.getState().recentResponses).toBe(recentResponses);
  });

  it('is converted from the cache of version 1.0.0', async () => {
    const context = await createTestStore();
    await saveState(context.store);
    await AsyncStorage.removeItem('lucarne.recentResponses.v2');
    const entries = [{ cacheKey: 'getSample("1")', data: sample, isPinned: false, jsonLength: 80 }];
    await AsyncStorage.setItem('lucarne.offlineCache.v1', JSON.stringify({ entries }));
    const store = await restartOffline(context);

    expect((await store.dispatch(getSample.initiate('1'))).data).toEqual(sample);
  });
});

describe('cache policies', () => {
  it('stores nothing for an endpoint that declares none', async () => {
    const context = await createTestStore({ handlers: { 'GET /unstored-sample': sample } });
    await context.store.dispatch(getUnstoredSample.initiate());
    const store = await restartOffline(context);

    expect((await store.dispatch(getUnstoredSample.initiate())).data).toBeUndefined();
  });

  it('stores the first page of a recent list', async () => {
    const context = await createTestStore({ handlers: { 'GET /samples': serveTwoPages } });
    await context.store.dispatch(listSamples.initiate({}));
    await context.store.dispatch(listSamples.initiate({}, { direction: 'forward' }));
    const store = await restartOffline(context);

    const { data } = await store.dispatch(listSamples.initiate({}));

    expect(getPagedItems(data)).toEqual([sample]);
  });

  it('stores every page of a whole list, without any scrolling', async () => {
    const context = await createTestStore({ handlers: { 'GET /own-samples': serveTwoPages } });
    await context.store.dispatch(listOwnSamples.initiate());
    const store = await restartOffline(context);

    const { data } = await store.dispatch(listOwnSamples.initiate());

    expect(getPagedItems(data)).toEqual([sample, secondSample]);
  });

  it('evicts the least recently used response once their bytes exceed the limit', async () => {
    const context = await createTestStore();

    await fetchLargeSamples(context, ['a', 'b', 'a', 'c']);

    expect(context.store.getState().recentResponses.map(({ args }) => args)).toEqual(['c', 'a']);
  });

  it('never displaces a whole list with recent responses', async () => {
    const context = await createTestStore({ handlers: { 'GET /own-samples': serveTwoPages } });
    await context.store.dispatch(listOwnSamples.initiate());

    await fetchLargeSamples(context, ['a', 'b', 'c']);

    const store = await restartOffline(context);
    expect(getPagedItems((await store.dispatch(listOwnSamples.initiate())).data)).toHaveLength(2);
  });
});

describe('cache updates', () => {
  const renamedSample = { ...sample, name: 'Awa Koné' };
  const renameRows = () => updateCachedRows(listSamples, (rows) => rows.map(() => renamedSample));

  it('reach a list that is only in storage', async () => {
    const context = await createTestStore({
      handlers: { 'GET /samples': createTestPage([sample]) },
    });
    await context.store.dispatch(listSamples.initiate({}));
    const store = await restartOffline(context);

    store.dispatch(renameRows());

    const { data } = await store.dispatch(listSamples.initiate({}));
    expect(getPagedItems(data)).toEqual([renamedSample]);
  });

  it('keep a row against the response of an earlier request', async () => {
    const { handler, sendResponse } = createDeferredHandler();
    const { store } = await createTestStore({ handlers: { 'GET /samples': handler } });
    const request = store.dispatch(listSamples.initiate({}));
    await jest.advanceTimersByTimeAsync(0);

    store.dispatch(renameRows());
    sendResponse(createTestPage([sample]));

    expect(getPagedItems((await request).data)).toEqual([renamedSample]);
  });

  it('keep a record against the response of an earlier request', async () => {
    const { handler, sendResponse } = createDeferredHandler();
    const { store } = await createTestStore({ handlers: { 'GET /samples/1': handler } });
    const request = store.dispatch(getSample.initiate('1'));
    await jest.advanceTimersByTimeAsync(0);

    store.dispatch(setCachedResponse(getSample, '1', renamedSample));
    sendResponse(sample);

    expect((await request).data).toEqual(renamedSample);
  });
});

describe('a radius search', () => {
  const { searchPlayers } = playerSearchApi.endpoints;
  const account = createTestAccount();
  const NEAR_CITY = { lat: account.geo.lat + 0.0123, lng: account.geo.lng };
  const DAKAR = { lat: 14.69, lng: -17.44 };

  async function searchFrom(position: object) {
    const page = createTestPage([{ ...createTestPlayer(), distanceKm: 19.37 }], 'after-19.37');
    const context = await createTestStore({ account, handlers: { 'GET /players': page } });
    await context.store.dispatch(searchPlayers.initiate({ radiusKm: 50, ...position }));
    return context;
  }

  async function listOfflineResults(context: TestContext, position: object) {
    const store = await restartOffline(context);
    const { data } = await store.dispatch(searchPlayers.initiate({ radiusKm: 50, ...position }));
    return getPagedItems(data);
  }

  it('stores neither the device position nor a distance from it', async () => {
    const { store } = await searchFrom(NEAR_CITY);

    await saveState(store);

    const storedText = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).toContain('searchPlayers');
    expect(storedText).not.toContain(String(NEAR_CITY.lat));
    expect(storedText).not.toContain('19.37');
  });

  it.each([NEAR_CITY, {}])(
    'made near the account’s city opens offline from %j',
    async (position) => {
      const context = await searchFrom(NEAR_CITY);

      expect(await listOfflineResults(context, position)).toMatchObject([{ distanceKm: null }]);
    },
  );

  it.each([
    [DAKAR, NEAR_CITY],
    [DAKAR, {}],
    [NEAR_CITY, DAKAR],
  ])('made from %j has no offline results from %j', async (firstPosition, secondPosition) => {
    const context = await searchFrom(firstPosition);

    expect(await listOfflineResults(context, secondPosition)).toEqual([]);
  });

  it('has no offline results once the account has another city', async () => {
    const context = await searchFrom({});

    context.store.dispatch(accountLoaded({ ...account, cityId: 2253354, geo: DAKAR }));

    expect(await listOfflineResults(context, {})).toEqual([]);
  });
});
