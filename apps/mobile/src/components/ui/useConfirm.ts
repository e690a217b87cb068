import { use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmContext } from './overlay/ConfirmProvider';

/** Returns a function that asks a question and resolves to true when the user confirms. */
export function useConfirm() {
  const confirm = use(ConfirmContext);
  if (confirm === null) throw new Error('useConfirm was called outside OverlayProvider');
  return confirm;
}

/** Returns a function that resolves to true when the user agrees to lose unsaved input. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return useCallback(
    () =>
      confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        destructive: true,
      }),
    [confirm, t],
  );
}
