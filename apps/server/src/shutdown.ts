import type { Logger } from 'pino';

import type { App } from './http/app-type';

/** The time that requests and jobs have to finish after a shutdown signal. */
export const GRACE_PERIOD_MS = 5000;

const EXIT_TIMEOUT_MS = 9000;
const IDLE_CHECK_INTERVAL_MS = 100;

/**
 * `app.close` alone waits for stalled requests, and for the keep-alive timeout of each connection
 * that was busy when it was called.
 */
export async function closeApp(app: App, gracePeriodMs = GRACE_PERIOD_MS): Promise<void> {
  const idleTimer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const graceTimer = setTimeout(() => app.server.closeAllConnections(), gracePeriodMs);
  try {
    await app.close();
  } finally {
    clearInterval(idleTimer);
    clearTimeout(graceTimer);
  }
}

/** Bounds a shutdown that waits for a long job or for an unreachable database. */
export function scheduleForcedExit(logger: Logger): void {
  setTimeout(() => {
    logger.error(`shutdown exceeded ${EXIT_TIMEOUT_MS} ms`);
    process.exit(1);
  }, EXIT_TIMEOUT_MS).unref();
}
