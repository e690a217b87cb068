import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

/** The form holds the text as typed; the schema converts it to a number. */
export function FormNumberField<Values extends FieldValues>({
  decimal,
  ...props
}: FormTextFieldProps<Values> & { decimal?: boolean }) {
  return <FormTextField inputMode={decimal ? 'decimal' : 'numeric'} {...props} />;
}
