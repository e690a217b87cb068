import type { PlayerSummary, Shortlist } from '@lucarne/contracts';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/ui/Checkbox';
import { setPlayerSaved } from '@/services/shortlists/ownShortlists';
import { getItemKey, shortlistItemWrite } from '@/services/shortlists/shortlistWrites';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { useConfirmRemoval } from './useConfirmRemoval';

interface ShortlistCheckboxProps {
  shortlist: Shortlist;
  player: PlayerSummary;
}

/** Adds the player to `shortlist` or removes them, as soon as it is toggled. */
export function ShortlistCheckbox({ shortlist, player }: ShortlistCheckboxProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirmRemoval = useConfirmRemoval();
  const itemKey = getItemKey({ shortlistId: shortlist.id, id: player.id });
  const entry = useAppSelector((state) => shortlistItemWrite.selectEntry(state, itemKey));
  const playerCount = t('shortlists.playerCount', { count: shortlist.itemCount });

  async function toggleItem(isSaved: boolean) {
    if (isSaved || (await confirmRemoval()))
      await dispatch(setPlayerSaved(shortlist.id, player, isSaved));
  }

  return (
    <Checkbox
      label={shortlist.name}
      description={entry ? `${playerCount} · ${t(`outbox.status.${entry.status}`)}` : playerCount}
      error={entry?.status === 'refused' ? entry.error?.detail : undefined}
      value={shortlist.playerItemId !== null}
      onChange={toggleItem}
    />
  );
}
