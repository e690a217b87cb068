import { createTestStore } from '../../../testing/createTestStore';
import { requestAlertPermission } from './alerts';

it.each(['undetermined', 'denied'] as const)(
  'shows the prompt when the permission is %s',
  async (permission) => {
    const { store, device } = await createTestStore();
    jest.mocked(device.notifications.getPermission).mockResolvedValue(permission);

    await store.dispatch(requestAlertPermission());

    expect(device.notifications.requestPermission).toHaveBeenCalledTimes(1);
  },
);

it.each(['blocked', 'granted'] as const)(
  'shows no prompt when the permission is %s',
  async (permission) => {
    const { store, device } = await createTestStore();
    jest.mocked(device.notifications.getPermission).mockResolvedValue(permission);

    await store.dispatch(requestAlertPermission());

    expect(device.notifications.requestPermission).not.toHaveBeenCalled();
  },
);
