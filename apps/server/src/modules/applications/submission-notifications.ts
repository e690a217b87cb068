import { sql } from 'kysely';

import type { Database } from '../../database/client';
import { matchesAnyId } from '../../database/filters';
import { notifyClub, type NotificationEvent } from '../notifications/notification-creation';

const type = 'application_submitted';

/** The new applications to one opportunity share one notification. */
export async function notifySubmission(
  transaction: Database,
  id: string,
  event: Pick<NotificationEvent, 'senderUserId' | 'createdAt'>,
): Promise<void> {
  const { opportunityId } = await transaction
    .selectFrom('applications')
    .select('opportunityId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  await transaction
    .deleteFrom('notifications')
    .where((eb) => eb.and({ type, opportunityId, isRead: true }))
    .execute();
  await notifyClub(transaction, [id], { ...event, type, opportunityId, subjectId: opportunityId });
  // A merged notification must outlast the latest applicant, who can block the club or be deleted.
  await transaction
    .updateTable('notifications')
    .set({ senderUserId: null, applicationId: null })
    .where((eb) => eb.and({ type, opportunityId }))
    .where('eventCount', '>', 1)
    .execute();
}

/** After the club's answers: counts down each notification, and deletes it with the last one. */
export async function clearSubmissionNotifications(
  transaction: Database,
  answeredIds: string[],
): Promise<void> {
  const opportunityIds = transaction
    .selectFrom('applications')
    .select('opportunityId')
    .distinct()
    .where(matchesAnyId('id', answeredIds));
  const unansweredCount = sql`(
    select count(*) from applications
    where opportunity_id = notifications.opportunity_id and status = 'submitted'
  )`;
  const notifications = await transaction
    .updateTable('notifications')
    .set('eventCount', sql`least(event_count, ${unansweredCount})`)
    .where('type', '=', type)
    .where('opportunityId', 'in', opportunityIds)
    .returning(['id', 'eventCount'])
    .execute();

  const emptyIds = notifications.filter(({ eventCount }) => eventCount === 0).map(({ id }) => id);
  await transaction
    .deleteFrom('notifications')
    .where('type', '=', type)
    .where((eb) =>
      eb.or([matchesAnyId('id', emptyIds), matchesAnyId('applicationId', answeredIds)]),
    )
    .execute();
}
