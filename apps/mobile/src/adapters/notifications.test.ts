import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);

function createResponse(data: object) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

beforeEach(() => {
  jest.resetAllMocks();
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
});

it('creates the channel on Android only', async () => {
  await notifications.configureChannel('Activité');

  const channelNames = library.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
  expect(channelNames).toEqual(Platform.select({ android: ['Activité'], ios: [] }));
});

it('shows an alert under its ID on the channel', async () => {
  const content = { title: 'Accepted', body: 'U19 trial', data: { applicationId: 'a1' } };

  await notifications.showAlert({ id: 'n1', ...content });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'n1',
    content: expect.objectContaining(content),
    trigger: { channelId: 'activity' },
  });
});

it('delivers a tap made while the app runs', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  const emitResponse = library.addNotificationResponseReceivedListener.mock.lastCall?.[0];

  emitResponse?.(createResponse({ applicationId: 'a1' }));

  expect(listener.mock.calls).toEqual([[{ applicationId: 'a1' }]]);
});

it('delivers the tap that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValue(createResponse({ applicationId: 'a1' }));
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ applicationId: 'a1' }]]);
});

it('does not deliver the launch tap to a later subscriber', () => {
  library.getLastNotificationResponse.mockReturnValue(createResponse({ applicationId: 'a1' }));
  notifications.subscribeToTaps(jest.fn());
  const laterListener = jest.fn();

  notifications.subscribeToTaps(laterListener);

  expect(laterListener).not.toHaveBeenCalled();
});
