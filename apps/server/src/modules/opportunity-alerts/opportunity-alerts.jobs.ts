import { createHash } from 'node:crypto';

import type { TaskList } from 'graphile-worker';
import { sql } from 'kysely';

import { meetsAgeRule } from '../../access/age-rules';
import { isUserActive, isUserVisible } from '../../access/user-visibility';
import { getActiveViewer } from '../../access/viewer';
import { runInTransaction, type AppContext } from '../../context';
import { matchesAnyId } from '../../database/filters';
import { getCurrentDate, getTimestamp } from '../../infrastructure/clock';
import { notifyUsers } from '../notifications/notification-creation';
import { matchesAlert } from './alert-matching';

function findPendingOpportunity(context: AppContext, opportunityId: string) {
  return context.database
    .selectFrom('opportunities')
    .innerJoin('clubs', 'clubs.id', 'opportunities.clubId')
    .innerJoin('users', 'users.id', 'clubs.ownerUserId')
    .selectAll('opportunities')
    .select('clubs.ownerUserId')
    .where('opportunities.id', '=', opportunityId)
    .where('opportunities.status', '=', 'open')
    .where('opportunities.hasPendingAlerts', '=', true)
    .where(isUserActive())
    .executeTakeFirst();
}

type PendingOpportunity = NonNullable<Awaited<ReturnType<typeof findPendingOpportunity>>>;

/** Omits a child who could not apply to this club. */
async function listRecipientIds(context: AppContext, opportunity: PendingOpportunity) {
  const club = await getActiveViewer(context.database, opportunity.ownerUserId);
  const currentDate = getCurrentDate(context.clock);
  const recipients = await context.database
    .selectFrom('opportunityAlerts')
    .innerJoin('playerProfiles', 'playerProfiles.id', 'opportunityAlerts.profileId')
    .innerJoin('cities', 'cities.id', 'playerProfiles.cityId')
    .innerJoin('users', 'users.id', 'playerProfiles.userId')
    .select('users.id')
    .where(matchesAlert(opportunity, currentDate))
    .where(isUserVisible(club.userId))
    .where((eb) =>
      eb('playerProfiles.birthDate', 'is', null).or(meetsAgeRule(club, 'see', currentDate)),
    )
    .execute();
  return recipients.map(({ id }) => id);
}

/** The matches of one UTC date share a notification, even one that the player has read. */
async function notifyRecipients(
  { database, clock }: AppContext,
  userIds: string[],
  opportunity: PendingOpportunity,
): Promise<void> {
  // PostgreSQL reads 32 hexadecimal digits as a UUID.
  const subjectId = createHash('md5').update(getCurrentDate(clock)).digest('hex');
  await database
    .updateTable('notifications')
    .set({ isRead: false })
    .where(matchesAnyId('userId', userIds))
    .where('createdAt', '>=', `${getCurrentDate(clock)}T00:00:00Z`)
    .where('subjectId', '=', subjectId)
    .where('isRead', '=', true)
    .execute();
  await notifyUsers(database, userIds, {
    type: 'opportunity_matched',
    senderUserId: opportunity.ownerUserId,
    opportunityId: opportunity.id,
    createdAt: getTimestamp(clock),
    subjectId,
  });
}

export function sendOpportunityAlerts(context: AppContext, opportunityId: string): Promise<void> {
  return runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    // Two jobs would update the same notifications in different orders.
    await sql`select pg_advisory_xact_lock(hashtext('lucarne_opportunity_alerts'))`.execute(
      database,
    );
    const opportunity = await findPendingOpportunity(transactionContext, opportunityId);
    if (opportunity === undefined) return;

    const userIds = await listRecipientIds(transactionContext, opportunity);
    await notifyRecipients(transactionContext, userIds, opportunity);
    // This is last, because its row lock delays applications.
    await database
      .updateTable('opportunities')
      .set({ hasPendingAlerts: false })
      .where('id', '=', opportunityId)
      .execute();
  });
}

export function createOpportunityAlertTasks(context: AppContext): TaskList {
  return {
    notify_opportunity_alerts: ({ opportunityId }) => sendOpportunityAlerts(context, opportunityId),
  };
}
