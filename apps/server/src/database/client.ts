import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { createPool } from './pool';
import type { DB } from './schema.generated';

/** The connection pool, or a transaction. */
export type Database = Kysely<DB>;

function createTypeParsers(): pg.TypeOverrides {
  const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parsers = new pg.TypeOverrides();
  // The default parser reads a date as local midnight, which moves it by a day in some time zones.
  parsers.setTypeParser(DATE, (date: string) => date);
  parsers.setTypeParser(TIMESTAMPTZ, (timestamp: string) => new Date(timestamp).toISOString());
  parsers.setTypeParser(INT8, Number);
  return parsers;
}

export function createDatabase(
  databaseUrl: string,
  logger: Logger,
  inactivityTimeoutMs?: number,
): Database {
  const pool = createPool(databaseUrl, logger, { inactivityTimeoutMs, types: createTypeParsers() });
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
}
