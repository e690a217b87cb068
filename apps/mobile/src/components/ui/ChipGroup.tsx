import chunk from 'lodash/chunk';
import xor from 'lodash/xor';
import Check from 'lucide-react-native/icons/check';
import { useWindowDimensions, View } from 'react-native';

import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { Option } from './options';

// Estimates, in points. The padding of a cell includes its tick and the gap that follows it.
const CHARACTER_WIDTH = 7.5;
const CELL_PADDING = 42;
const SCREEN_PADDING = 24;

/** Balances the rows. Where that would leave one item alone, every item gets its own row. */
function splitIntoRows<Item>(items: readonly Item[], rowCapacity: number): Item[][] {
  const rowCount = Math.ceil(items.length / rowCapacity);
  const rows = chunk(items, Math.ceil(items.length / rowCount));
  return rows.at(-1)?.length === 1 ? chunk(items, 1) : rows;
}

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
  const { width, fontScale } = useWindowDimensions();
  const words = options.flatMap(({ label }) => label.split(' '));
  const wordLength = Math.max(...words.map(({ length }) => length));
  const cellWidth = wordLength * CHARACTER_WIDTH * fontScale + CELL_PADDING;
  const rowCapacity = Math.max(1, Math.floor((width - SCREEN_PADDING) / cellWidth));

  return (
    <Field {...fieldProps}>
      <View
        role={chipRole === 'radio' ? 'radiogroup' : 'group'}
        aria-label={fieldProps.label}
        className="gap-2"
      >
        {splitIntoRows(options, rowCapacity).map((rowOptions, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-2">
            {rowOptions.map(({ value, label }) => (
              <Chip
                key={value}
                role={chipRole}
                label={label}
                selected={isSelected(value)}
                disabled={disabled}
                icon={isSelected(value) ? Check : undefined}
                className="flex-1 px-1"
                onPress={() => onPress(value)}
              />
            ))}
          </View>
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
