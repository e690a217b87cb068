import type { FieldValues } from 'react-hook-form';

import type { FieldProps } from '@/components/ui/Field';

import { FormDateField } from './FormDateField';
import type { ControlledProps } from './FormField';

export function FormTimeField<Values extends FieldValues>(
  props: ControlledProps<Values, FieldProps & { initialValue?: string }>,
) {
  return <FormDateField mode="time" {...props} />;
}
