import type {
  Connection,
  ConnectionAnswerInput,
  ConnectionState,
  Message,
} from '@lucarne/contracts';

import { requireSuccess } from './test-client';
import type { TestUser } from './users';

export function requestTestConnection(sender: TestUser, recipient: TestUser): Promise<Connection> {
  const input = { toUserId: recipient.account.id };
  return requireSuccess(sender.client.post<Connection>('/connections', input));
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
