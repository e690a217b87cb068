import {
  createPageSchema,
  type CreateShortlistInput,
  type Page,
  type Shortlist,
  type ShortlistInput,
  type ShortlistItem,
  shortlistItemSchema,
  type ShortlistNoteInput,
  type ShortlistQuery,
  shortlistSchema,
} from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';
import { redactListPlayer, storeWhole } from '@/services/offline/cachePolicy';

type ListKey = { shortlistId: string };
type ItemKey = ListKey & { itemId: string };

const INDEX_TAG = { type: 'Shortlist', id: 'index' } as const;

function getListTag(shortlistId: string) {
  return { type: 'Shortlist', id: shortlistId } as const;
}

function getChangedTags(_result: unknown, _error: unknown, { shortlistId }: ListKey) {
  return [INDEX_TAG, getListTag(shortlistId)];
}

const shortlistsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listShortlists: build.infiniteQuery<Page<Shortlist>, Partial<ShortlistQuery> | void, Cursor>({
      ...createPagedQuery((params: Partial<ShortlistQuery> | void) => ({
        url: '/shortlists',
        params: params ?? {},
      })),
      extraOptions: storeWhole(createPageSchema(shortlistSchema)),
      providesTags: [INDEX_TAG],
    }),
    getShortlist: build.query<Shortlist, string>({
      query: (shortlistId) => ({ url: `/shortlists/${shortlistId}` }),
      extraOptions: storeWhole(shortlistSchema),
      providesTags: (_result, _error, shortlistId) => [getListTag(shortlistId)],
    }),
    listShortlistItems: build.infiniteQuery<Page<ShortlistItem>, string, Cursor>({
      ...createPagedQuery((shortlistId: string) => ({ url: `/shortlists/${shortlistId}/items` })),
      // Each item embeds its player, whom a block hides.
      extraOptions: storeWhole(createPageSchema(shortlistItemSchema), redactListPlayer),
      providesTags: (_result, _error, shortlistId) => [getListTag(shortlistId), 'Player'],
    }),
    createShortlist: build.mutation<Shortlist, CreateShortlistInput>({
      query: (body) => ({ url: '/shortlists', method: 'POST', body }),
      invalidatesTags: [INDEX_TAG],
    }),
    renameShortlist: build.mutation<Shortlist, ListKey & ShortlistInput>({
      query: ({ shortlistId, ...body }) => ({
        url: `/shortlists/${shortlistId}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: getChangedTags,
    }),
    deleteShortlist: build.mutation<void, string>({
      query: (shortlistId) => ({ url: `/shortlists/${shortlistId}`, method: 'DELETE' }),
      // Refetching the deleted list would show a 404 on its closing screen.
      invalidatesTags: [INDEX_TAG],
    }),
    addShortlistItem: build.mutation<ShortlistItem, ListKey & { playerProfileId: string }>({
      query: ({ shortlistId, ...body }) => ({
        url: `/shortlists/${shortlistId}/items`,
        method: 'POST',
        body,
      }),
      invalidatesTags: getChangedTags,
    }),
    saveShortlistNote: build.mutation<ShortlistItem, ItemKey & ShortlistNoteInput>({
      query: ({ shortlistId, itemId, ...body }) => ({
        url: `/shortlists/${shortlistId}/items/${itemId}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: (_result, _error, { shortlistId }) => [getListTag(shortlistId)],
    }),
    removeShortlistItem: build.mutation<void, ItemKey>({
      query: ({ shortlistId, itemId }) => ({
        url: `/shortlists/${shortlistId}/items/${itemId}`,
        method: 'DELETE',
      }),
      invalidatesTags: getChangedTags,
    }),
  }),
});

export const {
  useListShortlistsInfiniteQuery,
  useGetShortlistQuery,
  useListShortlistItemsInfiniteQuery,
  useCreateShortlistMutation,
  useRenameShortlistMutation,
  useDeleteShortlistMutation,
  useAddShortlistItemMutation,
  useSaveShortlistNoteMutation,
  useRemoveShortlistItemMutation,
} = shortlistsApi;
