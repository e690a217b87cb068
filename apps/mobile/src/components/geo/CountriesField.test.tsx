import { AFRICA_COUNTRY_CODES, EUROPE_COUNTRY_CODES } from '@lucarne/geo';
import { render, screen, userEvent } from '@testing-library/react-native';

import { CountriesField } from './CountriesField';

function renderCountriesField(value: readonly string[]) {
  const onChange = jest.fn();
  render(<CountriesField label="Countries" value={value} onChange={onChange} />);
  return { onChange };
}

async function toggleOption(label: string) {
  await userEvent.press(screen.getByRole('button', { name: /^Countries/ }));
  await userEvent.press(screen.getByLabelText(label));
}

it.each([
  { value: [], expected: 'All countries' },
  { value: ['SN', 'ML'], expected: 'Senegal, Mali' },
  { value: ['SN', 'ML', 'FR', 'XK'], expected: 'Senegal, Mali +2' },
  { value: ['FR', ...AFRICA_COUNTRY_CODES], expected: 'Africa, France' },
  { value: [...AFRICA_COUNTRY_CODES, ...EUROPE_COUNTRY_CODES], expected: 'Europe, Africa' },
])('summarizes the selection as "$expected"', ({ value, expected }) => {
  renderCountriesField(value);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('adds a country to the selection', async () => {
  const { onChange } = renderCountriesField(['SN']);

  await toggleOption('Algeria');

  expect(onChange).toHaveBeenCalledWith(['SN', 'DZ']);
});

it('removes a selected country', async () => {
  const { onChange } = renderCountriesField(['SN', 'ML']);

  await toggleOption('Senegal');

  expect(onChange).toHaveBeenCalledWith(['ML']);
});

it('adds the countries of a preset without duplicates', async () => {
  const { onChange } = renderCountriesField(['FR', 'AO']);

  await toggleOption('Africa');

  expect(onChange).toHaveBeenCalledWith(['FR', ...AFRICA_COUNTRY_CODES]);
});

it('removes only the countries of a selected preset', async () => {
  const { onChange } = renderCountriesField(['SN', ...EUROPE_COUNTRY_CODES]);

  await toggleOption('Europe');

  expect(onChange).toHaveBeenCalledWith(['SN']);
});
