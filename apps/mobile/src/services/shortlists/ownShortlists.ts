import {
  type PlayerSummary,
  playerSummarySchema,
  type Shortlist,
  type ShortlistItem,
} from '@lucarne/contracts';
import { createSelector } from '@reduxjs/toolkit';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';

import { getPagedItems, type PagedData } from '@/services/http/pagedQuery';
import { hasFailed } from '@/services/offline/outboxSlice';
import type { AppThunk } from '@/store/AppThunk';
import type { RootState } from '@/store/RootState';

import { getItemKey, shortlistItemWrite, shortlistWrite, upsertRow } from './shortlistWrites';

export function setPlayerSaved(
  shortlistId: string,
  player: PlayerSummary,
  isSaved: boolean,
): AppThunk {
  const item = {
    id: player.id,
    shortlistId,
    playerProfileId: player.id,
    // Strips the career and the videos of a whole profile.
    player: playerSummarySchema.parse(player),
    note: null,
    addedAt: dayjs().toISOString(),
  };
  return shortlistItemWrite.enqueue({ item, isSaved, isNew: isSaved });
}

export function createShortlist(name: string, firstPlayer?: PlayerSummary): AppThunk {
  return async (dispatch, getState) => {
    const shortlist = {
      id: randomUUID(),
      ownerUserId: getState().session.account?.id ?? '',
      name,
      itemCount: 0,
      playerItemId: null,
      createdAt: dayjs().toISOString(),
    };
    await dispatch(shortlistWrite.enqueue({ shortlist, isNew: true }));
    if (firstPlayer) await dispatch(setPlayerSaved(shortlist.id, firstPlayer, true));
  };
}

export function deleteShortlist(shortlist: Shortlist): AppThunk {
  return (dispatch, getState) => {
    for (const { payload } of shortlistItemWrite.selectEntries(getState())) {
      if (payload.item.shortlistId !== shortlist.id) continue;
      void dispatch(shortlistItemWrite.removeEntry(getItemKey(payload.item)));
    }
    return dispatch(shortlistWrite.enqueue({ shortlist, isDeleted: true }));
  };
}

/** The lists of `data` with the unsent changes. `profileId` is the player of `playerItemId`. */
export const selectShortlists = createSelector(
  (_state: RootState, data: PagedData<Shortlist> | undefined) => data,
  (_state: RootState, _data: unknown, profileId?: string) => profileId,
  shortlistWrite.selectEntries,
  shortlistItemWrite.selectEntries,
  (data, profileId, listEntries, itemEntries) => {
    let shortlists = getPagedItems(data);
    for (const { shortlist, isDeleted } of listEntries.map(({ payload }) => payload)) {
      shortlists = isDeleted
        ? shortlists.filter(({ id }) => id !== shortlist.id)
        : upsertRow(shortlists, shortlist, { name: shortlist.name });
    }
    for (const { status, payload } of itemEntries) {
      const { item, isSaved, isNew } = payload;
      if (isSaved === undefined || status === 'refused') continue;
      shortlists = shortlists.map((shortlist) =>
        shortlist.id === item.shortlistId
          ? {
              ...shortlist,
              itemCount: Math.max(0, shortlist.itemCount + Number(isSaved) - Number(!isNew)),
              ...(item.id === profileId && { playerItemId: isSaved ? item.id : null }),
            }
          : shortlist,
      );
    }
    return shortlists;
  },
);

/** The items of `data` with the unsent changes. */
export const selectShortlistItems = createSelector(
  (_state: RootState, data: PagedData<ShortlistItem> | undefined) => data,
  (_state: RootState, _data: unknown, shortlistId: string) => shortlistId,
  shortlistItemWrite.selectEntries,
  (data, shortlistId, entries) => {
    let items = getPagedItems(data);
    for (const { item, isSaved, note } of entries.map(({ payload }) => payload)) {
      if (item.shortlistId !== shortlistId) continue;
      items =
        isSaved === false
          ? items.filter(({ id }) => id !== item.id)
          : upsertRow(items, item, note === undefined ? {} : { note });
    }
    return items;
  },
);

/** The status of the unsent changes of a list and its items, a failure first. */
export function selectShortlistStatus(state: RootState, shortlistId: string) {
  const entries = [
    ...shortlistWrite
      .selectEntries(state)
      .filter(({ payload }) => payload.shortlist.id === shortlistId),
    ...shortlistItemWrite
      .selectEntries(state)
      .filter(({ payload }) => payload.item.shortlistId === shortlistId),
  ];
  return (entries.find(hasFailed) ?? entries[0])?.status;
}
