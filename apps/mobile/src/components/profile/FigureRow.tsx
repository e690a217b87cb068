import type { LabelledValue } from '@lucarne/contracts';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** Values above their labels, side by side. They wrap under large system text. */
export function FigureRow({ figures }: { figures: LabelledValue[] }) {
  return (
    <View className="flex-row flex-wrap gap-y-2 px-1 py-3">
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={`grow items-center border-border px-1 ${index > 0 ? 'border-l' : ''}`}
        >
          <Text variant="button">{value}</Text>
          <Text variant="caption" color="foreground-secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
