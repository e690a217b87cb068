import { pino } from 'pino';
import { expect, inject, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, getSiblingDatabaseUrl } from '../../testing/databases';
import { StartupError } from '../startup';
import { runWithConnection } from './connect';
import { migrateDatabase } from './migrate';
import { MIGRATIONS } from './migrations';

const logger = pino({ level: 'warn' });

it('applies each migration once when three callers start together', async () => {
  const { url, drop } = await createTemporaryDatabase();
  onTestFinished(drop);

  await Promise.all(Array.from({ length: 3 }, () => migrateDatabase(url, logger)));

  const { rows } = await runWithConnection(url, (client) =>
    client.query<{ name: string }>('select name from kysely_migration order by name'),
  );
  expect(rows.map((row) => row.name)).toEqual(Object.keys(MIGRATIONS));
});

it('refuses a database that a newer build has migrated, and names the migration', async () => {
  const { url, drop } = await createTemporaryDatabase(inject('templateDatabaseName'));
  onTestFinished(drop);
  await runWithConnection(url, (client) =>
    client.query("insert into kysely_migration values ('9999-future', '2099-01-01T00:00:00Z')"),
  );

  const migration = migrateDatabase(url, logger);

  await expect(migration).rejects.toThrow(StartupError);
  await expect(migration).rejects.toThrow(/newer than this build.*9999-future/);
});

it('names DATABASE_URL and the cause when it cannot connect', async () => {
  const url = getSiblingDatabaseUrl('lucarne_missing');

  await expect(migrateDatabase(url, logger)).rejects.toThrow(/DATABASE_URL.*lucarne_missing/);
});
