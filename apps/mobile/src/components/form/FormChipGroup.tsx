import type { FieldValues } from 'react-hook-form';

import { ChipGroup, MultiChipGroup, type ChipOptionsProps } from '@/components/ui/ChipGroup';

import { FormField, type ControlledProps } from './FormField';

interface ChipGroupOptions extends ChipOptionsProps<string | number> {
  /** The field holds an array. Otherwise it holds one value, or null once an `optional` one is cleared. */
  multiple?: boolean;
}

export function FormChipGroup<Values extends FieldValues>({
  control,
  name,
  multiple,
  ...props
}: ControlledProps<Values, ChipGroupOptions>) {
  return (
    <FormField control={control} name={name}>
      {(field) =>
        multiple ? (
          <MultiChipGroup {...props} {...field} value={field.value ?? []} />
        ) : (
          <ChipGroup
            {...props}
            {...field}
            onClear={props.optional ? () => field.onChange(null) : undefined}
          />
        )
      }
    </FormField>
  );
}
