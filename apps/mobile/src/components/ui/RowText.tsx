import { View } from 'react-native';

import { Text, type TextColor } from './Text';

interface RowTextProps {
  title: string;
  description?: string;
  color?: TextColor;
}

/** The text column of a list row or of a labelled control. */
export function RowText({ title, description, color }: RowTextProps) {
  return (
    <View className="flex-1 gap-0.5">
      <Text color={color} className="font-medium">
        {title}
      </Text>
      {description !== undefined && (
        <Text variant="caption" color="foreground-secondary">
          {description}
        </Text>
      )}
    </View>
  );
}
