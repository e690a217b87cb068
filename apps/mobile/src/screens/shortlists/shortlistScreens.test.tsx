import type { Shortlist, ShortlistItem } from '@lucarne/contracts';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { SaveToShortlistButton } from '@/components/shortlists/SaveToShortlistButton';
import { outboxService } from '@/root/queuedWrites';
import { api } from '@/services/http/api';

import { restartTestStore, type TestContext } from '../../../testing/createTestStore';
import { createDeferredHandler, createProblemReply, Reply } from '../../../testing/fakeServer';
import { createTestAccount } from '../../../testing/fixtures/account';
import { createTestPage } from '../../../testing/fixtures/page';
import { createTestPlayer } from '../../../testing/fixtures/player';
import { createTestShortlist, createTestShortlistItem } from '../../../testing/fixtures/shortlist';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { ShortlistDetailScreen } from './ShortlistDetailScreen';
import { ShortlistsScreen } from './ShortlistsScreen';

const account = createTestAccount({ role: 'scout' });
const services = [outboxService];
const player = createTestPlayer();
const ITEM_PATH = `/shortlists/list-1/items/${player.id}` as const;

async function restartOffline(context: TestContext): Promise<TestContext> {
  await screen.unmountAsync();
  context.server.setReachable(false);
  context.device.emitConnectivity({ isOnline: false, isCellular: false });
  return restartTestStore(context);
}

async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

describe('ShortlistsScreen', () => {
  async function createKeepersList({ isOnline }: { isOnline: boolean }) {
    const context = await renderScreen(ShortlistsScreen, {
      account,
      services,
      isOnline,
      handlers: {
        'GET /shortlists': createTestPage([]),
        'POST /shortlists': ({ body }) =>
          createTestShortlist({ ...(body as object), itemCount: 0 }),
      },
    });
    await pressButtons('Create a shortlist');
    await fillField('Shortlist name', 'Keepers');
    await pressButtons('Create');
    return context;
  }

  it('lists a shortlist created offline as unsent', async () => {
    await createKeepersList({ isOnline: false });

    expect(await screen.findByRole('button', { name: /Keepers/ })).toHaveTextContent(
      /Waiting to be sent/,
    );
  });

  it('lists a shortlist just created after an offline restart', async () => {
    const context = await restartOffline(await createKeepersList({ isOnline: true }));

    await renderScreen(ShortlistsScreen, { context });

    expect(await screen.findByRole('button', { name: /Keepers/ })).not.toHaveTextContent(/sent/);
  });
});

describe('ShortlistDetailScreen', () => {
  function renderDetail(item: Partial<ShortlistItem> = {}) {
    return renderScreen(ShortlistDetailScreen, {
      account,
      services,
      params: { shortlistId: 'list-1' },
      handlers: {
        'GET /shortlists': createTestPage([createTestShortlist()]),
        'GET /shortlists/list-1/items': createTestPage([createTestShortlistItem(item)]),
      },
    });
  }

  it('keeps the note of a player who is no longer visible', async () => {
    await renderDetail({ player: null, note: 'Seen in Thiès' });

    expect(await screen.findByText('Player unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Seen in Thiès')).toBeOnTheScreen();
  });

  async function saveNote(note: string) {
    await pressButtons('Add a note');
    await fillField('Note', note);
    await pressButtons('Save');
  }

  it('reopens a saved note after a delayed response with the previous text', async () => {
    const { server, store } = await renderDetail({ note: null });
    await screen.findByText('Add a note');
    const delayedList = createDeferredHandler();
    server.setHandlers({
      [`PATCH ${ITEM_PATH}`]: createTestShortlistItem({ note: 'Strong in the air' }),
      'GET /shortlists/list-1/items': delayedList.handler,
    });
    act(() => void store.dispatch(api.util.invalidateTags(['Shortlist'])));

    await saveNote('Strong in the air');
    delayedList.sendResponse(createTestPage([createTestShortlistItem({ note: null })]));
    await act(() => jest.advanceTimersByTimeAsync(4000));
    await pressButtons('Strong in the air');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Strong in the air');
  });

  it('sends a note written offline at reconnection', async () => {
    const { device, server } = await renderDetail();
    server.setHandlers({ [`PATCH ${ITEM_PATH}`]: createTestShortlistItem({ note: 'Quick' }) });
    await screen.findByText('Add a note');
    act(() => device.emitConnectivity({ isOnline: false, isCellular: false }));
    await saveNote('Quick');
    await screen.findByText('Waiting to be sent');

    act(() => device.emitConnectivity({ isOnline: true, isCellular: false }));
    await act(() => jest.advanceTimersByTimeAsync(0));

    expect(server.getRequests(`PATCH ${ITEM_PATH}`)).toMatchObject([{ body: { note: 'Quick' } }]);
  });

  it('keeps a refused note on its row, with the reason', async () => {
    const { server } = await renderDetail();
    const refusal = createProblemReply('not_found', { detail: 'No longer in this list.' });
    server.setHandlers({ [`PATCH ${ITEM_PATH}`]: refusal });

    await saveNote('Strong in the air');

    expect(await screen.findByText('No longer in this list.')).toBeOnTheScreen();
    expect(screen.getByText('Strong in the air')).toBeOnTheScreen();
  });

  it('removes a player after confirmation', async () => {
    const { server } = await renderDetail();
    fireEvent.press(await screen.findByRole('button', { name: /^Remove / }));
    server.setHandlers({
      [`DELETE ${ITEM_PATH}`]: new Reply(204),
      'GET /shortlists/list-1/items': createTestPage([]),
    });

    await pressButtons('Remove');

    expect(await screen.findByText('No players in this list')).toBeOnTheScreen();
  });

  it('sends the new name of a renamed list', async () => {
    const { server } = await renderDetail();
    server.setHandlers({ 'PATCH /shortlists/list-1': createTestShortlist({ name: 'Keepers' }) });
    await pressButtons('More actions', 'Rename');

    await fillField('Shortlist name', ' Keepers ');
    await pressButtons('Save');

    await waitFor(() => expect(screen.queryByLabelText('Shortlist name')).toBeNull());
    expect(server.getRequests('PATCH /shortlists/list-1')[0]?.body).toEqual({ name: 'Keepers' });
  });

  it('goes back after the list is deleted', async () => {
    const { server, getRoute } = await renderDetail();
    server.setHandlers({ 'DELETE /shortlists/list-1': new Reply(204) });
    await pressButtons('More actions', 'Delete shortlist');
    await pressButtons('Delete');

    await waitFor(() => expect(getRoute().name).toBe('Previous'));
  });
});

describe('SaveToShortlistButton', () => {
  async function openDialog(shortlist: Shortlist) {
    const context = await renderScreen(() => <SaveToShortlistButton player={player} />, {
      account,
      services,
      handlers: { 'GET /shortlists': createTestPage([shortlist]) },
    });
    await pressButtons('Save to shortlist');
    return { ...context, checkbox: await screen.findByRole('checkbox', { name: shortlist.name }) };
  }

  it('adds the player to an existing list', async () => {
    const { server, checkbox } = await openDialog(createTestShortlist({ playerItemId: null }));
    server.setHandlers({
      'POST /shortlists/list-1/items': createTestShortlistItem(),
    });

    await fireEventAsync.press(checkbox);

    expect(await screen.findByText('In 1 shortlist')).toBeOnTheScreen();
  });

  it('shows a player just saved in a list that was never opened, after an offline restart', async () => {
    const { checkbox, ...onlineContext } = await openDialog(createTestShortlist());
    onlineContext.server.setHandlers({
      'POST /shortlists/list-1/items': createTestShortlistItem(),
      'GET /shortlists/list-1/items': createTestPage([createTestShortlistItem()]),
    });
    await fireEventAsync.press(checkbox);

    const context = await restartOffline(onlineContext);
    await renderScreen(ShortlistDetailScreen, { context, params: { shortlistId: 'list-1' } });

    expect(await screen.findByText(player.displayName)).toBeOnTheScreen();
  });

  it('leaves the list unchecked, with the reason, when adding fails', async () => {
    const { server, checkbox } = await openDialog(createTestShortlist({ playerItemId: null }));
    const failure = createProblemReply('profile_unavailable', { detail: 'Profile unavailable.' });
    server.setHandlers({ 'POST /shortlists/list-1/items': failure });

    await fireEventAsync.press(checkbox);

    expect(await screen.findByText('Profile unavailable.')).toBeVisible();
    expect(checkbox).not.toBeChecked();
  });
});
