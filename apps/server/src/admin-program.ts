import type { AppContext } from './context';
import { migrateDatabase } from './database/migrate';
import { CommandError } from './modules/moderation/command-error';
import { createAdminProgram, type RunAction } from './modules/moderation/moderation.commands';
import { adoptMediaDirectory } from './modules/storage/installation';
import { openMediaDirectory } from './modules/storage/open-installation';

/** `createContext` is called per action, so that `--help` needs neither settings nor a database. */
export async function runAdminProgram(createContext: () => AppContext): Promise<void> {
  const runWithDatabase: RunAction = async (action) => {
    const context = createContext();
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

  const program = createAdminProgram((action) =>
    runWithDatabase(async (context) => {
      await openMediaDirectory(context);
      return action(context);
    }),
  );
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
}
