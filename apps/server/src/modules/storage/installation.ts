import { randomUUID } from 'node:crypto';

import type { AppContext } from '../../context';
import { StorageError } from '../../infrastructure/file-store';
import { readInstallationId, writeInstallationId } from '../../infrastructure/media-directory';
import {
  FILE_CATEGORIES,
  findMediaRecords,
  hasRecordWithFiles,
  listDirectoryIds,
} from './media-records';

async function getOrCreateInstallation({ database }: AppContext) {
  await database
    .insertInto('installation')
    .defaultValues()
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return database.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
}

/** Throws a `StorageError` unless the media directory has the installation ID of the database. */
export async function assertMediaDirectory(context: AppContext): Promise<void> {
  const { mediaDirectory } = context.config;
  const installation = await context.database
    .selectFrom('installation')
    .select('id')
    .executeTakeFirst();
  const directoryId = await readInstallationId(mediaDirectory);
  if (directoryId === installation?.id) return;
  throw new StorageError(
    `MEDIA_DIRECTORY ${mediaDirectory} (installation ID ${directoryId ?? 'missing'}) does not belong to the database at DATABASE_URL (installation ID ${installation?.id ?? 'missing'}). Check both settings and the mount, or pair them on purpose with "npm run admin -- adopt-media-directory".`,
  );
}

/** False when the database or the directory has media, and no directory matches a row. */
async function isMediaConsistent(context: AppContext): Promise<boolean> {
  let hasMedia = false;
  for (const category of FILE_CATEGORIES) {
    const ids = await listDirectoryIds(context, category);
    if ((await findMediaRecords(context.database, category, ids)).size > 0) return true;
    hasMedia ||= ids.length > 0 || (await hasRecordWithFiles(context.database, category));
  }
  return !hasMedia;
}

/** The file precedes the row, so that the next start completes an interrupted call. */
async function saveInstallationId(context: AppContext, id: string): Promise<void> {
  await writeInstallationId(context.config.mediaDirectory, id);
  await context.database.updateTable('installation').set({ id, hasMediaDirectory: true }).execute();
}

/** Pairs a new installation, or one from 1.0.0. Changes nothing in any other case. */
export async function pairMediaDirectory(context: AppContext): Promise<void> {
  const { id, hasMediaDirectory } = await getOrCreateInstallation(context);
  if (hasMediaDirectory) return;
  const directoryId = await readInstallationId(context.config.mediaDirectory);
  const isMatch = directoryId === null ? await isMediaConsistent(context) : directoryId === id;
  if (isMatch) await saveInstallationId(context, id);
}

/** The ID is new, so the previous directory and the directory's previous database are refused. */
export async function adoptMediaDirectory(context: AppContext): Promise<void> {
  await getOrCreateInstallation(context);
  await saveInstallationId(context, randomUUID());
}
