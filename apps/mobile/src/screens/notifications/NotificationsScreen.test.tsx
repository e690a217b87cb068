import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../testing/fakeAdapters';
import { createTestAccount } from '../../../testing/fixtures/account';
import {
  createTestApplication,
  createTestNotification,
} from '../../../testing/fixtures/application';
import { createTestPage } from '../../../testing/fixtures/page';
import { pressButtons } from '../../../testing/pressButtons';
import { renderApp } from '../../../testing/renderApp';
import { renderScreen } from '../../../testing/renderScreen';
import { NotificationsScreen } from './NotificationsScreen';

const CONNECTION = { applicationId: null, connectionId: 'connection' };

it.each([
  ['ApplicationDetail', 'application_status_changed', 'player', {}],
  ['ApplicantDetail', 'application_submitted', 'club', {}],
  ['Network', 'connection_requested', 'club', CONNECTION],
  ['MessageThread', 'message_received', 'scout', CONNECTION],
] as const)(
  'opens %s for a notification of type %s',
  async (expectedRouteName, type, role, fields) => {
    const { getRoute } = await renderScreen(NotificationsScreen, {
      account: createTestAccount({ role }),
      handlers: {
        'GET /notifications': createTestPage([createTestNotification({ type, ...fields })]),
      },
    });

    await fireEventAsync.press(await screen.findByText(/^AS Confluence/));

    expect(getRoute().name).toBe(expectedRouteName);
  },
);

it('marks every notification as read', async () => {
  await renderScreen(NotificationsScreen, {
    handlers: {
      'GET /notifications': createTestPage([createTestNotification({ isRead: false })]),
      'POST /notifications/read': { unreadCount: 0, latestUnreadId: null },
    },
  });
  await screen.findByLabelText('Unread');

  await pressButtons('Mark all as read');

  expect(screen.queryByLabelText('Unread')).toBeNull();
});

it('opens the application of the alert that launched the app', async () => {
  const device = createFakeAdapters();
  jest.spyOn(device.notifications, 'subscribeToTaps').mockImplementationOnce((listener) => {
    listener({ applicationId: '7' });
    return () => undefined;
  });

  await renderApp({
    device,
    handlers: { 'GET /applications/7': createTestApplication({ status: 'accepted' }) },
  });

  expect(await screen.findByRole('heading', { name: 'Accepted' })).toBeOnTheScreen();
});
