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
  ['application_status_changed', 'ApplicationDetail', 'player', {}],
  ['application_submitted', 'ApplicantDetail', 'club', {}],
  ['connection_requested', 'Network', 'club', CONNECTION],
  ['message_received', 'MessageThread', 'scout', CONNECTION],
] as const)('%s opens %s', async (type, expectedRouteName, role, fields) => {
  const { getRoute } = await renderScreen(NotificationsScreen, {
    account: createTestAccount({ role }),
    handlers: {
      'GET /notifications': createTestPage([createTestNotification({ type, ...fields })]),
    },
  });

  await fireEventAsync.press(await screen.findByText(/^AS Confluence/));

  expect(getRoute().name).toBe(expectedRouteName);
});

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
