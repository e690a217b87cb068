import { startJobRunner } from '@lucarne/server/job-runner';
import { openInstallation } from '@lucarne/server/modules/storage/open-installation';
import { runEntryPoint, waitForShutdownSignal } from '@lucarne/server/startup';

import { createDevelopmentContext } from './context';

await runEntryPoint(async () => {
  const context = createDevelopmentContext(process.env);
  await openInstallation(context);
  const runner = await startJobRunner(context);

  await Promise.race([runner.promise, waitForShutdownSignal()]);
  await runner.stop();
  await context.database.destroy();
});
