import type { ParsedUrlQueryInput } from 'node:querystring';

import type { Page } from '@lucarne/contracts';

import { requireSuccess, type TestClient } from './test-client';

/** Follows `nextCursor` to the last page of a list. */
export async function listAllItems<Item>(
  client: TestClient,
  path: string,
  query: ParsedUrlQueryInput = {},
): Promise<Item[]> {
  const { items, nextCursor } = await requireSuccess(client.get<Page<Item>>(path, query));
  if (nextCursor === null) return items;
  return [...items, ...(await listAllItems<Item>(client, path, { ...query, cursor: nextCursor }))];
}
