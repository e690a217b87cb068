import { useController, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

import type { ControlledProps, DependentFieldProps } from './FormField';

export type FormTextFieldProps<Values extends FieldValues> = ControlledProps<
  Values,
  TextFieldProps
> &
  DependentFieldProps<Values>;

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  dependentName,
  ...props
}: FormTextFieldProps<Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: dependentName } });
  return (
    <TextField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
