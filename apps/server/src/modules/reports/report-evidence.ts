import { expressionBuilder } from 'kysely';

import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import type { Condition } from '../../database/filters';
import type { DB } from '../../database/schema.generated';

const MAX_THREAD_LENGTH = 500;

const THREAD_COLUMNS = [
  'reportId',
  'sequenceNumber',
  'messageId',
  'isFromReportedUser',
  'body',
  'sentAt',
] as const;

const eb = expressionBuilder<DB, 'reports'>();

/** The latest messages of each unresolved report that meets `condition`, as `THREAD_COLUMNS`. */
function selectCurrentThreads(database: Database, condition: Condition) {
  const messages = eb
    .selectFrom('messages')
    .selectAll()
    .whereRef('messages.connectionId', '=', 'reports.connectionId')
    .orderBy('sequenceNumber', 'desc')
    .limit(MAX_THREAD_LENGTH);
  return database
    .selectFrom('reports')
    .crossJoinLateral(messages.as('messages'))
    .select((row) => [
      'reports.id as reportId',
      'messages.sequenceNumber',
      'messages.id as messageId',
      row('messages.senderId', '=', row.ref('reports.reportedUserId'))
        .$castTo<boolean>()
        .as('isFromReportedUser'),
      'messages.body',
      'messages.sentAt',
    ])
    .where('reports.resolvedAt', 'is', null)
    .where(condition);
}

async function copyThreads(database: Database, condition: Condition): Promise<void> {
  await database
    .insertInto('reportMessages')
    .columns(THREAD_COLUMNS)
    .expression(selectCurrentThreads(database, condition))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function copyReportThread(database: Database, reportId: string): Promise<void> {
  return copyThreads(database, eb('reports.id', '=', reportId));
}

/** Call it before deleting messages of `userId`: a thread can continue after it is reported. */
export function copyUserReportThreads(database: Database, userId: string): Promise<void> {
  const parties = { reportedUserId: userId, reporterUserId: userId, recipientUserId: userId };
  return copyThreads(database, eb.or(parties));
}

/** The copied messages and, while the report is unresolved, the later ones. Oldest first. */
export function listReportThread(database: Database, reportId: string) {
  return database
    .selectFrom('reportMessages')
    .select(THREAD_COLUMNS)
    .where('reportId', '=', reportId)
    .union(selectCurrentThreads(database, eb('reports.id', '=', reportId)))
    .orderBy('sequenceNumber')
    .execute();
}

/** The reports of one video or photo share its copy, so it stays until the last one releases it. */
export async function removeUnusedEvidence(
  { database, fileStore }: AppContext,
  mediaIds: (string | null)[],
): Promise<void> {
  for (const mediaId of new Set(mediaIds.filter((id) => id !== null))) {
    const reports = database.selectFrom('reports').where('evidenceMediaId', '=', mediaId);
    const remainingReport = await reports.select('id').limit(1).executeTakeFirst();
    if (remainingReport === undefined) await fileStore.removeDirectory('evidence', mediaId);
  }
}
