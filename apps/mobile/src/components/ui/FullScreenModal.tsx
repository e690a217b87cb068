import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Header } from './Header';
import { ModalWindow } from './overlay/ModalWindow';
import type { ModalProps } from './overlay/ThemedModal';

interface FullScreenModalProps extends ModalProps {
  /** Controls on the right of the header. */
  actions?: ReactNode;
}

/** Renders the header. The child is a `Screen`, `ScrollScreen` or `FormScreen`. */
export function FullScreenModal({ actions, children, ...modalProps }: FullScreenModalProps) {
  return (
    <ModalWindow animationType="slide" {...modalProps}>
      <View className="flex-1 bg-background" onAccessibilityEscape={modalProps.onClose}>
        <Header title={modalProps.title} actions={actions} onClose={modalProps.onClose} />
        {children}
      </View>
    </ModalWindow>
  );
}
