import type { Shortlist } from '@lucarne/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/ui/Checkbox';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import {
  useAddShortlistItemMutation,
  useRemoveShortlistItemMutation,
} from '@/services/shortlists/shortlistsApi';

import { useConfirmRemoval } from './useConfirmRemoval';

interface ShortlistCheckboxProps {
  shortlist: Shortlist;
  profileId: string;
  /** `shortlist` is being refetched, so it may not reflect the last change yet. */
  isStale: boolean;
}

/** Adds the player to `shortlist` or removes them, as soon as it is toggled. */
export function ShortlistCheckbox({ shortlist, profileId, isStale }: ShortlistCheckboxProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const confirmRemoval = useConfirmRemoval();
  const [addItem, addition] = useAddShortlistItemMutation();
  const [removeItem, removal] = useRemoveShortlistItemMutation();
  const [requestedValue, setRequestedValue] = useState<boolean>();
  const { id: shortlistId, playerItemId: itemId } = shortlist;
  const isSaved = itemId !== null;
  const request = requestedValue ? addition : removal;
  const isPending =
    requestedValue === !isSaved && (request.isLoading || (request.isSuccess && isStale));

  async function toggleItem() {
    if (isSaved && !(await confirmRemoval())) return;
    setRequestedValue(!isSaved);
    if (isSaved) await removeItem({ shortlistId, itemId });
    else await addItem({ shortlistId, playerProfileId: profileId });
  }

  return (
    <Checkbox
      label={shortlist.name}
      description={t('shortlists.playerCount', { count: shortlist.itemCount })}
      error={request.error && getErrorMessage(request.error)}
      value={isPending ? !isSaved : isSaved}
      disabled={isPending}
      onChange={toggleItem}
    />
  );
}
