import {
  cancelOpportunityInputSchema,
  type CloseOpportunityInput,
  MAX_CANCELLATION_REASON_LENGTH,
} from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/form/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { useCloseOpportunityMutation } from '@/services/opportunities/opportunitiesApi';

interface CancelOpportunityDialogProps {
  opportunityId: string;
  visible: boolean;
  onClose: () => void;
}

export function CancelOpportunityDialog({
  opportunityId,
  ...dialogProps
}: CancelOpportunityDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [closeOpportunity] = useCloseOpportunityMutation();
  const form = useZodForm(cancelOpportunityInputSchema, {
    defaultValues: { cancellationReason: '' },
  });

  async function submitCancellation(input: CloseOpportunityInput) {
    await closeOpportunity({ id: opportunityId, ...input }).unwrap();
    toast.showSuccess(t('opportunities.cancel.success'));
  }

  return (
    <FormDialog
      {...dialogProps}
      destructive
      title={t('opportunities.cancel.title')}
      form={form}
      submitLabel={t('opportunities.cancel.confirm')}
      onSubmit={submitCancellation}
    >
      <Text>{t('opportunities.cancel.message')}</Text>
      <FormTextField
        multiline
        control={form.control}
        name="cancellationReason"
        label={t('opportunities.cancel.reason')}
        characterLimit={MAX_CANCELLATION_REASON_LENGTH}
      />
    </FormDialog>
  );
}
