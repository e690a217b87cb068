import type { AppContext } from '../../context';
import { getTimestamp } from '../../infrastructure/clock';
import { CommandError } from './command-error';

/** Child safety reports first, then the oldest. */
export function listReports(context: AppContext, shouldIncludeResolved: boolean) {
  return context.database
    .selectFrom('reports')
    .leftJoin('users', 'users.id', 'reports.reportedUserId')
    .selectAll('reports')
    .select(['users.displayName as reportedUserName', 'users.role as reportedUserRole'])
    .$if(!shouldIncludeResolved, (query) => query.where('reports.resolvedAt', 'is', null))
    .orderBy((eb) => eb('reports.reason', '=', 'child_safety'), 'desc')
    .orderBy('reports.createdAt')
    .execute();
}

export async function resolveReport(
  context: AppContext,
  reportId: string,
  resolution: string | undefined,
): Promise<void> {
  await context.database
    .updateTable('reports')
    .set({ resolution, resolvedAt: getTimestamp(context.clock) })
    .where('id', '=', reportId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new CommandError(`No report has the ID ${reportId}.`));
}
