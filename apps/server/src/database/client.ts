import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import type { DB } from './schema.generated';

/** The connection pool, or a transaction. */
export type Database = Kysely<DB>;

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 10_000;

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
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });

  // An `error` event with no listener ends the process. The pool replaces a lost connection itself.
  const logConnectionError = (error: Error) => logger.warn({ err: error }, 'connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}
