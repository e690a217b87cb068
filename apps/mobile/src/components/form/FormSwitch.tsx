import type { FieldValues } from 'react-hook-form';

import type { ToggleProps } from '@/components/ui/Checkbox';
import { SwitchRow } from '@/components/ui/SwitchRow';

import { FormField, type ControlledProps } from './FormField';

export function FormSwitch<Values extends FieldValues>({
  control,
  name,
  ...props
}: ControlledProps<Values, ToggleProps>) {
  return (
    <FormField control={control} name={name}>
      {(field) => <SwitchRow {...props} {...field} value={Boolean(field.value)} />}
    </FormField>
  );
}
