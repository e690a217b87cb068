import { randomUUID } from 'node:crypto';

import type { ReportInput, ReportReceipt } from '@lucarne/contracts';
import { sql } from 'kysely';

import type { Actor } from '../../access/actor';
import { runInTransaction, type AppContext } from '../../context';
import type { Database } from '../../database/client';
import { lockUsers } from '../../database/user-lock';
import { createNotFoundError } from '../../errors';
import { getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { removeUnusedEvidence } from '../reports/report-evidence';
import { fileReport } from '../reports/report-filing';
import { quarantineOrphanDirectories } from '../storage/quarantine';
import { copyEvidenceFile } from './evidence-files';
import { REPORT_TARGET_GETTERS } from './report-targets';

function selectReceipt(database: Database, actor: Actor, reportId: string) {
  return database
    .selectFrom('reports')
    .select(['id', 'createdAt'])
    .where('id', '=', reportId)
    .where('reporterUserId', '=', actor.userId);
}

export async function createReport(
  context: AppContext,
  actor: Actor,
  input: ReportInput,
): Promise<ReportReceipt> {
  const id = input.id ?? randomUUID();
  // Checked first: a retry can arrive after the target has been removed.
  const receipt = await selectReceipt(context.database, actor, id).executeTakeFirst();
  if (receipt !== undefined) return receipt;

  await consumeRateLimit(context, 'report', actor.userId);
  const getTarget = REPORT_TARGET_GETTERS[input.targetType];
  const { authorUserId, texts, mediaId } = await getTarget(context, actor, input.targetId);

  await runInTransaction(context, async (transactionContext) => {
    await lockUsers(transactionContext.database, [actor.userId]);
    await fileReport(transactionContext, {
      ...input,
      id,
      reporterUserId: actor.userId,
      reportedUserId: authorUserId,
      reportedText: texts.filter(Boolean).join('\n'),
      evidenceMediaId: mediaId,
    });
  });
  if (mediaId !== undefined) await copyEvidenceFile(context, input.targetType, mediaId);
  return selectReceipt(context.database, actor, id).executeTakeFirstOrThrow(createNotFoundError);
}

/** The privacy page states the retention period. */
export async function deleteExpiredReports(context: AppContext): Promise<void> {
  await quarantineOrphanDirectories(context, 'evidence');
  const cutoff = sql<string>`${getTimestamp(context.clock)}::timestamptz - interval '12 months'`;
  await context.database.deleteFrom('operatorActions').where('createdAt', '<', cutoff).execute();
  const reports = await context.database
    .deleteFrom('reports')
    .where('createdAt', '<', cutoff)
    .returning('evidenceMediaId')
    .execute();
  await removeUnusedEvidence(
    context,
    reports.map((report) => report.evidenceMediaId),
  );
}
