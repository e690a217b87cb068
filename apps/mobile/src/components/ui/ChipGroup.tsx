import xor from 'lodash/xor';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { Option } from './options';

export interface ChipOptionsProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  disabled?: boolean;
}

interface ChipListProps<Value> extends ChipOptionsProps<Value> {
  chipRole: 'radio' | 'checkbox';
  isSelected: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

function ChipList<Value extends string | number>({
  options,
  disabled,
  chipRole,
  isSelected,
  onPress,
  ...fieldProps
}: ChipListProps<Value>) {
  return (
    <Field {...fieldProps}>
      <View
        role={chipRole === 'radio' ? 'radiogroup' : 'group'}
        aria-label={fieldProps.label}
        className="flex-row flex-wrap gap-2"
      >
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role={chipRole}
            label={label}
            selected={isSelected(value)}
            disabled={disabled}
            icon={isSelected(value) ? Check : undefined}
            onPress={() => onPress(value)}
          />
        ))}
      </View>
    </Field>
  );
}

interface ChipGroupProps<Value> extends ChipOptionsProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Called when the selected chip is pressed. Without it, the selection cannot be emptied. */
  onClear?: () => void;
}

export function ChipGroup<Value extends string | number>({
  value,
  onChange,
  onClear,
  ...props
}: ChipGroupProps<Value>) {
  return (
    <ChipList
      {...props}
      chipRole="radio"
      isSelected={(optionValue) => optionValue === value}
      onPress={(optionValue) => (optionValue === value ? onClear?.() : onChange(optionValue))}
    />
  );
}

interface MultiChipGroupProps<Value> extends ChipOptionsProps<Value> {
  value: readonly Value[];
  /** Receives the values in the order of their selection. */
  onChange: (value: Value[]) => void;
}

export function MultiChipGroup<Value extends string | number>({
  value,
  onChange,
  ...props
}: MultiChipGroupProps<Value>) {
  return (
    <ChipList
      {...props}
      chipRole="checkbox"
      isSelected={(optionValue) => value.includes(optionValue)}
      onPress={(optionValue) => onChange(xor(value, [optionValue]))}
    />
  );
}
