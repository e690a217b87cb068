import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A static label: a status, a position or a level. For a pressable one, use `Chip`. */
export function StatusChip({ label, tone = 'neutral', icon }: StatusChipProps) {
  const { color, boxClasses } = TONES[tone];
  return (
    <View className="max-w-full flex-row">
      <View className={`shrink flex-row items-center gap-1.5 border px-2 py-1 ${boxClasses}`}>
        {icon && <Icon icon={icon} color={color} size={14} />}
        <Text variant="label" color={color} className="shrink font-semibold">
          {label}
        </Text>
      </View>
    </View>
  );
}
