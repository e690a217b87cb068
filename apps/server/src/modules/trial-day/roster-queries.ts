import type { RosterItem } from '@lucarne/contracts';

import type { ClubActor } from '../../access/actor';
import { isPlayerVisible } from '../../access/player-visibility';
import type { UserViewer } from '../../access/viewer';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { createNotFoundError } from '../../errors';
import { getCurrentDate } from '../../infrastructure/clock';
import { createPassCode } from './pass-code';

export function getOwnOpportunity(database: Database, club: ClubActor, opportunityId: string) {
  return database
    .selectFrom('opportunities')
    .select('startTime')
    .where('id', '=', opportunityId)
    .where('clubId', '=', club.clubId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/**
 * The accepted applications whose player `club` can see, joined to that player's profile and user.
 * A player who declined is left out, unless they were checked in.
 */
export function selectRoster(context: AppContext, club: UserViewer, opportunityId: string) {
  return context.database
    .selectFrom('applications')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'applications.playerProfileId')
    .innerJoin('users', 'users.id', 'playerProfiles.userId')
    .where('applications.opportunityId', '=', opportunityId)
    .where('applications.status', '=', 'accepted')
    .where((eb) =>
      eb.or([
        eb('applications.attendanceStatus', 'is distinct from', 'declined'),
        eb('applications.isCheckedIn', '=', true),
      ]),
    )
    .where(isPlayerVisible(club, getCurrentDate(context.clock)));
}

/** The whole roster, by name. It is not paged, because a phone needs all of it offline. */
export async function listRosterItems(
  context: AppContext,
  club: ClubActor,
  opportunityId: string,
): Promise<RosterItem[]> {
  const { startTime } = await getOwnOpportunity(context.database, club, opportunityId);
  const rows = await selectRoster(context, club, opportunityId)
    .select([
      'applications.id',
      'applications.attendanceStatus',
      'applications.arrivalTime',
      'applications.isCheckedIn',
      'applications.bibNumber',
      'applications.rating',
      'applications.privateNote',
      'applications.outcome',
      'applications.trialPassToken',
      'applications.playerProfileId',
      'playerProfiles.birthDate',
      'playerProfiles.positions',
      'playerProfiles.userId',
      'users.displayName',
    ])
    .$narrowType<{ birthDate: string }>()
    .orderBy('users.searchName')
    .orderBy('applications.id')
    .execute();

  return rows.map(
    ({ playerProfileId, userId, displayName, birthDate, positions, ...application }) => ({
      ...application,
      arrivalTime: application.arrivalTime ?? startTime,
      trialPassCode: createPassCode(application.trialPassToken),
      player: {
        id: playerProfileId,
        userId,
        displayName,
        positions,
        birthYear: Number(birthDate.slice(0, 4)),
      },
    }),
  );
}
