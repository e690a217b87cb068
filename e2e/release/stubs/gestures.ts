import type { Host } from './host';

// The values of react-native-gesture-handler's `State`.
const STATE = { undetermined: 0, began: 2, active: 4, end: 5 };
const TAP_TRANSITIONS = [
  { oldState: STATE.undetermined, state: STATE.began },
  { oldState: STATE.began, state: STATE.active },
  { oldState: STATE.active, state: STATE.end },
];

/** react-native-gesture-handler recognises gestures natively, without React Native's touch events. */
export function createGestures(host: Host) {
  const handlerTagsByViewTag = new Map<number, number>();
  return {
    nativeModule: {
      attachGestureHandler: (handlerTag: number, viewTag: number) =>
        handlerTagsByViewTag.set(viewTag, handlerTag),
    },
    dispatchTap(viewTag: number, point: { x: number; y: number }): void {
      const handlerTag = handlerTagsByViewTag.get(viewTag);
      if (handlerTag === undefined) return;
      for (const transition of TAP_TRANSITIONS) {
        host.emitDeviceEvent('onGestureHandlerStateChange', {
          handlerTag,
          ...transition,
          ...point,
        });
      }
    },
  };
}

export type Gestures = ReturnType<typeof createGestures>;
