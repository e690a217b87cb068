import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import type { StatusChip } from './StatusChip';
import { Text } from './Text';
import { TONES } from './tones';

/** A `StatusChip` without its box, for a dense row. */
export function StatusLabel({ label, tone = 'neutral', icon }: ComponentProps<typeof StatusChip>) {
  const { color } = TONES[tone];
  return (
    <View className="shrink flex-row items-center gap-1">
      {icon && <Icon icon={icon} color={color} size={14} />}
      <Text variant="label" color={color} className="shrink font-semibold">
        {label}
      </Text>
    </View>
  );
}
