import {
  createIntegerSchema,
  type Message,
  type MessageInput,
  type MessageQuery,
  type Page,
} from '@lucarne/contracts';
import { z } from 'zod';

import type { Actor } from '../../access/actor';
import { runInTransaction, type AppContext } from '../../context';
import { applyFilter, combineFilters } from '../../database/filters';
import { createPage, decodeCursor } from '../../database/pagination';
import { AppError, ValidationError } from '../../errors';
import { getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import {
  getStoredConnection,
  lockConnection,
  type StoredConnection,
} from '../connections/connection-queries';
import { notifyConnectionUser } from '../notifications/notification-creation';

const sequenceCursorSchema = z.tuple([createIntegerSchema(1, Number.MAX_SAFE_INTEGER)]);

function assertConnectionAccepted(connection: StoredConnection): void {
  if (connection.status !== 'accepted') throw new AppError('connection_not_accepted');
}

export async function listMessages(
  context: AppContext,
  actor: Actor,
  { connectionId, cursor, limit }: MessageQuery,
): Promise<Page<Message>> {
  assertConnectionAccepted(await getStoredConnection(context, actor, connectionId));
  const [cursorNumber] = cursor === undefined ? [] : decodeCursor(sequenceCursorSchema, cursor);
  const rows = await context.database
    .selectFrom('messages')
    .selectAll()
    .where('connectionId', '=', connectionId)
    .where((eb) =>
      combineFilters([applyFilter(cursorNumber, (value) => eb('sequenceNumber', '<', value))]),
    )
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => [row.sequenceNumber]);
}

function findSentMessage(
  context: AppContext,
  actor: Actor,
  input: MessageInput,
): Promise<Message | undefined> {
  return context.database
    .selectFrom('messages')
    .selectAll()
    .where('id', '=', input.id)
    .where('connectionId', '=', input.connectionId)
    .where('senderId', '=', actor.userId)
    .executeTakeFirst();
}

async function recordMessage(
  context: AppContext,
  { userId: senderId, otherUserId }: StoredConnection,
  { id, connectionId, body }: MessageInput,
): Promise<Message> {
  const sentAt = getTimestamp(context.clock);
  const message = await context.database
    .insertInto('messages')
    .values({ id: id ?? undefined, connectionId, senderId, body, sentAt })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ValidationError({ id: { key: 'invalid' } }));
  await context.database
    .updateTable('connections')
    .set({ updatedAt: sentAt })
    .where('id', '=', connectionId)
    .execute();
  await notifyConnectionUser(context.database, {
    type: 'message_received',
    connectionId,
    userId: otherUserId,
    senderUserId: senderId,
    createdAt: sentAt,
  });
  return message;
}

export function sendMessage(
  context: AppContext,
  actor: Actor,
  input: MessageInput,
): Promise<{ message: Message; isNew: boolean }> {
  return runInTransaction(context, async (transactionContext) => {
    const connection = await lockConnection(transactionContext, actor, input.connectionId);
    assertConnectionAccepted(connection);
    const sentMessage = await findSentMessage(transactionContext, actor, input);
    if (sentMessage !== undefined) return { message: sentMessage, isNew: false };

    await consumeRateLimit(transactionContext, 'message', actor.userId);
    return { message: await recordMessage(transactionContext, connection, input), isNew: true };
  });
}
