import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import type { PagedData } from '@/services/http/pagedQuery';

interface Query {
  endpointName?: string;
  originalArgs?: unknown;
}

/** `lat` and `lng` in a query's arguments are the device position, which must never be stored. */
function hasDevicePosition(args: unknown): args is object {
  return typeof args === 'object' && args !== null && 'lat' in args && args.lat !== undefined;
}

/** Returns the key that RTK Query gives to the same query without a device position. */
export function redactCacheKey(cacheKey: string, { endpointName, originalArgs }: Query): string {
  if (!hasDevicePosition(originalArgs)) return cacheKey;
  const entries = sortBy(Object.entries(omit(originalArgs, 'lat', 'lng')), ([name]) => name);
  return `${endpointName}(${JSON.stringify(Object.fromEntries(entries))})`;
}

/** Distances from the device position would reveal it by trilateration. A cursor can encode one. */
export function redactDistances(data: PagedData<object>, query: Query): PagedData<object> {
  if (!hasDevicePosition(query.originalArgs)) return data;
  const pages = data.pages.map((page) => ({
    items: page.items.map((item) => ({ ...item, distanceKm: null })),
    nextCursor: null,
  }));
  return { ...data, pages };
}
