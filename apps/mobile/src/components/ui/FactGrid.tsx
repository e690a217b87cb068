import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export interface Fact {
  label: string;
  /** A fact without a value is omitted. */
  value: string | null | undefined;
  icon?: LucideIcon;
  /** Shown before the value, such as a flag. */
  leading?: ReactNode;
}

/** Tiles in two columns; an odd last tile takes the full width. */
export function FactGrid({ facts }: { facts: readonly Fact[] }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {facts
        .filter((fact) => fact.value)
        .map(({ label, value, icon, leading }) => (
          <View
            key={label}
            accessible
            className="grow basis-2/5 gap-1 border border-border bg-surface-inset p-3"
          >
            <View className="flex-row items-center gap-1.5">
              {icon && <Icon icon={icon} color="primary" size={14} />}
              <Text variant="label" color="foreground-secondary" className="flex-1">
                {label}
              </Text>
            </View>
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
