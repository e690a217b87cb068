import { createPickerOptions, formatPickerValue } from './datePickerValues';

it.each([
  { mode: 'date', value: '2008-02-29' },
  { mode: 'date', value: '1969-12-31' },
  { mode: 'time', value: '00:00' },
  { mode: 'time', value: '23:59' },
] as const)('round-trips the $mode $value', ({ mode, value }) => {
  expect(formatPickerValue(mode, createPickerOptions({ mode, value }).value)).toBe(value);
});

it("gives the value and the limits in the phone's time zone", () => {
  const props = { value: '2008-03-14', minimumDate: '2000-01-01', maximumDate: '2014-01-07' };

  expect(createPickerOptions({ mode: 'date', ...props })).toEqual({
    mode: 'date',
    value: new Date(2008, 2, 14, 12),
    minimumDate: new Date(2000, 0, 1, 12),
    maximumDate: new Date(2014, 0, 7, 12),
  });
});

it.each([0, 23])("opens an empty field on the phone's local date at hour %i", (hour) => {
  jest.setSystemTime(new Date(2027, 0, 7, hour, 30));

  const { value } = createPickerOptions({ mode: 'date', value: null });

  expect(formatPickerValue('date', value)).toBe('2027-01-07');
});

it.each([
  { initialValue: '1999-06-01', expected: '2000-01-01' },
  { initialValue: '2008-06-01', expected: '2008-06-01' },
  { initialValue: '2020-06-01', expected: '2014-01-07' },
])('opens on $expected for initialValue $initialValue', ({ initialValue, expected }) => {
  const limits = { minimumDate: '2000-01-01', maximumDate: '2014-01-07' };

  const { value } = createPickerOptions({ mode: 'date', value: null, initialValue, ...limits });

  expect(formatPickerValue('date', value)).toBe(expected);
});

it('drops a maximum that is earlier than the minimum', () => {
  const limits = { minimumDate: '2027-01-07', maximumDate: '2026-12-01' };

  expect(createPickerOptions({ mode: 'date', value: null, ...limits }).maximumDate).toBeUndefined();
});
