import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from '@/services/http/api';
import type { AppStore } from '@/store/AppStore';

import { createTestStore, restartTestStore, saveState } from '../../../testing/createTestStore';
import {
  createDeferredHandler,
  createProblemReply,
  failWithNetworkError,
  type RecordedRequest,
} from '../../../testing/fakeServer';
import { createTestPage } from '../../../testing/fixtures/page';
import { sampleApi } from '../../../testing/sampleApi';
import { MAX_CACHE_LENGTH, responseCached } from './offlineCacheSlice';
import { getStorageKey } from './persistence';

const { getOwnSample, getSample, listSamples } = sampleApi.endpoints;
const sample = { id: '1', name: 'Awa' };

function fillCache(store: AppStore, cacheKey: string, capacityRatio: number): void {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * capacityRatio);
  store.dispatch(responseCached({ cacheKey, data, isPinned: false }));
}

function getCacheKeys(store: AppStore): string[] {
  return store.getState().offlineCache.entries.map((entry) => entry.cacheKey);
}

it('has the cached data after a cold start, while the request is pending', async () => {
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

it('has the cached data offline after RTK Query has deleted its own entry', async () => {
  const { store, server } = await createTestStore({ handlers: { 'GET /samples/1': sample } });
  await store.dispatch(getSample.initiate('1', { subscribe: false }));
  store.dispatch(api.util.invalidateTags(['Player']));
  server.setHandlers({ 'GET /samples/1': failWithNetworkError });

  const result = await store.dispatch(getSample.initiate('1'));

  expect(result).toMatchObject({ error: { kind: 'network' }, data: sample });
});

it('keeps only the first page of a list', async () => {
  const firstPage = createTestPage([sample], 'second');
  const context = await createTestStore({
    handlers: {
      'GET /samples': ({ query }: RecordedRequest) =>
        query.has('cursor') ? createTestPage([{ id: '2', name: 'Moussa' }]) : firstPage,
    },
  });
  await context.store.dispatch(listSamples.initiate({}));
  await context.store.dispatch(listSamples.initiate({}, { direction: 'forward' }));
  context.server.setHandlers({ 'GET /samples': failWithNetworkError });
  const { store } = await restartTestStore(context);

  const { data } = await store.dispatch(listSamples.initiate({}));

  expect(data?.pages).toEqual([firstPage]);
});

it('evicts an object that the server no longer shows', async () => {
  const { store, server } = await createTestStore({ handlers: { 'GET /samples/1': sample } });
  await store.dispatch(getSample.initiate('1'));
  server.setHandlers({ 'GET /samples/1': createProblemReply('not_found') });

  await store.dispatch(getSample.initiate('1'));

  expect(getCacheKeys(store)).toEqual([]);
});

it('evicts the least recently used entry first', async () => {
  const { store } = await createTestStore();

  for (const cacheKey of ['a', 'b', 'a', 'c']) fillCache(store, cacheKey, 0.4);

  expect(getCacheKeys(store)).toEqual(['c', 'a']);
});

it("never evicts the user's own profile", async () => {
  const ownSample = { id: '1', name: 'x'.repeat(MAX_CACHE_LENGTH * 0.2) };
  const { store } = await createTestStore({ handlers: { 'GET /own-sample': ownSample } });
  const query = store.dispatch(getOwnSample.initiate());
  await query;

  fillCache(store, 'large', 0.9);

  expect(getCacheKeys(store)).toEqual(['large', query.queryCacheKey]);
});

it('does not rewrite the cache when a poll returns the same data', async () => {
  const { store } = await createTestStore({ handlers: { 'GET /samples/1': sample } });
  await store.dispatch(getSample.initiate('1'));
  const { offlineCache } = store.getState();

  await store.dispatch(getSample.initiate('1'));

  expect(store.getState().offlineCache).toBe(offlineCache);
});

it('stores less than 2 MB after 3 MB of responses in a three-byte script', async () => {
  const { store, server } = await createTestStore();
  const largeSample = { name: 'ኳ'.repeat(50_000) };

  for (let index = 0; index < 20; index += 1) {
    server.setHandlers({ [`GET /samples/${index}`]: largeSample });
    await store.dispatch(getSample.initiate(String(index), { subscribe: false }));
    store.dispatch(api.util.invalidateTags(['Player']));
  }
  await saveState(store);

  const json = (await AsyncStorage.getItem(getStorageKey('offlineCache'))) ?? '';
  expect(getCacheKeys(store)[0]).toBe('getSample("19")');
  expect(Buffer.byteLength(json)).toBeLessThan(2_000_000);
});
