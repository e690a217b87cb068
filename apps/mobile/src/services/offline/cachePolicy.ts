import type { PlayerSummary } from '@lucarne/contracts';
import { z } from 'zod';

import { api } from '@/services/http/api';

/** Returns `response` without the player whose profile ID or user ID is `id`. */
type RedactPlayer<Response> = (response: Response, id: string) => Response;

interface CachePolicy<Response = unknown> {
  sliceName: 'wholeResponses' | 'recentResponses';
  /** Validates a stored response, or each page of a stored list, when it is read. */
  schema: z.ZodType<Response>;
  redactPlayer?: RedactPlayer<Response>;
}

/**
 * The `extraOptions` of a query for the user's own data. A list is requested and stored with all
 * its pages, and no response of `storeRecent` displaces it.
 */
export function storeWhole<Response>(
  schema: z.ZodType<Response>,
  redactPlayer?: RedactPlayer<NoInfer<Response>>,
) {
  const cachePolicy: CachePolicy<Response> = { sliceName: 'wholeResponses', schema, redactPlayer };
  return { cachePolicy, loadsAllPages: true };
}

/**
 * The `extraOptions` of a query for data that the user browses. Only the first page of a list is
 * stored, and a block erases all such responses.
 */
export function storeRecent<Response>(
  schema: z.ZodType<Response>,
  redactPlayer?: RedactPlayer<NoInfer<Response>>,
) {
  const cachePolicy: CachePolicy<Response> = { sliceName: 'recentResponses', schema, redactPlayer };
  return { cachePolicy, loadsAllPages: false };
}

export type EndpointPolicy = CachePolicy & { isPaged: boolean };

/** Undefined for an endpoint that declares no policy, whose responses are not stored. */
export function getCachePolicy(endpointName: string): EndpointPolicy | undefined {
  let policy: EndpointPolicy | undefined;
  function readDefinition(definition: { extraOptions?: { cachePolicy?: CachePolicy } }): void {
    const { cachePolicy } = definition.extraOptions ?? {};
    policy = cachePolicy && { ...cachePolicy, isPaged: 'infiniteQueryOptions' in definition };
  }
  // RTK Query exposes a definition only through this callback.
  if (endpointName in api.endpoints) {
    api.enhanceEndpoints({ endpoints: { [endpointName]: readDefinition } });
  }
  return policy;
}

export function parseStoredData(data: unknown, { schema, isPaged }: EndpointPolicy) {
  if (!isPaged) return schema.safeParse(data);
  return z.object({ pages: z.tuple([schema]), pageParams: z.tuple([z.null()]) }).safeParse(data);
}

type PlayerIds = Pick<PlayerSummary, 'id' | 'userId'>;

export function hasPlayerId(player: PlayerIds | null | undefined, id: string): boolean {
  return player?.id === id || player?.userId === id;
}

/** The `redactPlayer` of a record that outlives the visibility of its `player`. */
export function redactRowPlayer<Row extends { player?: PlayerIds | null }>(
  row: Row,
  id: string,
): Row {
  return hasPlayerId(row.player, id) ? { ...row, player: null } : row;
}

/** The `redactPlayer` of a list of such records. */
export function redactListPlayer<List extends { items: { player?: PlayerIds | null }[] }>(
  list: List,
  id: string,
): List {
  return { ...list, items: list.items.map((row) => redactRowPlayer(row, id)) };
}
