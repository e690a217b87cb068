import type { ClubActor, PlayerActor } from '../../access/actor';
import type { Database } from '../../database/client';

/** One of the two users who can read an application. */
export type ApplicationActor = PlayerActor | ClubActor;

/** The applications that a player sent or that a club received, joined to their opportunities. */
export function selectOwnApplications(database: Database, actor: ApplicationActor) {
  const query = database
    .selectFrom('applications')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId');
  return actor.role === 'player'
    ? query.where('applications.playerProfileId', '=', actor.profileId)
    : query.where('opportunities.clubId', '=', actor.clubId);
}

/** Every writer locks in ID order, so two requests on overlapping sets cannot deadlock. */
export function selectOwnApplicationsForUpdate(transaction: Database, actor: ApplicationActor) {
  return selectOwnApplications(transaction, actor)
    .select([
      'applications.id',
      'applications.status',
      'applications.attendanceStatus',
      'opportunities.isCancelled',
    ])
    .orderBy('applications.id')
    .forNoKeyUpdate('applications');
}
