import { Pressable, View } from 'react-native';

import { Field, type FieldProps } from './Field';
import type { SingleSelectProps } from './options';
import { RowText } from './RowText';

type RadioGroupProps<Value> = FieldProps & SingleSelectProps<Value, { description?: string }>;

export function RadioGroup<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: RadioGroupProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              accessibilityHint={option.description}
              className="min-h-11 flex-row items-center gap-3 py-2 active:opacity-60"
              onPress={() => onChange(option.value)}
            >
              <View
                className={`h-[22px] w-[22px] items-center justify-center rounded-full border bg-surface-inset ${isSelected ? 'border-primary' : 'border-border-input'}`}
              >
                {isSelected && <View className="h-3 w-3 rounded-full bg-primary" />}
              </View>
              <RowText title={option.label} description={option.description} />
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
