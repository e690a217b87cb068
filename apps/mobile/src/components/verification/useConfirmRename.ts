import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui/useConfirm';
import { useAccount } from '@/context/AccountContext';
import { verificationApi } from '@/services/account/verificationApi';

/** Returns a function that resolves to false when the user keeps their name for its verification. */
export function useConfirmRename() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { role, isVerified } = useAccount();
  const [fetchVerification] = verificationApi.useLazyGetVerificationQuery();

  return async function confirmRename(): Promise<boolean> {
    if (role === 'player') return true;
    const { data, isSuccess } = await fetchVerification();
    const storedStatus = isVerified ? 'verified' : 'none';
    const status = isSuccess ? data.status : storedStatus;
    if (status !== 'verified' && status !== 'pending') return true;
    return confirm({
      title: t(`verification.rename.${status}.title`),
      message: t(`verification.rename.${status}.message`),
      confirmLabel: t('verification.rename.confirm'),
      destructive: true,
    });
  };
}
