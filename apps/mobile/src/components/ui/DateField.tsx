import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';

import { useDevice } from '@/device/DeviceContext';
import type { DatePickerProps } from '@/device/types/datePicker';
import { useFormatters } from '@/hooks/useFormatters';

import type { FieldProps } from './Field';
import { SelectBox } from './SelectField';

export interface DateFieldProps extends FieldProps, Omit<DatePickerProps, 'children' | 'onChange'> {
  /** Receives null when an `optional` field is cleared. */
  onChange: (value: string | null) => void;
}

export function DateField({ hint, error, optional, className, ...pickerProps }: DateFieldProps) {
  const { DatePicker } = useDevice();
  const { formatDate } = useFormatters();
  const { mode, label, value, onChange } = pickerProps;

  return (
    <SelectBox
      label={label}
      hint={hint}
      error={error}
      optional={optional}
      className={className}
      value={value && mode === 'date' ? formatDate(value, 'long') : value}
      icon={mode === 'date' ? Calendar : Clock}
      onClear={optional ? () => onChange(null) : undefined}
      renderTrigger={(box) => <DatePicker {...pickerProps}>{box}</DatePicker>}
    />
  );
}
