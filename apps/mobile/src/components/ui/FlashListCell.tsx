import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after the list has
 * shrunk, and FlashList's handler then throws on its stale index (Shopify/flash-list#2291). This
 * cell passes each event to its current handler, and drops it once unmounted.
 */
export function FlashListCell({ onLayout, ...props }: ViewProps) {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
