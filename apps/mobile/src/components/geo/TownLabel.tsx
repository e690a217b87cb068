import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** A town's name on the map, centred on its coordinates. */
export function TownLabel({ name }: { name: string }) {
  return (
    <View className="border border-border bg-surface px-1">
      <Text variant="label" numberOfLines={1}>
        {name}
      </Text>
    </View>
  );
}
