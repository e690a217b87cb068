import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface Fact {
  label: string;
  value: string;
  /** Shown before the value, such as a flag. */
  leading?: ReactNode;
}

/** Tiles in two columns; an odd last tile takes the full width. */
export function FactGrid({ facts }: { facts: readonly Fact[] }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {facts.map(({ label, value, leading }) => (
        <View
          key={label}
          accessible
          className="grow basis-2/5 gap-1 border border-border bg-surface-inset p-3"
        >
          <Text variant="label" color="foreground-secondary">
            {label}
          </Text>
          <View className="flex-row items-center gap-2">
            {leading}
            <Text variant="button" className="flex-1">
              {value}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
