import type { Message } from '@lucarne/contracts';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { THREAD_RETRY_INTERVAL_MS } from '@/components/messages/useMessageThread';
import { outboxService } from '@/root/queuedWrites';
import { api } from '@/services/http/api';
import type { AppStore } from '@/store/AppStore';

import {
  createProblemReply,
  failWithTimeout,
  type RecordedRequest,
} from '../../../testing/fakeServer';
import { createTestConnection, createTestMessage } from '../../../testing/fixtures/network';
import { createTestPage } from '../../../testing/fixtures/page';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { MessageThreadScreen } from './MessageThreadScreen';

/** The server reads `latestMessages` at each request. `olderMessages` is the second page. */
function renderThread(latestMessages: Message[], olderMessages?: Message[]) {
  return renderScreen(MessageThreadScreen, {
    params: { connectionId: 'connection-1' },
    services: [outboxService],
    handlers: {
      'GET /connections/connection-1': () =>
        createTestConnection({ lastMessage: latestMessages[0] ?? null }),
      'GET /messages': ({ query }: RecordedRequest) =>
        query.has('cursor')
          ? createTestPage(olderMessages ?? [])
          : createTestPage(latestMessages, olderMessages && 'older'),
      'POST /notifications/read': { unreadCount: 0, latestUnreadId: null },
      'POST /reports': {},
    },
  });
}

/** What `notificationService` does for a notification about a connection. */
function receiveNotification(store: AppStore) {
  return act(async () => {
    store.dispatch(api.util.invalidateTags(['Connection']));
    await jest.advanceTimersByTimeAsync(100);
  });
}

it('sends no request during an idle minute', async () => {
  const { server } = await renderThread([createTestMessage()]);
  await waitFor(() => expect(server.getRequests('POST /notifications/read')).toHaveLength(1));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  const requestsBefore = server.getRequests('GET /connections/connection-1');

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(server.getRequests('GET /connections/connection-1')).toEqual(requestsBefore);
  expect(server.getRequests('GET /messages')).toHaveLength(1);
});

it('shows a new message whose first request timed out', async () => {
  const latestMessages = [createTestMessage({ body: 'Hello' })];
  const { server, store } = await renderThread(latestMessages);
  await screen.findByText('Hello');
  latestMessages.unshift(createTestMessage({ id: '3', body: 'Third', sentAt: '2026-02-02' }));
  server.setHandlers({ 'GET /messages': failWithTimeout });
  await receiveNotification(store);
  await waitFor(() => expect(server.getRequests('GET /messages')).toHaveLength(2));

  server.setHandlers({ 'GET /messages': createTestPage(latestMessages) });
  await act(() => jest.advanceTimersByTimeAsync(THREAD_RETRY_INTERVAL_MS));

  expect(await screen.findByText('Third')).toBeOnTheScreen();
});

it('shows a new message without requesting the older pages again', async () => {
  const latestMessages = [createTestMessage({ id: '2' })];
  const { server, store } = await renderThread(latestMessages, [
    createTestMessage({ body: 'First' }),
  ]);
  await pressButtons('Show earlier messages');
  await screen.findByText('First');

  latestMessages.unshift(createTestMessage({ id: '3', body: 'Third', sentAt: '2026-02-02' }));
  await receiveNotification(store);

  expect(await screen.findByText('Third')).toBeOnTheScreen();
  expect(screen.getByText('First')).toBeOnTheScreen();
  const cursors = server.getRequests('GET /messages').map(({ query }) => query.get('cursor'));
  expect(cursors).toEqual([null, 'older', null]);
});

it('shows a reply that arrived just before a sent message', async () => {
  const latestMessages = [createTestMessage({ id: '1', body: 'Hello', sentAt: '2026-02-01' })];
  const { server } = await renderThread(latestMessages);
  await screen.findByText('Hello');
  const sentMessage = createTestMessage({ id: '3', body: 'Hi', sentAt: '2026-02-03' });
  latestMessages.unshift(
    sentMessage,
    createTestMessage({ id: '2', body: 'Reply', sentAt: '2026-02-02' }),
  );
  server.setHandlers({ 'POST /messages': sentMessage });

  await fireEventAsync.changeText(screen.getByLabelText('Message'), 'Hi');
  await pressButtons('Send');

  expect(await screen.findByText('Reply')).toBeOnTheScreen();
});

it('marks the notifications of the thread as read', async () => {
  const { server } = await renderThread([createTestMessage()]);

  await waitFor(() =>
    expect(server.getRequests('POST /notifications/read')).toMatchObject([
      { body: { connectionId: 'connection-1' } },
    ]),
  );
});

it('refuses a message of 2,001 characters', async () => {
  await renderThread([]);
  await screen.findByText('No messages yet');

  await fireEventAsync.changeText(screen.getByLabelText('Message'), 'a'.repeat(2001));

  expect(screen.getByRole('alert')).toHaveTextContent(/2,?000/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('reports a received message', async () => {
  const { server } = await renderThread([createTestMessage({ id: '7', body: 'Send 200 euros' })]);

  await fireEventAsync.press(await screen.findByText('Send 200 euros'));
  await pressButtons('Report this message');
  await fireEventAsync.press(await screen.findByRole('radio', { name: 'Asked me for money' }));
  await pressButtons('Send report');

  await screen.findByText('Report sent. Thank you.');
  expect(server.getRequests('POST /reports')).toMatchObject([
    { body: { targetType: 'message', targetId: '7' } },
  ]);
});

it('hides the messages once the connection has ended', async () => {
  const { server, store } = await renderThread([createTestMessage({ body: 'Hello' })]);
  await screen.findByText('Hello');

  server.setHandlers({ 'GET /connections/connection-1': createProblemReply('not_found') });
  await receiveNotification(store);

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
  expect(screen.queryByText('Hello')).toBeNull();
});
