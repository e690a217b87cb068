import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { DB } from './schema.generated';

/** The connection pool, or a transaction. */
export type Database = Kysely<DB>;

const POOL_SIZE = 10;
export const CONNECTION_TIMEOUT_MS = 10_000;

// PostgreSQL's defaults suit large reports on rotating disks. For one page of a list, compilation
// costs more than the query, and parallel workers keep scanning after the page is full.
const PLANNER_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';

function createTypeParsers(): pg.TypeOverrides {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  // The default parser reads a date as local midnight, which moves it by a day in some time zones.
  parsers.setTypeParser(DATE, (date: string) => date);
  parsers.setTypeParser(TIMESTAMPTZ, (timestamp: string) => new Date(timestamp).toISOString());
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    options: PLANNER_OPTIONS,
    max: POOL_SIZE,
    allowExitOnIdle: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });

  // An `error` event with no listener ends the process. The pool replaces a lost connection itself.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}
