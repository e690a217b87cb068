import { View } from 'react-native';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing for a `count` of zero. */
export function CountBadge({ count, isError = false }: { count: number; isError?: boolean }) {
  if (count === 0) return null;
  return (
    <View className={`min-w-[18px] items-center px-1 ${isError ? 'bg-error' : 'bg-primary'}`}>
      <Text variant="label" color="background" className="font-bold" maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
