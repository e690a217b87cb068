import type { Logger } from 'pino';

import type { Config } from './config';
import { createDatabase, type Database } from './database/client';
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

/** Passes `operation` a context whose `database` is a new transaction. */
export function runInTransaction<Result>(
  context: AppContext,
  operation: (transactionContext: AppContext) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction().execute((database) => operation({ ...context, database }));
}
