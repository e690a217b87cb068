import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Modal } from 'react-native';

import { ThemeScope } from '@/theme/ThemeProvider';

import { SetToastOffsetContext } from './ToastOffset';

/** False inside a modal until its window is on the screen. */
export const IsWindowShownContext = createContext(true);

export interface ModalProps {
  /** Keep the component mounted and toggle this: iOS reports the end of a dismissal only then. */
  visible: boolean;
  title: string;
  /** The user asks to close, with a close button or Android's back button. */
  onClose: () => void;
  /** The modal has left the screen. Until then, iOS cannot present another modal or a picker. */
  onClosed?: () => void;
  children?: ReactNode;
}

export interface ThemedModalProps extends ModalProps {
  animationType: 'fade' | 'slide';
}

// Modal's onDismiss is not called on Android, but every platform unmounts the content on dismissal.
function UnmountListener({ onUnmount }: { onUnmount?: () => void }) {
  const notifyUnmount = useEffectEvent(() => onUnmount?.());
  useEffect(() => () => notifyUnmount(), []);
  return null;
}

export function ThemedModal({
  visible,
  title,
  animationType,
  onClose,
  onClosed,
  children,
}: ThemedModalProps) {
  const [isShown, setIsShown] = useState(false);
  if (isShown && !visible) setIsShown(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={visible}
      animationType={animationType}
      onShow={() => setIsShown(true)}
      onRequestClose={() => onClose()}
    >
      {/* A modal covers the tab bar of the screen that renders it. */}
      <BottomTabBarHeightContext value={undefined}>
        <SetToastOffsetContext value={null}>
          <IsWindowShownContext value={isShown}>
            <ThemeScope>{children}</ThemeScope>
          </IsWindowShownContext>
        </SetToastOffsetContext>
      </BottomTabBarHeightContext>
      <UnmountListener onUnmount={onClosed} />
    </Modal>
  );
}
