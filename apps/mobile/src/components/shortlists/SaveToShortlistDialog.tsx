import { type Shortlist, type ShortlistInput, shortlistInputSchema } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormDialog } from '@/components/form/FormDialog';
import { FormTextField } from '@/components/form/FormTextField';
import { useZodForm } from '@/components/form/useZodForm';
import type { PagedQueryResult } from '@/components/query/PagedList';
import { getSettledError } from '@/components/query/queryResult';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { useToast } from '@/components/ui/useToast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { getPagedItems } from '@/services/http/pagedQuery';
import { useCreateShortlistMutation } from '@/services/shortlists/shortlistsApi';

import { ShortlistCheckbox } from './ShortlistCheckbox';

interface ShortlistOptionsProps {
  profileId: string;
  /** The account's shortlists, requested with `profileId` as `playerProfileId`. */
  query: PagedQueryResult<Shortlist>;
}

function ShortlistOptions({ profileId, query }: ShortlistOptionsProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const shortlists = getPagedItems(query.currentData);
  const error = getSettledError(query);

  if (error !== undefined) {
    const retryAction = { label: t('common.actions.retry'), onPress: () => query.refetch() };
    return <Notice tone="error" message={getErrorMessage(error)} action={retryAction} />;
  }
  if (query.currentData === undefined) return <Spinner />;
  if (shortlists.length === 0) return null;

  return (
    <View className="-mt-2 border-b border-border pb-2">
      {shortlists.map((shortlist) => (
        <ShortlistCheckbox
          key={shortlist.id}
          shortlist={shortlist}
          profileId={profileId}
          isStale={query.isFetching}
        />
      ))}
      {query.hasNextPage && (
        <Button
          variant="tertiary"
          label={t('shortlists.save.showMore')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
}

interface SaveToShortlistDialogProps extends ShortlistOptionsProps {
  visible: boolean;
  onClose: () => void;
}

export function SaveToShortlistDialog({
  visible,
  profileId,
  query,
  onClose,
}: SaveToShortlistDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const [createShortlist] = useCreateShortlistMutation();
  const form = useZodForm(shortlistInputSchema, { defaultValues: { name: '' } });
  const isCreating = form.formState.isDirty || getPagedItems(query.currentData).length === 0;

  async function saveToNewShortlist({ name }: ShortlistInput) {
    await createShortlist({ name, playerProfileId: profileId }).unwrap();
    toast.showSuccess(t('shortlists.save.success', { name }));
  }

  return (
    <FormDialog
      visible={visible}
      title={t('shortlists.save.action')}
      form={form}
      submitLabel={t('shortlists.save.createAndSave')}
      footer={
        isCreating ? undefined : <Button label={t('common.actions.done')} onPress={onClose} />
      }
      onSubmit={saveToNewShortlist}
      onClose={onClose}
    >
      <ShortlistOptions profileId={profileId} query={query} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('shortlists.new')}
        placeholder={t('shortlists.name')}
      />
    </FormDialog>
  );
}
