import type { FieldValues } from 'react-hook-form';

import { FormField, type ControlledProps } from '@/components/form/FormField';

import { CountryField, type CountryFieldProps } from './CountryField';

/** The field holds a country code. */
export function FormCountryField<Values extends FieldValues>({
  control,
  name,
  className,
  ...props
}: ControlledProps<Values, CountryFieldProps>) {
  return (
    <FormField control={control} name={name} className={className}>
      {(field) => <CountryField {...props} {...field} />}
    </FormField>
  );
}
