import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject } from 'vitest';

import { createApp } from '../src/app';
import { parseConfig, type Config } from '../src/config';
import { createContext, type AppContext } from '../src/context';
import { migrateDatabase } from '../src/database/migrate';
import { createLogger, createWorkerLogger } from '../src/infrastructure/logger';
import { createTaskList } from '../src/job-runner';
import { openMediaDirectory } from '../src/modules/storage/open-installation';
import { createTemporaryDatabase } from './databases';
import { createTestClient, type TestClient } from './test-client';
import { createTestClock, TEST_START_TIME, type TestClock } from './test-clock';
import { createTestEnvironment } from './test-environment';

export interface TestServer extends AppContext {
  clock: TestClock;
  anonymousClient: TestClient;
  /** Runs every due job, and the jobs that those add, to completion. */
  runJobs(): Promise<void>;
}

interface TestServerOptions extends Partial<Pick<AppContext, 'mailer' | 'logger'>> {
  /** Fills the empty database and media directory, which are then migrated. */
  restoreBackup?: (config: Config) => Promise<void>;
}

/** Starts the API for one test file, with its own database and media directory. */
export async function setUpTestServer({
  restoreBackup,
  ...overrides
}: TestServerOptions = {}): Promise<TestServer> {
  const templateName = restoreBackup ? 'template0' : inject('templateDatabaseName');
  const database = await createTemporaryDatabase(templateName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'lucarne-test-'));
  const config = parseConfig(createTestEnvironment(database.url, mediaDirectory));
  const logger = createLogger().child({}, { level: 'error' });
  const context = { ...createContext(config, logger), clock: createTestClock(), ...overrides };
  if (restoreBackup) {
    await restoreBackup(config);
    await migrateDatabase(config.databaseUrl, logger);
  }
  await openMediaDirectory(context);

  const app = await createApp(context);
  config.publicUrl = await app.listen({ host: config.host, port: config.port });

  beforeEach(() => context.clock.setTime(TEST_START_TIME));
  afterAll(async () => {
    app.server.closeAllConnections();
    await app.close();
    await context.database.destroy();
    await database.drop();
    await rm(mediaDirectory, { recursive: true });
  });

  return {
    ...context,
    anonymousClient: createTestClient(config.publicUrl),
    runJobs: () =>
      runOnce({
        connectionString: config.databaseUrl,
        taskList: createTaskList(context),
        logger: createWorkerLogger(context.logger),
        noHandleSignals: true,
      }),
  };
}
