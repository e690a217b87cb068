import type { ReportTargetType } from '@lucarne/contracts';

import { selectAddressedAnnouncements } from '../../access/application-visibility';
import type { Actor } from '../../access/actor';
import { selectReportableUser } from '../../access/related-users';
import { selectPublicName } from '../../access/user-summary';
import type { AppContext } from '../../context';
import { createNotFoundError } from '../../errors';
import { getClub } from '../clubs/clubs.service';
import { getOpportunity } from '../opportunities/opportunity-detail';
import { joinOpportunityTexts } from '../opportunities/opportunity-texts';
import { getVisibleVideo } from '../videos/video-queries';

interface ReportTarget {
  authorUserId: string;
  texts: (string | null)[];
  /** The video or image to keep as evidence. */
  mediaId?: string;
}

/** Throws `not_found` unless `actor` can see the target. */
type GetTarget = (context: AppContext, actor: Actor, targetId: string) => Promise<ReportTarget>;

const getUserTarget: GetTarget = async (context, actor, userId) => {
  const { id, photoId, logoId, ...texts } = await selectReportableUser(context, actor, userId)
    .select([
      'playerProfiles.photoId',
      'clubs.logoId',
      selectPublicName().as('displayName'),
      'playerProfiles.objectives',
      'proProfiles.organisation',
      'proProfiles.bio',
      'clubs.description',
    ])
    .executeTakeFirstOrThrow(createNotFoundError);
  const careerEntries = await context.database
    .selectFrom('careerEntries')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'careerEntries.profileId')
    .select(['careerEntries.clubName', 'careerEntries.notes'])
    .where('playerProfiles.userId', '=', id)
    .execute();
  return {
    authorUserId: id,
    texts: [texts, ...careerEntries].flatMap((row) => Object.values(row)),
    mediaId: photoId ?? logoId ?? undefined,
  };
};

const getVideoTarget: GetTarget = async (context, actor, videoId) => {
  const video = await getVisibleVideo(context, actor, videoId);
  const { userId } = await context.database
    .selectFrom('playerProfiles')
    .select('userId')
    .where('id', '=', video.profileId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return { authorUserId: userId, texts: [video.title, video.description], mediaId: video.id };
};

const getOpportunityTarget: GetTarget = async (context, actor, opportunityId) => {
  const opportunity = await getOpportunity(context, actor, opportunityId);
  const { ownerUserId } = await getClub(context, actor, opportunity.club.id);
  return { authorUserId: ownerUserId, texts: [joinOpportunityTexts(opportunity)] };
};

/** A received message stays reportable after a block, or its sender could prevent the report. */
const getMessageTarget: GetTarget = async (context, actor, messageId) => {
  const message = await context.database
    .selectFrom('messages')
    .innerJoin('connections', 'connections.id', 'messages.connectionId')
    .select(['messages.senderId', 'messages.body'])
    .where('messages.id', '=', messageId)
    .where((eb) => eb.or({ fromUserId: actor.userId, toUserId: actor.userId }))
    .executeTakeFirstOrThrow(createNotFoundError);
  return { authorUserId: message.senderId, texts: [message.body] };
};

/** What the club wrote to the applicant `actor`. It too stays reportable after a block. */
const getApplicationTarget: GetTarget = async ({ database }, actor, applicationId) => {
  const opportunity = await database
    .selectFrom('applications')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'applications.playerProfileId')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .innerJoin('clubs', 'clubs.id', 'opportunities.clubId')
    .selectAll('opportunities')
    .select('clubs.ownerUserId')
    .where('applications.id', '=', applicationId)
    .where('playerProfiles.userId', '=', actor.userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const entries = await database
    .selectFrom('applicationHistoryEntries')
    .select('note')
    .where('applicationId', '=', applicationId)
    .where('status', '!=', 'withdrawn')
    .orderBy('id')
    .execute();
  const announcements = await selectAddressedAnnouncements(database)
    .select('body')
    .where('applications.id', '=', applicationId)
    .orderBy('announcements.createdAt')
    .execute();
  return {
    authorUserId: opportunity.ownerUserId,
    texts: [
      joinOpportunityTexts(opportunity),
      ...entries.map((entry) => entry.note),
      ...announcements.map(({ body }) => body),
    ],
  };
};

/** An ended connection is reportable too. Its thread is the evidence, so it has no text of its own. */
const getConnectionTarget: GetTarget = async (context, actor, connectionId) => {
  const { fromUserId, toUserId } = await context.database
    .selectFrom('connections')
    .select(['fromUserId', 'toUserId'])
    .where('id', '=', connectionId)
    .where((eb) => eb.or({ fromUserId: actor.userId, toUserId: actor.userId }))
    .executeTakeFirstOrThrow(createNotFoundError);
  return { authorUserId: fromUserId === actor.userId ? toUserId : fromUserId, texts: [] };
};

export const REPORT_TARGET_GETTERS: Record<ReportTargetType, GetTarget> = {
  user: getUserTarget,
  video: getVideoTarget,
  opportunity: getOpportunityTarget,
  message: getMessageTarget,
  application: getApplicationTarget,
  connection: getConnectionTarget,
};
