import {
  createPageSchema,
  MAX_PAGE_SIZE,
  type Page,
  type Shortlist,
  type ShortlistItem,
  shortlistItemSchema,
  shortlistSchema,
} from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';
import { redactListPlayer, storeRecent, storeWhole } from '@/services/offline/cachePolicy';

type NamedList = Pick<Shortlist, 'id' | 'name'>;

/** Screens change shortlists through the outbox. */
export const shortlistsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listShortlists: build.infiniteQuery<Page<Shortlist>, void, Cursor>({
      ...createPagedQuery(() => ({ url: '/shortlists' })),
      extraOptions: storeWhole(createPageSchema(shortlistSchema)),
      providesTags: ['Shortlist'],
    }),
    /** The same lists, each with the `playerItemId` of one player. */
    listPlayerShortlists: build.infiniteQuery<Page<Shortlist>, string, Cursor>({
      ...createPagedQuery((playerProfileId: string) => ({
        url: '/shortlists',
        params: { playerProfileId, limit: MAX_PAGE_SIZE },
      })),
      extraOptions: storeRecent(createPageSchema(shortlistSchema)),
      providesTags: ['Shortlist'],
    }),
    listShortlistItems: build.infiniteQuery<Page<ShortlistItem>, string, Cursor>({
      ...createPagedQuery((shortlistId: string) => ({ url: `/shortlists/${shortlistId}/items` })),
      // Each item embeds its player, whom a block hides.
      extraOptions: storeWhole(createPageSchema(shortlistItemSchema), redactListPlayer),
      providesTags: ['Shortlist', 'Player'],
    }),
    /** A mutation, because a query could reuse a request that predates the last change. */
    fetchShortlist: build.mutation<Shortlist, string>({
      query: (shortlistId) => ({ url: `/shortlists/${shortlistId}` }),
    }),
    createShortlist: build.mutation<Shortlist, NamedList>({
      query: (body) => ({ url: '/shortlists', method: 'POST', body }),
    }),
    renameShortlist: build.mutation<Shortlist, NamedList>({
      query: ({ id, name }) => ({ url: `/shortlists/${id}`, method: 'PATCH', body: { name } }),
    }),
    deleteShortlist: build.mutation<void, string>({
      query: (shortlistId) => ({ url: `/shortlists/${shortlistId}`, method: 'DELETE' }),
    }),
    addShortlistItem: build.mutation<ShortlistItem, ShortlistItem>({
      query: ({ shortlistId, playerProfileId }) => ({
        url: `/shortlists/${shortlistId}/items`,
        method: 'POST',
        body: { playerProfileId },
      }),
    }),
    saveShortlistNote: build.mutation<ShortlistItem, ShortlistItem>({
      query: ({ shortlistId, id, note }) => ({
        url: `/shortlists/${shortlistId}/items/${id}`,
        method: 'PATCH',
        body: { note },
      }),
    }),
    removeShortlistItem: build.mutation<void, ShortlistItem>({
      query: ({ shortlistId, id }) => ({
        url: `/shortlists/${shortlistId}/items/${id}`,
        method: 'DELETE',
      }),
    }),
  }),
});

export const {
  useListShortlistsInfiniteQuery,
  useListPlayerShortlistsInfiniteQuery,
  useListShortlistItemsInfiniteQuery,
} = shortlistsApi;
