import dayjs from 'dayjs';

import type { DatePickerProps } from '@/device/types/datePicker';

type Mode = DatePickerProps['mode'];
type ValueProps = Pick<
  DatePickerProps,
  'mode' | 'value' | 'initialValue' | 'minimumDate' | 'maximumDate'
>;

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function parsePickerValue(mode: Mode, value: string): Date {
  return new Date(mode === 'date' ? `${value}T00:00:00Z` : `2000-01-01T${value}:00Z`);
}

export function formatPickerValue(mode: Mode, instant: Date): string {
  const isoString = instant.toISOString();
  return mode === 'date' ? isoString.slice(0, 10) : isoString.slice(11, 16);
}

/**
 * Returns the native picker's props. It exchanges instants, so it runs in UTC: neither the phone's
 * offset nor daylight saving time can then shift a calendar date or a time of day.
 */
export function createPickerOptions(props: ValueProps) {
  const { mode } = props;
  const minimumDate = props.minimumDate ? parsePickerValue('date', props.minimumDate) : undefined;
  let maximumDate = props.maximumDate ? parsePickerValue('date', props.maximumDate) : undefined;
  // The library throws on crossed limits, which occur when one comes from another form field.
  if (minimumDate && maximumDate && maximumDate < minimumDate) maximumDate = undefined;

  const startValue = props.value ?? props.initialValue ?? dayjs().format(FORMATS[mode]);
  let value = parsePickerValue(mode, startValue);
  // iOS displays the nearest allowed date without reporting a change.
  if (minimumDate && value < minimumDate) value = minimumDate;
  if (maximumDate && value > maximumDate) value = maximumDate;

  return { mode, value, minimumDate, maximumDate, timeZoneName: 'UTC' };
}
