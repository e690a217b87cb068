import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';

import type { Insertable } from 'kysely';

import type { AppContext } from '../src/context';
import type { Videos } from '../src/database/schema.generated';
import { getTimestamp } from '../src/infrastructure/clock';
import { getRenditionFileName, THUMBNAIL_FILE_NAME } from '../src/modules/videos/video-files';

const FILE_CONTENT = 'not playable';

/** A ready video without the cost of ffmpeg. Its files are served, but cannot be played. */
export async function insertReadyVideo(
  context: AppContext,
  profileId: string,
  fields: Partial<Insertable<Videos>> = {},
): Promise<string> {
  const id = randomUUID();
  const sizeBytes = FILE_CONTENT.length;
  const createdAt = getTimestamp(context.clock);
  await context.database
    .insertInto('videos')
    .values({ id, profileId, title: 'Goals', status: 'ready', sizeBytes, createdAt, ...fields })
    .execute();
  await context.database
    .insertInto('videoRenditions')
    .values({ videoId: id, resolution: '720p', sizeBytes })
    .execute();
  await context.fileStore.createDirectory('videos', id);
  for (const fileName of [getRenditionFileName('720p'), THUMBNAIL_FILE_NAME]) {
    await writeFile(context.fileStore.getPath('videos', id, fileName), FILE_CONTENT);
  }
  return id;
}
