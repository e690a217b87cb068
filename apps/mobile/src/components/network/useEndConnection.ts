import { useTranslation } from 'react-i18next';

import { useShowError } from '@/components/form/useShowError';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useEndConnectionMutation } from '@/services/network/connectionsApi';

/** Returns a function that asks first, and resolves to true once the connection has ended. */
export function useEndConnection(action: 'withdraw' | 'remove') {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const showError = useShowError();
  const [endConnection] = useEndConnectionMutation();

  return async (connectionId: string): Promise<boolean> => {
    const isConfirmed = await confirm({
      title: t(`network.${action}.title`),
      message: t(`network.${action}.message`),
      confirmLabel: t(`network.${action}.confirm`),
      destructive: true,
    });
    if (!isConfirmed) return false;

    const { error } = await endConnection(connectionId);
    if (error) showError(error);
    else toast.showSuccess(t(`network.${action}.success`));
    return !error;
  };
}
