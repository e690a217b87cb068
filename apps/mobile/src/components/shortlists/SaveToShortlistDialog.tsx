import {
  type PlayerSummary,
  type Shortlist,
  type ShortlistInput,
  shortlistInputSchema,
} from '@lucarne/contracts';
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
import { createShortlist } from '@/services/shortlists/ownShortlists';
import { useAppDispatch } from '@/store/hooks';

import { ShortlistCheckbox } from './ShortlistCheckbox';
import { usePlayerShortlists } from './usePlayerShortlists';

interface ShortlistOptionsProps {
  player: PlayerSummary;
  /** The rows of `query`, with the unsent changes. */
  shortlists: Shortlist[];
  query: PagedQueryResult<Shortlist>;
}

function ShortlistOptions({ player, shortlists, query }: ShortlistOptionsProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const error = getSettledError(query);

  if (query.currentData === undefined) {
    if (error === undefined) return <Spinner />;
    const retryAction = { label: t('common.actions.retry'), onPress: () => query.refetch() };
    return <Notice tone="error" message={getErrorMessage(error)} action={retryAction} />;
  }
  if (shortlists.length === 0) return null;

  return (
    <View className="-mt-2 border-b border-border pb-2">
      {shortlists.map((shortlist) => (
        <ShortlistCheckbox key={shortlist.id} shortlist={shortlist} player={player} />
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

interface SaveToShortlistDialogProps {
  player: PlayerSummary;
  visible: boolean;
  onClose: () => void;
}

export function SaveToShortlistDialog({ visible, player, onClose }: SaveToShortlistDialogProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const { query, shortlists } = usePlayerShortlists(player.id);
  const form = useZodForm(shortlistInputSchema, { defaultValues: { name: '' } });
  const isCreating = form.formState.isDirty || shortlists.length === 0;

  async function saveToNewShortlist({ name }: ShortlistInput) {
    await dispatch(createShortlist(name, player));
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
      <ShortlistOptions player={player} shortlists={shortlists} query={query} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('shortlists.new')}
        placeholder={t('shortlists.name')}
      />
    </FormDialog>
  );
}
