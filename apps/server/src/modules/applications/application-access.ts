import type { ClubActor, PlayerActor } from '../../access/actor';
import { mayKnowOfPlayer } from '../../access/age-rules';
import type { AppContext } from '../../context';
import { matchesAnyId } from '../../database/filters';
import { getCurrentDate } from '../../infrastructure/clock';

/** One of the two users who can read an application. */
export type ApplicationActor = PlayerActor | ClubActor;

/** The applications that a player sent or that a club received, joined to their opportunities. */
export function selectOwnApplications({ database, clock }: AppContext, actor: ApplicationActor) {
  const query = database
    .selectFrom('applications')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId');
  return actor.role === 'player'
    ? query.where('applications.playerProfileId', '=', actor.profileId)
    : query
        .where('opportunities.clubId', '=', actor.clubId)
        .where((eb) =>
          mayKnowOfPlayer(actor, eb.ref('applications.playerProfileId'), getCurrentDate(clock)),
        );
}

/** Every writer locks in ID order, so two requests on overlapping sets cannot deadlock. */
export function selectOwnApplicationsForUpdate(context: AppContext, actor: ApplicationActor) {
  return selectOwnApplications(context, actor)
    .select([
      'applications.id',
      'applications.status',
      'applications.attendanceStatus',
      'applications.opportunityId',
      'opportunities.isCancelled',
    ])
    .orderBy('applications.id')
    .forNoKeyUpdate('applications');
}

/**
 * Precedes the lock on the applications, so that a change of status or attendance runs wholly before
 * or after a cancellation, an edit or another claim on the last place.
 */
export async function lockApplicationOpportunities(
  context: AppContext,
  actor: ApplicationActor,
  applicationIds: string[],
): Promise<void> {
  const opportunityIds = selectOwnApplications(context, actor)
    .select('applications.opportunityId')
    .where(matchesAnyId('applications.id', applicationIds));
  await context.database
    .selectFrom('opportunities')
    .select('id')
    .where('id', 'in', opportunityIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}
