import { type CreateAccountInput, createAccountInputSchema } from '@lucarne/contracts';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/form/FormField';
import { FormTextField } from '@/components/form/FormTextField';
import { useShowError } from '@/components/form/useShowError';
import { useZodForm } from '@/components/form/useZodForm';
import { FormLocationField } from '@/components/geo/FormLocationField';
import { AccountDeletionDialog } from '@/components/settings/AccountDeletionDialog';
import { LanguageSwitch } from '@/components/settings/LanguageSwitch';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { Section } from '@/components/ui/Section';
import { useLanguage } from '@/i18n/useLanguage';
import { useAccountCreation } from '@/services/account/accountApi';
import { useDeleteAccountMutation } from '@/services/account/personalDataApi';

import { RoleCards } from './RoleCards';

export function NewAccountForm({ header }: { header: ReactNode }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const showError = useShowError();
  const [createAccount, { isLoading }] = useAccountCreation();
  const [deleteAccount] = useDeleteAccountMutation();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const form = useZodForm(createAccountInputSchema, {
    defaultValues: { displayName: '', language },
  });
  const isClub = useWatch({ control: form.control, name: 'role' }) === 'club';

  async function submitAccount(input: CreateAccountInput): Promise<void> {
    const { error } = await createAccount({ ...input, language });
    if (error) showError(error, form);
  }

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          label={t('common.actions.continue')}
          busy={isLoading}
          onPress={form.handleSubmit(submitAccount)}
        />
      }
    >
      <LanguageSwitch />
      <Section
        title={t('auth.rolePicker.roleLabel')}
        description={t('auth.rolePicker.permanentRole')}
      >
        <FormField control={form.control} name="role">
          {(field) => <RoleCards {...field} />}
        </FormField>
      </Section>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t(isClub ? 'auth.rolePicker.clubName' : 'auth.rolePicker.name')}
        autoCapitalize="words"
        autoComplete={isClub ? 'organization' : 'name'}
        autoCorrect={false}
      />
      <FormLocationField control={form.control} name="cityId" />
      <Button
        variant="tertiary"
        label={t('settings.deletion.action')}
        onPress={() => setIsDeletionOpen(true)}
      />
      <AccountDeletionDialog
        visible={isDeletionOpen}
        onDelete={() => deleteAccount().unwrap()}
        onClose={() => setIsDeletionOpen(false)}
      />
    </FormScreen>
  );
}
