import type { Shortlist, ShortlistItem } from '@lucarne/contracts';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { SaveToShortlistButton } from '@/components/shortlists/SaveToShortlistButton';

import { createProblemReply, Reply } from '../../../testing/fakeServer';
import { createTestAccount } from '../../../testing/fixtures/account';
import { createTestPage } from '../../../testing/fixtures/page';
import { createTestShortlist, createTestShortlistItem } from '../../../testing/fixtures/shortlist';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { ShortlistDetailScreen } from './ShortlistDetailScreen';
import { ShortlistsScreen } from './ShortlistsScreen';

const account = createTestAccount({ role: 'scout' });

async function fillField(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

describe('ShortlistsScreen', () => {
  it('lists a shortlist created from the empty state', async () => {
    const shortlist = createTestShortlist({ name: 'Keepers', itemCount: 0 });
    const handlers = { 'GET /shortlists': createTestPage([]), 'POST /shortlists': shortlist };
    const { server } = await renderScreen(ShortlistsScreen, { account, handlers });
    await pressButtons('Create a shortlist');
    server.setHandlers({ 'GET /shortlists': createTestPage([shortlist]) });

    await fillField('Shortlist name', 'Keepers');
    await pressButtons('Create');

    expect(await screen.findByRole('button', { name: /Keepers/ })).toBeVisible();
  });
});

describe('ShortlistDetailScreen', () => {
  function renderDetail(item: Partial<ShortlistItem> = {}) {
    return renderScreen(ShortlistDetailScreen, {
      account,
      params: { shortlistId: 'list-1' },
      handlers: {
        'GET /shortlists/list-1': createTestShortlist(),
        'GET /shortlists/list-1/items': createTestPage([createTestShortlistItem(item)]),
      },
    });
  }

  it('keeps the note of a player who is no longer visible', async () => {
    await renderDetail({ player: null, note: 'Seen in Thiès' });

    expect(await screen.findByText('Player unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Seen in Thiès')).toBeOnTheScreen();
  });

  it('shows a note after it is saved', async () => {
    const { server } = await renderDetail();
    await pressButtons('Add a note');
    const savedItem = createTestShortlistItem({ note: 'Strong in the air' });
    server.setHandlers({
      'PATCH /shortlists/list-1/items/item-1': savedItem,
      'GET /shortlists/list-1/items': createTestPage([savedItem]),
    });

    await fillField('Note', 'Strong in the air');
    await pressButtons('Save');

    expect(await screen.findByText('Strong in the air')).toBeOnTheScreen();
  });

  it('keeps a typed note when saving fails', async () => {
    const { server } = await renderDetail();
    const failure = createProblemReply('service_unavailable', { detail: 'Try again later.' });
    server.setHandlers({ 'PATCH /shortlists/list-1/items/item-1': failure });
    await pressButtons('Add a note');

    await fillField('Note', 'Strong in the air');
    await pressButtons('Save');

    expect(await screen.findByText('Try again later.')).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Strong in the air');
  });

  it('removes a player after confirmation', async () => {
    const { server } = await renderDetail();
    fireEvent.press(await screen.findByRole('button', { name: /^Remove / }));
    server.setHandlers({
      'DELETE /shortlists/list-1/items/item-1': new Reply(204),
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
    const context = await renderScreen(() => <SaveToShortlistButton profileId="profile-1" />, {
      account,
      handlers: { 'GET /shortlists': createTestPage([shortlist]) },
    });
    await pressButtons('Save to shortlist');
    return { ...context, checkbox: await screen.findByRole('checkbox', { name: shortlist.name }) };
  }

  it('adds the player to an existing list', async () => {
    const { server, checkbox } = await openDialog(createTestShortlist({ playerItemId: null }));
    server.setHandlers({
      'POST /shortlists/list-1/items': createTestShortlistItem(),
      'GET /shortlists': createTestPage([createTestShortlist({ playerItemId: 'item-1' })]),
    });

    await fireEventAsync.press(checkbox);

    expect(await screen.findByText('In 1 shortlist')).toBeOnTheScreen();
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
