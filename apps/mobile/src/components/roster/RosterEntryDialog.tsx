import {
  bibNumberSchema,
  makeOptional,
  MAX_PRIVATE_NOTE_LENGTH,
  privateNoteInputSchema,
  ratingSchema,
} from '@lucarne/contracts';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDialog } from '@/components/form/FormDialog';
import { FormField } from '@/components/form/FormField';
import { FormNumberField } from '@/components/form/FormNumberField';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/useZodForm';
import { OutboxStatus } from '@/components/outbox/OutboxStatus';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { applicantChangeWrite } from '@/services/applicants/applicantChangeWrite';
import type { RosterEntry } from '@/services/applicants/rosterChanges';
import { useAppDispatch } from '@/store/hooks';

import { RatingField } from './RatingField';

const formSchema = privateNoteInputSchema.extend({
  rating: ratingSchema.nullable(),
  bibNumber: makeOptional(bibNumberSchema),
  isCheckedIn: z.boolean(),
});

interface RosterEntryDialogProps {
  visible: boolean;
  /** The values when the dialog opened. Only the fields that differ from them are sent. */
  entry: RosterEntry;
  entries: RosterEntry[];
  onClose: () => void;
}

export function RosterEntryDialog({ entry, entries, ...dialogProps }: RosterEntryDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id, player, rating, bibNumber, isCheckedIn } = entry;
  const initialValues = { rating, bibNumber, isCheckedIn, privateNote: entry.privateNote ?? '' };
  const form = useZodForm(formSchema, { values: initialValues });
  const { control } = form;
  const { data: typedBibNumber } = bibNumberSchema.safeParse(
    useWatch({ control, name: 'bibNumber' }),
  );
  const otherBibHolder = entries.find(
    (other) => other.id !== id && other.bibNumber === typedBibNumber,
  );

  async function saveChanges(values: z.output<typeof formSchema>): Promise<void> {
    const changes = pickBy(
      values,
      (value, name) => value !== initialValues[name as keyof typeof values],
    );
    if (isEmpty(changes)) return;
    await dispatch(
      applicantChangeWrite.enqueue({ id, playerName: player.displayName, ...changes }),
    );
  }

  /** Undoing a check-in frees its bib. */
  function changeCheckIn(nextIsCheckedIn: boolean): void {
    form.setValue('isCheckedIn', nextIsCheckedIn, { shouldDirty: true });
    if (isCheckedIn)
      form.setValue('bibNumber', nextIsCheckedIn ? bibNumber : null, { shouldDirty: true });
  }

  return (
    <FormDialog
      {...dialogProps}
      title={player.displayName}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={saveChanges}
    >
      <OutboxStatus
        write={applicantChangeWrite}
        entry={entries.find((other) => other.id === id)?.outboxEntry}
      />
      <FormField control={control} name="rating">
        {({ value, onChange }) => <RatingField value={Number(value)} onChange={onChange} />}
      </FormField>
      <FormTextField
        multiline
        control={control}
        name="privateNote"
        label={t('applicants.privateNote.label')}
        hint={t('roster.rating.hint')}
        characterLimit={MAX_PRIVATE_NOTE_LENGTH}
      />
      <FormField control={control} name="isCheckedIn">
        {({ value }) => (
          <SwitchRow label={t('roster.checkIn.done')} value={value} onChange={changeCheckIn} />
        )}
      </FormField>
      <FormNumberField control={control} name="bibNumber" label={t('roster.bib.label')} />
      {otherBibHolder && (
        <Notice
          tone="warning"
          message={t('roster.bib.taken', { name: otherBibHolder.player.displayName })}
        />
      )}
    </FormDialog>
  );
}
