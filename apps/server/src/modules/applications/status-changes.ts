import type { ApplicationStatus } from '@lucarne/contracts';
import { sql } from 'kysely';

import { selectAddressedAnnouncements } from '../../access/application-visibility';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { matchesAnyId } from '../../database/filters';
import { notifyApplicants, notifyClub } from '../notifications/notification-creation';
import { reportScamToApplicants } from '../safety-warnings/automatic-reports';
import type { ApplicationActor } from './application-access';
import { clearSubmissionNotifications, notifySubmission } from './submission-notifications';

interface StatusChange {
  status: ApplicationStatus;
  note: string | null;
  createdAt: string;
  /** The client ID of a bulk decision. */
  decisionId?: string | null;
}

/** Adds one history entry to each application, and one notification for the other party. */
export async function recordStatusChanges(
  transaction: Database,
  actor: ApplicationActor,
  applicationIds: string[],
  { status, note, createdAt, decisionId = null }: StatusChange,
): Promise<void> {
  await sql`
    insert into application_history_entries (application_id, status, note, created_at, decision_id)
    select unnest(${applicationIds}::uuid[]), ${status}, ${note}, ${createdAt}, ${decisionId}
  `.execute(transaction);

  const event = { senderUserId: actor.userId, createdAt };
  if (actor.role === 'club') {
    const type = 'application_status_changed';
    await notifyApplicants(transaction, applicationIds, { ...event, type });
    await clearSubmissionNotifications(transaction, applicationIds);
  } else if (status === 'submitted') {
    for (const id of applicationIds) await notifySubmission(transaction, id, event);
  } else {
    await notifyClub(transaction, applicationIds, { ...event, type: 'application_withdrawn' });
  }
}

async function listAnnouncementBodies(
  database: Database,
  applicationIds: string[],
): Promise<string[]> {
  const announcements = await selectAddressedAnnouncements(database)
    .select('body')
    .distinct()
    .where(matchesAnyId('applications.id', applicationIds))
    .execute();
  return announcements.map(({ body }) => body);
}

/** The same statements for any number of applications, which the caller has locked and validated. */
export async function changeStatuses(
  transactionContext: AppContext,
  actor: ApplicationActor,
  applicationIds: string[],
  change: StatusChange,
): Promise<void> {
  await transactionContext.database
    .updateTable('applications')
    .set({ status: change.status, attendanceStatus: null, outcome: null })
    .where(matchesAnyId('id', applicationIds))
    .execute();
  await recordStatusChanges(transactionContext.database, actor, applicationIds, change);
  if (actor.role !== 'club') return;

  const announcementBodies =
    change.status === 'accepted'
      ? await listAnnouncementBodies(transactionContext.database, applicationIds)
      : [];
  for (const text of [change.note, ...announcementBodies]) {
    await reportScamToApplicants(transactionContext, applicationIds, {
      authorUserId: actor.userId,
      text,
    });
  }
}
