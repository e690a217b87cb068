import pg from 'pg';

import { StartupError } from '../startup';
import { CONNECTION_TIMEOUT_MS } from './pool';

/** Runs a start-up or administrative operation on its own connection, outside the pool. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code;
    throw new StartupError(`Cannot connect to PostgreSQL at DATABASE_URL (${cause}).`);
  });
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}
