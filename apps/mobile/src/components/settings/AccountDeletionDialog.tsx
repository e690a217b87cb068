import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDialog } from '@/components/form/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { AccountContext } from '@/context/AccountContext';
import { signOut } from '@/services/session/signOut';
import { useAppDispatch } from '@/store/hooks';

interface AccountDeletionDialogProps {
  visible: boolean;
  /** Sends the request that deletes the account. */
  onDelete: () => Promise<unknown>;
  onClose: () => void;
}

export function AccountDeletionDialog({ onDelete, ...dialogProps }: AccountDeletionDialogProps) {
  const { t } = useTranslation();
  // Null before a role is selected.
  const account = use(AccountContext);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const word = t('settings.deletion.word');
  const confirmation = z
    .string()
    .refine(
      (text) => text.replace(/\s/g, '').toUpperCase() === word,
      t('settings.deletion.mismatch', { word }),
    );
  const form = useZodForm(z.object({ confirmation }), { defaultValues: { confirmation: '' } });

  async function deleteAndSignOut(): Promise<void> {
    await onDelete();
    toast.showSuccess(t('settings.deletion.success'));
    await dispatch(signOut());
  }

  return (
    <FormDialog
      {...dialogProps}
      title={t('settings.deletion.title')}
      form={form}
      submitLabel={t('settings.deletion.submit')}
      destructive
      onSubmit={deleteAndSignOut}
    >
      <Text>{t('settings.deletion.consequences')}</Text>
      {account?.role === 'club' && <Text>{t('settings.deletion.clubConsequences')}</Text>}
      <FormTextField
        control={form.control}
        name="confirmation"
        label={t('settings.deletion.label', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormDialog>
  );
}
