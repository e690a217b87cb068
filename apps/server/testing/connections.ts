import type {
  Connection,
  ConnectionAnswerInput,
  ConnectionState,
  Message,
  Problem,
} from '@lucarne/contracts';

import type { AppContext } from '../src/context';
import { createTestPlayer, type TestPlayerOptions } from './players';
import { requireSuccess } from './test-client';
import { createTestUser, type TestUser } from './users';

export function postConnection<Body = Problem>(sender: TestUser, recipient: TestUser) {
  return sender.client.post<Body>('/connections', { toUserId: recipient.account.id });
}

export function requestTestConnection(sender: TestUser, recipient: TestUser): Promise<Connection> {
  return requireSuccess(postConnection<Connection>(sender, recipient));
}

/** A request of `sender`, which `recipient` answers with `status`. */
export async function connectTestUsers(
  sender: TestUser,
  recipient: TestUser,
  status: ConnectionAnswerInput['status'] = 'accepted',
): Promise<Connection> {
  const { id } = await requestTestConnection(sender, recipient);
  return requireSuccess(recipient.client.patch<Connection>(`/connections/${id}`, { status }));
}

export function getTestConnectionState(
  user: TestUser,
  otherUser: TestUser,
): Promise<ConnectionState> {
  const query = { userId: otherUser.account.id };
  return requireSuccess(user.client.get<ConnectionState>('/connections/state', query));
}

export function sendTestMessage(
  sender: TestUser,
  connectionId: string,
  body = 'Hello',
): Promise<Message> {
  return requireSuccess(sender.client.post<Message>('/messages', { connectionId, body }));
}

export async function blockTestUser(blocker: TestUser, user: TestUser): Promise<void> {
  await requireSuccess(blocker.client.post('/blocks', { userId: user.account.id }));
}

export async function unblockTestUser(blocker: TestUser, user: TestUser): Promise<void> {
  await requireSuccess(blocker.client.delete(`/blocks/${user.account.id}`));
}

/** A scout and a player who are not connected. */
export async function createTestPair(context: AppContext, playerOptions?: TestPlayerOptions) {
  const scout = await createTestUser(context, { role: 'scout' });
  return { scout, player: await createTestPlayer(context, playerOptions) };
}
