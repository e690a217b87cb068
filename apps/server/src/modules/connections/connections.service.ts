import { randomUUID } from 'node:crypto';

import {
  type Connection,
  CONNECTION_RESEND_DELAY_DAYS,
  type ConnectionAnswerInput,
  type ConnectionInput,
  type ConnectionState,
} from '@lucarne/contracts';
import { sql } from 'kysely';

import type { Actor } from '../../access/actor';
import { runInTransaction, type AppContext } from '../../context';
import { lockUsers } from '../../database/user-lock';
import { AppError, createNotFoundError } from '../../errors';
import { DAY_MS, getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import { notifyConnectionUser } from '../notifications/notification-creation';
import { getConnection, lockConnection } from './connection-queries';
import { getConnectionState } from './connection-state';

const PAIR_INDEX = sql`least(from_user_id, to_user_id), greatest(from_user_id, to_user_id)`;

function assertStateAllowsRequest({ state, resendAt, refusalReason }: ConnectionState): void {
  if (refusalReason) throw new AppError(refusalReason);
  if (resendAt !== null) throw new AppError('connection_recently_declined', { resendAt });
  if (state === 'outgoing' || state === 'connected') {
    throw new AppError('connection_already_exists');
  }
}

async function assertIdUnused(context: AppContext, id: string): Promise<void> {
  const row = await context.database
    .selectFrom('connections')
    .select('id')
    .where('id', '=', id)
    .executeTakeFirst();
  if (row !== undefined) throw createNotFoundError();
}

/** Two users have one row, so a request after a decline or a block keeps the earlier ID. */
async function recordRequest(
  context: AppContext,
  fromUserId: string,
  { id: requestedId, toUserId }: ConnectionInput,
): Promise<string> {
  if (requestedId) await assertIdUnused(context, requestedId);
  await consumeRateLimit(context, 'connectionRequest', fromUserId);
  const createdAt = getTimestamp(context.clock);
  const request = { fromUserId, toUserId, createdAt, updatedAt: createdAt };
  const { id } = await context.database
    .insertInto('connections')
    .values({ ...request, id: requestedId ?? randomUUID() })
    .onConflict((conflict) =>
      conflict
        .expression(PAIR_INDEX)
        .doUpdateSet({ ...request, status: 'pending', isEnded: false }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  // A reused row still has the notifications of the previous request.
  await context.database.deleteFrom('notifications').where('connectionId', '=', id).execute();
  await notifyConnectionUser(context.database, {
    type: 'connection_requested',
    connectionId: id,
    userId: toUserId,
    senderUserId: fromUserId,
    createdAt,
  });
  return id;
}

async function recordAnswer(
  context: AppContext,
  connectionId: string,
  status: ConnectionAnswerInput['status'],
): Promise<void> {
  const { fromUserId, toUserId, updatedAt } = await context.database
    .updateTable('connections')
    .set({ status, updatedAt: getTimestamp(context.clock) })
    .where('id', '=', connectionId)
    .returningAll()
    .executeTakeFirstOrThrow();

  if (status === 'accepted') {
    await notifyConnectionUser(context.database, {
      type: 'connection_accepted',
      connectionId,
      userId: fromUserId,
      senderUserId: toUserId,
      createdAt: updatedAt,
    });
  } else {
    const resendAt = getTimestamp(context.clock, CONNECTION_RESEND_DELAY_DAYS * DAY_MS);
    await context.database
      .insertInto('connectionDeclines')
      .values({ fromUserId, toUserId, resendAt })
      .onConflict((conflict) =>
        conflict.columns(['fromUserId', 'toUserId']).doUpdateSet({ resendAt }),
      )
      .execute();
  }
}

/** When `toUserId` has a pending request to `actor`, the two requests connect them. */
export function requestConnection(
  context: AppContext,
  actor: Actor,
  input: ConnectionInput,
): Promise<Connection> {
  const { id, toUserId } = input;
  return runInTransaction(context, async (transactionContext) => {
    await lockUsers(transactionContext.database, [actor.userId, toUserId]);
    const state = await getConnectionState(transactionContext, actor, toUserId);
    if (id && id === state.connectionId) return getConnection(transactionContext, actor, id);
    assertStateAllowsRequest(state);

    const incomingId = state.connectionId;
    if (incomingId !== null) {
      await recordAnswer(transactionContext, incomingId, 'accepted');
      return getConnection(transactionContext, actor, incomingId);
    }
    const outgoingId = await recordRequest(transactionContext, actor.userId, input);
    return getConnection(transactionContext, actor, outgoingId);
  });
}

export function answerConnection(
  context: AppContext,
  actor: Actor,
  connectionId: string,
  { status }: ConnectionAnswerInput,
): Promise<Connection> {
  return runInTransaction(context, async (transactionContext) => {
    const stored = await lockConnection(transactionContext, actor, connectionId);
    if (stored.toUserId !== actor.userId) throw createNotFoundError();
    if (stored.status !== status) {
      if (stored.status !== 'pending') throw new AppError('connection_not_pending');
      await recordAnswer(transactionContext, connectionId, status);
    }
    return getConnection(transactionContext, actor, connectionId);
  });
}

/** Withdraws a request that `actor` sent, or removes a contact. The messages stay stored. */
export async function endConnection(
  context: AppContext,
  actor: Actor,
  connectionId: string,
): Promise<void> {
  await context.database
    .updateTable('connections')
    .set({ isEnded: true })
    .where('id', '=', connectionId)
    .where((eb) =>
      eb('fromUserId', '=', actor.userId).or(
        eb.and({ toUserId: actor.userId, status: 'accepted' }),
      ),
    )
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
}
