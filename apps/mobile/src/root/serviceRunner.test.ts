import { signOut } from '@/services/session/signOut';

import { createTestStore, restartTestStore } from '../../testing/createTestStore';
import { runBackgroundServices, startServices } from './serviceRunner';

function createMockService() {
  const stop = jest.fn();
  return { stop, start: jest.fn(() => stop), runInBackground: jest.fn(() => Promise.resolve()) };
}

describe('startServices', () => {
  it('starts no service while signed out', async () => {
    const { store, device } = await createTestStore({ account: null });
    const service = createMockService();

    startServices(store, device, [service]);

    expect(service.start).not.toHaveBeenCalled();
  });

  it('stops a running service on sign-out', async () => {
    const { store, device } = await createTestStore();
    const service = createMockService();
    startServices(store, device, [service]);

    await store.dispatch(signOut());

    expect(service.stop).toHaveBeenCalledTimes(1);
  });
});

describe('runBackgroundServices', () => {
  it('runs no service while signed out', async () => {
    const { store, device } = await createTestStore({ account: null });
    const service = createMockService();

    await runBackgroundServices(store, device, [service]);

    expect(service.runInBackground).not.toHaveBeenCalled();
  });

  it('runs the other services of a restored session when one fails', async () => {
    const { store, device } = await restartTestStore(await createTestStore());
    const [failingService, otherService] = [createMockService(), createMockService()];
    failingService.runInBackground.mockRejectedValue(new Error('Disk is full'));

    const task = runBackgroundServices(store, device, [failingService, otherService]);

    await expect(task).rejects.toThrow('services[0] failed: Error: Disk is full');
    expect(otherService.runInBackground).toHaveBeenCalledTimes(1);
  });
});
