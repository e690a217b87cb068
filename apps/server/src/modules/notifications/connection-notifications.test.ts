import { describe, expect, it } from 'vitest';

import { connectTestUsers, sendTestMessage } from '../../../testing/connections';
import { listTestNotifications } from '../../../testing/notifications';
import { createTestPlayer, type TestPlayerOptions } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';

const server = await setUpTestServer();

async function createThread(senderOptions?: TestPlayerOptions) {
  const sender = await createTestPlayer(server, senderOptions);
  const recipient = await createTestUser(server, { role: 'scout' });
  const { id: connectionId } = await connectTestUsers(sender, recipient);
  const sendMessage = () => sendTestMessage(sender, connectionId);
  return { recipient, connectionId, sendMessage };
}

describe('notifyConnectionUser', () => {
  it('names a sender whose player profile is hidden', async () => {
    const { recipient, connectionId, sendMessage } = await createThread({
      displayName: 'Awa',
      visibility: 'hidden',
    });

    await sendMessage();

    expect(await listTestNotifications(recipient, 'message_received')).toMatchObject([
      { type: 'message_received', senderName: 'Awa', connectionId },
    ]);
  });

  it('replaces the previous notification of a thread with one that has a new ID', async () => {
    const { recipient, sendMessage } = await createThread();
    await sendMessage();
    const [previous] = await listTestNotifications(recipient, 'message_received');

    await sendMessage();

    const items = await listTestNotifications(recipient, 'message_received');
    expect(items).toHaveLength(1);
    expect(items[0]?.id).not.toBe(previous?.id);
  });

  it('makes a thread unread again after it was marked read', async () => {
    const { recipient, connectionId, sendMessage } = await createThread();
    await sendMessage();
    const readResponse = await recipient.client.post('/notifications/read', { connectionId });

    await sendMessage();

    expect(readResponse.body.unreadCount).toBe(0);
    expect(await listTestNotifications(recipient, 'message_received')).toMatchObject([
      { isRead: false },
    ]);
  });
});
