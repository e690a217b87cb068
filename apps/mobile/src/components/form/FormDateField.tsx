import type { FieldValues } from 'react-hook-form';

import { DateField, type DateFieldProps } from '@/components/ui/DateField';

import { FormField, type ControlledProps, type DependentFieldProps } from './FormField';

type DateOptions = Omit<DateFieldProps, 'mode'> & Partial<Pick<DateFieldProps, 'mode'>>;

/** The field holds `YYYY-MM-DD`, or `HH:mm` when `mode` is `time`. */
export function FormDateField<Values extends FieldValues>({
  control,
  name,
  dependentName,
  className,
  mode = 'date',
  ...props
}: ControlledProps<Values, DateOptions> & DependentFieldProps<Values>) {
  return (
    <FormField control={control} name={name} dependentName={dependentName} className={className}>
      {(field) => <DateField {...props} {...field} mode={mode} value={field.value || null} />}
    </FormField>
  );
}
