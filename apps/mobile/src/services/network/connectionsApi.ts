import {
  type Connection,
  type ConnectionAnswerInput,
  type ConnectionInput,
  type ConnectionQuery,
  connectionSchema,
  type ConnectionState,
  connectionStateSchema,
  createPageSchema,
  type Page,
} from '@lucarne/contracts';

import { api } from '@/services/http/api';
import { type ApiError, isTransientError } from '@/services/http/apiError';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';
import { storeRecent } from '@/services/offline/cachePolicy';

type ConnectionFilters = Pick<ConnectionQuery, 'status' | 'direction'>;

/** A refusal also invalidates, because it means that the cached state is outdated. */
function getChangedTags(_connection: unknown, error: ApiError | undefined) {
  return error && isTransientError(error) ? [] : (['Connection'] as const);
}

export const connectionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listConnections: build.infiniteQuery<Page<Connection>, ConnectionFilters, Cursor>({
      ...createPagedQuery((params: ConnectionFilters) => ({ url: '/connections', params })),
      extraOptions: storeRecent(createPageSchema(connectionSchema)),
      providesTags: ['Connection'],
    }),
    getConnection: build.query<Connection, string>({
      query: (connectionId) => ({ url: `/connections/${connectionId}` }),
      extraOptions: storeRecent(connectionSchema),
      providesTags: ['Connection'],
    }),
    getConnectionState: build.query<ConnectionState, string>({
      query: (userId) => ({ url: '/connections/state', params: { userId } }),
      extraOptions: storeRecent(connectionStateSchema),
      providesTags: ['Connection'],
    }),
    requestConnection: build.mutation<Connection, ConnectionInput>({
      query: (body) => ({ url: '/connections', method: 'POST', body }),
      invalidatesTags: getChangedTags,
    }),
    answerConnection: build.mutation<Connection, ConnectionAnswerInput & { connectionId: string }>({
      query: ({ connectionId, ...body }) => ({
        url: `/connections/${connectionId}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: getChangedTags,
    }),
    endConnection: build.mutation<void, string>({
      query: (connectionId) => ({ url: `/connections/${connectionId}`, method: 'DELETE' }),
      invalidatesTags: ['Connection', 'Notification'],
    }),
  }),
});

export const {
  useListConnectionsInfiniteQuery,
  useGetConnectionQuery,
  useGetConnectionStateQuery,
  useRequestConnectionMutation,
  useAnswerConnectionMutation,
  useEndConnectionMutation,
} = connectionsApi;
