import dayjs from 'dayjs';

import type { DatePickerProps } from '@/device/types/datePicker';

type Mode = DatePickerProps['mode'];
type ValueProps = Pick<
  DatePickerProps,
  'mode' | 'value' | 'initialValue' | 'minimumDate' | 'maximumDate'
>;

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** Daylight saving time never skips noon, nor any time on 1 January 2000. */
function parsePickerValue(mode: Mode, value: string): Date {
  return dayjs(mode === 'date' ? `${value}T12:00` : `2000-01-01T${value}`).toDate();
}

export function formatPickerValue(mode: Mode, instant: Date): string {
  return dayjs(instant).format(FORMATS[mode]);
}

/**
 * Returns the native picker's props, as instants in the phone's time zone. With `timeZoneName`,
 * Android would still read the limits in the phone's zone, which shifts them by a day.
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

  return { mode, value, minimumDate, maximumDate };
}
