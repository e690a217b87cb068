import { createPickerOptions, formatPickerValue } from './datePickerValues';

it.each([
  { mode: 'date', value: '2008-02-29' },
  { mode: 'date', value: '1969-12-31' },
  { mode: 'time', value: '00:00' },
  { mode: 'time', value: '23:59' },
] as const)('round-trips the $mode $value', ({ mode, value }) => {
  expect(formatPickerValue(mode, createPickerOptions({ mode, value }).value)).toBe(value);
});

it("runs the picker in UTC, whatever the phone's time zone", () => {
  expect(createPickerOptions({ mode: 'date', value: '2008-03-14' })).toMatchObject({
    value: new Date(Date.UTC(2008, 2, 14)),
    timeZoneName: 'UTC',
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
