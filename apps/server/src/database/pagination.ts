import { idSchema, type Page, type PageQuery } from '@lucarne/contracts';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';

import { AppError } from '../errors';
import type { Condition } from './filters';

const CURSOR_SEPARATOR = '|';

/** PostgreSQL has no year 0000, which ISO 8601 allows. */
export const cursorTimestampSchema = z.iso.datetime().refine((timestamp) => timestamp >= '0001');

const recencyCursorSchema = z.tuple([cursorTimestampSchema, idSchema]);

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

/** For `$call`: selects the rows that `createPage` needs, newest first. */
export function paginateByRecency(
  timestampColumn: string,
  idColumn: string,
  { cursor, limit }: PageQuery,
) {
  return <Tables, Table extends keyof Tables, Row>(query: SelectQueryBuilder<Tables, Table, Row>) =>
    query
      .where(isOlderThanCursor(timestampColumn, idColumn, cursor))
      .orderBy(sql.ref(timestampColumn), 'desc')
      .orderBy(sql.ref(idColumn), 'desc')
      .limit(limit + 1);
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
