import { isFulfilled, isRejected, type Middleware, type UnknownAction } from '@reduxjs/toolkit';
import { QueryStatus } from '@reduxjs/toolkit/query';
import isEqual from 'lodash/isEqual';

import { api } from '@/services/http/api';
import { isPagedData } from '@/services/http/pagedQuery';
import type { AppDispatch, AppThunk } from '@/store/AppThunk';

import { getCachePolicy, parseStoredData } from './cachePolicy';
import { RESPONSE_SLICES } from './storedResponseSlices';

/** A query, such as `clubApi.endpoints.getClub`. The response of a paged list is one page. */
interface Endpoint<Args, Response> {
  name: string;
  Types: { QueryArg: Args; ResultType: Response };
}

type UpdateData = (data: unknown, args: unknown) => unknown;

/** By request ID: the updates made since each request in flight was sent. */
const pendingUpdates = new Map<string, ((data: unknown) => unknown)[]>();

/** By default, the status of the query and its request in flight stay as they are. */
export function replaceQueryData(
  endpointName: string,
  arg: unknown,
  value: unknown,
  options: Parameters<typeof api.util.upsertQueryEntries>[1] = { keepRequestState: true },
): UnknownAction {
  // `api` has no endpoint in its type, because each feature injects its own.
  return api.util.upsertQueryEntries([{ endpointName, arg, value } as never], options);
}

function updateStoredData(endpointName: string, updateData: UpdateData): AppThunk<void> {
  return (dispatch, getState) => {
    const policy = getCachePolicy(endpointName);
    if (policy === undefined) return;
    const { responseStored } = RESPONSE_SLICES[policy.sliceName].actions;

    for (const { args, ...response } of getState()[policy.sliceName]) {
      const parsed =
        response.endpointName === endpointName && parseStoredData(response.data, policy);
      if (!parsed || !parsed.success) continue;
      const data = updateData(parsed.data, args);
      if (!isEqual(data, parsed.data)) dispatch(responseStored({ endpointName, args, data }));
    }
  };
}

function updateQueries(endpointName: string, updateData: UpdateData): AppThunk<void> {
  return (dispatch, getState) => {
    for (const query of Object.values(getState().api.queries)) {
      if (query?.endpointName !== endpointName) continue;
      const { data, originalArgs, requestId, status } = query;
      const applyUpdate = (currentData: unknown) => updateData(currentData, originalArgs);
      if (data !== undefined)
        dispatch(replaceQueryData(endpointName, originalArgs, applyUpdate(data)));
      if (status === QueryStatus.pending) {
        pendingUpdates.set(requestId, [...(pendingUpdates.get(requestId) ?? []), applyUpdate]);
      }
    }
  };
}

function updateEndpoint(
  endpointName: string,
  updateResponse: (response: unknown, args: unknown, pageIndex: number) => unknown,
): AppThunk<void> {
  const updateData: UpdateData = (data, args) =>
    isPagedData(data)
      ? { ...data, pages: data.pages.map((page, index) => updateResponse(page, args, index)) }
      : updateResponse(data, args, 0);

  return (dispatch) => {
    dispatch(updateStoredData(endpointName, updateData));
    dispatch(updateQueries(endpointName, updateData));
  };
}

/** A response can predate the updates made during its request, so it gets them too. */
export const pendingUpdateMiddleware: Middleware = () => (next) => (action) => {
  if (!isFulfilled(action) && !isRejected(action)) return next(action);
  const updates = pendingUpdates.get(action.meta.requestId);
  pendingUpdates.delete(action.meta.requestId);
  if (updates === undefined || !isFulfilled(action)) return next(action);
  return next({
    ...action,
    payload: updates.reduce((data, update) => update(data), action.payload),
  });
};

/**
 * Applies `update` to every response of `endpoint`: in memory, in storage and in flight. It must be
 * idempotent, because a response in flight can already contain the change.
 */
export function updateCachedResponses<Args, Response>(
  endpoint: Endpoint<Args, Response>,
  update: (
    response: NoInfer<Response>,
    args: NoInfer<Args>,
    pageIndex: number,
  ) => NoInfer<Response>,
): AppThunk<void> {
  return updateEndpoint(endpoint.name, update as UpdateData);
}

/** Like `updateCachedResponses`, for the rows of each page. A `storeWhole` list has one page. */
export function updateCachedRows<Args, Row>(
  endpoint: Endpoint<Args, { items: Row[] }>,
  update: (rows: NoInfer<Row>[], args: NoInfer<Args>) => NoInfer<Row>[],
): AppThunk<void> {
  return updateCachedResponses(endpoint, (list, args) => ({
    ...list,
    items: update(list.items, args),
  }));
}

/** Makes `response` the whole result of one query, even one that was never requested. */
export function setCachedResponse<Args, Response>(
  { name: endpointName }: Endpoint<Args, Response>,
  arg: NoInfer<Args>,
  response: NoInfer<Response>,
): AppThunk<void> {
  const isPaged = getCachePolicy(endpointName)?.isPaged;
  const value = isPaged ? { pages: [response], pageParams: [null] } : response;
  return (dispatch) =>
    void dispatch(replaceQueryData(endpointName, arg, value, { ignoreEarlierFetches: true }));
}

/** Removes a player who is no longer visible. `id` is their profile ID or their user ID. */
export function redactCachedPlayer(id: string): AppThunk<void> {
  return (dispatch) => {
    for (const endpointName of Object.keys(api.endpoints)) {
      const redactPlayer = getCachePolicy(endpointName)?.redactPlayer;
      if (redactPlayer) {
        dispatch(updateEndpoint(endpointName, (response) => redactPlayer(response, id)));
      }
    }
  };
}

/** Returns an `onQueryStarted` that dispatches `createUpdate` after a successful response. */
export function createResponseHandler<Args, Response>(
  createUpdate: (response: Response, args: Args) => AppThunk<void>,
) {
  return async (
    args: Args,
    lifecycle: { dispatch: AppDispatch; queryFulfilled: Promise<{ data: Response }> },
  ): Promise<void> => {
    const result = await lifecycle.queryFulfilled.catch(() => null);
    if (result !== null) lifecycle.dispatch(createUpdate(result.data, args));
  };
}
