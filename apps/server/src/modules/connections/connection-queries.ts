import type { Connection, ConnectionQuery, Page } from '@lucarne/contracts';
import { expressionBuilder, type InferResult } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Actor } from '../../access/actor';
import { isConnectionVisible } from '../../access/connection-visibility';
import {
  createUserSummary,
  selectUserSummary,
  selectUsersWithProfiles,
} from '../../access/user-summary';
import type { AppContext } from '../../context';
import type { Database } from '../../database/client';
import { applyFilter, combineFilters } from '../../database/filters';
import { createPage, mapPage, paginateByRecency } from '../../database/pagination';
import type { DB } from '../../database/schema.generated';
import { lockUsers } from '../../database/user-lock';
import { createNotFoundError } from '../../errors';
import { getCurrentDate } from '../../infrastructure/clock';

const MESSAGE_PREVIEW_LENGTH = 100;

const ACTOR_COLUMNS = {
  incoming: 'connections.toUserId',
  outgoing: 'connections.fromUserId',
} as const;

const eb = expressionBuilder<DB, 'connections'>();

/** Each connection once per participant. Unlike an OR, this lets PostgreSQL merge two indexes. */
function selectConnectionSides(database: Database) {
  const connections = database.selectFrom('connections').selectAll();
  return connections
    .select(['fromUserId as userId', 'toUserId as otherUserId'])
    .unionAll(connections.select(['toUserId as userId', 'fromUserId as otherUserId']));
}

export function selectVisibleConnections(context: AppContext, actor: Actor) {
  const connections = selectConnectionSides(context.database).as('connections');
  return selectUsersWithProfiles(context.database)
    .innerJoin(connections, 'connections.otherUserId', 'users.id')
    .selectAll('connections')
    .select('users.role as otherUserRole')
    .where('connections.userId', '=', actor.userId)
    .where(isConnectionVisible(actor, getCurrentDate(context.clock)));
}

export type StoredConnection = InferResult<ReturnType<typeof selectVisibleConnections>>[number];

export function getStoredConnection(
  context: AppContext,
  actor: Actor,
  connectionId: string,
): Promise<StoredConnection> {
  return selectVisibleConnections(context, actor)
    .where('connections.id', '=', connectionId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** `context.database` must be a transaction. */
export async function lockConnection(
  context: AppContext,
  actor: Actor,
  connectionId: string,
): Promise<StoredConnection> {
  const { otherUserId } = await getStoredConnection(context, actor, connectionId);
  await lockUsers(context.database, [actor.userId, otherUserId]);
  // A block or an answer can commit while the lock is awaited.
  return getStoredConnection(context, actor, connectionId);
}

function selectConnectionDetails(context: AppContext, actor: Actor) {
  const lastMessage = eb
    .selectFrom('messages')
    .select(({ fn }) => [
      'messages.senderId',
      'messages.sentAt',
      fn<string>('left', ['messages.body', eb.lit(MESSAGE_PREVIEW_LENGTH)]).as('body'),
    ])
    .whereRef('messages.connectionId', '=', 'connections.id')
    .orderBy('messages.sequenceNumber', 'desc')
    .limit(1);
  const isThreadRead = eb
    .selectFrom('notifications')
    .select('notifications.isRead')
    .whereRef('notifications.connectionId', '=', 'connections.id')
    .where('notifications.userId', '=', actor.userId)
    .where('notifications.type', '=', 'message_received');

  return selectVisibleConnections(context, actor).select([
    selectUserSummary(context, actor).as('otherUser'),
    jsonObjectFrom(lastMessage).as('lastMessage'),
    isThreadRead.as('isThreadRead'),
  ]);
}

type ConnectionRow = InferResult<ReturnType<typeof selectConnectionDetails>>[number];

function mapConnection(context: AppContext, actor: Actor, row: ConnectionRow): Connection {
  const message = row.lastMessage;
  return {
    ...row,
    otherUser: createUserSummary(context, actor, row.otherUser),
    // A timestamp inside JSON bypasses the driver's parser, and has the server's UTC offset.
    lastMessage: message && { ...message, sentAt: new Date(message.sentAt).toISOString() },
    hasUnreadMessages: row.isThreadRead === false,
  };
}

export async function getConnection(
  context: AppContext,
  actor: Actor,
  connectionId: string,
): Promise<Connection> {
  const row = await selectConnectionDetails(context, actor)
    .where('connections.id', '=', connectionId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return mapConnection(context, actor, row);
}

export async function listConnections(
  context: AppContext,
  actor: Actor,
  { status, direction, cursor, limit }: ConnectionQuery,
): Promise<Page<Connection>> {
  const rows = await selectConnectionDetails(context, actor)
    .where(
      combineFilters([
        applyFilter(status, (value) => eb('connections.status', '=', value)),
        applyFilter(direction, (value) => eb(ACTOR_COLUMNS[value], '=', actor.userId)),
      ]),
    )
    .$call(paginateByRecency('connections.updatedAt', 'connections.id', { cursor, limit }))
    .execute();
  const page = createPage(rows, limit, (row) => [row.updatedAt, row.id]);
  return mapPage(page, (row) => mapConnection(context, actor, row));
}
