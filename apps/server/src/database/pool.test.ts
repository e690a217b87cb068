import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';

import { startDatabaseProxy } from '../../testing/database-proxy';
import { createTemporaryDatabase } from '../../testing/databases';
import { createDatabase } from './client';
import { isConnectionError } from './errors';

async function connectThroughProxy() {
  const { url, drop } = await createTemporaryDatabase();
  const proxy = await startDatabaseProxy(url);
  const database = createDatabase(proxy.url, pino({ level: 'silent' }), 2000);
  onTestFinished(async () => {
    await database.destroy();
    proxy.close();
    await drop();
  });
  return { database, proxy };
}

it('sends no setting as a start-up parameter, which PgBouncer would refuse', async () => {
  const { database } = await connectThroughProxy();

  const { rows } = await sql`
    select name, setting, source from pg_settings
    where name = 'jit' or (source = 'client' and name not in ('application_name', 'client_encoding'))
  `.execute(database);

  expect(rows).toEqual([{ name: 'jit', setting: 'off', source: 'session' }]);
});

it('fails the query of a silent connection, and gives the next query a new one', async () => {
  const { database, proxy } = await connectThroughProxy();
  await sql`select`.execute(database);

  proxy.silenceConnections();

  await expect(sql`select`.execute(database)).rejects.toSatisfy(isConnectionError);
  await expect(sql`select`.execute(database)).resolves.toHaveProperty('rows');
});

it('releases the locks of a transaction whose connection goes silent', async () => {
  const { database, proxy } = await connectThroughProxy();
  const lockQuery = sql`select pg_advisory_xact_lock(1)`;

  const silentTransaction = database.transaction().execute(async (transaction) => {
    await lockQuery.execute(transaction);
    proxy.silenceConnections();
  });

  await expect(silentTransaction).rejects.toSatisfy(isConnectionError);
  await expect(lockQuery.execute(database)).resolves.toHaveProperty('rows');
});
