import {
  type DecisionNoteInput,
  decisionNoteInputSchema,
  type DecisionStatus,
  MAX_DECISION_NOTE_LENGTH,
} from '@lucarne/contracts';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormDialog } from '@/components/form/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/useZodForm';

interface DecisionNoteFieldProps {
  control: Control<z.input<typeof decisionNoteInputSchema>, unknown, DecisionNoteInput>;
  /** Selects the placeholder. */
  status: DecisionStatus;
  applicantCount: number;
  autoFocus?: boolean;
}

export function DecisionNoteField({
  status,
  applicantCount: count,
  ...fieldProps
}: DecisionNoteFieldProps) {
  const { t } = useTranslation();

  return (
    <FormTextField
      {...fieldProps}
      optional
      multiline
      name="note"
      label={t('applicants.note.label', { count })}
      hint={t('applicants.note.hint', { count })}
      placeholder={t(`applicants.decisions.${status}.placeholder`)}
      characterLimit={MAX_DECISION_NOTE_LENGTH}
    />
  );
}

interface DecisionDialogProps {
  visible: boolean;
  title: string;
  status: DecisionStatus;
  applicantCount: number;
  onSubmit: (note: string | null, submissionId: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms a decision, with an optional note to the players. */
export function DecisionDialog({
  status,
  applicantCount: count,
  onSubmit,
  children,
  ...dialogProps
}: DecisionDialogProps) {
  const { t } = useTranslation();
  const form = useZodForm(decisionNoteInputSchema, { defaultValues: { note: '' } });

  return (
    <FormDialog
      {...dialogProps}
      form={form}
      submitLabel={t(`applicants.decisions.${status}.confirm`, { count })}
      submitDisabled={count === 0}
      destructive={status === 'rejected'}
      onSubmit={({ note }, submissionId) => onSubmit(note, submissionId)}
    >
      {children}
      <DecisionNoteField control={form.control} status={status} applicantCount={count} />
    </FormDialog>
  );
}
