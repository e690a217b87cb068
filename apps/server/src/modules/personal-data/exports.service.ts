import type { PersonalDataRequest, Page, PageQuery } from '@lucarne/contracts';
import { sql } from 'kysely';

import type { Actor } from '../../access/actor';
import { runInTransaction, type AppContext } from '../../context';
import { createPage, paginateByRecency } from '../../database/pagination';
import { lockUsers } from '../../database/user-lock';
import { createNotFoundError } from '../../errors';
import { getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { quarantineOrphanDirectories } from '../storage/quarantine';
import { assertExportFits, deleteExports, getArchivePath } from './export-archive';
import { insertRequest } from './request-queue';
import { selectUserRequests } from './user-files';

/** While an export is pending, a repeated request returns it. */
export function requestExport(context: AppContext, actor: Actor): Promise<PersonalDataRequest> {
  return runInTransaction(context, async (transactionContext) => {
    await lockUsers(transactionContext.database, [actor.userId]);
    const pendingRequest = await selectUserRequests(transactionContext.database, actor.userId)
      .where('status', '=', 'pending')
      .executeTakeFirst();
    if (pendingRequest !== undefined) return pendingRequest;

    await assertExportFits(transactionContext, actor.userId);
    await consumeRateLimit(transactionContext, 'dataExport', actor.userId);
    return insertRequest(transactionContext, actor.userId, 'export');
  });
}

export async function listExports(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<Page<PersonalDataRequest>> {
  const requests = await selectUserRequests(context.database, actor.userId)
    .where((eb) => eb('status', '=', 'pending').or('expiresAt', '>', getTimestamp(context.clock)))
    .$call(paginateByRecency('createdAt', 'id', query))
    .execute();
  return createPage(requests, query.limit, (request) => [request.createdAt, request.id]);
}

export async function getOwnArchivePath(
  context: AppContext,
  actor: Actor,
  requestId: string,
): Promise<string> {
  await selectUserRequests(context.database, actor.userId)
    .where('id', '=', requestId)
    .where('expiresAt', '>', getTimestamp(context.clock))
    .executeTakeFirstOrThrow(createNotFoundError);
  return getArchivePath(context, requestId);
}

export async function deleteExpiredExports(context: AppContext): Promise<void> {
  await quarantineOrphanDirectories(context, 'exports');
  await deleteExports(context, sql`expires_at <= ${getTimestamp(context.clock)}`);
}
