import { idSchema, type Page, type PageQuery } from '@lucarne/contracts';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import { AppError } from '../errors';
import type { Condition } from './filters';

const CURSOR_SEPARATOR = '|';

/** PostgreSQL has no year 0000, which ISO 8601 allows. */
export const cursorTimestampSchema = z.iso.datetime().refine((timestamp) => timestamp >= '0001');

export const recencyCursorSchema = z.tuple([cursorTimestampSchema, idSchema]);

/** `schema` is a tuple that receives the sort key of the previous page's last row, as strings. */
export function decodeCursor<Schema extends z.ZodType>(
  schema: Schema,
  cursor: string,
): z.output<Schema> {
  const values = Buffer.from(cursor, 'base64url').toString().split(CURSOR_SEPARATOR);
  const result = schema.safeParse(values);
  if (!result.success) throw new AppError('invalid_cursor');
  return result.data;
}

/** The keyset condition of a list ordered by `timestampColumn desc, idColumn desc`. */
export function isOlderThanCursor(
  timestampColumn: string,
  idColumn: string,
  cursor: string | undefined,
): Condition {
  if (cursor === undefined) return sql.lit(true);
  const [timestamp, id] = decodeCursor(recencyCursorSchema, cursor);
  return sql`(${sql.ref(timestampColumn)}, ${sql.ref(idColumn)}) < (${timestamp}, ${id})`;
}

export interface SortOrder<Key = unknown> {
  /** Never null. The row's ID breaks ties. */
  key: RawBuilder<Key>;
  direction: 'asc' | 'desc';
  /** Parses a cursor into a `key` and an ID. */
  cursorSchema: z.ZodType<unknown[]>;
}

/** For `$call`: selects the rows that `createPage` needs. */
export function paginateByKey(
  { key, direction, cursorSchema }: SortOrder,
  idColumn: string,
  { cursor, limit }: PageQuery,
) {
  const id = sql.ref(idColumn);
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  const isAfterCursor: Condition =
    cursor === undefined
      ? sql.lit(true)
      : sql`(${key}, ${id}) ${operator} (${sql.join(decodeCursor(cursorSchema, cursor))})`;
  return <Tables, Table extends keyof Tables, Row>(query: SelectQueryBuilder<Tables, Table, Row>) =>
    query
      .where(isAfterCursor)
      .orderBy(key, direction)
      .orderBy(id, direction)
      .limit(limit + 1);
}

/** As `paginateByKey`, newest first. */
export function paginateByRecency(timestampColumn: string, idColumn: string, query: PageQuery) {
  const key = sql.ref(timestampColumn);
  return paginateByKey(
    { key, direction: 'desc', cursorSchema: recencyCursorSchema },
    idColumn,
    query,
  );
}

/** `rows` comes from a query limited to `limit + 1`: the extra row signals a next page. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => (string | number)[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || lastRow === undefined) return { items, nextCursor: null };
  const sortKey = getSortKey(lastRow).join(CURSOR_SEPARATOR);
  return { items, nextCursor: Buffer.from(sortKey).toString('base64url') };
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(mapRow), nextCursor: page.nextCursor };
}
