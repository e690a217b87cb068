import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { Migrator } from 'kysely';
import type { Logger } from 'pino';

import { createWorkerLogger } from '../infrastructure/logger';
import { importCities } from './city-import';
import { createDatabase, type Database } from './client';
import { runWithConnection } from './connect';
import { MIGRATIONS } from './migrations';

async function runSchemaMigrations(database: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw new Error('Schema migration failed', { cause: error });
}

/** Processes that start together run this one at a time, under an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runWithConnection(databaseUrl, async (lockClient) => {
    await lockClient.query("select pg_advisory_lock(hashtext('lucarne_migration'))");
    const database = createDatabase(databaseUrl, logger);
    try {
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
