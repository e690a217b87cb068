import { type CSSProperties, type UIEvent, useLayoutEffect, useRef } from 'react';

import type { PagerProps } from '@/device/types/pager';

const CONTAINER_STYLE: CSSProperties = {
  display: 'flex',
  flex: 1,
  minHeight: 0,
  overflow: 'auto hidden',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
};

const PAGE_STYLE: CSSProperties = {
  display: 'flex',
  flex: '0 0 100%',
  flexDirection: 'column',
  minWidth: 0,
  scrollSnapAlign: 'start',
};

export function Pager({ pageIndex, onPageChange, children }: PagerProps) {
  const containerRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const container = containerRef.current;
    container?.scrollTo({ left: pageIndex * container.clientWidth });
  }, [pageIndex]);

  function handleScrollEnd({ currentTarget }: UIEvent<HTMLDivElement>) {
    const visibleIndex = Math.round(currentTarget.scrollLeft / currentTarget.clientWidth);
    if (visibleIndex !== pageIndex) onPageChange(visibleIndex);
  }

  return (
    <div
      ref={containerRef}
      tabIndex={0}
      style={CONTAINER_STYLE}
      // eslint-disable-next-line react/no-unknown-property -- React 19 supports it; the rule does not list it.
      onScrollEnd={handleScrollEnd}
    >
      {children.map((page) => (
        <div key={page.key} style={PAGE_STYLE}>
          {page}
        </div>
      ))}
    </div>
  );
}
