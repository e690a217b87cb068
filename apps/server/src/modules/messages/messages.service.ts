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
import { createPage, decodeCursor, mapPage } from '../../database/pagination';
import { AppError, ValidationError } from '../../errors';
import { getTimestamp } from '../../infrastructure/clock';
import { consumeRateLimit } from '../../infrastructure/rate-limiter';
import {
  getStoredConnection,
  lockConnection,
  type StoredConnection,
} from '../connections/connection-queries';
import { notifyConnectionUser } from '../notifications/notification-creation';
import { reportScamMessage } from '../safety-warnings/automatic-reports';
import { hasSafetyWarning } from '../safety-warnings/scam-signals';

const sequenceCursorSchema = z.tuple([createIntegerSchema(1, Number.MAX_SAFE_INTEGER)]);

function assertConnectionAccepted(connection: StoredConnection): void {
  if (connection.status !== 'accepted') throw new AppError('connection_not_accepted');
}

type StoredMessage = Omit<Message, 'hasSafetyWarning'>;

/** Players connect only with professionals, so every message to a player comes from one. */
function isSentToPlayer(actor: Actor, connection: StoredConnection, senderId: string): boolean {
  return (senderId === actor.userId ? connection.otherUserRole : actor.role) === 'player';
}

function createMessage(actor: Actor, connection: StoredConnection, row: StoredMessage): Message {
  const isScreened = isSentToPlayer(actor, connection, row.senderId);
  return { ...row, hasSafetyWarning: isScreened && hasSafetyWarning(row.body) };
}

export async function listMessages(
  context: AppContext,
  actor: Actor,
  { connectionId, cursor, limit }: MessageQuery,
): Promise<Page<Message>> {
  const connection = await getStoredConnection(context, actor, connectionId);
  assertConnectionAccepted(connection);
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
  const page = createPage(rows, limit, (row) => [row.sequenceNumber]);
  return mapPage(page, (row) => createMessage(actor, connection, row));
}

function findSentMessage(
  context: AppContext,
  actor: Actor,
  input: MessageInput,
): Promise<StoredMessage | undefined> {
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
): Promise<StoredMessage> {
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
    if (sentMessage !== undefined) {
      return { message: createMessage(actor, connection, sentMessage), isNew: false };
    }

    await consumeRateLimit(transactionContext, 'message', actor.userId);
    const row = await recordMessage(transactionContext, connection, input);
    await reportScamMessage(transactionContext, {
      messageId: row.id,
      text: row.body,
      authorUserId: actor.userId,
      recipientUserId: connection.otherUserId,
    });
    return { message: createMessage(actor, connection, row), isNew: true };
  });
}
