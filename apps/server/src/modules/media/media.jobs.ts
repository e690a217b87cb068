import type { TaskList } from 'graphile-worker';
import { sql, type SqlBool } from 'kysely';

import { runInTransaction, type AppContext } from '../../context';
import { matchesAnyId } from '../../database/filters';
import { DAY_MS, getTimestamp } from '../../infrastructure/clock';
import { quarantineOrphanDirectories } from '../storage/quarantine';

export const MEDIA_CRONTAB = ['20 3 * * * remove_unused_images ?fill=1d'];

/** The time that an upload has to become a photo or a logo. */
const ATTACHMENT_TIMEOUT_MS = DAY_MS;

const isUnattached = sql<SqlBool>`(
  not exists (select from player_profiles where photo_id = images.id)
  and not exists (select from clubs where logo_id = images.id)
)`;

function deleteUnattachedImages(context: AppContext): Promise<{ id: string }[]> {
  return runInTransaction(context, async ({ database }) => {
    const images = await database
      .selectFrom('images')
      .select('id')
      .where('createdAt', '<', getTimestamp(context.clock, -ATTACHMENT_TIMEOUT_MS))
      .where(isUnattached)
      .forUpdate()
      .skipLocked()
      .execute();
    const imageIds = images.map((image) => image.id);
    // A second statement sees a save that committed while the first was acquiring its locks.
    return database
      .deleteFrom('images')
      .where(matchesAnyId('id', imageIds))
      .where(isUnattached)
      .returning('id')
      .execute();
  });
}

export async function removeUnusedImages(context: AppContext): Promise<void> {
  await quarantineOrphanDirectories(context, 'images');
  for (const { id } of await deleteUnattachedImages(context)) {
    await context.fileStore.removeDirectory('images', id);
  }
}

export function createMediaTasks(context: AppContext): TaskList {
  return { remove_unused_images: () => removeUnusedImages(context) };
}
