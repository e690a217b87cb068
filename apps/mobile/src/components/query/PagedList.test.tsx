import { screen, userEvent } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';

import { resumeApp } from '../../../testing/fakeAppState';
import {
  createProblemReply,
  failWithNetworkError,
  type Handler,
  type RecordedRequest,
} from '../../../testing/fakeServer';
import { createTestPage } from '../../../testing/fixtures/page';
import { renderScreen } from '../../../testing/renderScreen';
import { sampleApi } from '../../../testing/sampleApi';
import { PagedList } from './PagedList';

const firstPage = createTestPage([{ id: '1', name: 'Awa' }], 'second');
const secondPage = createTestPage([{ id: '2', name: 'Moussa' }]);

function serveTwoPages({ query }: RecordedRequest) {
  return query.get('cursor') === 'second' ? secondPage : firstPage;
}

function SampleList() {
  return (
    <PagedList
      query={sampleApi.useListSamplesInfiniteQuery({})}
      renderItem={({ item }) => <Text>{item.name}</Text>}
      emptyState={<Text>No samples</Text>}
    />
  );
}

function renderList(handler: Handler) {
  return renderScreen(SampleList, { handlers: { 'GET /samples': handler } });
}

it('shows the empty state for an empty page', async () => {
  await renderList(createTestPage([]));

  expect(await screen.findByText('No samples')).toBeOnTheScreen();
});

it("shows the server's message when the first page fails", async () => {
  await renderList(createProblemReply('rate_limited', { detail: 'Too many requests.' }));

  expect(await screen.findByText('Too many requests.')).toBeOnTheScreen();
});

it('appends the next page when the end of the list is visible', async () => {
  await renderList(serveTwoPages);

  expect(await screen.findByText('Moussa')).toBeOnTheScreen();
  expect(screen.getByText('Awa')).toBeOnTheScreen();
});

it('retries only the next page from the footer', async () => {
  const { server } = await renderList(({ query }: RecordedRequest) =>
    query.has('cursor') ? failWithNetworkError() : firstPage,
  );
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  server.setHandlers({ 'GET /samples': secondPage });

  await userEvent.press(retryButton);

  expect(await screen.findByText('Moussa')).toBeOnTheScreen();
  expect(screen.getByText('Awa')).toBeOnTheScreen();
});

it('refetches a single page when the app returns to the foreground', async () => {
  const { server } = await renderList(createTestPage([]));
  await screen.findByText('No samples');
  server.setHandlers({ 'GET /samples': secondPage });

  await resumeApp();

  expect(await screen.findByText('Moussa')).toBeOnTheScreen();
});

it('refreshes a list scrolled past its first page when the app returns to the foreground', async () => {
  const { server } = await renderList(serveTwoPages);
  await screen.findByText('Moussa');
  server.setHandlers({
    'GET /samples': ({ query }: RecordedRequest) =>
      query.has('cursor') ? createTestPage([{ id: '2', name: 'Moussa Diop' }]) : firstPage,
  });

  await resumeApp();

  expect(await screen.findByText('Moussa Diop')).toBeOnTheScreen();
});
