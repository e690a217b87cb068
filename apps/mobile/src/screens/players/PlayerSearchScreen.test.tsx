import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import * as playerOverview from '@/components/players/PlayerOverview';
import type { SearchFilters } from '@/utils/searchFilters';

import { createFakeAdapters } from '../../../testing/fakeAdapters';
import { createTestAccount } from '../../../testing/fixtures/account';
import { createTestPage } from '../../../testing/fixtures/page';
import { createTestPlayer } from '../../../testing/fixtures/player';
import { pressButtons } from '../../../testing/pressButtons';
import { type RenderOptions, renderScreen } from '../../../testing/renderScreen';
import { PlayerSearchScreen } from './PlayerSearchScreen';

const player = createTestPlayer({ displayName: 'Moussa Diop' });
const noResults = { handlers: { 'GET /players': createTestPage([]) } };

async function renderSearch(savedFilters: SearchFilters = {}, options: RenderOptions = {}) {
  const context = await renderScreen(PlayerSearchScreen, {
    account: createTestAccount({ role: 'scout', city: 'Lyon' }),
    handlers: { 'GET /players': createTestPage([player]) },
    preloadedState: { savedSearches: { players: savedFilters, opportunities: {} } },
    ...options,
  });
  const getQueries = () =>
    context.server.getRequests('GET /players').map(({ query }) => String(query));
  return { ...context, getQueries };
}

async function typeName(...texts: string[]) {
  const searchField = screen.getByLabelText('Search by name');
  for (const text of texts) await fireEventAsync.changeText(searchField, text);
}

it('opens the profile of a result', async () => {
  const { getRoute } = await renderSearch();

  await pressButtons(/Moussa Diop/);

  expect(getRoute()).toEqual({ name: 'PlayerDetail', params: { profileId: player.id } });
});

it('re-renders no result row while a name is typed', async () => {
  const renderOverview = jest.spyOn(playerOverview, 'PlayerOverview');
  await renderSearch();
  await waitFor(() => expect(renderOverview).toHaveBeenCalled());
  renderOverview.mockClear();

  await typeName('d', 'di', 'dio');

  expect(renderOverview).not.toHaveBeenCalled();
});

it('sends one request for consecutive keystrokes', async () => {
  const { getQueries } = await renderSearch();

  await typeName('d', 'di', 'dio');

  await waitFor(() => expect(getQueries()).toEqual(['', 'displayName=dio']));
});

it('removes only the filter of a pressed chip', async () => {
  const { getQueries } = await renderSearch({ minAge: 16, maxAge: 18, level: ['academy', 'pro'] });

  await pressButtons('Remove Age 16–18');

  await waitFor(() => expect(getQueries().at(-1)).toBe('level=academy&level=pro'));
});

it('clears every field of the filter form and keeps the name', async () => {
  const { getQueries } = await renderSearch({ displayName: 'Diop', maxAge: 18, hasVideo: true });
  await pressButtons('Filters (2)');

  await pressButtons('Reset', 'Show results');

  await waitFor(() => expect(getQueries().at(-1)).toBe('displayName=Diop'));
});

it('shows an inline error for a maximum age below the minimum', async () => {
  await renderSearch({ minAge: 19 });
  await pressButtons('Filters (1)');

  await fireEventAsync.changeText(screen.getByLabelText('Maximum age'), '16');
  await pressButtons('Show results');

  expect(await screen.findByText('The maximum cannot be below the minimum.')).toBeVisible();
});

it('clears the range error when the minimum is corrected', async () => {
  await renderSearch({ maxAge: 16 });
  await pressButtons('Filters (1)');
  await fireEventAsync.changeText(screen.getByLabelText('Minimum age'), '19');
  await pressButtons('Show results');
  await screen.findByRole('alert');

  await fireEventAsync.changeText(screen.getByLabelText('Minimum age'), '15');

  await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
});

it('widens the radius from the empty state', async () => {
  const { getQueries } = await renderSearch({ radiusKm: 25 }, noResults);

  await pressButtons(/Widen to 50/);

  await waitFor(() => expect(getQueries().at(-1)).toBe('radiusKm=50'));
});

it('clears the name and the filters from the empty state', async () => {
  const { getQueries } = await renderSearch({ displayName: 'Diop', position: ['GK'] }, noResults);

  await pressButtons('Clear the search');

  await waitFor(() => expect(getQueries().at(-1)).toBe(''));
  expect(screen.getByLabelText('Search by name')).toHaveDisplayValue('');
});

it('waits for the device position before a radius search', async () => {
  const device = createFakeAdapters();
  jest.mocked(device.location.getPosition).mockResolvedValue({ lat: 14.72, lng: -17.27 });

  const { getQueries } = await renderSearch({ radiusKm: 50 }, { device });

  await waitFor(() => expect(getQueries()).toEqual(['radiusKm=50&lat=14.72&lng=-17.27']));
});

it('names the account’s city as the origin when the device has no fix', async () => {
  const device = createFakeAdapters();
  jest.mocked(device.location.getPosition).mockResolvedValue(null);

  await renderSearch({ radiusKm: 50 }, { device });

  expect(await screen.findByText('Within 50 km of Lyon')).toBeVisible();
});

it('ignores a saved radius once location is denied', async () => {
  const device = createFakeAdapters();
  jest.mocked(device.location.getPermission).mockResolvedValue('blocked');

  const { getQueries } = await renderSearch({ radiusKm: 50, country: ['SN'] }, { device });

  await waitFor(() => expect(getQueries()).toEqual(['country=SN']));
});

it('disables the radius when the location prompt is refused', async () => {
  const device = createFakeAdapters();
  jest.mocked(device.location.getPermission).mockResolvedValue('undetermined');
  jest.mocked(device.location.requestPermission).mockResolvedValue('denied');
  await renderSearch({}, { device });
  await pressButtons('Filters', 'More filters');

  await fireEventAsync.press(screen.getByText('50 km'));

  expect(screen.getByRole('radio', { name: '50 km', checked: false })).toBeDisabled();
});
