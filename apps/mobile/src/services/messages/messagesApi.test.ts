import { createTestMessage } from '../../../testing/fixtures/network';
import { createTestPage } from '../../../testing/fixtures/page';
import { mergeLatestPage } from './messagesApi';

function createMessagePage(ids: string[], nextCursor: string | null) {
  return createTestPage(
    ids.map((id) => createTestMessage({ id })),
    nextCursor,
  );
}

const LOADED_DATA = {
  pages: [createMessagePage(['4', '3'], 'before-3'), createMessagePage(['2', '1'], null)],
  pageParams: [null, 'before-3'],
};

it('prepends new messages and keeps the older pages and their cursors', () => {
  expect(mergeLatestPage(LOADED_DATA, createMessagePage(['5', '4'], 'before-4'))).toEqual({
    pages: [createMessagePage(['5', '4', '3'], 'before-3'), createMessagePage(['2', '1'], null)],
    pageParams: [null, 'before-3'],
  });
});

it('restarts from the latest page when it does not overlap the loaded messages', () => {
  const latestPage = createMessagePage(['7', '6'], 'before-6');

  expect(mergeLatestPage(LOADED_DATA, latestPage)).toEqual({
    pages: [latestPage],
    pageParams: [null],
  });
});
