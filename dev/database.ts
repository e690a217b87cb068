import { migrateDatabase } from '@lucarne/server/database/migrate';
import { createLogger } from '@lucarne/server/infrastructure/logger';
import { getDatabaseUrl, runMaintenanceQuery } from '@lucarne/server/testing/databases';
import pg from 'pg';

import { checkCreateDatabasePrivilege } from './prerequisites';

async function createDatabaseIfMissing(): Promise<void> {
  // The driver resolves the name, which defaults to the user's when the URL has none.
  const { database: name = '' } = new pg.Client({ connectionString: getDatabaseUrl() });
  const { rowCount } = await runMaintenanceQuery('select from pg_database where datname = $1', [
    name,
  ]);
  if (rowCount !== 0) return;

  await checkCreateDatabasePrivilege();
  await runMaintenanceQuery(
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
  console.log(`Created database ${name}.`);
}

export async function prepareDatabase(): Promise<void> {
  await createDatabaseIfMissing();
  await migrateDatabase(getDatabaseUrl(), createLogger());
}
