import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject } from 'vitest';

import { createApp } from '../src/app';
import { parseConfig } from '../src/config';
import { createContext, type AppContext } from '../src/context';
import { createLogger, createWorkerLogger } from '../src/infrastructure/logger';
import { createTaskList } from '../src/job-runner';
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

/** Starts the API for one test file, with its own database and media directory. */
export async function setUpTestServer(
  overrides: Partial<Pick<AppContext, 'mailer' | 'logger'>> = {},
): Promise<TestServer> {
  const database = await createTemporaryDatabase(inject('templateDatabaseName'));
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'lucarne-test-'));
  const config = parseConfig(createTestEnvironment(database.url, mediaDirectory));
  const logger = createLogger().child({}, { level: 'error' });
  const context = { ...createContext(config, logger), clock: createTestClock(), ...overrides };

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
