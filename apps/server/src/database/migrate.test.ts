import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, getSiblingDatabaseUrl } from '../../testing/databases';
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

it('names DATABASE_URL and the cause when it cannot connect', async () => {
  const url = getSiblingDatabaseUrl('lucarne_missing');

  await expect(migrateDatabase(url, logger)).rejects.toThrow(/DATABASE_URL.*lucarne_missing/);
});
