import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import type { DatePickerProps } from '@/device/types/datePicker';
import { i18n } from '@/i18n';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();

function openPicker(props: Partial<DatePickerProps>) {
  render(
    <DatePicker mode="date" label="Date" value={null} onChange={onChange} {...props}>
      <Text>Field</Text>
    </DatePicker>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Date' }));
}

function getNativeProps() {
  return Platform.OS === 'ios'
    ? jest.mocked(DateTimePicker).mock.lastCall?.[0]
    : jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

function confirmInstant(instant: Date) {
  const event = { nativeEvent: { timestamp: instant.getTime(), utcOffset: 0 } };
  act(() => getNativeProps()?.onValueChange?.(event, instant));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

afterEach(() => jest.clearAllMocks());

it('opens the native picker on the current value', () => {
  openPicker({ value: '2008-03-14' });

  expect(getNativeProps()?.value).toEqual(new Date(2008, 2, 14, 12));
});

it('reports a confirmed date as YYYY-MM-DD', () => {
  openPicker({ mode: 'date' });

  confirmInstant(new Date(2008, 1, 29, 12));

  expect(onChange.mock.calls).toEqual([['2008-02-29']]);
});

it('reports a confirmed time as HH:mm', () => {
  openPicker({ mode: 'time' });

  confirmInstant(new Date(2000, 0, 1, 9, 5));

  expect(onChange.mock.calls).toEqual([['09:05']]);
});

it('does not report initialValue before a confirmation', () => {
  openPicker({ initialValue: '2008-01-01' });

  expect(onChange).not.toHaveBeenCalled();
});

it("passes the app's language to the native picker", async () => {
  await i18n.changeLanguage('fr');

  openPicker({});

  expect(getNativeProps()).toMatchObject(
    Platform.OS === 'ios' ? { locale: 'fr_FR' } : { negativeButton: { label: 'Annuler' } },
  );
});
