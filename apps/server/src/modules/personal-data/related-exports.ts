import type { PersonalDataRequest } from '@lucarne/contracts';

import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { enqueueRequest } from './request-queue';

/** The exports of `userId`, and those that can contain its name, messages, notes or opportunities. */
function listRelatedExports(database: Database, userId: string): Promise<PersonalDataRequest[]> {
  const connections = database.selectFrom('connections');
  const applications = database
    .selectFrom('applications')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'applications.playerProfileId')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .innerJoin('clubs', 'clubs.id', 'opportunities.clubId');
  const invitations = database
    .selectFrom('invitations')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'invitations.playerProfileId')
    .innerJoin('opportunities', 'opportunities.id', 'invitations.opportunityId')
    .innerJoin('clubs', 'clubs.id', 'opportunities.clubId');
  const shortlistOwnerIds = database
    .selectFrom('shortlists')
    .innerJoin('shortlistItems', 'shortlistItems.shortlistId', 'shortlists.id')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'shortlistItems.playerProfileId')
    .select('ownerUserId as userId')
    .where('playerProfiles.userId', '=', userId);
  const relatedUserIds = connections
    .select('toUserId as userId')
    .where('fromUserId', '=', userId)
    .union(connections.select('fromUserId as userId').where('toUserId', '=', userId))
    .union(applications.select('ownerUserId as userId').where('playerProfiles.userId', '=', userId))
    .union(applications.select('playerProfiles.userId').where('ownerUserId', '=', userId))
    .union(invitations.select('ownerUserId as userId').where('playerProfiles.userId', '=', userId))
    .union(invitations.select('playerProfiles.userId').where('ownerUserId', '=', userId))
    .union(
      database
        .selectFrom('blocks')
        .select('blockerUserId as userId')
        .where('blockedUserId', '=', userId),
    )
    .union(shortlistOwnerIds);

  return database
    .selectFrom('deletionRequests')
    .selectAll()
    .where('kind', '=', 'export')
    .where((eb) => eb('userId', '=', userId).or('userId', 'in', relatedUserIds))
    .execute();
}

/** Has the worker write again every archive that can hold removed content of `userId`. */
export async function enqueueExportRebuilds(context: AppContext, userId: string): Promise<void> {
  for (const request of await listRelatedExports(context.database, userId)) {
    await enqueueRequest(context, request);
  }
}
