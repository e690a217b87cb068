import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import { api } from '@/services/http/api';

import { type EndpointPolicy, getCachePolicy } from './cachePolicy';
import type { StoredValues } from './persistence';

type SliceName = EndpointPolicy['sliceName'];

/** Each slice is one AsyncStorage value, and Android cannot read one of more than 2 MB. */
export const MAX_SIZE_BYTES: Record<SliceName, number> = {
  wholeResponses: 1_900_000,
  recentResponses: 600_000,
};

const storedResponseSchema = z.object({
  endpointName: z.string(),
  args: z.unknown().optional(),
  /** The endpoint's cache policy validates it when a query reads it. */
  data: z.unknown(),
  sizeBytes: z.int(),
});
export type StoredResponse = z.output<typeof storedResponseSchema>;
export type ResponseKey = Pick<StoredResponse, 'endpointName' | 'args'>;
type NewResponse = Omit<StoredResponse, 'sizeBytes'>;

export function hasSameKey(first: ResponseKey, second: ResponseKey): boolean {
  return first.endpointName === second.endpointName && isEqual(first.args, second.args);
}

function measureResponse(response: NewResponse): StoredResponse {
  return { ...response, sizeBytes: new TextEncoder().encode(JSON.stringify(response)).length };
}

/** Most recently used first. */
function createResponseSlice<Name extends SliceName>(name: Name) {
  function omitResponse(responses: StoredResponse[], key: ResponseKey): StoredResponse[] {
    return (original(responses) ?? []).filter((response) => !hasSameKey(response, key));
  }

  return createSlice({
    name,
    initialState: [] as StoredResponse[],
    reducers: {
      responseStored(responses, { payload }: PayloadAction<NewResponse>) {
        let freeBytes = MAX_SIZE_BYTES[name];
        return [measureResponse(payload), ...omitResponse(responses, payload)].filter(
          ({ sizeBytes }) => {
            const isFitting = sizeBytes <= freeBytes;
            if (isFitting) freeBytes -= sizeBytes;
            return isFitting;
          },
        );
      },
      responseEvicted: (responses, { payload: key }: PayloadAction<ResponseKey>) =>
        omitResponse(responses, key),
      responsesCleared: () => [],
    },
    extraReducers: (builder) => builder.addCase(api.util.resetApiState, () => []),
  });
}

export const RESPONSE_SLICES = {
  wholeResponses: createResponseSlice('wholeResponses'),
  recentResponses: createResponseSlice('recentResponses'),
};

const v1CacheSchema = z.object({
  entries: z.array(z.object({ cacheKey: z.string(), data: z.unknown() })),
});

/** A `v1` key is `<endpoint name>(<arguments as JSON>)`. */
function parseV1Key(cacheKey: string): ResponseKey | null {
  const [, name = '', json = ''] = /^(\w+)\((.*)\)$/.exec(cacheKey) ?? [];
  const endpointName = name.replace('ProProfile', 'ScoutAgentProfile');
  try {
    return { endpointName, args: json === 'undefined' ? undefined : JSON.parse(json) };
  } catch {
    return null;
  }
}

/** The entry of `sliceName` in `STORED_SLICES`. */
export function describeStoredResponses(sliceName: SliceName) {
  return {
    schema: z.array(storedResponseSchema),
    convertV1: ({ offlineCache }: StoredValues) =>
      v1CacheSchema.safeParse(offlineCache).data?.entries.flatMap(({ cacheKey, data }) => {
        const key = parseV1Key(cacheKey);
        const isInSlice = key !== null && getCachePolicy(key.endpointName)?.sliceName === sliceName;
        return isInSlice ? measureResponse({ ...key, data }) : [];
      }),
  };
}
