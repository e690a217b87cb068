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
import orderBy from 'lodash/orderBy';

import { api } from '@/services/http/api';
import { type ApiError, isTransientError } from '@/services/http/apiError';
import { createPagedQuery, type Cursor } from '@/services/http/pagedQuery';
import { storeRecent } from '@/services/offline/cachePolicy';
import {
  createResponseHandler,
  updateCachedResponses,
  updateCachedRows,
} from '@/services/offline/cacheUpdates';
import type { AppThunk } from '@/store/AppThunk';

type ConnectionFilters = Pick<ConnectionQuery, 'status' | 'direction'>;

/** A refusal also invalidates, because it means that the cached state is outdated. */
function getChangedTags(_connection: unknown, error: ApiError | undefined) {
  return error && isTransientError(error) ? [] : (['Connection'] as const);
}

function removeCachedConnection(connectionId: string): AppThunk<void> {
  const { listConnections, getConnectionState } = connectionsApi.endpoints;
  const emptyState: ConnectionState = { state: 'none', connectionId: null, resendAt: null };
  return (dispatch) => {
    dispatch(
      updateCachedRows(listConnections, (rows) => rows.filter(({ id }) => id !== connectionId)),
    );
    dispatch(
      updateCachedResponses(getConnectionState, (state) =>
        state.connectionId === connectionId ? emptyState : state,
      ),
    );
  };
}

/** `connection` is the response to a request or an answer, so a pending one is outgoing. */
function cacheConnection(connection: Connection): AppThunk<void> {
  const { id, status, otherUser } = connection;
  if (status === 'declined') return removeCachedConnection(id);

  const { listConnections, getConnectionState } = connectionsApi.endpoints;
  const newState: ConnectionState = {
    state: status === 'accepted' ? 'connected' : 'outgoing',
    connectionId: id,
    resendAt: null,
  };
  return (dispatch) => {
    dispatch(
      updateCachedResponses(listConnections, (page, filters, pageIndex) => {
        const rows = page.items.filter((row) => row.id !== id);
        const isListed =
          pageIndex === 0 && filters.status === status && filters.direction !== 'incoming';
        return {
          ...page,
          items: isListed ? orderBy([connection, ...rows], 'updatedAt', 'desc') : rows,
        };
      }),
    );
    dispatch(
      updateCachedResponses(getConnectionState, (state, userId) =>
        userId === otherUser.id ? newState : state,
      ),
    );
  };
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
      onQueryStarted: createResponseHandler(cacheConnection),
    }),
    answerConnection: build.mutation<Connection, ConnectionAnswerInput & { connectionId: string }>({
      query: ({ connectionId, ...body }) => ({
        url: `/connections/${connectionId}`,
        method: 'PATCH',
        body,
      }),
      invalidatesTags: getChangedTags,
      onQueryStarted: createResponseHandler(cacheConnection),
    }),
    endConnection: build.mutation<void, string>({
      query: (connectionId) => ({ url: `/connections/${connectionId}`, method: 'DELETE' }),
      invalidatesTags: ['Connection', 'Notification'],
      onQueryStarted: createResponseHandler((_response, connectionId) =>
        removeCachedConnection(connectionId),
      ),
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
