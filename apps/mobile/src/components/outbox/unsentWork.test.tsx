import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { PrivateNote } from '@/components/applicants/PrivateNote';
import { outboxService } from '@/root/queuedWrites';
import { messageWrite } from '@/services/messages/messageWrite';
import { createShortlist } from '@/services/shortlists/ownShortlists';
import { sessionExpired, sessionStarted } from '@/store/sessionSlice';

import { createTestStore } from '../../../testing/createTestStore';
import { createProblemReply, type Handler } from '../../../testing/fakeServer';
import { createTestAccount } from '../../../testing/fixtures/account';
import { createTestApplicant } from '../../../testing/fixtures/application';
import { createTestMessage } from '../../../testing/fixtures/network';
import { pressButtons } from '../../../testing/pressButtons';
import { renderApp } from '../../../testing/renderApp';
import { renderScreen } from '../../../testing/renderScreen';

const REFUSAL = createProblemReply('not_found', { detail: 'This no longer exists.' });

it('counts an unsent message on the Network tab', async () => {
  const { store } = await renderApp({ isOnline: false });

  await act(() => store.dispatch(messageWrite.enqueue(createTestMessage())));

  expect(within(screen.getByRole('tab', { name: 'Network' })).getByText('1')).toBeOnTheScreen();
});

it('counts an unsent shortlist on the Search tab of a club', async () => {
  const { store } = await renderApp({
    account: createTestAccount({ role: 'club' }),
    isOnline: false,
  });

  await act(() => store.dispatch(createShortlist('Keepers')));

  expect(within(screen.getByRole('tab', { name: 'Search' })).getByText('1')).toBeOnTheScreen();
});

it('keeps a refused private note on screen, with the reason', async () => {
  await renderScreen(() => <PrivateNote application={createTestApplicant('Awa')} />, {
    services: [outboxService],
    handlers: { 'PATCH /applications/Awa': REFUSAL },
  });

  await pressButtons('Add a private note');
  await fireEventAsync.changeText(await screen.findByLabelText('Private note'), 'Quick');
  await pressButtons('Save');

  expect(await screen.findByText('This no longer exists.')).toBeOnTheScreen();
  expect(screen.getByText('Quick')).toBeOnTheScreen();
});

describe('a message whose connection has ended', () => {
  async function reviewRefusedMessage() {
    const context = await renderApp({ handlers: { 'POST /messages': REFUSAL } });
    const message = createTestMessage({ body: 'See you' });
    await act(() => context.store.dispatch(messageWrite.enqueue(message)));
    await fireEventAsync.press(screen.getByRole('tab', { name: 'Network' }));
    await fireEventAsync.press(await screen.findByText('1 item couldn’t be sent'));
    return context;
  }

  it('can still be read', async () => {
    await reviewRefusedMessage();

    expect(await screen.findByText('Message: “See you”')).toBeOnTheScreen();
  });

  it('can be discarded', async () => {
    const { store } = await reviewRefusedMessage();

    await pressButtons('Discard', 'Discard for good');

    await waitFor(() => expect(store.getState().outbox).toEqual([]));
  });
});

describe.each([
  ['another account', createTestAccount({ id: 'other' }), 'Opportunities'],
  ['a new user', createProblemReply('not_found'), 'Who are you in football?'],
])('when %s signs in after an expired session', (_description, account: Handler, expectedText) => {
  async function signInOverUnsentMessage() {
    const context = await createTestStore({ handlers: { 'GET /account': account } });
    await context.store.dispatch(messageWrite.enqueue(createTestMessage()));
    context.store.dispatch(sessionExpired());
    context.store.dispatch(sessionStarted());
    return renderApp({ context });
  }

  it('keeps the unsent work for the previous account', async () => {
    const { store, server } = await signInOverUnsentMessage();

    await pressButtons('Use the previous account');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(store.getState().outbox).toHaveLength(1);
    expect(server.getRequests('POST /messages')).toEqual([]);
  });

  it('continues once the user erases the unsent work', async () => {
    const { store, device } = await signInOverUnsentMessage();

    await pressButtons('Erase and continue');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(store.getState().outbox).toEqual([]);
    expect(device.uploadFiles.deleteAllFiles).toHaveBeenCalled();
  });
});
