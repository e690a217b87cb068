import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { DeviceProvider } from '@/device/DeviceContext';
import { i18n } from '@/i18n';

import { readCityAsset } from '../../../testing/cityAssets';
import { createFakeAdapters } from '../../../testing/fakeAdapters';
import { CityField } from './CityField';

// No store or HTTP client is provided, so these tests also show that the picker works offline.
function renderCityField(country: string) {
  const device = createFakeAdapters();
  const readText = jest.mocked(device.assets.readText).mockResolvedValue(readCityAsset(country));
  const onChange = jest.fn();
  render(
    <DeviceProvider device={device}>
      <CityField label="City" country={country} value={null} onChange={onChange} />
    </DeviceProvider>,
  );
  return { readText, onChange };
}

async function openPicker() {
  await userEvent.press(screen.getByRole('button', { name: /^City/ }));
}

async function searchCity(query: string) {
  await openPicker();
  await userEvent.paste(screen.getByRole('searchbox'), query);
}

it.each([
  ['Saint-Étienne, Loire', 'St Etienne', 'FR'],
  ['Thiès, Thiès', 'thies', 'SN'],
  ["N'Djamena, N’Djaména", "N'djamena", 'TD'],
  ['London, England', 'Londres', 'GB'],
  ['Munich, Bavaria', 'Munchen', 'DE'],
  ['Mbour, Thiès', 'Mbour', 'SN'],
])('lists %j first for the query %j in %s', async (expectedLabel, query, country) => {
  renderCityField(country);

  await searchCity(query);

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(expectedLabel);
});

it('passes the selected city to onChange, named in the current language', async () => {
  await i18n.changeLanguage('fr');
  const { onChange } = renderCityField('BE');

  await openPicker();
  await userEvent.press(await screen.findByText('Anvers'));

  expect(onChange).toHaveBeenCalledWith({
    id: 2803138,
    name: 'Anvers',
    country: 'BE',
    lat: expect.closeTo(51.22),
    lng: expect.closeTo(4.4),
    timeZone: 'Europe/Brussels',
  });
});

it('closes after a selection', async () => {
  renderCityField('SN');

  await openPicker();
  await userEvent.press(await screen.findByText('Touba'));

  expect(screen.queryByRole('searchbox')).toBeNull();
});

it('separates homonyms by their region', async () => {
  renderCityField('FR');

  await searchCity('valence');

  expect(screen.getByLabelText('Valence, Drôme')).toBeOnTheScreen();
  expect(screen.getByLabelText('Valence, Tarn-et-Garonne')).toBeOnTheScreen();
});

it('suggests the nearest town when nothing matches', async () => {
  renderCityField('SN');

  await searchCity('Abidjan');

  expect(screen.getByText(/\(Senegal\).*select the nearest one/)).toBeOnTheScreen();
});

it('clears the search from the empty state', async () => {
  renderCityField('SN');
  await searchCity('Abidjan');

  await userEvent.press(screen.getByRole('button', { name: 'Clear the search' }));

  expect(screen.getByText('Touba')).toBeOnTheScreen();
});

it('reads the city file once when the picker is reopened', async () => {
  const { readText } = renderCityField('SN');

  await openPicker();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await openPicker();

  expect(await screen.findByText('Touba')).toBeOnTheScreen();
  expect(readText).toHaveBeenCalledTimes(1);
});

it('loads the cities on Retry after a failed read', async () => {
  const { readText } = renderCityField('SN');
  readText.mockRejectedValueOnce(new Error('ENOSPC'));

  await openPicker();
  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Touba')).toBeOnTheScreen();
});
