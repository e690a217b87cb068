import type { AppContext } from '../../context';
import { migrateDatabase } from '../../database/migrate';
import { isStorageError } from '../../infrastructure/file-store';
import { StartupError } from '../../startup';
import { assertMediaDirectory, pairMediaDirectory } from './installation';
import { FILE_CATEGORIES } from './media-records';
import { restoreQuarantinedDirectories } from './quarantine';

/** Throws a `StartupError` when the directory is unusable or belongs to another database. */
export async function openMediaDirectory(context: AppContext): Promise<void> {
  try {
    await pairMediaDirectory(context);
    await assertMediaDirectory(context);
    for (const category of FILE_CATEGORIES) await restoreQuarantinedDirectories(context, category);
  } catch (error) {
    throw isStorageError(error) ? new StartupError(`Cannot start: ${error.message}`) : error;
  }
}

/** Every process calls this before it reads or writes any data. */
export async function openInstallation(context: AppContext): Promise<void> {
  await migrateDatabase(context.config.databaseUrl, context.logger);
  await openMediaDirectory(context);
}
