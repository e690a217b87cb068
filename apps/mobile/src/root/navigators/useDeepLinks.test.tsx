import { act, screen } from '@testing-library/react-native';

import { sessionStarted } from '@/store/sessionSlice';

import { restartTestStore } from '../../../testing/createTestStore';
import { createFakeAdapters } from '../../../testing/fakeAdapters';
import { createTestAccount } from '../../../testing/fixtures/account';
import { renderApp } from '../../../testing/renderApp';

function mockScreen() {
  return jest.requireActual<{ RouteStub: unknown }>('../../../testing/RouteStub').RouteStub;
}

jest.mock('@/screens/opportunities/OpportunityDetailScreen', () => ({
  OpportunityDetailScreen: mockScreen(),
}));
jest.mock('@/screens/players/PlayerDetailScreen', () => ({ PlayerDetailScreen: mockScreen() }));
jest.mock('@/screens/profile/SharedProfileScreen', () => ({
  SharedProfileScreen: mockScreen(),
}));

const scout = createTestAccount({ role: 'scout' });

function createDeviceLaunchedBy(url: string) {
  const device = createFakeAdapters();
  jest.mocked(device.links.getInitialUrl).mockResolvedValue(url);
  return device;
}

it.each([
  ['signed out', null],
  ['signed in', scout],
])('opens a share link at a cold start while %s', async (_description, account) => {
  await renderApp({ account, device: createDeviceLaunchedBy('lucarne://p/token') });

  expect(await screen.findByText('SharedProfile token')).toBeOnTheScreen();
});

it('opens a player link received while the app runs', async () => {
  const { device } = await renderApp({ account: scout });

  act(() => device.emitLink('lucarne://players/42'));

  expect(await screen.findByText('PlayerDetail 42')).toBeOnTheScreen();
});

it('opens a player link only after sign-in', async () => {
  const { store } = await renderApp({
    account: null,
    device: createDeviceLaunchedBy('lucarne://players/42'),
    handlers: { 'GET /account': scout },
  });
  expect(screen.queryByText('PlayerDetail 42')).toBeNull();

  act(() => void store.dispatch(sessionStarted()));

  expect(await screen.findByText('PlayerDetail 42')).toBeOnTheScreen();
});

it('opens an opportunity link after a sign-up during which the app was stopped', async () => {
  const firstLaunch = await renderApp({
    account: null,
    handlers: { 'GET /account': createTestAccount() },
  });
  act(() => firstLaunch.device.emitLink('lucarne://opportunities/7'));
  await screen.unmountAsync();
  const { store } = await renderApp({ context: await restartTestStore(firstLaunch) });

  act(() => void store.dispatch(sessionStarted()));

  expect(await screen.findByText('OpportunityDetail 7')).toBeOnTheScreen();
});
