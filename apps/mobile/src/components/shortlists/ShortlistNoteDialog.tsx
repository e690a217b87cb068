import {
  MAX_SHORTLIST_NOTE_LENGTH,
  type ShortlistItem,
  shortlistNoteInputSchema,
} from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/form/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/useZodForm';
import { shortlistItemWrite } from '@/services/shortlists/shortlistWrites';
import { useAppDispatch } from '@/store/hooks';

interface ShortlistNoteDialogProps {
  visible: boolean;
  item: ShortlistItem;
  onClose: () => void;
}

export function ShortlistNoteDialog({ item, ...dialogProps }: ShortlistNoteDialogProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useZodForm(shortlistNoteInputSchema, { values: { note: item.note ?? '' } });

  return (
    <FormDialog
      {...dialogProps}
      title={item.player?.displayName ?? t('shortlists.unavailable.title')}
      form={form}
      submitLabel={t('common.actions.save')}
      onSubmit={({ note }) => dispatch(shortlistItemWrite.enqueue({ item, note }))}
    >
      <FormTextField
        autoFocus
        multiline
        control={form.control}
        name="note"
        label={t('shortlists.note.label')}
        hint={t('shortlists.note.hint')}
        characterLimit={MAX_SHORTLIST_NOTE_LENGTH}
      />
    </FormDialog>
  );
}
