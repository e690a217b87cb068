import { ConfirmOutlet } from './ConfirmProvider';
import { ThemedModal, type ThemedModalProps } from './ThemedModal';

/** The base of every modal over which `useConfirm` can ask a question. */
export function ModalWindow({ children, ...modalProps }: ThemedModalProps) {
  return (
    <ThemedModal {...modalProps}>
      {children}
      <ConfirmOutlet isClosing={!modalProps.visible} />
    </ThemedModal>
  );
}
