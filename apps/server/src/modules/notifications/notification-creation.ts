import type {
  ClubNotificationType,
  ConnectionNotificationType,
  NotificationType,
  PlayerNotificationType,
} from '@lucarne/contracts';
import { sql, type Expression } from 'kysely';

import type { Database } from '../../database/client';
import { matchesAnyId } from '../../database/filters';

export interface NotificationEvent<Type = NotificationType> {
  type: Type;
  /** Null for an event that must stay in the inbox after the account that caused it is deleted. */
  senderUserId: string | null;
  createdAt: string;
  connectionId?: string;
  opportunityId?: string;
  videoId?: string;
  /** Text that no reference can supply, such as the operator's reason. */
  detail?: string;
  /**
   * Events of one type merge when they have the same subject. The default is the application, the
   * connection, the opportunity, the video, or else the recipient's account.
   */
  subjectId?: string;
}

/**
 * An event merges into the recipient's unread notification of the same type and subject. On a
 * connection it also replaces a read one, which holds the thread's read state. The row takes a new
 * ID, because the app alerts once for each ID.
 */
async function saveNotifications(
  transaction: Database,
  recipients: Expression<{ userId: string; applicationId: string | null; status: string | null }>,
  event: NotificationEvent,
): Promise<void> {
  const { connectionId = null, opportunityId = null, videoId = null, detail = null } = event;
  const defaultSubjectId = connectionId ?? opportunityId ?? videoId;
  await sql`
    insert into notifications (
      user_id, application_id, application_status, type, sender_user_id, created_at,
      connection_id, opportunity_id, video_id, detail, subject_id
    )
    select user_id, application_id, status, ${event.type}, ${event.senderUserId}, ${event.createdAt},
      ${connectionId}, ${opportunityId}, ${videoId}, ${detail},
      coalesce(${event.subjectId ?? null}, application_id, ${defaultSubjectId}, user_id)
    from ${recipients} as recipients
    join users on users.id = recipients.user_id
    -- A reference to a user whose purge is in progress would deadlock or violate its foreign key.
    where users.deleted_at is null
    on conflict (subject_id, user_id, type) where not is_read or connection_id is not null
    do update set
      id = excluded.id,
      application_id = excluded.application_id,
      application_status = excluded.application_status,
      sender_user_id = excluded.sender_user_id,
      created_at = excluded.created_at,
      opportunity_id = excluded.opportunity_id,
      video_id = excluded.video_id,
      detail = excluded.detail,
      is_read = false,
      event_count = case when notifications.is_read then 1 else notifications.event_count + 1 end
  `.execute(transaction);
}

/** For an event that concerns no application. */
export function notifyUsers(
  transaction: Database,
  userIds: string[],
  event: NotificationEvent,
): Promise<void> {
  const recipients = transaction
    .selectFrom('users')
    .select([
      'id as userId',
      sql<null>`null::uuid`.as('applicationId'),
      sql<null>`null::application_status`.as('status'),
    ])
    .where(matchesAnyId('id', userIds));
  return saveNotifications(transaction, recipients, event);
}

function selectApplications(transaction: Database, applicationIds: string[]) {
  return transaction
    .selectFrom('applications')
    .select(['applications.id as applicationId', 'applications.status'])
    .where(matchesAnyId('applications.id', applicationIds));
}

export function notifyApplicants(
  transaction: Database,
  applicationIds: string[],
  event: NotificationEvent<PlayerNotificationType>,
): Promise<void> {
  const recipients = selectApplications(transaction, applicationIds)
    .innerJoin('playerProfiles', 'playerProfiles.id', 'applications.playerProfileId')
    .select('playerProfiles.userId');
  return saveNotifications(transaction, recipients, event);
}

export function notifyClub(
  transaction: Database,
  applicationIds: string[],
  event: NotificationEvent<ClubNotificationType>,
): Promise<void> {
  const recipients = selectApplications(transaction, applicationIds)
    .innerJoin('opportunities', 'opportunities.id', 'applications.opportunityId')
    .innerJoin('clubs', 'clubs.id', 'opportunities.clubId')
    .select('clubs.ownerUserId as userId');
  return saveNotifications(transaction, recipients, event);
}

interface ConnectionEvent extends NotificationEvent<ConnectionNotificationType> {
  connectionId: string;
  /** The recipient. */
  userId: string;
}

export function notifyConnectionUser(transaction: Database, event: ConnectionEvent): Promise<void> {
  return notifyUsers(transaction, [event.userId], event);
}
