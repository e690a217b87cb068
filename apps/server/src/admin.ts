import { parseConfig } from './config';
import { createContext } from './context';
import { migrateDatabase } from './database/migrate';
import { createLogger } from './infrastructure/logger';
import { CommandError } from './modules/moderation/command-error';
import { createAdminProgram, type RunAction } from './modules/moderation/moderation.commands';
import { adoptMediaDirectory } from './modules/storage/installation';
import { openMediaDirectory } from './modules/storage/open-installation';
import { runEntryPoint } from './startup';

// The context is created per action, so that `--help` needs neither settings nor a database.
const runWithDatabase: RunAction = async (action) => {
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

const runWithInstallation: RunAction = (action) =>
  runWithDatabase(async (context) => {
    await openMediaDirectory(context);
    return action(context);
  });

await runEntryPoint(async () => {
  const program = createAdminProgram(runWithInstallation);
  program
    .command('adopt-media-directory')
    .description('pair MEDIA_DIRECTORY with the database, although they do not match')
    .action(() =>
      runWithDatabase(async (context) => {
        await adoptMediaDirectory(context);
        return `Adopted ${context.config.mediaDirectory}. The worker will quarantine the files that this database does not list, and delete them 30 days later.`;
      }),
    );
  await program.parseAsync();
});
