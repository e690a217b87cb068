import type { MessageInput } from '@lucarne/contracts';

import { outboxService } from '@/root/queuedWrites';
import { startServices } from '@/root/serviceRunner';

import { createTestStore } from '../../../testing/createTestStore';
import { createProblemReply, type RecordedRequest } from '../../../testing/fakeServer';
import { createTestMessage } from '../../../testing/fixtures/network';
import { flushPromises } from '../../../testing/flushPromises';
import { messageWrite } from './messageWrite';

let stopServices: () => void;
afterEach(() => stopServices());

/** The server refuses the text `Refused`. */
async function startMessaging({ isOnline = true } = {}) {
  const storedBodies: string[] = [];
  function storeMessage(request: RecordedRequest) {
    const { body } = request.body as MessageInput;
    if (body === 'Refused') return createProblemReply('not_found');
    storedBodies.push(body);
    return createTestMessage({ body });
  }
  const context = await createTestStore({ isOnline, handlers: { 'POST /messages': storeMessage } });
  stopServices = startServices(context.store, context.device, [outboxService]);

  async function writeMessage(body: string, connectionId = '1'): Promise<void> {
    const message = createTestMessage({ id: body, body, connectionId });
    await context.store.dispatch(messageWrite.enqueue(message));
    await flushPromises();
  }
  return { ...context, storedBodies, writeMessage };
}

it('sends the messages written offline at reconnection, in order', async () => {
  const { device, storedBodies, writeMessage } = await startMessaging({ isOnline: false });
  await writeMessage('First');
  await writeMessage('Second');

  device.emitConnectivity({ isOnline: true, isCellular: false });
  await flushPromises();

  expect(storedBodies).toEqual(['First', 'Second']);
});

it('sends a failed message before a later one', async () => {
  const { server, storedBodies, writeMessage } = await startMessaging();
  server.setReachable(false);
  await writeMessage('First');
  await jest.advanceTimersByTimeAsync(41_000);
  server.setReachable(true);

  await writeMessage('Second');

  expect(storedBodies).toEqual(['First', 'Second']);
});

it('holds back only the thread of a refused message', async () => {
  const { storedBodies, writeMessage } = await startMessaging();
  await writeMessage('Refused', '1');

  await writeMessage('Same thread', '1');
  await writeMessage('Other thread', '2');

  expect(storedBodies).toEqual(['Other thread']);
});

it('waits for the retryAfterSec of a rate limit', async () => {
  const { server, writeMessage } = await startMessaging();
  server.setHandlers({
    'POST /messages': createProblemReply('rate_limited', { retryAfterSec: 600 }),
  });
  await writeMessage('First');

  await jest.advanceTimersByTimeAsync(600_000);

  expect(server.getRequests('POST /messages')).toHaveLength(2);
});
