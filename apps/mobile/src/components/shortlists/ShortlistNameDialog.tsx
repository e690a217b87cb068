import {
  MAX_SHORTLIST_NAME_LENGTH,
  type ShortlistInput,
  shortlistInputSchema,
} from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/form/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/useZodForm';

interface ShortlistNameDialogProps {
  visible: boolean;
  title: string;
  submitLabel: string;
  name?: string;
  onSubmit: (input: ShortlistInput) => Promise<unknown>;
  onClose: () => void;
}

export function ShortlistNameDialog({ name = '', ...dialogProps }: ShortlistNameDialogProps) {
  const { t } = useTranslation();
  const form = useZodForm(shortlistInputSchema, { values: { name } });

  return (
    <FormDialog {...dialogProps} form={form}>
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('shortlists.name')}
        characterLimit={MAX_SHORTLIST_NAME_LENGTH}
      />
    </FormDialog>
  );
}
