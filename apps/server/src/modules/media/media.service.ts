import { writeFile } from 'node:fs/promises';

import type { UploadedImage } from '@lucarne/contracts';
import { expressionBuilder } from 'kysely';

import type { AppContext } from '../../context';
import type { Condition } from '../../database/filters';
import type { DB } from '../../database/schema.generated';
import { createNotFoundError } from '../../errors';
import { getCurrentDate, getTimestamp } from '../../infrastructure/clock';
import type { Actor } from '../auth/actor';
import { isPlayerVisible, type Viewer } from '../players/player-visibility';
import { isUserVisible } from '../safety/user-visibility';
import { encodeImageVariants } from './image-processing';
import { getImagePathname, IMAGE_VARIANTS, type ImageVariant } from './image-urls';
import { createMediaUrl } from './media-urls';

export function getImageFilePath(
  context: AppContext,
  imageId: string,
  variant: ImageVariant,
): string {
  return context.fileStore.getPath('images', imageId, `${variant}.webp`);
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
    await writeFile(getImageFilePath(context, id, variant), variants[variant], { flush: true });
  }
  return { id, url: createMediaUrl(context, actor, getImagePathname(id, 'large')) };
}

/** Other users see an image only while it is a visible player's photo or a visible club's logo. */
function isImageVisible(viewer: Viewer, currentDate: string): Condition {
  const eb = expressionBuilder<DB, 'users' | 'clubs'>();
  const isVisiblePhoto = isPlayerVisible(viewer, currentDate);
  if ('shareToken' in viewer) return isVisiblePhoto;
  const isVisibleLogo = eb('clubs.id', 'is not', null).and(isUserVisible(viewer.userId));
  return eb.or([eb('users.id', '=', viewer.userId), isVisiblePhoto, isVisibleLogo]);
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
