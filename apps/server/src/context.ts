import type { Logger } from 'pino';

import type { Config } from './config';
import { createDatabase, type Database } from './database/client';
import { isDeadlockError } from './database/errors';
import { systemClock, type Clock } from './infrastructure/clock';
import { createFileStore, type FileStore } from './infrastructure/file-store';
import { graphileJobQueue, type JobQueue } from './infrastructure/job-queue';
import { createLogger } from './infrastructure/logger';
import { createSmtpMailer, type Mailer } from './infrastructure/mailer';

export interface AppContext {
  config: Config;
  database: Database;
  clock: Clock;
  fileStore: FileStore;
  jobQueue: JobQueue;
  /** Null when `SMTP_URL` is not set. */
  mailer: Mailer | null;
  logger: Logger;
}

export function createContext(config: Config, logger: Logger = createLogger()): AppContext {
  return {
    config,
    database: createDatabase(config.databaseUrl, logger),
    clock: systemClock,
    fileStore: createFileStore(config.mediaDirectory),
    jobQueue: graphileJobQueue,
    mailer: config.smtpUrl ? createSmtpMailer(config.smtpUrl, config.supportEmail) : null,
    logger,
  };
}

const MAX_TRANSACTION_ATTEMPT_COUNT = 3;

/**
 * Passes `operation` a context whose `database` is a new transaction. A purge locks rows in the
 * order of its cascade, so a deadlock is possible: `operation` then runs again.
 */
export async function runInTransaction<Context extends AppContext, Result>(
  context: Context,
  operation: (transactionContext: Context) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await context.database
        .transaction()
        .execute((database) => operation({ ...context, database }));
    } catch (error) {
      if (!isDeadlockError(error) || attemptCount === MAX_TRANSACTION_ATTEMPT_COUNT) throw error;
      context.logger.warn({ err: error, attemptCount }, 'transaction repeated after a deadlock');
    }
  }
}
