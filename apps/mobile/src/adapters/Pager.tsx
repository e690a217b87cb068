import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '@/device/types/pager';

export function Pager({ pageIndex, onPageChange, children }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const [initialIndex] = useState(pageIndex);
  const nativeIndexRef = useRef(pageIndex);

  useEffect(() => {
    // After a swipe the native view is already there, and setPage would interrupt its animation.
    if (pageIndex !== nativeIndexRef.current) pagerRef.current?.setPage(pageIndex);
  }, [pageIndex]);

  return (
    <PagerView
      ref={pagerRef}
      style={{ flex: 1 }}
      initialPage={initialIndex}
      onPageSelected={({ nativeEvent: { position } }) => {
        nativeIndexRef.current = position;
        if (position !== pageIndex) onPageChange(position);
      }}
    >
      {children.map((page) => (
        // Each page needs a native view of its own, which view flattening would remove.
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}
