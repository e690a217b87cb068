import { render, screen, userEvent } from '@testing-library/react-native';

import { CountryField, type CountryFieldProps } from './CountryField';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'SN' }],
}));

function renderCountryField(props: Partial<CountryFieldProps> = {}) {
  const onChange = jest.fn();
  render(<CountryField label="Country" value={null} onChange={onChange} {...props} />);
  return { onChange };
}

async function openPicker() {
  await userEvent.press(screen.getByRole('button', { name: /^Country/ }));
}

it('lists the region of the phone, then the selection, then the other countries', async () => {
  renderCountryField({ value: 'ML' });

  await openPicker();

  const [firstRow, secondRow, thirdRow] = screen.getAllByRole('radio');
  expect(firstRow).toHaveAccessibleName('Senegal');
  expect(secondRow).toHaveAccessibleName('Mali');
  expect(thirdRow).toHaveAccessibleName('Afghanistan');
});

it('selects a country typed without its accent or apostrophe', async () => {
  const { onChange } = renderCountryField();

  await openPicker();
  await userEvent.paste(screen.getByRole('searchbox'), 'cote divoire');
  await userEvent.press(screen.getByRole('radio'));

  expect(onChange).toHaveBeenCalledWith('CI');
});

it('reports no change when the current country is selected again', async () => {
  const { onChange } = renderCountryField({ value: 'ML' });

  await openPicker();
  await userEvent.press(screen.getByRole('radio', { checked: true }));

  expect(onChange).not.toHaveBeenCalled();
});

it('clears an optional field', async () => {
  const { onChange } = renderCountryField({ value: 'ML', optional: true });

  await userEvent.press(screen.getByRole('button', { name: 'Clear Country' }));

  expect(onChange).toHaveBeenCalledWith(null);
});
