import { z } from 'zod';

import { api } from '@/services/http/api';
import type { ApiError } from '@/services/http/apiError';

import { createTestStore } from '../../../testing/createTestStore';
import { flushPromises } from '../../../testing/flushPromises';
import { createOutboxService } from './outboxRunner';
import { QueuedWrite } from './QueuedWrite';

const TIMEOUT: ApiError = { kind: 'timeout' };
const REFUSAL: ApiError = { kind: 'response', status: 404, code: 'not_found' };

const changeSchema = z
  .object({ note: z.string(), rating: z.number(), filePath: z.string() })
  .partial();
type Change = z.output<typeof changeSchema>;

async function startOutbox() {
  const send = jest.fn<Promise<'conflict' | void>, [Change]>(() => Promise.resolve());
  const write = new QueuedWrite({
    type: 'sample',
    schema: changeSchema,
    tab: 'Profile',
    getKey: () => 'key',
    getLabel: () => 'Sample',
    listFilePaths: ({ filePath }) => [filePath],
    send: (change) => send(change),
  });
  const { store, device } = await createTestStore();
  createOutboxService([write]).start(store, device);

  async function enqueueChange(change: Change, options?: { delayMs: number }): Promise<void> {
    await store.dispatch(write.enqueue(change, options));
    await flushPromises();
  }
  const getEntry = () => write.selectEntry(store.getState(), 'key');
  return { store, device, write, send, enqueueChange, getEntry };
}

it('retries a failed entry periodically', async () => {
  const { send, enqueueChange, getEntry } = await startOutbox();
  send.mockRejectedValue(TIMEOUT);
  await enqueueChange({ note: 'Quick' });
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(getEntry()?.status).toBe('failed');

  send.mockResolvedValue();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(getEntry()).toBeUndefined();
});

it('retries after a 404 from a proxy', async () => {
  const { send, enqueueChange, getEntry } = await startOutbox();
  send.mockRejectedValueOnce({ kind: 'response', status: 404 });

  await enqueueChange({ note: 'Quick' });

  expect(getEntry()).toBeUndefined();
});

it('keeps a refused entry and does not retry it', async () => {
  const { send, enqueueChange, getEntry } = await startOutbox();
  send.mockRejectedValueOnce(REFUSAL);

  await enqueueChange({ note: 'Quick' });
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(getEntry()).toMatchObject({ status: 'refused', payload: { note: 'Quick' } });
});

it('keeps an entry in conflict and does not retry it', async () => {
  const { send, enqueueChange, getEntry } = await startOutbox();
  send.mockResolvedValueOnce('conflict');

  await enqueueChange({ note: 'Quick' });
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(getEntry()?.status).toBe('conflict');
});

it('sends an edit made during a request after that request', async () => {
  const { send, enqueueChange } = await startOutbox();
  send.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 4000)));
  await enqueueChange({ note: 'Quick' });
  await enqueueChange({ note: 'Very quick' });
  expect(send).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(4000);

  expect(send).toHaveBeenLastCalledWith({ note: 'Very quick' });
});

describe('an entry with a delayMs', () => {
  const options = { delayMs: 5000 };

  it('is sent once, with the fields of every edit, when the delay ends', async () => {
    const { send, enqueueChange } = await startOutbox();
    await enqueueChange({ note: 'Quick', rating: 3 }, options);
    await enqueueChange({ rating: 4 }, options);

    await jest.advanceTimersByTimeAsync(5000);

    expect(send.mock.calls).toEqual([[{ note: 'Quick', rating: 4 }]]);
  });

  it('is never sent once it is removed', async () => {
    const { store, write, send, enqueueChange } = await startOutbox();
    await enqueueChange({ rating: 4 }, options);

    await store.dispatch(write.removeEntry('key'));
    await jest.advanceTimersByTimeAsync(5000);

    expect(send).not.toHaveBeenCalled();
  });

  it('is sent at once when the app leaves the foreground', async () => {
    const { store, send, enqueueChange } = await startOutbox();
    await enqueueChange({ rating: 4 }, options);

    store.dispatch(api.internalActions.onFocusLost());
    await flushPromises();

    expect(send).toHaveBeenCalledTimes(1);
  });

  it('deletes only the file that an edit replaces', async () => {
    const { device, enqueueChange } = await startOutbox();
    await enqueueChange({ filePath: 'first.jpg' }, options);

    await enqueueChange({ filePath: 'second.jpg' }, options);

    expect(jest.mocked(device.uploadFiles.deleteFile).mock.calls).toEqual([['first.jpg']]);
  });
});
