import type { ReactNode } from 'react';

import { DialogPanel } from './overlay/DialogPanel';
import { ModalWindow } from './overlay/ModalWindow';
import type { ModalProps } from './overlay/ThemedModal';

interface DialogProps extends ModalProps {
  /** Buttons, which stay above the keyboard while the content scrolls. */
  footer?: ReactNode;
}

export function Dialog({ footer, children, ...modalProps }: DialogProps) {
  return (
    <ModalWindow animationType="fade" {...modalProps}>
      <DialogPanel title={modalProps.title} footer={footer} onClose={modalProps.onClose}>
        {children}
      </DialogPanel>
    </ModalWindow>
  );
}
