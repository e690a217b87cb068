import { createContext, use, useCallback, useRef, type RefObject } from 'react';
import { View, type ScrollView, type ViewProps } from 'react-native';

const SCROLL_MARGIN = 16;

type MeasurableView = Pick<View, 'measureLayout'>;

const ScrollToViewContext = createContext<((view: MeasurableView) => void) | null>(null);

/** Returns null outside a `FormScreen` or a `Dialog`. */
export function useScrollToView() {
  return use(ScrollToViewContext);
}

interface ScrollContentProps extends ViewProps {
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
}

/** The only child of a scroll view. It lets a descendant scroll itself into view. */
export function ScrollContent({ scrollViewRef, ...props }: ScrollContentProps) {
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback(
    (view: MeasurableView) => {
      if (contentRef.current === null) return;
      view.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(top - SCROLL_MARGIN, 0) });
      });
    },
    [scrollViewRef],
  );

  return (
    <ScrollToViewContext value={scrollToView}>
      <View ref={contentRef} collapsable={false} {...props} />
    </ScrollToViewContext>
  );
}
