import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import type { Logger } from 'pino';

import { createWorkerLogger } from '../infrastructure/logger';
import { StartupError } from '../startup';
import { importCities } from './city-import';
import { createDatabase, type Database } from './client';
import { runWithConnection } from './connect';
import { MIGRATIONS } from './migrations';
import { NO_INACTIVITY_TIMEOUT } from './pool';

async function assertSchemaKnown(database: Database): Promise<void> {
  const tables = await sql`select where to_regclass('kysely_migration') is not null`.execute(
    database,
  );
  if (tables.rows.length === 0) return;

  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(database);
  const unknownMigration = rows.find(({ name }) => !(name in MIGRATIONS));
  if (unknownMigration !== undefined) {
    throw new StartupError(
      `The database at DATABASE_URL is newer than this build, which lacks migration ${unknownMigration.name}. Run the newer version, or restore a backup from before the upgrade.`,
    );
  }
}

async function runSchemaMigrations(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw new Error('Schema migration failed', { cause: error });
}

/** Processes that start together run this one at a time, under an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runWithConnection(databaseUrl, async (lockClient) => {
    await lockClient.query("select pg_advisory_lock(hashtext('lucarne_migration'))");
    const database = createDatabase(databaseUrl, logger, NO_INACTIVITY_TIMEOUT);
    try {
      await assertSchemaKnown(database);
      await runSchemaMigrations(database);
      await runJobQueueMigrations({
        connectionString: databaseUrl,
        logger: createWorkerLogger(logger),
      });
      await importCities(database);
    } finally {
      await database.destroy();
    }
  });
}
