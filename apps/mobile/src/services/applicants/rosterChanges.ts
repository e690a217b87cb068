import type { RosterItem } from '@lucarne/contracts';
import { createSelector } from '@reduxjs/toolkit';

import type { OutboxEntry } from '@/services/offline/outboxSlice';
import { selectFirstBibNumber } from '@/services/roster/firstBibNumbersSlice';
import { rosterApi } from '@/services/roster/rosterApi';
import { findFreeBibNumber } from '@/services/roster/rosterRules';
import type { AppThunk } from '@/store/AppThunk';
import type { RootState } from '@/store/RootState';

import { applicantChangeWrite } from './applicantChangeWrite';

/** A roster item with the unsent changes of this phone applied. */
export type RosterEntry = RosterItem & { outboxEntry?: OutboxEntry };

function selectRosterItems(state: RootState, opportunityId: string): RosterItem[] | undefined {
  return rosterApi.endpoints.getRoster.select(opportunityId)(state).data?.items;
}

export const selectRosterEntries = createSelector(
  [selectRosterItems, applicantChangeWrite.selectEntries],
  (items = [], outboxEntries): RosterEntry[] => {
    const outboxEntriesById = new Map(outboxEntries.map((entry) => [entry.payload.id, entry]));
    return items.map((item) => {
      const outboxEntry = outboxEntriesById.get(item.id);
      return outboxEntry ? { ...item, ...outboxEntry.payload, outboxEntry } : item;
    });
  },
);

/**
 * Resolves to the player's bib: the one they have, or else the next free one. It reads the store
 * and not the rendered rows, which a second tap can precede on a slow phone.
 */
export function checkInPlayer(
  opportunityId: string,
  { id, player }: RosterItem,
): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    const entries = selectRosterEntries(getState(), opportunityId);
    const bibNumber =
      entries.find((entry) => entry.id === id)?.bibNumber ??
      findFreeBibNumber(entries, selectFirstBibNumber(getState(), opportunityId));
    const playerName = player.displayName;
    await dispatch(applicantChangeWrite.enqueue({ id, playerName, isCheckedIn: true, bibNumber }));
    return bibNumber;
  };
}
