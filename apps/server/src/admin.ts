import { parseConfig } from './config';
import { createContext } from './context';
import { migrateDatabase } from './database/migrate';
import { createLogger } from './infrastructure/logger';
import { CommandError } from './modules/moderation/command-error';
import { createAdminProgram, type RunAction } from './modules/moderation/moderation.commands';
import { runEntryPoint } from './startup';

// The context is created per action, so that `--help` needs neither settings nor a database.
const runAction: RunAction = async (action) => {
  const context = createContext(parseConfig(process.env), createLogger(process.stderr));
  try {
    await migrateDatabase(context.config.databaseUrl, context.logger);
    console.log(await action(context));
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  } finally {
    await context.database.destroy();
  }
};

await runEntryPoint(async () => {
  await createAdminProgram(runAction).parseAsync();
});
