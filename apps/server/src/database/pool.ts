import { Socket } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

import pg from 'pg';
import type { Logger } from 'pino';

const POOL_SIZE = 10;
export const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * After a failover or a dropped route, a connection stays open and never answers. One that is
 * inactive for this long is closed, which also limits the duration of a query.
 */
const INACTIVITY_TIMEOUT_MS = 30_000;
/** For migrations and bulk loads. */
export const NO_INACTIVITY_TIMEOUT = 0;
const HEARTBEAT_INTERVAL_MS = 10_000;

// PostgreSQL's defaults suit large reports on rotating disks. For one page of a list, compilation
// costs more than the query, and parallel workers keep scanning after the page is full.
const PLANNER_SETTINGS =
  'set jit = off; set max_parallel_workers_per_gather = 0; set random_page_cost = 1.1';

/** node-postgres's own `query_timeout` returns the silent connection to the pool. */
function createSocket(inactivityTimeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(inactivityTimeoutMs, () => {
    const error = new Error(`The PostgreSQL connection was inactive for ${inactivityTimeoutMs} ms`);
    socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  });
}

export interface PoolOptions extends Pick<pg.PoolConfig, 'types'> {
  inactivityTimeoutMs?: number;
}

export function createPool(
  databaseUrl: string,
  logger: Logger,
  { inactivityTimeoutMs = INACTIVITY_TIMEOUT_MS, types }: PoolOptions = {},
): pg.Pool {
  // PostgreSQL would keep the row locks of a transaction whose connection has gone silent.
  const settings = `${PLANNER_SETTINGS}; set idle_in_transaction_session_timeout = ${inactivityTimeoutMs}`;
  // An `error` event with no listener ends the process. The pool replaces a lost connection itself.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'PostgreSQL connection lost');

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    allowExitOnIdle: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    stream: () => createSocket(inactivityTimeoutMs),
    // PgBouncer refuses settings as start-up parameters. The pool awaits the returned promise.
    // It precedes the `connect` event, and its rejection reports a connection lost meanwhile.
    onConnect: (client): unknown => client.on('error', () => undefined).query(settings),
    types,
  });
  return pool
    .on('error', logConnectionError)
    .on('connect', (client) => client.on('error', logConnectionError));
}

/** Keeps a `LISTEN` connection active. Resolves once the connection is closed or lost. */
export async function sendHeartbeats(client: pg.ClientBase): Promise<void> {
  const isConnected = () =>
    client.query('select').then(
      () => true,
      () => false,
    );
  do await delay(HEARTBEAT_INTERVAL_MS, undefined, { ref: false });
  while (await isConnected());
}
