import type { Account } from '@lucarne/contracts';
import { calculateDistanceKm } from '@lucarne/geo';
import type { Middleware } from '@reduxjs/toolkit';
import isPlainObject from 'lodash/isPlainObject';
import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';

import { isUnavailableError } from '@/services/http/apiError';
import type { PagedData } from '@/services/http/pagedQuery';
import type { AppDispatch, AppThunk } from '@/store/AppThunk';
import type { RootState } from '@/store/RootState';

import { type EndpointPolicy, getCachePolicy, parseStoredData } from './cachePolicy';
import { replaceQueryData } from './cacheUpdates';
import { hasSameKey, RESPONSE_SLICES, type ResponseKey } from './storedResponseSlices';

type Query = NonNullable<RootState['api']['queries'][string]>;

/** `lat` and `lng` are the device position, which must never be stored. */
interface RadiusArgs {
  radiusKm?: number;
  lat?: number;
  lng?: number;
}

/** A search from this close to a city, as a share of its radius, stands for one from that city. */
const MAX_ORIGIN_OFFSET_RATIO = 0.2;

function getRadiusArgs(args: unknown): RadiusArgs {
  return isPlainObject(args) ? (args as RadiusArgs) : {};
}

/** A radius search is stored under the account's city. Returns null for one made elsewhere. */
function createKey(endpointName: string, args: unknown, account: Account): ResponseKey | null {
  if (!isPlainObject(args)) return { endpointName, args };
  const { lat, lng, ...filters } = getRadiusArgs(args);
  const { radiusKm = 0 } = filters;
  const origin = lat === undefined || lng === undefined ? account.geo : { lat, lng };
  if (calculateDistanceKm(origin, account.geo) > radiusKm * MAX_ORIGIN_OFFSET_RATIO) return null;

  const originCityId = radiusKm > 0 ? account.cityId : undefined;
  return { endpointName, args: omitBy({ ...filters, originCityId }, isUndefined) };
}

function getDataToStore({ data, originalArgs }: Query, policy: EndpointPolicy): unknown {
  if (!policy.isPaged) return data;
  const [page] = (data as PagedData<object>).pages;
  if (getRadiusArgs(originalArgs).lat === undefined) return { pages: [page], pageParams: [null] };

  // Distances from the device position would reveal it by trilateration. A cursor can encode one.
  const items = page?.items.map((item) => ({ ...item, distanceKm: null }));
  return { pages: [{ ...page, items, nextCursor: null }], pageParams: [null] };
}

function synchronizeQuery(query: Query, previousQuery: Query | undefined): AppThunk<void> {
  return (dispatch, getState) => {
    const { endpointName = '', originalArgs } = query;
    const { account } = getState().session;
    const policy = getCachePolicy(endpointName);
    const key = account && createKey(endpointName, originalArgs, account);
    if (!policy || !key) return;

    const { responseEvicted, responseStored } = RESPONSE_SLICES[policy.sliceName].actions;
    const stored = getState()[policy.sliceName].find((response) => hasSameKey(response, key));

    if (isUnavailableError(query.error)) {
      if (stored) dispatch(responseEvicted(key));
    } else if (query.data !== undefined) {
      const isRefetched = query.fulfilledTimeStamp !== previousQuery?.fulfilledTimeStamp;
      if (query.data !== previousQuery?.data || (isRefetched && !stored)) {
        dispatch(responseStored({ ...key, data: getDataToStore(query, policy) }));
      }
    } else if (stored) {
      const { success, data } = parseStoredData(stored.data, policy);
      dispatch(success ? replaceQueryData(endpointName, originalArgs, data) : responseEvicted(key));
    }
  };
}

/**
 * Stores the result of each query that declares a cache policy, and restores it when that query
 * starts with no data. RTK Query's own state cannot be stored instead: it deletes unsubscribed
 * entries on every focus, reconnection and invalidation.
 */
export const storedResponseMiddleware: Middleware<object, RootState, AppDispatch> =
  (store) => (next) => (action) => {
    const previousQueries = store.getState().api.queries;
    const result = next(action);
    const { queries } = store.getState().api;
    if (queries === previousQueries) return result;

    for (const [cacheKey, query] of Object.entries(queries)) {
      const previousQuery = previousQueries[cacheKey];
      if (query && query !== previousQuery) store.dispatch(synchronizeQuery(query, previousQuery));
    }
    return result;
  };
