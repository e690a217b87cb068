import type { FieldValues } from 'react-hook-form';

import { Checkbox, type ToggleProps } from '@/components/ui/Checkbox';

import { FormField, type ControlledProps } from './FormField';

export function FormCheckbox<Values extends FieldValues>({
  control,
  name,
  ...props
}: ControlledProps<Values, ToggleProps>) {
  return (
    <FormField control={control} name={name}>
      {(field) => <Checkbox {...props} {...field} value={Boolean(field.value)} />}
    </FormField>
  );
}
