import type { FieldValues } from 'react-hook-form';

import type { TextFieldProps } from '@/components/ui/TextField';

import type { ControlledProps } from './FormField';
import { FormTextField } from './FormTextField';

/** The form holds the text as typed; the schema converts it to a number. */
export function FormNumberField<Values extends FieldValues>({
  decimal,
  ...props
}: ControlledProps<Values, TextFieldProps & { decimal?: boolean }>) {
  return <FormTextField inputMode={decimal ? 'decimal' : 'numeric'} {...props} />;
}
