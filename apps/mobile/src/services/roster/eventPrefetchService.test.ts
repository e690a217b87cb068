import dayjs from 'dayjs';

import { createTestStore, type TestStoreOptions } from '../../../testing/createTestStore';
import { createTestAccount } from '../../../testing/fixtures/account';
import {
  createTestApplication,
  createTestClubOpportunity,
} from '../../../testing/fixtures/application';
import { createTestPage } from '../../../testing/fixtures/page';
import { flushPromises } from '../../../testing/flushPromises';
import { eventPrefetchService } from './eventPrefetchService';

async function listStoredEndpoints(options: TestStoreOptions): Promise<string[]> {
  const { store, device } = await createTestStore(options);
  const stopService = eventPrefetchService.start(store, device);
  await flushPromises();
  stopService();
  return store.getState().wholeResponses.map(({ endpointName }) => endpointName);
}

it.each([
  ['accepted', true],
  ['shortlisted', false],
] as const)('stores the application of a player who is %s: %s', async (status, expected) => {
  const application = createTestApplication({ status });

  const endpointNames = await listStoredEndpoints({
    handlers: {
      'GET /applications': createTestPage([application]),
      'GET /applications/application': application,
    },
  });

  expect(endpointNames.includes('getApplication')).toBe(expected);
});

it.each([
  [3, true],
  [30, false],
])('stores the roster of an event in %i days: %s', async (dayCount, expected) => {
  const eventDate = dayjs().add(dayCount, 'day').format('YYYY-MM-DD');
  const opportunity = { ...createTestClubOpportunity({ accepted: 1 }), eventDate };

  const endpointNames = await listStoredEndpoints({
    account: createTestAccount({ role: 'club' }),
    handlers: {
      'GET /club/opportunities': createTestPage([opportunity]),
      'GET /opportunities/trial/roster': { items: [] },
    },
  });

  expect(endpointNames.includes('getRoster')).toBe(expected);
});
