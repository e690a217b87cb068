import { api } from '@/services/http/api';
import { safetyApi } from '@/services/safety/safetyApi';
import { selectHasUnsentWork } from '@/services/session/unsentWork';

import { createTestStore } from '../../../testing/createTestStore';
import {
  createProblemReply,
  failWithNetworkError,
  type Handler,
  Reply,
} from '../../../testing/fakeServer';
import { createTestConnection, createTestMessage } from '../../../testing/fixtures/network';
import { flushPromises } from '../../../testing/flushPromises';
import { messageOutboxService } from './messageOutboxService';
import { messageQueued, selectUnsentMessages } from './messageOutboxSlice';

const CONNECTION_ROUTE = 'GET /connections/1';
const NOT_FOUND = createProblemReply('not_found');

async function startWithUnsentMessage(connectionHandler: Handler) {
  const context = await createTestStore({
    handlers: { [CONNECTION_ROUTE]: connectionHandler, 'POST /blocks': {} },
  });
  context.store.dispatch(messageQueued(createTestMessage({ id: 'first', connectionId: '1' })));
  messageOutboxService.start(context.store, context.device);
  await flushPromises();
  return context;
}

it('leaves no unsent work after the user blocks the recipient', async () => {
  const { store, server } = await startWithUnsentMessage(createTestConnection());
  server.setHandlers({ [CONNECTION_ROUTE]: NOT_FOUND });

  await store.dispatch(safetyApi.endpoints.blockUser.initiate('scout-1'));
  await flushPromises();

  expect(selectHasUnsentWork(store.getState())).toBe(false);
});

it('detects a block by the recipient when the app returns to the foreground', async () => {
  const { store, server } = await startWithUnsentMessage(createTestConnection());
  server.setHandlers({ [CONNECTION_ROUTE]: NOT_FOUND });

  store.dispatch(api.internalActions.onFocus());
  await flushPromises();

  expect(selectUnsentMessages(store.getState())).toEqual([]);
});

it('deletes exactly the messages of the connection that has ended', async () => {
  const { store, device } = await createTestStore({ handlers: { [CONNECTION_ROUTE]: NOT_FOUND } });
  store.dispatch(messageQueued(createTestMessage({ id: 'first', connectionId: '1' })));
  store.dispatch(messageQueued(createTestMessage({ id: 'second', connectionId: '1' })));
  store.dispatch(messageQueued(createTestMessage({ id: 'third', connectionId: '2' })));

  messageOutboxService.start(store, device);
  await flushPromises();

  expect(selectUnsentMessages(store.getState())).toMatchObject([{ id: 'third' }]);
});

it.each([
  ['a network error', failWithNetworkError],
  ['a 404 from a proxy', new Reply(404, '<html></html>')],
])('keeps the message when the connection request ends in %s', async (_description, handler) => {
  const { store } = await startWithUnsentMessage(handler);

  expect(selectUnsentMessages(store.getState())).toHaveLength(1);
});
