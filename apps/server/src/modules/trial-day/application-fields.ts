import type { ApplicationStatus, TrialDayFields, UpdateApplicationInput } from '@lucarne/contracts';

import type { ClubActor, PlayerActor } from '../../access/actor';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { AppError, createNotFoundError } from '../../errors';
import { listReceivedAnnouncements } from './announcements';
import { getTrialPassFields } from './trial-passes';

/** For an application whose two parties can no longer see each other. */
export const HIDDEN_TRIAL_DAY_FIELDS: TrialDayFields = {
  arrivalTime: null,
  trialPassUrl: null,
  trialPassCode: null,
  announcements: [],
};

/** The caller has checked that `actor` is a party to the application, and sees the other one. */
export async function getTrialDayFields(
  context: AppContext,
  actor: PlayerActor | ClubActor,
  applicationId: string,
): Promise<TrialDayFields> {
  const { arrivalTime, ...rosterFields } = await context.database
    .selectFrom('applications')
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .select(['isCheckedIn', 'bibNumber', 'rating'])
    .select((eb) => eb.fn.coalesce('arrivalTime', 'startTime').as('arrivalTime'))
    .where('applications.id', '=', applicationId)
    .executeTakeFirstOrThrow(createNotFoundError);

  return {
    arrivalTime,
    announcements: await listReceivedAnnouncements(context, actor, applicationId),
    ...(actor.role === 'club' ? rosterFields : await getTrialPassFields(context, applicationId)),
  };
}

/** Writes only the fields of `input`, so that the changes of two phones merge. */
export async function saveRosterChanges(
  transaction: Database,
  application: { id: string; status: ApplicationStatus },
  { status, isCheckedIn, bibNumber, rating }: UpdateApplicationInput,
): Promise<void> {
  // A client can send its unused fields as null, which must erase nothing during a decision.
  const changes = {
    isCheckedIn: isCheckedIn ?? undefined,
    bibNumber: status ? (bibNumber ?? undefined) : bibNumber,
    rating: status ? (rating ?? undefined) : rating,
  };
  if (Object.values(changes).every((value) => value === undefined)) return;

  const isAccepted = (status ?? application.status) === 'accepted';
  if (!isAccepted && Object.values(changes).some(Boolean))
    throw new AppError('player_not_on_roster');

  await transaction
    .updateTable('applications')
    .set(changes)
    .where('id', '=', application.id)
    .execute();
}
