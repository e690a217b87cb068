import {
  MAX_UNREAD_COUNT,
  type InboxNotification,
  type MarkNotificationsReadInput,
  type NotificationQuery,
  type Page,
  type UnreadSummary,
} from '@lucarne/contracts';
import { expressionBuilder, sql } from 'kysely';

import type { Actor } from '../../access/actor';
import { selectVisibleNotifications } from '../../access/notification-visibility';
import { selectPublicName } from '../../access/user-summary';
import type { AppContext } from '../../context';
import { applyFilter, combineFilters } from '../../database/filters';
import { createPage, isOlderThanCursor } from '../../database/pagination';
import type { DB } from '../../database/schema.generated';

const eb = expressionBuilder<DB, 'notifications'>();

export async function listNotifications(
  context: AppContext,
  actor: Actor,
  query: NotificationQuery,
): Promise<Page<InboxNotification>> {
  const rows = await selectVisibleNotifications(context, actor)
    .leftJoin('clubs', 'clubs.ownerUserId', 'users.id')
    .leftJoin('applications', 'applications.id', 'notifications.applicationId')
    .leftJoin('opportunities', (join) =>
      join.on('opportunities.id', '=', ({ fn }) =>
        fn.coalesce('notifications.opportunityId', 'applications.opportunityId'),
      ),
    )
    .select([
      'notifications.id',
      'notifications.type',
      'notifications.applicationId',
      'notifications.applicationStatus as status',
      'notifications.connectionId',
      'notifications.videoId',
      'notifications.detail',
      'notifications.eventCount',
      'notifications.isRead',
      'notifications.createdAt',
      'opportunities.id as opportunityId',
      sql<string | null>`nullif(opportunities.title, '')`.as('opportunityTitle'),
      selectPublicName().as('senderName'),
      'users.role as senderRole',
      'users.isVerified as isSenderVerified',
    ])
    .where(
      combineFilters([
        applyFilter(query.isRead, (isRead) => eb('notifications.isRead', '=', isRead)),
        isOlderThanCursor('notifications.createdAt', 'notifications.id', query.cursor),
      ]),
    )
    .limit(query.limit + 1)
    .execute();
  return createPage(rows, query.limit, (row) => [row.createdAt, row.id]);
}

export async function getUnreadSummary(context: AppContext, actor: Actor): Promise<UnreadSummary> {
  const rows = await selectVisibleNotifications(context, actor)
    .select('notifications.id')
    .where('notifications.isRead', '=', false)
    .limit(MAX_UNREAD_COUNT)
    .execute();
  return { unreadCount: rows.length, latestUnreadId: rows[0]?.id ?? null };
}

export async function markNotificationsRead(
  context: AppContext,
  actor: Actor,
  input: MarkNotificationsReadInput,
): Promise<UnreadSummary> {
  await context.database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', actor.userId)
    .where('isRead', '=', false)
    .where(
      combineFilters([
        applyFilter(input.notificationId, (id) => eb('id', '=', id)),
        applyFilter(input.applicationId, (id) => eb('applicationId', '=', id)),
        applyFilter(input.connectionId, (id) => eb('connectionId', '=', id)),
      ]),
    )
    .execute();
  return getUnreadSummary(context, actor);
}
