import type { ApplicationStatus } from '@lucarne/contracts';
import { sql } from 'kysely';

import type { Database } from '../../database/client';
import { matchesAnyId } from '../../database/filters';
import { notifyApplicants, notifyClub } from '../notifications/notification-creation';
import type { ApplicationActor } from './application-access';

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
  } else {
    const type = status === 'submitted' ? 'application_submitted' : 'application_withdrawn';
    await notifyClub(transaction, applicationIds, { ...event, type });
  }
}

/** Three statements for any number of applications, which the caller has locked and validated. */
export async function changeStatuses(
  transaction: Database,
  actor: ApplicationActor,
  applicationIds: string[],
  change: StatusChange,
): Promise<void> {
  await transaction
    .updateTable('applications')
    .set({ status: change.status, attendanceStatus: null })
    .where(matchesAnyId('id', applicationIds))
    .execute();
  await recordStatusChanges(transaction, actor, applicationIds, change);
}
