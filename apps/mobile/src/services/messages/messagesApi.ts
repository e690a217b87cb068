import {
  createPageSchema,
  type Message,
  type MessageInput,
  messageSchema,
  type Page,
} from '@lucarne/contracts';
import intersectionBy from 'lodash/intersectionBy';
import partition from 'lodash/partition';
import unionBy from 'lodash/unionBy';
import { z } from 'zod';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor, type PagedData } from '@/services/http/pagedQuery';
import { storeRecent } from '@/services/offline/cachePolicy';
import { updateCachedResponses } from '@/services/offline/cacheUpdates';

const loadedMessageSchema = messageSchema.extend({
  /** Known only from the response to its POST, so replies can be missing before it. */
  isUnlisted: z.boolean().optional(),
});
type LoadedMessage = z.output<typeof loadedMessageSchema>;

/**
 * Prepends the new messages of `latestPage`, which keeps every cursor valid. Without an overlap,
 * messages can be missing in between, so `latestPage` replaces the loaded pages.
 */
export function mergeLatestPage(
  { pages, pageParams }: PagedData<LoadedMessage>,
  latestPage: Page<Message>,
): PagedData<LoadedMessage> {
  const [firstPage, ...olderPages] = pages;
  const [unlistedItems, listedItems] = partition(firstPage?.items, 'isUnlisted');
  const latestTime = latestPage.items[0]?.sentAt ?? '';
  const latestItems = [
    ...unlistedItems.filter(({ sentAt }) => sentAt > latestTime),
    ...latestPage.items,
  ];
  if (!firstPage || intersectionBy(latestPage.items, listedItems, 'id').length === 0) {
    return { pages: [{ ...latestPage, items: latestItems }], pageParams: [null] };
  }
  const items = unionBy(latestItems, listedItems, 'id');
  return { pages: [{ ...firstPage, items }, ...olderPages], pageParams };
}

function createListRequest(connectionId: string) {
  return { url: '/messages', params: { connectionId } };
}

export const messagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Newest first. */
    listMessages: build.infiniteQuery<Page<LoadedMessage>, string, Cursor>({
      ...createPagedQuery(createListRequest),
      extraOptions: storeRecent(createPageSchema(loadedMessageSchema)),
      providesTags: ['Message'],
    }),
    /** Updates `listMessages` with one request, where a refetch makes one per loaded page. */
    fetchNewMessages: build.mutation<Page<Message>, string>({
      query: createListRequest,
      async onQueryStarted(connectionId, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result === null) return;
        dispatch(
          messagesApi.util.updateQueryData('listMessages', connectionId, (data) =>
            mergeLatestPage(data, result.data),
          ),
        );
      },
    }),
    sendMessage: build.mutation<Message, MessageInput>({
      query: (body) => ({ url: '/messages', method: 'POST', body }),
      invalidatesTags: (message) => (message ? ['Connection'] : []),
    }),
  }),
});

export const { useListMessagesInfiniteQuery, useFetchNewMessagesMutation } = messagesApi;

export function insertSentMessage(message: Message) {
  return updateCachedResponses(
    messagesApi.endpoints.listMessages,
    (page, connectionId, pageIndex) => {
      const isLatestPage = connectionId === message.connectionId && pageIndex === 0;
      if (
        !isLatestPage ||
        page.items.some(({ id, sentAt }) => id === message.id || sentAt > message.sentAt)
      )
        return page;
      return { ...page, items: [{ ...message, isUnlisted: true }, ...page.items] };
    },
  );
}
