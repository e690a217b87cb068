import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { isApiError } from '@/services/http/apiError';

import { applyFieldErrors } from './applyFieldErrors';
import { useGuardedClose } from './useGuardedClose';

interface FormDialogProps<Input extends FieldValues, Output> {
  visible: boolean;
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  submitDisabled?: boolean;
  destructive?: boolean;
  /** Replaces the submit button. */
  footer?: ReactNode;
  /** `submissionId` is the same for every attempt until the dialog closes. */
  onSubmit: (values: Output, submissionId: string) => Promise<unknown>;
  onClose: () => void;
  children: ReactNode;
}

/** Closes when `onSubmit` resolves. When it rejects, the input stays, with the reason. */
export function FormDialog<Input extends FieldValues, Output>({
  form,
  submitLabel,
  submitDisabled,
  destructive,
  footer,
  onSubmit,
  onClose,
  children,
  ...dialogProps
}: FormDialogProps<Input, Output>) {
  const getErrorMessage = useErrorMessage();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [submissionId, setSubmissionId] = useState(randomUUID);
  const { isSubmitting } = form.formState;
  const requestClose = useGuardedClose(form.formState, onClose);

  async function submitValues(values: Output) {
    setErrorMessage(undefined);
    try {
      await onSubmit(values, submissionId);
      onClose();
    } catch (error) {
      const isFieldError = isApiError(error) && applyFieldErrors(form, error.fieldErrors);
      if (!isFieldError) setErrorMessage(getErrorMessage(error));
    }
  }

  function resetDialog() {
    form.reset();
    setSubmissionId(randomUUID());
    setErrorMessage(undefined);
  }

  return (
    <Dialog
      {...dialogProps}
      footer={
        footer ?? (
          <>
            {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
            <Button
              variant={destructive ? 'destructive' : 'primary'}
              label={submitLabel}
              busy={isSubmitting}
              disabled={submitDisabled}
              onPress={form.handleSubmit(submitValues)}
            />
          </>
        )
      }
      onClose={requestClose}
      onClosed={resetDialog}
    >
      {children}
    </Dialog>
  );
}
