import type { UploadedImage } from '@lucarne/contracts';

import type { Actor } from '../../access/actor';
import { getImagePathname, IMAGE_VARIANTS, type ImageVariant } from '../../access/image-urls';
import { createMediaUrl } from '../../access/media-urls';
import { isImageVisible } from '../../access/media-visibility';
import type { Viewer } from '../../access/viewer';
import type { AppContext } from '../../context';
import { createNotFoundError } from '../../errors';
import { getCurrentDate, getTimestamp } from '../../infrastructure/clock';
import { encodeImageVariants } from './image-processing';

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

export async function createImage(
  context: AppContext,
  actor: Actor,
  input: Buffer,
): Promise<UploadedImage> {
  const variants = await encodeImageVariants(input);
  // The row precedes the files, because the clean-up job removes any directory that has no row.
  const { id } = await context.database
    .insertInto('images')
    .values({ ownerUserId: actor.userId, createdAt: getTimestamp(context.clock) })
    .returning('id')
    .executeTakeFirstOrThrow();
  await context.fileStore.createDirectory('images', id);
  for (const variant of IMAGE_VARIANTS) {
    await context.fileStore.writeFile('images', id, getImageFileName(variant), variants[variant]);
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
