import { cancelOpportunityInputSchema, MAX_CANCELLATION_REASON_LENGTH } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useCloseOpportunityMutation } from '@/services/opportunitiesApi';

interface CancelOpportunityDialogProps {
  opportunityId: string;
  visible: boolean;
  onClose: () => void;
}

export function CancelOpportunityDialog({
  opportunityId,
  visible,
  onClose,
}: CancelOpportunityDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const [closeOpportunity, { error, isLoading }] = useCloseOpportunityMutation();
  const form = useZodForm(cancelOpportunityInputSchema, {
    defaultValues: { cancellationReason: '' },
  });

  const submitCancellation = form.handleSubmit(async (input) => {
    const result = await closeOpportunity({ id: opportunityId, ...input });
    if (result.error) return;
    onClose();
    toast.showSuccess(t('opportunities.cancel.success'));
  });

  const footer = (
    <>
      {error && <Notice tone="error" message={getErrorMessage(error)} />}
      <Button
        variant="destructive"
        label={t('opportunities.cancel.confirm')}
        busy={isLoading}
        onPress={submitCancellation}
      />
    </>
  );

  return (
    <Dialog
      visible={visible}
      title={t('opportunities.cancel.title')}
      footer={footer}
      onClose={onClose}
    >
      <Text>{t('opportunities.cancel.message')}</Text>
      <FormTextField
        multiline
        control={form.control}
        name="cancellationReason"
        label={t('opportunities.cancel.reason')}
        characterLimit={MAX_CANCELLATION_REASON_LENGTH}
      />
    </Dialog>
  );
}
