import { act, screen, userEvent } from '@testing-library/react-native';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { Text } from '@/components/ui/Text';

import { createTestStore, restartTestStore } from '../../../testing/createTestStore';
import {
  createDeferredHandler,
  createProblemReply,
  failWithNetworkError,
  failWithTimeout,
  type Handler,
} from '../../../testing/fakeServer';
import { renderScreen } from '../../../testing/renderScreen';
import { sampleApi } from '../../../testing/sampleApi';
import { QueryScreen } from './QueryScreen';

function SampleScreen() {
  const query = sampleApi.useGetSampleQuery('1');
  return (
    <QueryScreen header={<ScreenHeader title="Sample" />} query={query}>
      {(sample) => <Text>{sample.name}</Text>}
    </QueryScreen>
  );
}

/** Renders after a cold start, with the name "Cached" in the offline cache. */
async function renderWithCache(handler: Handler, isOnline = true) {
  const context = await createTestStore({
    handlers: { 'GET /samples/1': { id: '1', name: 'Cached' } },
  });
  await context.store.dispatch(sampleApi.endpoints.getSample.initiate('1'));
  context.server.setHandlers({ 'GET /samples/1': handler });
  context.device.emitConnectivity({ isOnline, isCellular: false });
  return renderScreen(SampleScreen, { context: await restartTestStore(context) });
}

it('shows a skeleton while the first request is pending', async () => {
  const { handler } = createDeferredHandler();

  await renderScreen(SampleScreen, { handlers: { 'GET /samples/1': handler } });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads the data on Retry after a timeout', async () => {
  const { server } = await renderScreen(SampleScreen, {
    handlers: { 'GET /samples/1': failWithTimeout },
  });
  await screen.findByText('Lucarne is taking too long to answer. Try again.');
  server.setHandlers({ 'GET /samples/1': { name: 'Awa' } });

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Awa')).toBeOnTheScreen();
});

it('shows cached data before the request returns', async () => {
  await renderWithCache(createDeferredHandler().handler);

  expect(await screen.findByText('Cached')).toBeOnTheScreen();
});

it('shows cached data under the Offline banner', async () => {
  await renderWithCache(failWithNetworkError, false);

  expect(await screen.findByText('Cached')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('says that cached data is stale when the server fails', async () => {
  await renderWithCache(createProblemReply('service_unavailable'));

  expect(await screen.findByText(/Couldn’t refresh/)).toBeOnTheScreen();
  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

it('hides cached data after a 404', async () => {
  await renderWithCache(createProblemReply('not_found', { detail: 'Profile unavailable' }));

  expect(await screen.findByText('Profile unavailable')).toBeOnTheScreen();
  expect(screen.queryByText('Cached')).toBeNull();
});

it('refetches on reconnection', async () => {
  const { device, server } = await renderWithCache(failWithNetworkError, false);
  server.setHandlers({ 'GET /samples/1': { name: 'Fresh' } });

  act(() => device.emitConnectivity({ isOnline: true, isCellular: true }));

  expect(await screen.findByText('Fresh')).toBeOnTheScreen();
});
