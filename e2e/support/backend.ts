import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseConfig } from '@lucarne/server/config';
import { type AppContext, createContext } from '@lucarne/server/context';
import { createLogger } from '@lucarne/server/infrastructure/logger';
import { startJobRunner } from '@lucarne/server/job-runner';
import { openMediaDirectory } from '@lucarne/server/modules/storage/open-installation';
import { createTemporaryDatabase } from '@lucarne/server/testing/databases';
import { createTestEnvironment } from '@lucarne/server/testing/test-environment';

import { createPreviewApp } from '../../dev/server/preview-app';

export interface Backend extends AppContext {
  stop: () => Promise<void>;
}

/** Starts the API and the job runner, with their own database and media directory. */
export async function startBackend(): Promise<Backend> {
  const database = await createTemporaryDatabase(process.env.E2E_TEMPLATE_DATABASE);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'lucarne-e2e-'));
  const config = parseConfig(createTestEnvironment(database.url, mediaDirectory));
  const context = createContext(config, createLogger().child({}, { level: 'error' }));
  await openMediaDirectory(context);

  const app = await createPreviewApp(context);
  config.publicUrl = await app.listen({ host: config.host, port: config.port });
  const jobRunner = await startJobRunner(context);

  async function stopBackend(): Promise<void> {
    app.server.closeAllConnections();
    await Promise.all([app.close(), jobRunner.stop()]);
    await context.database.destroy();
    await database.drop();
    await rm(mediaDirectory, { recursive: true });
  }

  // Not a copy: a test can replace a dependency of the running server, such as `mailer`.
  return Object.assign(context, { stop: stopBackend });
}
