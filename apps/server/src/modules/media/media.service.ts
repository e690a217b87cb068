import { pipeline } from 'node:stream/promises';

import type { UploadedImage } from '@lucarne/contracts';

import type { Actor } from '../../access/actor';
import { getImagePathname, IMAGE_VARIANTS, type ImageVariant } from '../../access/image-urls';
import { createMediaUrl } from '../../access/media-urls';
import { isImageVisible } from '../../access/media-visibility';
import type { Viewer } from '../../access/viewer';
import { runInTransaction, type AppContext } from '../../context';
import { lockUsers } from '../../database/user-lock';
import { createNotFoundError } from '../../errors';
import { getCurrentDate, getTimestamp } from '../../infrastructure/clock';
import { limitToFreeSpace } from '../storage/free-space';
import { MAX_SMALL_DECODE_BYTES, type DecodeQueue } from './decode-queue';
import { measureDecodedBytes } from './image-header';
import { encodeImageVariants, resizeInChildProcess } from './image-processing';

const ORIGINAL_FILE_NAME = 'original';

interface ImageUpload {
  content: AsyncIterable<Buffer>;
  enqueueDecode: DecodeQueue;
}

function getImageFileName(variant: ImageVariant): string {
  return `${variant}.webp`;
}

export function getImageFilePath(
  context: AppContext,
  imageId: string,
  variant: ImageVariant,
): string {
  return context.fileStore.getPath('images', imageId, getImageFileName(variant));
}

function insertImage(context: AppContext, ownerUserId: string): Promise<{ id: string }> {
  return runInTransaction(context, async ({ database }) => {
    await lockUsers(database, [ownerUserId]);
    return database
      .insertInto('images')
      .values({ ownerUserId, createdAt: getTimestamp(context.clock) })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

/** The original waits on disk, so that neither a slow body nor a queued decode holds memory. */
async function writeImageFiles(
  context: AppContext,
  userId: string,
  imageId: string,
  { content, enqueueDecode }: ImageUpload,
): Promise<void> {
  const { fileStore } = context;
  await fileStore.ensureFile('images', imageId, ORIGINAL_FILE_NAME);
  const { stream } = fileStore.openWriter('images', imageId, ORIGINAL_FILE_NAME, 0);
  await pipeline(limitToFreeSpace(context, content), stream);

  const originalPath = fileStore.getPath('images', imageId, ORIGINAL_FILE_NAME);
  const decodedBytes = await measureDecodedBytes(originalPath);
  const variants = await enqueueDecode({ userId, decodedBytes }, async () => {
    const isSmall = decodedBytes <= MAX_SMALL_DECODE_BYTES;
    return encodeImageVariants(isSmall ? originalPath : await resizeInChildProcess(originalPath));
  });
  await fileStore.removeFile('images', imageId, ORIGINAL_FILE_NAME);
  for (const variant of IMAGE_VARIANTS) {
    await fileStore.writeFile('images', imageId, getImageFileName(variant), variants[variant]);
  }
}

export async function createImage(
  context: AppContext,
  actor: Actor,
  upload: ImageUpload,
): Promise<UploadedImage> {
  // The row precedes the files, so the clean-up of unattached images removes what a crash leaves.
  const { id } = await insertImage(context, actor.userId);
  // A purge can remove the directory during the writes, or run before the directory exists.
  const assertAccountExists = () => lockUsers(context.database, [actor.userId]);
  try {
    await writeImageFiles(context, actor.userId, id, upload).finally(assertAccountExists);
  } catch (error) {
    await context.fileStore.removeDirectory('images', id);
    await context.database.deleteFrom('images').where('id', '=', id).execute();
    throw error;
  }
  return { id, url: createMediaUrl(context, actor, getImagePathname(id, 'large')) };
}

export async function assertImageVisible(
  context: AppContext,
  viewer: Viewer,
  imageId: string,
): Promise<void> {
  await context.database
    .selectFrom('images')
    .innerJoin('users', 'users.id', 'images.ownerUserId')
    .leftJoin('playerProfiles', 'playerProfiles.photoId', 'images.id')
    .leftJoin('clubs', 'clubs.logoId', 'images.id')
    .select('images.id')
    .where('images.id', '=', imageId)
    .where(isImageVisible(viewer, getCurrentDate(context.clock)))
    .executeTakeFirstOrThrow(createNotFoundError);
}
