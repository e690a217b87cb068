import clamp from 'lodash/clamp';
import { View } from 'react-native';

import { Text } from './Text';

interface ProgressBarProps {
  label: string;
  /** A ratio from 0 to 1. */
  progress: number;
  /** The figure on the right, such as "12 MB of 90 MB". */
  valueText?: string;
}

export function ProgressBar({ label, progress, valueText }: ProgressBarProps) {
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      aria-valuetext={valueText}
      className="gap-1.5"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" color="foreground-secondary" className="shrink">
          {label}
        </Text>
        <Text variant="label">{valueText}</Text>
      </View>
      <View className="h-1.5 bg-border">
        <View className="h-full bg-primary" style={{ width: `${percentage}%` }} />
      </View>
    </View>
  );
}
