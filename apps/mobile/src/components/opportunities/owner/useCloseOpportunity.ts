import { useTranslation } from 'react-i18next';

import { useShowError } from '@/components/form/useShowError';
import type { ConfirmOptions } from '@/components/ui/overlay/ConfirmDialog';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useCloseOpportunityMutation } from '@/services/opportunities/opportunitiesApi';

/**
 * Returns a function that closes an opportunity after a confirmation. `confirmOptions` rewords the
 * question.
 */
export function useCloseOpportunity() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const showError = useShowError();
  const [closeOpportunity] = useCloseOpportunityMutation();

  return async (opportunityId: string, confirmOptions?: Partial<ConfirmOptions>) => {
    const isConfirmed = await confirm({
      title: t('opportunities.close.title'),
      message: t('opportunities.close.message'),
      confirmLabel: t('opportunities.close.action'),
      cancelLabel: t('opportunities.close.keepOpen'),
      ...confirmOptions,
    });
    if (!isConfirmed) return;

    const { error } = await closeOpportunity({ id: opportunityId });
    if (error) showError(error);
    else toast.showSuccess(t('opportunities.close.success'));
  };
}
