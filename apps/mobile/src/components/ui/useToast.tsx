import { createToastHook } from '@gluestack-ui/toast';
import { use, useEffect, useMemo } from 'react';
import {
  AccessibilityInfo,
  Platform,
  Pressable,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from './Button';
import { Icon } from './Icon';
import { type NoticeTone, TONE_ICONS } from './Notice';
import { ToastOffsetContext } from './overlay/ToastOffset';
import { Text } from './Text';

const MARGIN = 8;
const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 70;

/** Positions the toast above the footer. Its parent is an empty box at the bottom centre. */
function ToastContainer({ children, pointerEvents }: ViewProps) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // The library wraps each toast in React Native's SafeAreaView, which has no effect on Android.
  const appliedInset = Platform.OS === 'ios' ? insets.bottom : 0;
  const coveredHeight = use(ToastOffsetContext) + Math.max(insets.bottom, keyboardHeight);
  const bottom = coveredHeight - appliedInset + MARGIN;
  return (
    <View className="absolute px-4" style={{ bottom, left: -width / 2, width, pointerEvents }}>
      {children}
    </View>
  );
}

interface ToastOptions {
  /** A button that also closes the toast. */
  action?: Action;
  /** The default grows with the length of the message. */
  durationMs?: number;
}

interface ToastProps extends ToastOptions {
  tone: NoticeTone;
  message: string;
  onClose: () => void;
}

function Toast({
  tone,
  message,
  action,
  durationMs = Math.max(MIN_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS),
  onClose,
}: ToastProps) {
  // The library's own timer is not cancelled on unmount.
  useEffect(() => {
    const timer = setTimeout(onClose, durationMs);
    return () => clearTimeout(timer);
  }, [durationMs, onClose]);

  return (
    <View role="status" className="min-h-12 flex-row items-center gap-2.5 bg-foreground px-3">
      <Icon icon={TONE_ICONS[tone]} color="background" />
      <Text color="background" className="flex-1 py-3 font-medium">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          className="-mr-3 min-h-12 justify-center px-3 active:opacity-60"
          onPress={() => {
            onClose();
            action.onPress();
          }}
        >
          <Text variant="button" color="background" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useToastQueue = createToastHook(ToastContainer, View);

/** A toast is drawn under any open modal; inside one, show a `Notice` instead. */
export function useToast() {
  const { show, close, closeAll } = useToastQueue();

  return useMemo(() => {
    function showToast(tone: NoticeTone, message: string, options?: ToastOptions) {
      closeAll();
      show({
        placement: 'bottom',
        duration: null,
        // The library passes these to ToastContainer as props.
        containerStyle: { pointerEvents: options?.action ? 'auto' : 'none' },
        render: ({ id }) => (
          <Toast {...options} tone={tone} message={message} onClose={() => close(id)} />
        ),
      });
      AccessibilityInfo.announceForAccessibility(message);
    }

    return {
      showSuccess: (message: string, options?: ToastOptions) =>
        showToast('success', message, options),
      showError: (message: string) => showToast('error', message),
      showInfo: (message: string) => showToast('info', message),
      hideToast: closeAll,
    };
  }, [show, close, closeAll]);
}
