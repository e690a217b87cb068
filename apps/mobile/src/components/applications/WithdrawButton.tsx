import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useShowError } from '@/components/form/useShowError';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useUpdateOwnApplicationMutation } from '@/services/applications/applicationsApi';

export function WithdrawButton({ applicationId }: { applicationId: string }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const showError = useShowError();
  const [updateApplication, { isLoading }] = useUpdateOwnApplicationMutation();

  async function confirmWithdrawal() {
    const isConfirmed = await confirm({
      title: t('applications.withdraw.title'),
      message: t('applications.withdraw.message'),
      confirmLabel: t('applications.withdraw.confirm'),
      cancelLabel: t('applications.withdraw.cancel'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await updateApplication({ id: applicationId, status: 'withdrawn' });
    if (error) showError(error);
    else toast.showSuccess(t('applications.withdraw.success'));
  }

  return (
    <Button
      variant="secondary"
      icon={Undo2}
      label={t('applications.withdraw.action')}
      busy={isLoading}
      onPress={confirmWithdrawal}
    />
  );
}
