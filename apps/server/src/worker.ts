import { parseConfig } from './config';
import { createContext } from './context';
import { isConnectionError } from './database/errors';
import { checkFfmpeg } from './infrastructure/ffmpeg';
import { startJobRunner } from './job-runner';
import { openInstallation } from './modules/storage/open-installation';
import { scheduleForcedExit } from './shutdown';
import { runEntryPoint, waitForShutdownSignal } from './startup';

await runEntryPoint(async () => {
  const context = createContext(parseConfig(process.env));
  await checkFfmpeg(context.config);
  await openInstallation(context);

  // graphile-worker does not await the query that records a job's result. When it fails, the job
  // stays locked like that of a killed worker, and the same recovery applies.
  process.on('unhandledRejection', (error) => {
    if (!(error instanceof Error && isConnectionError(error))) throw error;
    context.logger.warn({ err: error }, 'job result not recorded');
  });
  const runner = await startJobRunner(context);

  await Promise.race([runner.promise, waitForShutdownSignal()]);
  scheduleForcedExit(context.logger);
  await runner.stop();
  await context.database.destroy();
});
