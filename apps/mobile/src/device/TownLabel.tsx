import { Text, View } from 'react-native';

/** A town's name on the map, centred on its coordinates. */
export function TownLabel({ name }: { name: string }) {
  return (
    <View className="border border-border bg-surface px-1">
      <Text className="text-foreground" numberOfLines={1}>
        {name}
      </Text>
    </View>
  );
}
