import { randomUUID } from 'node:crypto';

import type {
  ClubNotificationType,
  ConnectionNotificationType,
  PlayerNotificationType,
} from '@lucarne/contracts';
import { sql } from 'kysely';

import type { Database } from '../../database/client';
import { matchesAnyId } from '../../database/filters';

export interface NotificationEvent<Type> {
  type: Type;
  /** Null for an event that must stay in the inbox after the account that caused it is deleted. */
  senderUserId: string | null;
  createdAt: string;
}

async function insertApplicationNotifications(
  transaction: Database,
  recipientColumn: 'playerProfiles.userId' | 'clubs.ownerUserId',
  applicationIds: string[],
  event: NotificationEvent<PlayerNotificationType | ClubNotificationType>,
): Promise<void> {
  const rows = transaction
    .selectFrom('applications')
    .leftJoin('playerProfiles', 'playerProfiles.id', 'applications.playerProfileId')
    .leftJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .leftJoin('clubs', 'clubs.id', 'opportunities.clubId')
    .innerJoin('users', 'users.id', recipientColumn)
    .select([
      'users.id as userId',
      'applications.id as applicationId',
      'applications.status',
      sql.val(event.type).as('type'),
      sql.val(event.senderUserId).as('senderUserId'),
      sql.val(event.createdAt).as('createdAt'),
    ])
    .where(matchesAnyId('applications.id', applicationIds))
    // A reference to a user whose purge is in progress would deadlock or violate its foreign key.
    .where('users.deletedAt', 'is', null);

  await transaction
    .insertInto('notifications')
    .columns(['userId', 'applicationId', 'applicationStatus', 'type', 'senderUserId', 'createdAt'])
    .expression(rows)
    .execute();
}

export function notifyApplicants(
  transaction: Database,
  applicationIds: string[],
  event: NotificationEvent<PlayerNotificationType>,
): Promise<void> {
  return insertApplicationNotifications(
    transaction,
    'playerProfiles.userId',
    applicationIds,
    event,
  );
}

export function notifyClub(
  transaction: Database,
  applicationIds: string[],
  event: NotificationEvent<ClubNotificationType>,
): Promise<void> {
  return insertApplicationNotifications(transaction, 'clubs.ownerUserId', applicationIds, event);
}

interface ConnectionEvent {
  type: ConnectionNotificationType;
  connectionId: string;
  /** The recipient. */
  userId: string;
  senderUserId: string;
  createdAt: string;
}

/**
 * Replaces the recipient's previous notification of that type on that connection, so that a thread
 * takes one inbox row. The replacement has a new ID, because the app alerts once for each ID.
 */
export async function notifyConnectionUser(
  transaction: Database,
  event: ConnectionEvent,
): Promise<void> {
  await transaction
    .insertInto('notifications')
    .values(event)
    .onConflict((conflict) =>
      conflict
        .columns(['connectionId', 'userId', 'type'])
        .where('connectionId', 'is not', null)
        .doUpdateSet({ id: randomUUID(), isRead: false, createdAt: event.createdAt }),
    )
    .execute();
}
