import { Pressable, View } from 'react-native';

import type { SingleSelectProps } from './options';
import { Text } from './Text';

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleSelectProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row border border-border bg-surface-inset"
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

function Segment({
  label,
  selected,
  onPress,
}: {
  label: string;
  selected: boolean;
  onPress: () => void;
}) {
  const stateClasses = selected ? 'border-primary bg-primary-tint' : 'border-transparent';
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      className={`min-h-11 min-w-11 flex-1 justify-center border-b-2 px-1.5 pt-0.5 active:opacity-60 ${stateClasses}`}
      onPress={onPress}
    >
      <Text
        variant="strong"
        color={selected ? 'primary' : 'foreground-secondary'}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
