import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { useToast } from '@/components/ui/useToast';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useDiscardGuard } from './useDiscardGuard';
import { useShowError } from './useShowError';

interface EditorScreenProps<Input extends FieldValues, Output> {
  header: ReactNode;
  successMessage: string;
  form: UseFormReturn<Input, unknown, Output>;
  submitDisabled?: boolean;
  /** Resolves to false to stay in the form without saving. */
  confirmSubmit?: (values: Output) => boolean | Promise<boolean>;
  onSubmit: (values: Output) => Promise<unknown>;
  children: ReactNode;
}

/** A form with Save. Closes when `onSubmit` resolves; otherwise the input stays, with the reason. */
export function EditorScreen<Input extends FieldValues, Output>({
  header,
  successMessage,
  form,
  submitDisabled,
  confirmSubmit,
  onSubmit,
  children,
}: EditorScreenProps<Input, Output>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const showError = useShowError();
  const { isDirty, isSubmitting } = form.formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);

  async function saveValues(values: Output): Promise<void> {
    if (confirmSubmit && !(await confirmSubmit(values))) return;
    try {
      await onSubmit(values);
    } catch (error) {
      return showError(error, form);
    }
    toast.showSuccess(successMessage);
    disableDiscardGuard();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          label={t('common.actions.save')}
          busy={isSubmitting}
          disabled={submitDisabled}
          onPress={form.handleSubmit(saveValues)}
        />
      }
    >
      {children}
    </FormScreen>
  );
}
