import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const STRIPE_COUNT = 8;

/** The deep green header of a player, a club or a pass. Its text takes the `pitch-*` colours. */
export function StripedHeader({ children }: PropsWithChildren) {
  return (
    <View className="bg-pitch">
      <View className="absolute inset-0 flex-row">
        {Array.from({ length: STRIPE_COUNT }, (_, index) => (
          <View key={index} className={index % 2 === 0 ? 'flex-1' : 'flex-1 bg-pitch-stripe'} />
        ))}
      </View>
      {children}
    </View>
  );
}

/** The last row of a `StripedHeader`: large values above their labels. They wrap under large text. */
export function StatisticsRow({ statistics }: { statistics: { label: string; value: string }[] }) {
  return (
    <View className="flex-row flex-wrap gap-y-2 border-t border-white/25 bg-black/20 px-1 py-2.5">
      {statistics.map(({ label, value }) => (
        <View key={label} accessible className="grow items-center px-1.5">
          <Text
            variant="title"
            color="pitch-foreground"
            maxFontSizeMultiplier={1.3}
            style={{ fontVariant: ['tabular-nums'] }}
          >
            {value}
          </Text>
          <Text variant="label" color="pitch-accent">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
