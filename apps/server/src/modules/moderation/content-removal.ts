import { runInTransaction, type AppContext } from '../../context';
import { getTimestamp } from '../../infrastructure/clock';
import { removeOpportunity } from '../clubs/club-deletion';
import { CommandError } from './command-error';

export const CONTENT_TYPES = ['profile', 'video', 'opportunity', 'message'] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

/** Clears the images and free text of any role's profile. The account and its name remain. */
async function clearProfile(context: AppContext, userId: string): Promise<void> {
  const images = await runInTransaction(context, async ({ database }) => {
    const profileId = database
      .selectFrom('playerProfiles')
      .select('id')
      .where('userId', '=', userId);
    await database
      .updateTable('playerProfiles')
      .set({ objectives: '', updatedAt: getTimestamp(context.clock) })
      .where('userId', '=', userId)
      .execute();
    await database
      .updateTable('careerEntries')
      .set({ notes: null })
      .where('profileId', '=', profileId)
      .execute();
    await database
      .updateTable('proProfiles')
      .set({ organisation: null, regions: [], bio: '' })
      .where('userId', '=', userId)
      .execute();
    await database
      .updateTable('clubs')
      .set({ description: '' })
      .where('ownerUserId', '=', userId)
      .execute();
    return database
      .deleteFrom('images')
      .where('ownerUserId', '=', userId)
      .returning('id')
      .execute();
  });
  for (const { id } of images) await context.fileStore.removeDirectory('images', id);
}

async function deleteVideo(context: AppContext, videoId: string): Promise<void> {
  await context.database.deleteFrom('videos').where('id', '=', videoId).execute();
  await context.fileStore.removeDirectory('videos', videoId);
}

async function deleteMessage(context: AppContext, messageId: string): Promise<void> {
  await context.database.deleteFrom('messages').where('id', '=', messageId).execute();
}

const REMOVAL_HANDLERS = {
  profile: { table: 'users', removeRecord: clearProfile },
  video: { table: 'videos', removeRecord: deleteVideo },
  opportunity: { table: 'opportunities', removeRecord: removeOpportunity },
  message: { table: 'messages', removeRecord: deleteMessage },
} as const;

export async function removeContent(
  context: AppContext,
  type: ContentType,
  id: string,
): Promise<void> {
  const { table, removeRecord } = REMOVAL_HANDLERS[type];
  await context.database
    .selectFrom(table)
    .select('id')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new CommandError(`No row of ${table} has the ID ${id}.`));
  await removeRecord(context, id);
}
