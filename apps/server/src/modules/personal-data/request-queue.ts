import type { PersonalDataRequest } from '@lucarne/contracts';

import type { AppContext } from '../../context';
import { createNotFoundError } from '../../errors';
import { getTimestamp, MINUTE_MS } from '../../infrastructure/clock';

export const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;

export function enqueueRequest(context: AppContext, request: PersonalDataRequest): Promise<void> {
  const { database, jobQueue } = context;
  const options = { jobKey: `deletion-request:${request.id}` };
  return request.kind === 'export'
    ? jobQueue.addJob(database, 'create_export', { requestId: request.id }, options)
    : jobQueue.addJob(database, 'purge_user', { userId: request.userId }, options);
}

/** `context.database` must be a transaction, so that the request commits with its job. */
export async function insertRequest(
  context: AppContext,
  userId: string,
  kind: PersonalDataRequest['kind'],
  id?: string,
): Promise<PersonalDataRequest> {
  const request = await context.database
    .insertInto('deletionRequests')
    .values({ id, userId, kind, createdAt: getTimestamp(context.clock) })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(createNotFoundError);
  await enqueueRequest(context, request);
  return request;
}

/** graphile-worker keeps the job of a killed worker locked for 4 hours, so this adds another. */
export async function recoverPendingRequests(context: AppContext): Promise<void> {
  const requests = await context.database
    .selectFrom('deletionRequests')
    .selectAll()
    .where('status', '=', 'pending')
    .where('createdAt', '<', getTimestamp(context.clock, -REQUEST_TIMEOUT_MS))
    .execute();
  for (const request of requests) await enqueueRequest(context, request);
}
