import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../testing/set-up-test-server';
import { createPage, isOlderThanCursor, paginateByRecency } from './pagination';

const { database } = await setUpTestServer();

const ID = '00000000-0000-4000-8000-000000000000';

async function listIdentities(limit: number, cursor?: string | null) {
  const rows = await database
    .selectFrom('identities')
    .select(['id', 'email', 'createdAt'])
    .$call(paginateByRecency('createdAt', 'id', { cursor: cursor ?? undefined, limit }))
    .execute();
  return createPage(rows, limit, (row) => [row.createdAt, row.id]);
}

describe('createPage', () => {
  it.each([[[]], [[1]], [[1, 2]]])(
    'has no nextCursor for rows %j and limit 2',
    (rows: number[]) => {
      expect(createPage(rows, 2, (row) => [row])).toEqual({ items: rows, nextCursor: null });
    },
  );

  it('replaces the row beyond the limit with nextCursor', () => {
    expect(createPage([1, 2, 3], 2, (row) => [row])).toEqual({
      items: [1, 2],
      nextCursor: expect.any(String),
    });
  });
});

describe('paginateByRecency', () => {
  it('neither skips nor repeats rows that share a timestamp', async () => {
    const emails = ['a', 'b', 'c', 'd', 'e'];
    const createdAt = '2030-01-01T00:00:00.123Z';
    await database
      .insertInto('identities')
      .values(emails.map((email) => ({ email, passwordHash: '', createdAt })))
      .execute();

    const firstPage = await listIdentities(3);
    const secondPage = await listIdentities(3, firstPage.nextCursor);

    const rows = [...firstPage.items, ...secondPage.items];
    expect(rows.map((row) => row.email).sort()).toEqual(emails);
  });

  it.each([
    '',
    '2030-01-01T00:00:00.000Z',
    '2030-01-01T00:00:00.000Z|text',
    `2030-02-30T00:00:00.000Z|${ID}`,
    `0000-01-01T00:00:00.000Z|${ID}`,
  ])('throws invalid_cursor for the sort key %j', (sortKey) => {
    const cursor = Buffer.from(sortKey).toString('base64url');

    expect(() => isOlderThanCursor('createdAt', 'id', cursor)).toThrow('invalid_cursor');
  });
});
