import {
  type Application,
  MAX_PRIVATE_NOTE_LENGTH,
  privateNoteInputSchema,
} from '@lucarne/contracts';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/form/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/useZodForm';
import { OutboxStatus } from '@/components/outbox/OutboxStatus';
import { ListRow } from '@/components/ui/ListRow';
import { applicantChangeWrite } from '@/services/applicants/applicantChangeWrite';
import { useAppDispatch } from '@/store/hooks';

import { useUnsentChanges } from './useUnsentChanges';

/** A row of a `ListGroup` that shows the club's note and edits it, online or not. */
export function PrivateNote({ application }: { application: Application }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { privateNote, changeEntry } = useUnsentChanges(application);
  const [isEditing, setIsEditing] = useState(false);
  const form = useZodForm(privateNoteInputSchema, { defaultValues: { privateNote } });
  const label = t('applicants.privateNote.label');

  function startEditing() {
    form.reset({ privateNote });
    setIsEditing(true);
  }

  return (
    <>
      <ListRow
        icon={NotebookPen}
        title={privateNote || t('applicants.privateNote.add')}
        description={privateNote ? label : undefined}
        onPress={startEditing}
      />
      <OutboxStatus
        write={applicantChangeWrite}
        entry={changeEntry}
        className="border-b border-border px-4 py-3"
      />
      <FormDialog
        visible={isEditing}
        title={application.player?.displayName ?? label}
        form={form}
        submitLabel={t('common.actions.save')}
        onSubmit={(input) =>
          dispatch(
            applicantChangeWrite.enqueue({
              id: application.id,
              playerName: application.player?.displayName,
              ...input,
            }),
          )
        }
        onClose={() => setIsEditing(false)}
      >
        <FormTextField
          autoFocus
          multiline
          control={form.control}
          name="privateNote"
          label={label}
          hint={t('applicants.privateNote.hint')}
          characterLimit={MAX_PRIVATE_NOTE_LENGTH}
        />
      </FormDialog>
    </>
  );
}
