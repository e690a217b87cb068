import type { ReportTargetType } from '@lucarne/contracts';

import type { Actor } from '../../access/actor';
import { selectKnownUser } from '../../access/known-users';
import { selectPublicName } from '../../access/user-summary';
import type { AppContext } from '../../context';
import { createNotFoundError } from '../../errors';
import { getClub } from '../clubs/clubs.service';
import { getOpportunity } from '../opportunities/opportunity-detail';
import { getVisibleVideo } from '../videos/video-queries';

interface ReportTarget {
  authorUserId: string;
  texts: (string | null)[];
}

/** Throws `not_found` unless `actor` can see the target. */
type GetTarget = (context: AppContext, actor: Actor, targetId: string) => Promise<ReportTarget>;

const getUserTarget: GetTarget = async (context, actor, userId) => {
  const { id, ...texts } = await selectKnownUser(context, actor, userId)
    .select([
      selectPublicName().as('displayName'),
      'playerProfiles.objectives',
      'proProfiles.organisation',
      'proProfiles.bio',
      'clubs.description',
    ])
    .executeTakeFirstOrThrow(createNotFoundError);
  return { authorUserId: id, texts: Object.values(texts) };
};

const getVideoTarget: GetTarget = async (context, actor, videoId) => {
  const video = await getVisibleVideo(context, actor, videoId);
  const { userId } = await context.database
    .selectFrom('playerProfiles')
    .select('userId')
    .where('id', '=', video.profileId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return { authorUserId: userId, texts: [video.title, video.description] };
};

const getOpportunityTarget: GetTarget = async (context, actor, opportunityId) => {
  const { club, title, description, requirements, venueAddress, cancellationReason } =
    await getOpportunity(context, actor, opportunityId);
  const { ownerUserId } = await getClub(context, actor, club.id);
  return {
    authorUserId: ownerUserId,
    texts: [title, description, requirements, venueAddress, cancellationReason],
  };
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

export const REPORT_TARGET_GETTERS: Record<ReportTargetType, GetTarget> = {
  user: getUserTarget,
  video: getVideoTarget,
  opportunity: getOpportunityTarget,
  message: getMessageTarget,
};
