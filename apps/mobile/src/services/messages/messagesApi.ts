import {
  createPageSchema,
  type Message,
  type MessageInput,
  messageSchema,
  type Page,
} from '@lucarne/contracts';
import intersectionBy from 'lodash/intersectionBy';
import unionBy from 'lodash/unionBy';

import { api } from '@/services/http/api';
import { createPagedQuery, type Cursor, type PagedData } from '@/services/http/pagedQuery';
import { storeRecent } from '@/services/offline/cachePolicy';

/**
 * Prepends the new messages of `latestPage`, which keeps every cursor valid. Without an overlap,
 * messages can be missing in between, so `latestPage` replaces the loaded pages.
 */
export function mergeLatestPage(
  { pages, pageParams }: PagedData<Message>,
  latestPage: Page<Message>,
): PagedData<Message> {
  const [firstPage, ...olderPages] = pages;
  if (!firstPage || intersectionBy(latestPage.items, firstPage.items, 'id').length === 0) {
    return { pages: [latestPage], pageParams: [null] };
  }
  const items = unionBy(latestPage.items, firstPage.items, 'id');
  return { pages: [{ ...firstPage, items }, ...olderPages], pageParams };
}

function createListRequest(connectionId: string) {
  return { url: '/messages', params: { connectionId } };
}

const messagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Newest first. */
    listMessages: build.infiniteQuery<Page<Message>, string, Cursor>({
      ...createPagedQuery(createListRequest),
      extraOptions: storeRecent(createPageSchema(messageSchema)),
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

export const { useListMessagesInfiniteQuery, useFetchNewMessagesMutation, useSendMessageMutation } =
  messagesApi;
