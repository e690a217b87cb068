import { parseConfig } from './config';
import { createContext } from './context';
import { migrateDatabase } from './database/migrate';
import { checkFfmpeg } from './infrastructure/ffmpeg';
import { startJobRunner } from './job-runner';
import { runEntryPoint, waitForShutdownSignal } from './startup';

await runEntryPoint(async () => {
  const context = createContext(parseConfig(process.env));
  await checkFfmpeg(context.config);
  await migrateDatabase(context.config.databaseUrl, context.logger);

  const runner = await startJobRunner(context);

  await Promise.race([runner.promise, waitForShutdownSignal()]);
  await runner.stop();
  await context.database.destroy();
});
