import {
  announcementTextSchema,
  type CreateAnnouncementInput,
  MAX_ANNOUNCEMENT_LENGTH,
} from '@lucarne/contracts';
import { randomUUID } from 'expo-crypto';
import isEqual from 'lodash/isEqual';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDialog } from '@/components/form/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/useToast';
import { useSendAnnouncementMutation } from '@/services/roster/rosterApi';

interface AnnouncementButtonProps {
  opportunityId: string;
  /** Null for everyone. */
  applicationIds: string[] | null;
  onSent: () => void;
}

export function AnnouncementButton({
  opportunityId,
  applicationIds,
  onSent,
}: AnnouncementButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [sendAnnouncement, lastRequest] = useSendAnnouncementMutation();
  const [dialog, setDialog] = useState({ isOpen: false, applicationIds });
  const form = useZodForm(announcementTextSchema, { defaultValues: { body: '' } });

  async function submitAnnouncement({ body }: Pick<CreateAnnouncementInput, 'body'>) {
    // A failed request can have reached the server: only an identical retry may reuse its ID.
    const retry = {
      id: lastRequest.originalArgs?.id,
      opportunityId,
      body,
      applicationIds: dialog.applicationIds,
    };
    const isRetry = lastRequest.isError && isEqual(retry, lastRequest.originalArgs);
    const { recipientCount } = await sendAnnouncement(
      isRetry ? retry : { ...retry, id: randomUUID() },
    ).unwrap();
    toast.showSuccess(t('roster.announcement.success', { count: recipientCount }));
    onSent();
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Megaphone}
        label={t('roster.announcement.action')}
        className="max-w-full grow"
        onPress={() => setDialog({ isOpen: true, applicationIds })}
      />
      <FormDialog
        visible={dialog.isOpen}
        title={
          dialog.applicationIds === null
            ? t('roster.announcement.titleForEveryone')
            : t('roster.announcement.title', { count: dialog.applicationIds.length })
        }
        form={form}
        submitLabel={t('common.actions.send')}
        onSubmit={submitAnnouncement}
        onClose={() => setDialog({ ...dialog, isOpen: false })}
      >
        <FormTextField
          autoFocus
          multiline
          control={form.control}
          name="body"
          label={t('roster.announcement.label')}
          hint={t('roster.announcement.hint')}
          characterLimit={MAX_ANNOUNCEMENT_LENGTH}
        />
      </FormDialog>
    </>
  );
}
