import { useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import type { SingleSelectProps } from './options';
import { Text } from './Text';

// Keeps part of the previous tab visible, which shows that the row scrolls.
const SCROLL_MARGIN = 64;

export function TopTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SingleSelectProps<Value, { count?: number | string }>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [tabOffsets, setTabOffsets] = useState<Record<string, number>>({});
  const selectedOffset = tabOffsets[value ?? ''] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedOffset - SCROLL_MARGIN, 0) });
  }, [selectedOffset]);

  return (
    <View className="border-b border-border bg-header">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View role="tablist" aria-label={label} className="grow flex-row">
          {options.map((tab) => {
            const isSelected = tab.value === value;
            const color = isSelected ? 'primary' : 'foreground-secondary';
            return (
              <Pressable
                key={tab.value}
                role="tab"
                aria-label={tab.count === undefined ? tab.label : `${tab.label} (${tab.count})`}
                aria-selected={isSelected}
                className={`min-h-12 grow flex-row items-center justify-center gap-1.5 border-b-2 px-4 active:bg-foreground/10 ${isSelected ? 'border-primary' : 'border-transparent'}`}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabOffsets((offsets) => ({ ...offsets, [tab.value]: layout.x }))
                }
                onPress={() => onChange(tab.value)}
              >
                <Text variant="strong" color={color}>
                  {tab.label}
                </Text>
                {tab.count !== undefined && (
                  <Text
                    variant="label"
                    color={color}
                    className={`px-1.5 ${isSelected ? 'bg-primary-tint' : 'bg-foreground/10'}`}
                  >
                    {tab.count}
                  </Text>
                )}
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
