import {
  type DecisionNoteInput,
  decisionNoteInputSchema,
  MAX_DECISION_NOTE_LENGTH,
  type RosterItem,
  type TrialOutcome,
} from '@lucarne/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/form/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { useSetOutcomeMutation } from '@/services/roster/rosterApi';

const MAX_LISTED_NAME_COUNT = 8;

function formatNames(items: RosterItem[]): string {
  const names = items.slice(0, MAX_LISTED_NAME_COUNT).map(({ player }) => player.displayName);
  return names.join(', ') + (items.length > names.length ? '…' : '');
}

interface OutcomeButtonProps {
  opportunityId: string;
  outcome: TrialOutcome;
  items: RosterItem[];
  onSent: () => void;
}

export function OutcomeButton({ opportunityId, outcome, items, onSent }: OutcomeButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [setOutcome] = useSetOutcomeMutation();
  const [dialog, setDialog] = useState({ isOpen: false, items });
  const form = useZodForm(decisionNoteInputSchema, { defaultValues: { note: '' } });
  const answeredItems = dialog.items.filter((item) => item.outcome !== null);
  const unchangedCount = answeredItems.filter((item) => item.outcome === outcome).length;
  const replacedCount = answeredItems.length - unchangedCount;

  async function sendOutcome({ note }: DecisionNoteInput) {
    const applicationIds = dialog.items.map(({ id }) => id);
    const { updatedCount } = await setOutcome({
      opportunityId,
      applicationIds,
      outcome,
      note,
    }).unwrap();
    toast.showSuccess(t(`roster.outcome.${outcome}.success`, { count: updatedCount }));
    onSent();
  }

  return (
    <>
      <Button
        variant={outcome === 'called_back' ? 'primary' : 'secondary'}
        label={t(`roster.outcome.${outcome}.action`)}
        disabled={items.length === 0}
        className="max-w-full grow"
        onPress={() => setDialog({ isOpen: true, items })}
      />
      <FormDialog
        visible={dialog.isOpen}
        title={t(`roster.outcome.${outcome}.title`, { count: dialog.items.length })}
        form={form}
        submitLabel={t('roster.outcome.submit')}
        onSubmit={sendOutcome}
        onClose={() => setDialog({ ...dialog, isOpen: false })}
      >
        <Text color="foreground-secondary">{formatNames(dialog.items)}</Text>
        {replacedCount > 0 && (
          <Notice tone="warning" message={t('roster.outcome.replaced', { count: replacedCount })} />
        )}
        {unchangedCount > 0 && (
          <Notice message={t('roster.outcome.unchanged', { count: unchangedCount })} />
        )}
        <FormTextField
          multiline
          optional
          control={form.control}
          name="note"
          label={t('roster.outcome.note')}
          hint={t('roster.outcome.noteHint')}
          characterLimit={MAX_DECISION_NOTE_LENGTH}
        />
      </FormDialog>
    </>
  );
}
