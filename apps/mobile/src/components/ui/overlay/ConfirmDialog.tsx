import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../Button';
import { Text } from '../Text';
import { DialogPanel } from './DialogPanel';
import { ThemedModal } from './ThemedModal';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  /** Called after the dialog has left the screen. */
  onResult: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onResult,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const resultRef = useRef<boolean>(null);

  function closeDialog(isConfirmed = false) {
    resultRef.current ??= isConfirmed;
    setIsVisible(false);
  }

  function reportResult() {
    if (resultRef.current !== null) onResult(resultRef.current);
  }

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.actions.cancel')}
        className="max-w-full grow"
        onPress={() => closeDialog(false)}
      />
      <Button
        variant={destructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        className="max-w-full grow"
        onPress={() => closeDialog(true)}
      />
    </View>
  );

  return (
    <ThemedModal
      visible={isVisible}
      title={title}
      animationType="fade"
      onClose={closeDialog}
      onClosed={reportResult}
    >
      <DialogPanel title={title} footer={footer} onClose={closeDialog}>
        <Text>{message}</Text>
      </DialogPanel>
    </ThemedModal>
  );
}
