import type { ReactNode } from 'react';

/** A control that shows `children` and opens the system's picker when it is pressed. */
export interface DatePickerProps {
  /** Values are `YYYY-MM-DD` for `date` and `HH:mm` for `time`; neither has a time zone. */
  mode: 'date' | 'time';
  /** The accessibility label of the control and the title of the picker. */
  label: string;
  value: string | null;
  /** Called when the user confirms, never on cancellation. */
  onChange: (value: string) => void;
  /** Where the picker opens while `value` is null. The default is the current date or time. */
  initialValue?: string;
  minimumDate?: string;
  maximumDate?: string;
  /** Makes the year quick to change, for a birth date. */
  startsWithYear?: boolean;
  /** The closed field. It must contain no pressable element. */
  children: ReactNode;
}
