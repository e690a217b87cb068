import { getPagedItems } from '@/services/http/pagedQuery';

import { createTestStore } from '../../../testing/createTestStore';
import { createDeferredHandler, type RecordedRequest } from '../../../testing/fakeServer';
import { createTestApplicant } from '../../../testing/fixtures/application';
import { createTestPage } from '../../../testing/fixtures/page';
import { applicantsApi } from './applicantsApi';

const { decideApplicants, listApplicants, updateApplicant } = applicantsApi.endpoints;
const PARAMS = { opportunityId: 'trial', status: 'submitted' } as const;

/** Page n has one applicant, whose ID is n. */
function createApplicantPage({ query }: RecordedRequest) {
  const pageNumber = Number(query.get('cursor') ?? 1);
  return createTestPage([createTestApplicant(`${pageNumber}`)], `${pageNumber + 1}`);
}

function createPageWithoutSecondApplicant(request: RecordedRequest) {
  const page = createApplicantPage(request);
  return { ...page, items: page.items.filter(({ id }) => id !== '2') };
}

async function loadThreePages() {
  const { store, server } = await createTestStore({
    handlers: {
      'GET /applications': createApplicantPage,
      'PATCH /applications/2': createTestApplicant('2', { status: 'rejected' }),
    },
  });
  const fetchNextPage = () =>
    store.dispatch(listApplicants.initiate(PARAMS, { direction: 'forward' }));
  await store.dispatch(listApplicants.initiate(PARAMS));
  await fetchNextPage();
  await fetchNextPage();

  async function getSettledIds() {
    await jest.advanceTimersByTimeAsync(0);
    return getPagedItems(listApplicants.select(PARAMS)(store.getState()).data).map(({ id }) => id);
  }
  return { store, server, fetchNextPage, getSettledIds };
}

it('removes a decided applicant from the loaded pages without requesting them again', async () => {
  const { store, server, getSettledIds } = await loadThreePages();

  await store.dispatch(updateApplicant.initiate({ id: '2', status: 'rejected' }));

  expect(await getSettledIds()).toEqual(['1', '3']);
  expect(server.getRequests('GET /applications')).toHaveLength(3);
});

it('keeps a decision made while the next page is loading', async () => {
  const { store, server, fetchNextPage, getSettledIds } = await loadThreePages();
  const { handler, sendResponse } = createDeferredHandler();
  server.setHandlers({ 'GET /applications': handler });
  void fetchNextPage();

  await store.dispatch(updateApplicant.initiate({ id: '2', status: 'rejected' }));
  sendResponse(createTestPage([createTestApplicant('4')]));

  expect(await getSettledIds()).toEqual(['1', '3', '4']);
});

it('refreshes every loaded page when a notification invalidates the applications', async () => {
  const { store, server, getSettledIds } = await loadThreePages();
  server.setHandlers({ 'GET /applications': createPageWithoutSecondApplicant });

  store.dispatch(applicantsApi.util.invalidateTags(['Application']));

  expect(await getSettledIds()).toEqual(['1', '3']);
});

it('refreshes the list when the server skips an applicant', async () => {
  const { store, server, getSettledIds } = await loadThreePages();
  server.setHandlers({
    'GET /applications': createPageWithoutSecondApplicant,
    'POST /applications/decisions': { updatedCount: 0, skippedIds: ['2'] },
  });

  await store.dispatch(
    decideApplicants.initiate({ applicationIds: ['2'], status: 'accepted', note: null }),
  );

  expect(await getSettledIds()).toEqual(['1', '3']);
});
