import type { ReportInput } from '@lucarne/contracts';

import { isConnectionBetween } from '../../access/connection-visibility';
import { selectPublicName, selectUsersWithProfiles } from '../../access/user-summary';
import type { AppContext } from '../../context';
import { createNotFoundError } from '../../errors';
import { getTimestamp } from '../../infrastructure/clock';
import { enqueueSupportEmail } from '../support/support-emails';
import { copyReportThread } from './report-evidence';

interface NewReport extends Omit<ReportInput, 'id'> {
  id: string;
  reportedUserId: string;
  reportedText: string;
  reporterUserId?: string;
  isAutomatic?: boolean;
  /** The minor who received the text of an automatic report. */
  recipientUserId?: string;
  evidenceMediaId?: string;
}

/**
 * Stores the report with a copy of the reported user's identity and of their thread with the other
 * party. An existing `id` changes nothing. `context.database` must be a transaction.
 */
export async function fileReport(context: AppContext, report: NewReport): Promise<void> {
  const { database } = context;
  const identity = await selectUsersWithProfiles(database)
    .leftJoin('identities', 'identities.id', 'users.authSubject')
    .select([
      selectPublicName().as('reportedUserName'),
      'users.role as reportedUserRole',
      'identities.email as reportedUserEmail',
    ])
    .where('users.id', '=', report.reportedUserId)
    // The lock delays a purge, which deletes the thread.
    .forKeyShare('users')
    .executeTakeFirstOrThrow(createNotFoundError);
  const otherUserId = report.reporterUserId ?? report.recipientUserId;
  const connectionId =
    otherUserId &&
    database
      .selectFrom('connections')
      .select('id')
      .where(isConnectionBetween(report.reportedUserId, otherUserId));

  const insertedRow = await database
    .insertInto('reports')
    .values({ ...report, ...identity, connectionId, createdAt: getTimestamp(context.clock) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (insertedRow === undefined) return;

  await copyReportThread(database, report.id);
  await enqueueSupportEmail(context, {
    subject: `New report: ${report.reason.replaceAll('_', ' ')}`,
    pagePath: `/operator/reports/${report.id}`,
  });
}
