import type { AttendanceStatus } from '@lucarne/contracts';
import { expressionBuilder, type InferResult } from 'kysely';

import { isPlayerVisible } from '../../access/player-visibility';
import { getActiveViewer } from '../../access/viewer';
import type { AppContext } from '../../context';
import { applyFilter, combineFilters } from '../../database/filters';
import type { DB } from '../../database/schema.generated';
import { AppError, createNotFoundError } from '../../errors';
import { getCurrentDate, getTimestamp } from '../../infrastructure/clock';
import { notifyClub, notifyUsers } from '../notifications/notification-creation';
import { createApplicantCounts, selectApplicantGroups } from '../opportunities/applicant-counts';
import { hasDateEnded } from '../opportunities/venue-date';
import type { ApplicationActor, selectOwnApplicationsForUpdate } from './application-access';

type LockedApplication = InferResult<ReturnType<typeof selectOwnApplicationsForUpdate>>[number];

/** A player whom the club cannot see would hold a place under no name. */
async function assertClubSeesPlayer(
  { database, clock }: AppContext,
  clubUserId: string,
  playerUserId: string,
): Promise<void> {
  const club = await getActiveViewer(database, clubUserId);
  await database
    .selectFrom('playerProfiles')
    .innerJoin('users', 'users.id', 'playerProfiles.userId')
    .select('users.id')
    .where('users.id', '=', playerUserId)
    .where(isPlayerVisible(club, getCurrentDate(clock)))
    .executeTakeFirstOrThrow(() => new AppError('application_hidden'));
}

async function assertAttendanceAllowed(
  context: AppContext,
  player: ApplicationActor,
  application: LockedApplication,
  attendanceStatus: AttendanceStatus,
): Promise<void> {
  if (application.status !== 'accepted') throw new AppError('application_not_accepted');
  if (application.isCancelled) throw new AppError('opportunity_cancelled');

  const { places, ownerUserId, isEventPast, applicantGroups } = await context.database
    .selectFrom('opportunities')
    .innerJoin('clubs', 'clubs.id', 'opportunities.clubId')
    .select([
      'opportunities.places',
      'clubs.ownerUserId',
      hasDateEnded(context.clock, 'eventDate').as('isEventPast'),
      selectApplicantGroups().as('applicantGroups'),
    ])
    .where('opportunities.id', '=', application.opportunityId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (isEventPast) throw new AppError('event_over');
  if (attendanceStatus === 'declined') return;

  await assertClubSeesPlayer(context, ownerUserId, player.userId);
  // A player who has not declined holds a place already, even one that the club overbooked.
  const { filledPlaceCount } = createApplicantCounts(applicantGroups);
  if (application.attendanceStatus === 'declined' && filledPlaceCount >= (places ?? Infinity)) {
    throw new AppError('places_filled');
  }
}

/** The caller has locked the opportunity, and then the application. */
export async function saveAttendance(
  context: AppContext,
  player: ApplicationActor,
  application: LockedApplication,
  attendanceStatus: AttendanceStatus,
): Promise<void> {
  await assertAttendanceAllowed(context, player, application, attendanceStatus);
  await context.database
    .updateTable('applications')
    .set({ attendanceStatus })
    .where('id', '=', application.id)
    .execute();
  await notifyClub(context.database, [application.id], {
    type: `attendance_${attendanceStatus}`,
    senderUserId: player.userId,
    createdAt: getTimestamp(context.clock),
  });
}

/**
 * Frees the places that a player holds at upcoming events: those of the club `clubUserId`, or else
 * of every club. The notification names neither the player nor the reason. It does nothing for a
 * user of another role.
 */
export async function releasePlaces(
  { database, clock }: AppContext,
  playerUserId: string,
  clubUserId?: string,
): Promise<void> {
  const eb = expressionBuilder<DB, 'clubs'>();
  const releasedPlaces = await database
    .updateTable('applications')
    .from(['playerProfiles', 'opportunities', 'clubs'])
    .set({ attendanceStatus: 'declined' })
    .whereRef('playerProfiles.id', '=', 'applications.playerProfileId')
    .whereRef('opportunities.id', '=', 'applications.opportunityId')
    .whereRef('clubs.id', '=', 'opportunities.clubId')
    .where('playerProfiles.userId', '=', playerUserId)
    .where(combineFilters([applyFilter(clubUserId, (id) => eb('clubs.ownerUserId', '=', id))]))
    .where('applications.status', '=', 'accepted')
    .where('applications.attendanceStatus', 'is distinct from', 'declined')
    .where('opportunities.isCancelled', '=', false)
    .where(eb.not(hasDateEnded(clock, 'eventDate')))
    .returning(['applications.opportunityId', 'clubs.ownerUserId'])
    .execute();

  for (const { opportunityId, ownerUserId } of releasedPlaces) {
    await notifyUsers(database, [ownerUserId], {
      type: 'place_released',
      opportunityId,
      senderUserId: null,
      createdAt: getTimestamp(clock),
    });
  }
}
