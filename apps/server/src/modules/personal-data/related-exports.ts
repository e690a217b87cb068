import type { DeletionRequest } from '@lucarne/contracts';

import type { Database } from '../../database/client';

/** The other users' exports that can contain messages or application notes of `userId`. */
export function listRelatedExports(database: Database, userId: string): Promise<DeletionRequest[]> {
  const connections = database.selectFrom('connections');
  const applications = database
    .selectFrom('applications')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'applications.playerProfileId')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .innerJoin('clubs', 'clubs.id', 'opportunities.clubId');
  const relatedUserIds = connections
    .select('toUserId as userId')
    .where('fromUserId', '=', userId)
    .union(connections.select('fromUserId as userId').where('toUserId', '=', userId))
    .union(applications.select('ownerUserId as userId').where('playerProfiles.userId', '=', userId))
    .union(applications.select('playerProfiles.userId').where('ownerUserId', '=', userId));

  return database
    .selectFrom('deletionRequests')
    .selectAll()
    .where('kind', '=', 'export')
    .where('userId', 'in', relatedUserIds)
    .execute();
}
