import { openInstallation } from '@lucarne/server/modules/storage/open-installation';
import { runEntryPoint, waitForShutdownSignal } from '@lucarne/server/startup';

import { createDevelopmentContext } from './context';
import { createDevelopmentApp } from './preview-app';

await runEntryPoint(async () => {
  const context = createDevelopmentContext(process.env);
  await openInstallation(context);

  const app = await createDevelopmentApp(context);
  await app.listen({ host: context.config.host, port: context.config.port });

  await waitForShutdownSignal();
  app.server.closeAllConnections();
  await app.close();
  await context.database.destroy();
});
