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

import { createPreviewApp, getPreviewRedirectUri } from '../../dev/server/preview-app';
import { servePreview } from './preview';

export interface Backend extends AppContext {
  previewUrl: string;
  stop: () => Promise<void>;
}

/** Starts the API, the job runner and the preview, with their own database and media directory. */
export async function startBackend(): Promise<Backend> {
  const database = await createTemporaryDatabase(process.env.E2E_TEMPLATE_DATABASE);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'lucarne-e2e-'));
  const config = parseConfig(createTestEnvironment(database.url, mediaDirectory));
  const context = createContext(config, createLogger().child({}, { level: 'error' }));
  await openMediaDirectory(context);

  const app = await createPreviewApp(context);
  config.publicUrl = await app.listen({ host: config.host, port: config.port });
  const preview = await servePreview(config.publicUrl);
  config.oauthRedirectUris.push(getPreviewRedirectUri(preview.url));
  const jobRunner = await startJobRunner(context);

  async function stopBackend(): Promise<void> {
    preview.close();
    app.server.closeAllConnections();
    await Promise.all([app.close(), jobRunner.stop()]);
    await context.database.destroy();
    await database.drop();
    await rm(mediaDirectory, { recursive: true });
  }

  // Not a copy: a test can replace a dependency of the running server, such as `mailer`.
  return Object.assign(context, { previewUrl: preview.url, stop: stopBackend });
}
