import { randomUUID } from 'node:crypto';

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

/** A repeated request returns the export that has its `id`, or else the pending one. */
export function requestExport(
  context: AppContext,
  actor: Actor,
  id: string = randomUUID(),
): Promise<PersonalDataRequest> {
  return runInTransaction(context, async (transactionContext) => {
    await lockUsers(transactionContext.database, [actor.userId]);
    const earlierRequest = await selectUserRequests(transactionContext.database, actor.userId)
      .where((eb) => eb.or({ id, status: 'pending' }))
      .orderBy('createdAt')
      .executeTakeFirst();
    if (earlierRequest !== undefined) return earlierRequest;

    await assertExportFits(transactionContext, actor.userId);
    await consumeRateLimit(transactionContext, 'dataExport', actor.userId);
    return insertRequest(transactionContext, actor.userId, 'export', id);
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
