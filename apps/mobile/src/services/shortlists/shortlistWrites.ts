import {
  type Shortlist,
  type ShortlistItem,
  shortlistItemSchema,
  shortlistSchema,
} from '@lucarne/contracts';
import { z } from 'zod';

import { i18n } from '@/i18n';
import { ignoreNotFound } from '@/services/http/apiError';
import { setCachedResponse, updateCachedRows } from '@/services/offline/cacheUpdates';
import { QueuedWrite } from '@/services/offline/QueuedWrite';
import { hasSameKey } from '@/services/offline/storedResponseSlices';
import type { AppThunk } from '@/store/AppThunk';

import { shortlistsApi } from './shortlistsApi';

const { endpoints } = shortlistsApi;
const UNTRACKED = { track: false };

/** Applies `changes` to the row with the ID of `newRow`, or else prepends `newRow` with them. */
export function upsertRow<Row extends { id: string }>(
  rows: Row[],
  newRow: Row,
  changes: Partial<Row>,
): Row[] {
  const allRows = rows.some(({ id }) => id === newRow.id) ? rows : [newRow, ...rows];
  return allRows.map((row) => (row.id === newRow.id ? { ...row, ...changes } : row));
}

function updateShortlists(
  update: (shortlists: Shortlist[], profileId?: string) => Shortlist[],
): AppThunk<void> {
  return (dispatch) => {
    dispatch(updateCachedRows(endpoints.listShortlists, (shortlists) => update(shortlists)));
    dispatch(updateCachedRows(endpoints.listPlayerShortlists, update));
  };
}

/** A list that was changed from a player's page must open offline, even if it was never opened. */
function loadUnstoredLists(shortlistId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const { listShortlists, listShortlistItems } = endpoints;
    const isStored = (endpointName: string, args?: string) =>
      getState().wholeResponses.some((response) => hasSameKey(response, { endpointName, args }));
    const options = { subscribe: false };
    if (!isStored(listShortlists.name)) void dispatch(listShortlists.initiate(undefined, options));
    if (!isStored(listShortlistItems.name, shortlistId)) {
      void dispatch(listShortlistItems.initiate(shortlistId, options));
    }
  };
}

/** Creates, renames or deletes `shortlist`. */
export const shortlistWrite = new QueuedWrite({
  type: 'shortlist',
  schema: z.object({
    shortlist: shortlistSchema,
    isNew: z.literal(true).optional(),
    isDeleted: z.literal(true).optional(),
  }),
  tab: 'Shortlists',
  getKey: ({ shortlist }) => shortlist.id,
  getLabel: ({ shortlist: { name }, isDeleted }) =>
    i18n.t(`outbox.labels.${isDeleted ? 'deletion' : 'shortlist'}`, { name }),
  async send({ shortlist: { id, name }, isNew, isDeleted }, { store: { dispatch } }) {
    if (isDeleted) {
      await dispatch(endpoints.deleteShortlist.initiate(id, UNTRACKED))
        .unwrap()
        .catch(ignoreNotFound);
      dispatch(updateShortlists((shortlists) => shortlists.filter((row) => row.id !== id)));
      return;
    }

    let saved =
      isNew &&
      (await dispatch(endpoints.createShortlist.initiate({ id, name }, UNTRACKED)).unwrap());
    // A repeated creation returns the name of its first attempt.
    if (saved?.name !== name) {
      saved = await dispatch(endpoints.renameShortlist.initiate({ id, name }, UNTRACKED)).unwrap();
    }
    dispatch(updateShortlists((shortlists) => upsertRow(shortlists, saved, { name: saved.name })));
    if (isNew && saved.itemCount === 0) {
      dispatch(
        setCachedResponse(endpoints.listShortlistItems, id, { items: [], nextCursor: null }),
      );
    }
  },
});

function recordMembership({ shortlistId, id }: ShortlistItem, isSaved: boolean): AppThunk {
  return async (dispatch) => {
    dispatch(loadUnstoredLists(shortlistId));
    // The change has succeeded even if this request fails.
    const { data } = await dispatch(endpoints.fetchShortlist.initiate(shortlistId, UNTRACKED));
    const getChanges = (profileId?: string) => ({
      ...(data && { itemCount: data.itemCount }),
      ...(profileId === id && { playerItemId: isSaved ? id : null }),
    });
    dispatch(
      updateShortlists((shortlists, profileId) =>
        shortlists.map((row) =>
          row.id === shortlistId ? { ...row, ...getChanges(profileId) } : row,
        ),
      ),
    );
  };
}

/** The ID of an item is the profile ID of its player. */
export function getItemKey({ shortlistId, id }: Pick<ShortlistItem, 'shortlistId' | 'id'>): string {
  return `${shortlistId}/${id}`;
}

/** Adds or removes `item`, or changes its note. An omitted field is unchanged. */
export const shortlistItemWrite = new QueuedWrite({
  type: 'shortlistItem',
  schema: z.object({
    item: shortlistItemSchema,
    isSaved: z.boolean().optional(),
    note: z.string().nullish(),
    /** The list did not hold the item before the first unsent change. */
    isNew: z.boolean().optional(),
  }),
  tab: 'Shortlists',
  getKey: ({ item }) => getItemKey(item),
  getLabel({ item, isSaved, note }) {
    const name = item.player?.displayName ?? i18n.t('shortlists.unavailable.title');
    const key = isSaved === undefined || note ? 'note' : isSaved ? 'playerSaved' : 'playerRemoved';
    return i18n.t(`outbox.labels.${key}`, { name, text: note ?? '' });
  },
  mergePayloads: (older, newer) => ({
    // A removal deletes the note, even if the player is added again before it is sent.
    ...(newer.isSaved === false || older.isSaved === false ? { note: null } : older),
    ...newer,
    isNew: older.isNew,
  }),
  isPaused: (state, { item }) =>
    shortlistWrite.selectEntry(state, item.shortlistId)?.payload.isNew ?? false,
  async send({ item, isSaved, note }, { store: { dispatch } }) {
    let saved: ShortlistItem | undefined;
    if (isSaved === false) {
      await dispatch(endpoints.removeShortlistItem.initiate(item, UNTRACKED))
        .unwrap()
        .catch(ignoreNotFound);
    } else {
      if (isSaved)
        saved = await dispatch(endpoints.addShortlistItem.initiate(item, UNTRACKED)).unwrap();
      if (note !== undefined) {
        saved = await dispatch(
          endpoints.saveShortlistNote.initiate({ ...item, note }, UNTRACKED),
        ).unwrap();
      }
    }

    dispatch(
      updateCachedRows(endpoints.listShortlistItems, (items, shortlistId) => {
        if (shortlistId !== item.shortlistId) return items;
        return saved ? upsertRow(items, saved, saved) : items.filter(({ id }) => id !== item.id);
      }),
    );
    if (isSaved !== undefined) await dispatch(recordMembership(item, isSaved));
  },
});
