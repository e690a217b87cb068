import { runInTransaction, type AppContext } from '../../context';
import type { ReportOutcome } from '../../database/schema.generated';
import { getTimestamp } from '../../infrastructure/clock';
import { copyReportThread, removeUnusedEvidence } from '../reports/report-evidence';
import { CommandError } from './command-error';
import { recordOperatorAction, type OperatorContext } from './operator-log';

export const OUTCOME_ACTIONS = { upheld: 'uphold_report', dismissed: 'dismiss_report' } as const;

/** Child safety reports first, then the oldest. */
export function selectReportQueue({ database }: AppContext) {
  return database
    .selectFrom('reports')
    .selectAll()
    .orderBy((eb) => eb('reason', '=', 'child_safety'), 'desc')
    .orderBy('createdAt');
}

/** An upheld report keeps its thread and its video or photo. A dismissed one loses them. */
export async function resolveReport(
  context: OperatorContext,
  reportId: string,
  outcome: ReportOutcome,
  resolution: string | null,
): Promise<void> {
  const { evidenceMediaId } = await runInTransaction(context, async (transactionContext) => {
    const { database, clock } = transactionContext;
    const report = await database
      .selectFrom('reports')
      .selectAll()
      .where('id', '=', reportId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => new CommandError(`No report has the ID ${reportId}.`));

    if (outcome === 'upheld') await copyReportThread(database, reportId);
    else await database.deleteFrom('reportMessages').where('reportId', '=', reportId).execute();
    await database
      .updateTable('reports')
      .set({
        outcome,
        resolution: resolution ?? report.resolution,
        resolvedAt: getTimestamp(clock),
        ...(outcome === 'dismissed' && { connectionId: null, evidenceMediaId: null }),
      })
      .where('id', '=', reportId)
      .execute();
    if (report.outcome !== outcome) {
      await recordOperatorAction(transactionContext, OUTCOME_ACTIONS[outcome], {
        userId: report.reportedUserId,
        targetId: reportId,
        note: resolution,
      });
    }
    return report;
  });
  await removeUnusedEvidence(context, [evidenceMediaId]);
}
