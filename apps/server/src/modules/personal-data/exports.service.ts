import type { DeletionRequest, DownloadLink, Page, PageQuery } from '@lucarne/contracts';

import { runInTransaction, type AppContext } from '../../context';
import { createPage, paginateByRecency } from '../../database/pagination';
import { createNotFoundError } from '../../errors';
import { DAY_MS, getTimestamp, MINUTE_MS } from '../../infrastructure/clock';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limiter';
import { signToken, verifyToken } from '../../infrastructure/signed-tokens';
import { lockUsers } from '../accounts/user-lock';
import type { Actor } from '../auth/actor';
import { removeOrphanDirectories } from '../media/orphan-directories';
import { isUserActive } from '../safety/user-visibility';
import { getArchivePath } from './export-archive';
import { insertRequest } from './request-queue';
import { selectUserRequests } from './user-files';

export const EXPORT_LIMIT: RateLimit = { name: 'export', maxCount: 3, windowMs: DAY_MS };
export const DOWNLOAD_LINK_LIFETIME_MS = 15 * MINUTE_MS;

/** While an export is pending, a repeated request returns it. */
export function requestExport(context: AppContext, actor: Actor): Promise<DeletionRequest> {
  return runInTransaction(context, async (transactionContext) => {
    await lockUsers(transactionContext.database, [actor.userId]);
    const pendingRequest = await selectUserRequests(transactionContext.database, actor.userId)
      .where('status', '=', 'pending')
      .executeTakeFirst();
    if (pendingRequest !== undefined) return pendingRequest;

    await consumeRateLimit(transactionContext, EXPORT_LIMIT, actor.userId);
    return insertRequest(transactionContext, actor.userId, 'export');
  });
}

export async function listExports(
  context: AppContext,
  actor: Actor,
  query: PageQuery,
): Promise<Page<DeletionRequest>> {
  const requests = await selectUserRequests(context.database, actor.userId)
    .where((eb) => eb('status', '=', 'pending').or('expiresAt', '>', getTimestamp(context.clock)))
    .$call(paginateByRecency('createdAt', 'id', query))
    .execute();
  return createPage(requests, query.limit, (request) => [request.createdAt, request.id]);
}

function selectAvailableExport(context: AppContext, requestId: string) {
  return context.database
    .selectFrom('deletionRequests')
    .innerJoin('users', 'users.id', 'deletionRequests.userId')
    .select('deletionRequests.id')
    .where('deletionRequests.id', '=', requestId)
    .where('deletionRequests.expiresAt', '>', getTimestamp(context.clock))
    .where(isUserActive());
}

/** The phone's browser downloads the archive, and cannot send the access token. */
export async function createDownloadLink(
  context: AppContext,
  actor: Actor,
  requestId: string,
): Promise<DownloadLink> {
  await selectAvailableExport(context, requestId)
    .where('users.id', '=', actor.userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const token = signToken(context, {
    audience: 'export',
    subject: requestId,
    lifetimeMs: DOWNLOAD_LINK_LIFETIME_MS,
  });
  return { url: `${context.config.publicUrl}/exports/download?token=${token}` };
}

/** Returns the path of the archive that `token` gives access to. */
export async function verifyDownloadToken(context: AppContext, token: string): Promise<string> {
  const requestId = verifyToken(context, 'export', token);
  await selectAvailableExport(context, requestId).executeTakeFirstOrThrow(createNotFoundError);
  return getArchivePath(context, requestId);
}

export async function deleteExpiredExports(context: AppContext): Promise<void> {
  await context.database
    .deleteFrom('deletionRequests')
    .where('expiresAt', '<=', getTimestamp(context.clock))
    .execute();
  await removeOrphanDirectories(context, 'exports', 'deletionRequests');
}
