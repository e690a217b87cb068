import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { EXPORT_LIFETIME_DAYS } from '@lucarne/contracts';
import { ZipFile } from 'yazl';

import { IMAGE_VARIANTS } from '../../access/image-urls';
import type { AppContext } from '../../context';
import { DAY_MS, getTimestamp } from '../../infrastructure/clock';
import { getImageFilePath } from '../media/media.service';
import { ORIGINAL_FILE_NAME, SERVED_FILE_NAMES } from '../videos/video-files';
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
  return [...imagePaths, ...videoPaths].filter((filePath) => existsSync(filePath));
}

async function writeArchive(
  context: AppContext,
  userId: string,
  outputPath: string,
): Promise<void> {
  const archive = new ZipFile();
  for (const [table, query] of Object.entries(createExportQueries(context.database, userId))) {
    if (query === null) continue;
    const json = JSON.stringify(await query.execute(), null, 2);
    archive.addBuffer(Buffer.from(json), `records/${table}.json`);
  }
  for (const filePath of await listMediaPaths(context, userId)) {
    const entryName = path.relative(context.config.mediaDirectory, filePath);
    archive.addFile(filePath, entryName, { compress: false });
  }
  archive.end();

  const output = createWriteStream(outputPath, { flush: true });
  // yazl reports an unreadable file on the archive, not on its stream.
  archive.on('error', (error: Error) => output.destroy(error));
  await pipeline(archive.outputStream, output);
}

/** For a finished export, it replaces the archive and keeps the expiry. */
export async function createExport(context: AppContext, requestId: string): Promise<void> {
  const request = await context.database
    .selectFrom('deletionRequests')
    .select(['userId', 'expiresAt'])
    .where('id', '=', requestId)
    .executeTakeFirst();
  if (request === undefined) return;

  // A recovery job can overlap a slow first attempt, so each attempt writes its own file.
  const temporaryPath = context.fileStore.getPath('exports', requestId, randomUUID());
  const archivePath = getArchivePath(context, requestId);
  await context.fileStore.createDirectory('exports', requestId);
  try {
    await writeArchive(context, request.userId, temporaryPath);
    await rename(temporaryPath, archivePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }

  const completedRequest = await context.database
    .updateTable('deletionRequests')
    .from('users')
    .set({
      status: 'done',
      sizeBytes: (await stat(archivePath)).size,
      expiresAt: request.expiresAt ?? getTimestamp(context.clock, EXPORT_LIFETIME_DAYS * DAY_MS),
    })
    .where('deletionRequests.id', '=', requestId)
    .where('users.id', '=', request.userId)
    .where('users.deletedAt', 'is', null)
    .returning('deletionRequests.id')
    .executeTakeFirst();
  // The account was deleted during the export, and its purge may have run before this write.
  if (completedRequest === undefined) await context.fileStore.removeDirectory('exports', requestId);
}
