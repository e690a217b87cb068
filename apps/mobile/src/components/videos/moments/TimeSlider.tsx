import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { formatDuration } from '@/utils/format';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Drag {
  x: number;
  translationX: number;
  initialTimeMs: number;
}

interface TimeSliderProps extends Pick<ViewProps, 'children' | 'className' | 'style'> {
  label: string;
  timeMs: number;
  durationMs: number;
  /** The change for one swipe of a screen reader. */
  stepMs: number;
  getDraggedTimeMs: (drag: Drag) => number;
  onChange: (timeMs: number) => void;
  onDraggingChange: (isDragging: boolean) => void;
}

/** An area that a finger or a screen reader drags to choose a time. `children` draw it. */
export function TimeSlider({
  label,
  timeMs,
  durationMs,
  stepMs,
  getDraggedTimeMs,
  onChange,
  onDraggingChange,
  ...viewProps
}: TimeSliderProps) {
  const [initialTimeMs, setInitialTimeMs] = useState<number>();

  function handleDrag({ x, translationX }: Omit<Drag, 'initialTimeMs'>) {
    onChange(getDraggedTimeMs({ x, translationX, initialTimeMs: initialTimeMs ?? timeMs }));
  }

  const pan = Gesture.Pan()
    .withTestId(label)
    .minDistance(0)
    .runOnJS(true)
    .onBegin(({ x }) => {
      setInitialTimeMs(timeMs);
      onDraggingChange(true);
      handleDrag({ x, translationX: 0 });
    })
    .onUpdate(handleDrag)
    .onFinalize(() => {
      setInitialTimeMs(undefined);
      onDraggingChange(false);
    });

  return (
    <GestureDetector gesture={pan}>
      <View
        {...viewProps}
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={durationMs}
        aria-valuenow={timeMs}
        aria-valuetext={formatDuration(timeMs / 1000)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        collapsable={false}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(timeMs + (nativeEvent.actionName === 'increment' ? stepMs : -stepMs))
        }
      />
    </GestureDetector>
  );
}
