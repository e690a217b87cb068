import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import pg from 'pg';
import type { Logger } from 'pino';

import { createPool, sendHeartbeats } from './pool';

export interface ChannelListener {
  /**
   * Resolves to true when `payload` is published or may have been missed, and to false when
   * `signal` aborts or the listener closes.
   */
  waitForPayload(payload: string, signal: AbortSignal): Promise<boolean>;
  close(): void;
}

const RECONNECT_DELAY_MS = 1000;
/** Each resolved wait runs a query, so resolving thousands at once would block other requests. */
const CATCH_UP_INTERVAL_MS = 2;

/** All waits share one `LISTEN` connection, which the first wait opens. */
export function createChannelListener(
  databaseUrl: string,
  logger: Logger,
  channel: string,
): ChannelListener {
  const pool = createPool(databaseUrl, logger);
  const waits = new EventEmitter().setMaxListeners(0);
  const closeController = new AbortController();
  const closeSignal = closeController.signal;
  let listening: Promise<void> | undefined;

  async function listenUntilDisconnected(client: pg.PoolClient): Promise<void> {
    client.on('notification', ({ payload = '' }) => waits.emit(payload, true));
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    void sendHeartbeats(client);
    void resolveEarlierWaits();
    await once(client, 'end', { signal: closeSignal });
  }

  /** PostgreSQL does not keep what was published while there was no connection. */
  async function resolveEarlierWaits(): Promise<void> {
    for (const payload of waits.eventNames()) {
      waits.emit(payload, true);
      await delay(CATCH_UP_INTERVAL_MS, undefined, { ref: false });
    }
  }

  async function listenUntilClosed(): Promise<void> {
    while (!closeSignal.aborted) {
      try {
        const client = await pool.connect();
        await listenUntilDisconnected(client).finally(() => client.release(true));
      } catch (error) {
        if (!closeSignal.aborted) logger.warn({ err: error, channel }, 'LISTEN interrupted');
      }
      await delay(RECONNECT_DELAY_MS, undefined, { ref: false });
    }
  }

  return {
    waitForPayload(payload, signal) {
      if (closeSignal.aborted || signal.aborted) return Promise.resolve(false);
      listening ??= listenUntilClosed();
      return new Promise((resolve) => {
        function endWait(isPublished: boolean): void {
          waits.off(payload, endWait);
          signal.removeEventListener('abort', abortWait);
          resolve(isPublished);
        }
        const abortWait = () => endWait(false);
        waits.on(payload, endWait);
        signal.addEventListener('abort', abortWait);
      });
    },

    close() {
      closeController.abort();
      for (const payload of waits.eventNames()) waits.emit(payload, false);
    },
  };
}
