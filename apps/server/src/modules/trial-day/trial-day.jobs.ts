import type { TaskList } from 'graphile-worker';
import { expressionBuilder, sql } from 'kysely';

import { createViewer, type UserViewer } from '../../access/viewer';
import { runInTransaction, type AppContext } from '../../context';
import { matchesAnyId } from '../../database/filters';
import type { DB } from '../../database/schema.generated';
import { getTimestamp } from '../../infrastructure/clock';
import { notifyApplicants } from '../notifications/notification-creation';
import { selectPassHolders, selectUpcomingEvents } from './trial-passes';

export const TRIAL_DAY_CRONTAB = ['*/15 * * * * send_trial_reminders'];

// At the venue. An earlier reminder would ring a phone during the night.
const FIRST_REMINDER_TIME = '08:00';

const eb = expressionBuilder<DB, 'opportunities'>();

async function remindPassHolders(
  context: AppContext,
  club: UserViewer,
  { opportunityId, eventDate }: { opportunityId: string; eventDate: string | null },
): Promise<void> {
  const applications = await selectPassHolders(context, club, opportunityId)
    .select('applications.id')
    .where('applications.remindedEventDate', 'is distinct from', eventDate)
    .orderBy('applications.id')
    .forNoKeyUpdate('applications')
    .execute();
  const applicationIds = applications.map(({ id }) => id);

  await context.database
    .updateTable('applications')
    .set({ remindedEventDate: eventDate })
    .where(matchesAnyId('id', applicationIds))
    .execute();
  await notifyApplicants(context.database, applicationIds, {
    type: 'trial_reminder',
    senderUserId: club.userId,
    createdAt: getTimestamp(context.clock),
  });
}

/** Reminds each pass holder once, on the day before the event. */
export async function sendTrialReminders(context: AppContext): Promise<void> {
  const venueTime = sql`(${getTimestamp(context.clock)}::timestamptz at time zone opportunities.time_zone)`;
  const unremindedApplications = eb
    .selectFrom('applications')
    .select('applications.id')
    .whereRef('applications.opportunityId', '=', 'opportunities.id')
    .where('applications.status', '=', 'accepted')
    .whereRef('applications.remindedEventDate', 'is distinct from', 'opportunities.eventDate');
  const events = await selectUpcomingEvents(context)
    .select('opportunities.eventDate')
    .where('opportunities.eventDate', '=', sql<string>`${venueTime}::date + 1`)
    .where(sql`${venueTime}::time`, '>=', FIRST_REMINDER_TIME)
    .where(eb.exists(unremindedApplications))
    .execute();

  for (const event of events) {
    await runInTransaction(context, (transactionContext) =>
      remindPassHolders(transactionContext, createViewer(event), event),
    );
  }
}

export function createTrialDayTasks(context: AppContext): TaskList {
  return { send_trial_reminders: () => sendTrialReminders(context) };
}
