import {
  createTestStore,
  restartTestStore,
  type TestContext,
} from '../../../testing/createTestStore';
import { createDeferredHandler, failWithTimeout } from '../../../testing/fakeServer';
import { createTestApplicant } from '../../../testing/fixtures/application';
import { privateNoteService, savePrivateNote } from './privateNoteService';

const ROUTE = 'PATCH /applications/Awa';

async function listSentNotes({ server }: TestContext, elapsedMs = 0) {
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return server.getRequests(ROUTE).map(({ body }) => body);
}

it('sends a note that was queued before a restart', async () => {
  const previousContext = await createTestStore({
    handlers: { [ROUTE]: createTestApplicant('Awa') },
  });
  await previousContext.store.dispatch(savePrivateNote('Awa', 'Quick'));

  const context = await restartTestStore(previousContext);
  privateNoteService.start(context.store, context.device);

  expect(await listSentNotes(context)).toEqual([{ privateNote: 'Quick' }]);
});

it('retries after a timeout', async () => {
  const context = await createTestStore({ handlers: { [ROUTE]: failWithTimeout } });
  await context.store.dispatch(savePrivateNote('Awa', 'Quick'));

  privateNoteService.start(context.store, context.device);

  expect(await listSentNotes(context, 30_000)).toHaveLength(2);
});

it('sends an edit made while the previous text is in flight', async () => {
  const { handler, sendResponse } = createDeferredHandler();
  const context = await createTestStore({ handlers: { [ROUTE]: handler } });
  await context.store.dispatch(savePrivateNote('Awa', 'Quick'));
  privateNoteService.start(context.store, context.device);
  await jest.advanceTimersByTimeAsync(0);

  await context.store.dispatch(savePrivateNote('Awa', 'Very quick'));
  sendResponse(createTestApplicant('Awa'));

  expect(await listSentNotes(context)).toEqual([
    { privateNote: 'Quick' },
    { privateNote: 'Very quick' },
  ]);
});
