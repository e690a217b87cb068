import type { ReportTargetType } from '@lucarne/contracts';

import { selectAddressedAnnouncements } from '../../access/application-visibility';
import { runInTransaction, type AppContext } from '../../context';
import type { Database } from '../../database/client';
import { getTimestamp } from '../../infrastructure/clock';
import { OPERATOR_TEXT } from '../../locales/operator';
import { notifyUsers } from '../notifications/notification-creation';
import { removeOpportunity } from '../opportunities/opportunity-erasure';
import { enqueueExportRebuilds } from '../personal-data/related-exports';
import { copyUserReportThreads } from '../reports/report-evidence';
import { CommandError } from './command-error';
import { isActionRecorded, recordOperatorAction, type OperatorContext } from './operator-log';

export const CONTENT_TYPES = ['profile', 'video', 'opportunity', 'message', 'application'] as const;
export type ContentType = (typeof CONTENT_TYPES)[number];

/** What can be removed under the `targetId` of a report. */
export const REPORTED_CONTENT_TYPES: Record<ReportTargetType, ContentType | null> = {
  user: 'profile',
  video: 'video',
  opportunity: 'opportunity',
  message: 'message',
  application: 'application',
  connection: null,
};

interface MediaDirectory {
  category: 'images' | 'videos';
  id: string;
}

/** Runs in a transaction. Returns the directories to remove after the commit, if any. */
type RemoveRows = (context: AppContext, id: string) => Promise<MediaDirectory[] | void>;

/** Clears the images and free text of any role's profile. The account and its name remain. */
const clearProfile: RemoveRows = async ({ database, clock }, userId) => {
  const profileId = database.selectFrom('playerProfiles').select('id').where('userId', '=', userId);
  await database
    .updateTable('playerProfiles')
    .set({ objectives: '', updatedAt: getTimestamp(clock) })
    .where('userId', '=', userId)
    .execute();
  await database.deleteFrom('careerEntries').where('profileId', '=', profileId).execute();
  await database
    .updateTable('proProfiles')
    .set({ organisation: null, regions: [], bio: '' })
    .where('userId', '=', userId)
    .execute();
  await database
    .updateTable('users')
    .set({ organisationSearchName: '' })
    .where('id', '=', userId)
    .execute();
  await database
    .updateTable('clubs')
    .set({ description: '' })
    .where('ownerUserId', '=', userId)
    .execute();
  const images = await database
    .deleteFrom('images')
    .where('ownerUserId', '=', userId)
    .returning('id')
    .execute();
  return images.map(({ id }) => ({ category: 'images', id }));
};

const deleteVideo: RemoveRows = async ({ database }, videoId) => {
  await database.deleteFrom('videos').where('id', '=', videoId).execute();
  return [{ category: 'videos', id: videoId }];
};

const deleteMessage: RemoveRows = async ({ database }, messageId) => {
  await database.deleteFrom('messages').where('id', '=', messageId).execute();
};

/** Removes what the club wrote to this applicant. An announcement goes for all its recipients. */
const clearApplicationTexts: RemoveRows = async ({ database }, applicationId) => {
  await database
    .updateTable('applicationHistoryEntries')
    .set({ note: null })
    .where('applicationId', '=', applicationId)
    .where('status', '!=', 'withdrawn')
    .execute();
  const announcementIds = selectAddressedAnnouncements(database)
    .select('announcements.id')
    .where('applications.id', '=', applicationId);
  await database.deleteFrom('announcements').where('id', 'in', announcementIds).execute();
};

const REMOVAL_HANDLERS: Record<ContentType, RemoveRows> = {
  profile: clearProfile,
  video: deleteVideo,
  opportunity: removeOpportunity,
  message: deleteMessage,
  application: clearApplicationTexts,
};

/** `userId` is null for the opportunity of a purged club, and for one that is already removed. */
function findAuthor(database: Database, type: ContentType, id: string) {
  const opportunities = database
    .selectFrom('opportunities')
    .leftJoin('clubs', 'clubs.id', 'opportunities.clubId')
    .select('ownerUserId as userId');
  const queries = {
    profile: database.selectFrom('users').select('id as userId').where('id', '=', id),
    video: database
      .selectFrom('videos')
      .innerJoin('playerProfiles', 'playerProfiles.id', 'videos.profileId')
      .select('userId')
      .where('videos.id', '=', id),
    opportunity: opportunities.where('opportunities.id', '=', id),
    message: database.selectFrom('messages').select('senderId as userId').where('id', '=', id),
    application: opportunities
      .innerJoin('applications', 'applications.opportunityId', 'opportunities.id')
      .where('applications.id', '=', id),
  };
  return queries[type].executeTakeFirst();
}

async function notifyAuthor(
  { database, clock }: AppContext,
  userId: string,
  removal: { type: ContentType; id: string; reason: string | null },
): Promise<void> {
  const { language } = await database
    .selectFrom('users')
    .select('language')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  await notifyUsers(database, [userId], {
    type: `${removal.type}_removed`,
    senderUserId: null,
    subjectId: removal.id,
    detail: removal.reason ?? OPERATOR_TEXT[language].reasons.other,
    createdAt: getTimestamp(clock),
  });
}

/** The author reads `reason`. Removing the same content again is not an error. */
export async function removeContent(
  context: OperatorContext,
  type: ContentType,
  id: string,
  reason: string | null = null,
): Promise<void> {
  const action = `remove_${type}` as const;
  const author = await findAuthor(context.database, type, id);
  if (author === undefined) {
    if (await isActionRecorded(context, action, id)) return;
    throw new CommandError(`No ${type} has the ID ${id}.`);
  }

  const { userId } = author;
  const directories = await runInTransaction(context, async (transactionContext) => {
    if (userId !== null) {
      await copyUserReportThreads(transactionContext.database, userId);
      await notifyAuthor(transactionContext, userId, { type, id, reason });
      await enqueueExportRebuilds(transactionContext, userId);
    }
    await recordOperatorAction(transactionContext, action, { userId, targetId: id, note: reason });
    return REMOVAL_HANDLERS[type](transactionContext, id);
  });
  for (const directory of directories ?? []) {
    await context.fileStore.removeDirectory(directory.category, directory.id);
  }
}
