import { createToastHook } from '@gluestack-ui/toast';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { AccessibilityInfo, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice, type NoticeTone } from './Notice';

const TOP_OFFSET = 64;
const MIN_DURATION_MS = 4000;
const DURATION_PER_CHARACTER_MS = 70;

/** Positions the toast under the header. Its parent is an empty box at the top centre. */
function ToastContainer({ children }: PropsWithChildren) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The library wraps each toast in React Native's SafeAreaView, which has no effect on Android.
  const topInset = Platform.OS === 'ios' ? 0 : insets.top;
  return (
    <View
      className="pointer-events-none absolute px-4"
      style={{ top: topInset + TOP_OFFSET, left: -width / 2, width }}
    >
      {children}
    </View>
  );
}

interface ToastProps {
  tone: NoticeTone;
  message: string;
  onTimeout: () => void;
}

function Toast({ tone, message, onTimeout }: ToastProps) {
  // The library's own timer is not cancelled on unmount.
  useEffect(() => {
    const durationMs = Math.max(MIN_DURATION_MS, message.length * DURATION_PER_CHARACTER_MS);
    const timer = setTimeout(onTimeout, durationMs);
    return () => clearTimeout(timer);
  }, [message, onTimeout]);

  return (
    <View role="status">
      <Notice tone={tone} message={message} />
    </View>
  );
}

const useToastQueue = createToastHook(ToastContainer, View);

/** A toast is drawn under any open modal; inside one, show a `Notice` instead. */
export function useToast() {
  const { show, close, closeAll } = useToastQueue();

  return useMemo(() => {
    function showToast(tone: NoticeTone, message: string) {
      closeAll();
      show({
        placement: 'top',
        duration: null,
        render: ({ id }) => <Toast tone={tone} message={message} onTimeout={() => close(id)} />,
      });
      AccessibilityInfo.announceForAccessibility(message);
    }

    return {
      showSuccess: (message: string) => showToast('success', message),
      showError: (message: string) => showToast('error', message),
      showInfo: (message: string) => showToast('info', message),
    };
  }, [show, close, closeAll]);
}
