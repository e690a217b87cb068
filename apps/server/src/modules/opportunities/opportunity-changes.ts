import type { OpportunityChange } from '@lucarne/contracts';
import { sql } from 'kysely';

import type { ClubActor } from '../../access/actor';
import type { AppContext } from '../../context';
import { getTimestamp } from '../../infrastructure/clock';
import { notifyActiveApplicants, selectActiveApplications } from './applicant-notifications';
import type { StoredOpportunity } from './opportunity-lock';

/** A player who confirmed did so for one date, one time and one city. */
const CONFIRMED_FIELDS: OpportunityChange['field'][] = ['eventDate', 'startTime', 'city'];

function listChanges(previous: StoredOpportunity, current: StoredOpportunity): OpportunityChange[] {
  function compareField(
    field: OpportunityChange['field'],
    getValue: (opportunity: StoredOpportunity) => string | null,
  ): OpportunityChange {
    return { field, oldValue: getValue(previous), newValue: getValue(current) };
  }

  return [
    compareField('eventDate', ({ eventDate }) => eventDate),
    compareField('startTime', ({ startTime }) => startTime),
    previous.cityId === current.cityId
      ? compareField('geo', ({ lat, lng }) => `${lat}, ${lng}`)
      : compareField('city', ({ cityId }) => String(cityId)),
    compareField('venueAddress', ({ venueAddress }) => venueAddress),
    compareField('requirements', ({ requirements }) => requirements),
  ].filter((change) => change.oldValue !== change.newValue);
}

/** Tells the applicants what an edit changed, in their history and with a notification. */
export async function recordOpportunityChanges(
  { database, clock }: AppContext,
  club: ClubActor,
  previous: StoredOpportunity,
  current: StoredOpportunity,
): Promise<void> {
  const changes = listChanges(previous, current);
  if (changes.length === 0) return;

  // A declined place stays free: another player may have filled it.
  if (changes.some((change) => CONFIRMED_FIELDS.includes(change.field))) {
    const confirmedIds = selectActiveApplications(database, current.id)
      .select('id')
      .where('attendanceStatus', '=', 'confirmed')
      .orderBy('id')
      .forNoKeyUpdate();
    await database
      .updateTable('applications')
      .set({ attendanceStatus: null })
      .where('id', 'in', confirmedIds)
      .execute();
  }

  const createdAt = getTimestamp(clock);
  const entries = selectActiveApplications(database, current.id).select([
    'id',
    'status',
    sql`${JSON.stringify(changes)}::jsonb`.as('changes'),
    sql.val(createdAt).as('createdAt'),
  ]);
  await database
    .insertInto('applicationHistoryEntries')
    .columns(['applicationId', 'status', 'changes', 'createdAt'])
    .expression(entries)
    .execute();
  await notifyActiveApplicants(database, current.id, {
    type: 'opportunity_changed',
    senderUserId: club.userId,
    createdAt,
  });
}
