import { runInTransaction, type AppContext } from '../../context';
import type { Database } from '../../database/client';
import { getTimestamp } from '../../infrastructure/clock';
import { removeOpportunity } from '../opportunities/opportunity-erasure';
import { enqueueExportRebuilds } from '../personal-data/related-exports';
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
  profile: clearProfile,
  video: deleteVideo,
  opportunity: removeOpportunity,
  message: deleteMessage,
};

function findAuthor(database: Database, type: ContentType, id: string) {
  const queries = {
    profile: database.selectFrom('users').select('id as userId').where('id', '=', id),
    video: database
      .selectFrom('videos')
      .innerJoin('playerProfiles', 'playerProfiles.id', 'videos.profileId')
      .select('userId')
      .where('videos.id', '=', id),
    opportunity: database
      .selectFrom('opportunities')
      .leftJoin('clubs', 'clubs.id', 'opportunities.clubId')
      .select('ownerUserId as userId')
      .where('opportunities.id', '=', id),
    message: database.selectFrom('messages').select('senderId as userId').where('id', '=', id),
  };
  return queries[type].executeTakeFirst();
}

export async function removeContent(
  context: AppContext,
  type: ContentType,
  id: string,
): Promise<void> {
  const author = await findAuthor(context.database, type, id);
  if (author === undefined) throw new CommandError(`No ${type} has the ID ${id}.`);
  await REMOVAL_HANDLERS[type](context, id);
  // The opportunity of a purged club has no author.
  if (author.userId !== null) await enqueueExportRebuilds(context, author.userId);
}
