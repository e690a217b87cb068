import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/useConfirm';
import { signOut } from '@/services/session/signOut';
import { selectHasUnsentWork } from '@/services/session/unsentWork';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Returns a function that signs out, after a confirmation when work is unsent. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const hasUnsentWork = useAppSelector(selectHasUnsentWork);

  return async () => {
    const isConfirmed =
      !hasUnsentWork ||
      (await confirm({
        title: t('auth.unsentWork.title'),
        message: t('auth.unsentWork.message'),
        confirmLabel: t('auth.unsentWork.confirm'),
        destructive: true,
      }));
    if (isConfirmed) await dispatch(signOut());
  };
}
