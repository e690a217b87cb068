import path from 'node:path';
import { PassThrough } from 'node:stream';

import { EXPORT_LIFETIME_DAYS } from '@lucarne/contracts';
import { sql } from 'kysely';
import { ZipFile } from 'yazl';

import { IMAGE_VARIANTS } from '../../access/image-urls';
import { getViewer } from '../../access/viewer';
import type { AppContext } from '../../context';
import type { Condition } from '../../database/filters';
import { DAY_MS, getTimestamp } from '../../infrastructure/clock';
import { getFileSize, isFilePresent } from '../../infrastructure/file-store';
import { EXPORT_README } from '../../locales/export-readme';
import { getImageFilePath } from '../media/media.service';
import { assertStorageAvailable, limitToFreeSpace } from '../storage/free-space';
import { ORIGINAL_FILE_NAME, SERVED_FILE_NAMES } from '../videos/video-files';
import { addNames } from './export-names';
import { createExportQueries } from './export-records';
import { selectUserImages, selectUserVideos } from './user-files';

export const ARCHIVE_FILE_NAME = 'lucarne-export.zip';

export function getArchivePath(context: AppContext, requestId: string): string {
  return context.fileStore.getPath('exports', requestId, ARCHIVE_FILE_NAME);
}

async function listMediaPaths(context: AppContext, userId: string): Promise<string[]> {
  const images = await selectUserImages(context.database, userId).execute();
  const videos = await selectUserVideos(context.database, userId).execute();
  const imagePaths = images.flatMap(({ id }) =>
    IMAGE_VARIANTS.map((variant) => getImageFilePath(context, id, variant)),
  );
  const videoPaths = videos.flatMap(({ id, status }) => {
    // Until it is encoded, a video exists only as its original.
    const fileNames = status === 'processing' ? [ORIGINAL_FILE_NAME] : SERVED_FILE_NAMES;
    return fileNames.map((fileName) => context.fileStore.getPath('videos', id, fileName));
  });
  const filePaths = [...imagePaths, ...videoPaths];
  const isPresent = await Promise.all(filePaths.map(isFilePresent));
  return filePaths.filter((_filePath, index) => isPresent[index]);
}

export async function assertExportFits(context: AppContext, userId: string): Promise<void> {
  const fileSizes = await Promise.all((await listMediaPaths(context, userId)).map(getFileSize));
  const sizeBytes = fileSizes.reduce((sum, fileSize) => sum + fileSize, 0);
  await assertStorageAvailable(context, sizeBytes);
}

export async function deleteExports(context: AppContext, condition: Condition): Promise<void> {
  const requests = await context.database
    .deleteFrom('deletionRequests')
    .where('kind', '=', 'export')
    .where(condition)
    .returning('id')
    .execute();
  for (const { id } of requests) await context.fileStore.removeDirectory('exports', id);
}

async function* generateArchive(context: AppContext, userId: string): AsyncGenerator<Buffer> {
  const mediaPaths = await listMediaPaths(context, userId);
  const viewer = await getViewer(context.database, userId);
  const { language } = await context.database
    .selectFrom('users')
    .select('language')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const readme = EXPORT_README[language];
  const archive = new ZipFile();
  archive.addBuffer(Buffer.from(readme.text), readme.fileName);
  for (const [table, query] of Object.entries(createExportQueries(context, viewer))) {
    if (query === null) continue;
    const records = await addNames(context, viewer, language, await query.execute());
    archive.addBuffer(Buffer.from(JSON.stringify(records, null, 2)), `records/${table}.json`);
  }
  for (const filePath of mediaPaths) {
    const entryName = path.relative(context.config.mediaDirectory, filePath);
    archive.addFile(filePath, entryName, { compress: false });
  }
  archive.end();

  const output = archive.outputStream.pipe(new PassThrough());
  // yazl reports an unreadable file on the archive, not on its stream.
  archive.on('error', (error: Error) => output.destroy(error));
  yield* output;
}

/** Replaces the user's earlier exports. For a finished export, it keeps the expiry. */
export async function createExport(context: AppContext, requestId: string): Promise<void> {
  const request = await context.database
    .selectFrom('deletionRequests')
    .select(['userId', 'createdAt', 'expiresAt'])
    .where('id', '=', requestId)
    .executeTakeFirst();
  if (request === undefined) return;

  await assertExportFits(context, request.userId);
  await context.fileStore.createDirectory('exports', requestId);
  const sizeBytes = await context.fileStore.writeFile(
    'exports',
    requestId,
    ARCHIVE_FILE_NAME,
    limitToFreeSpace(context, generateArchive(context, request.userId)),
  );

  const completedRequest = await context.database
    .updateTable('deletionRequests')
    .from('users')
    .set({
      status: 'done',
      sizeBytes,
      expiresAt: request.expiresAt ?? getTimestamp(context.clock, EXPORT_LIFETIME_DAYS * DAY_MS),
    })
    .where('deletionRequests.id', '=', requestId)
    .where('users.id', '=', request.userId)
    .where('users.deletedAt', 'is', null)
    .returning('deletionRequests.id')
    .executeTakeFirst();
  // The account was deleted during the export, and its purge may have run before this write.
  if (completedRequest === undefined) await context.fileStore.removeDirectory('exports', requestId);
  await deleteExports(
    context,
    sql`user_id = ${request.userId} and created_at < ${request.createdAt}`,
  );
}
