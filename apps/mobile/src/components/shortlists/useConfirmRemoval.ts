import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/useConfirm';

/** Removing an item from a shortlist also deletes its note. */
export function useConfirmRemoval(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return useCallback(
    () =>
      confirm({
        title: t('shortlists.remove.title'),
        message: t('shortlists.remove.message'),
        confirmLabel: t('common.actions.remove'),
        destructive: true,
      }),
    [confirm, t],
  );
}
