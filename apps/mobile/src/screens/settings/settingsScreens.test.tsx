import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../testing/fakeAdapters';
import { createTestAccount } from '../../../testing/fixtures/account';
import { createTestClub } from '../../../testing/fixtures/opportunity';
import { createTestPage } from '../../../testing/fixtures/page';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { AccountEditorScreen } from './AccountEditorScreen';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { CreditsScreen } from './CreditsScreen';
import { PersonalDataScreen } from './PersonalDataScreen';
import { ScoutAgentProfileEditorScreen } from './ScoutAgentProfileEditorScreen';
import { SettingsScreen } from './SettingsScreen';

async function confirmDeletion(text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText('Type DELETE to confirm'), text);
  await pressButtons('Delete my account');
}

describe('Settings', () => {
  it.each(['DELETE', ' Delete '])('deletes the account after typing "%s"', async (text) => {
    const { store } = await renderScreen(SettingsScreen, { handlers: { 'DELETE /account': {} } });

    await pressButtons('Delete account');
    await confirmDeletion(text);

    await waitFor(() => expect(store.getState().session.status).toBe('signedOut'));
  });

  it('sends no deletion after another word', async () => {
    const { server } = await renderScreen(SettingsScreen);

    await pressButtons('Delete account');
    await confirmDeletion('yes');

    expect(await screen.findByText('Type the word DELETE.')).toBeOnTheScreen();
    expect(server.getRequests('DELETE /account')).toEqual([]);
  });

  it('keeps the session when the deletion fails', async () => {
    const { store } = await renderScreen(SettingsScreen, { isOnline: false });

    await pressButtons('Delete account');
    await confirmDeletion('DELETE');

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
    expect(store.getState().session.status).toBe('authenticated');
  });

  it('opens the system settings for a blocked location permission', async () => {
    const device = createFakeAdapters();
    jest.mocked(device.location.getPermission).mockResolvedValue('blocked');
    await renderScreen(SettingsScreen, { device });

    await fireEventAsync.press(await screen.findByText('Off'));

    expect(device.links.openSystemSettings).toHaveBeenCalled();
  });

  it('asks for the permission when notifications are turned on', async () => {
    const device = createFakeAdapters();
    jest.mocked(device.notifications.getPermission).mockResolvedValue('denied');
    await renderScreen(SettingsScreen, { device });

    await fireEventAsync(screen.getByLabelText('Notifications'), 'valueChange', true);

    expect(device.notifications.requestPermission).toHaveBeenCalled();
  });
});

describe('Your data', () => {
  it('shows a requested export as being prepared', async () => {
    const requests: object[] = [];
    await renderScreen(PersonalDataScreen, {
      handlers: {
        'GET /deletion-requests': () => createTestPage(requests),
        'POST /deletion-requests': () => requests.push({ status: 'pending', expiresAt: null }),
      },
    });

    await pressButtons('Request an export');

    expect(await screen.findByText(/is being prepared/)).toBeOnTheScreen();
  });

  it('polls a pending export until it is finished', async () => {
    const { server } = await renderScreen(PersonalDataScreen, {
      handlers: {
        'GET /deletion-requests': createTestPage([{ status: 'pending', expiresAt: null }]),
      },
    });
    await screen.findByText(/is being prepared/);
    const finishedRequest = { status: 'done', expiresAt: '2099-01-01T00:00:00Z' };
    server.setHandlers({ 'GET /deletion-requests': createTestPage([finishedRequest]) });

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(server.getRequests('GET /deletion-requests')).toHaveLength(2);
  });

  it('downloads a finished export with the access token', async () => {
    const request = { id: 'export-1', status: 'done', expiresAt: '2099-01-01T00:00:00Z' };
    const { device } = await renderScreen(PersonalDataScreen, {
      handlers: { 'GET /deletion-requests': createTestPage([request]) },
    });

    await fireEventAsync.press(await screen.findByRole('button', { name: /^Download/ }));

    await waitFor(() =>
      expect(device.share.downloadFile).toHaveBeenCalledWith({
        url: expect.stringContaining('/deletion-requests/export-1/archive'),
        headers: { Authorization: 'Bearer access-token', 'Accept-Language': 'en' },
        fileName: 'lucarne-my-data.zip',
      }),
    );
  });

  it('signs out after a deletion request', async () => {
    const { server, store } = await renderScreen(PersonalDataScreen, {
      handlers: { 'GET /deletion-requests': createTestPage([]), 'POST /deletion-requests': {} },
    });

    await pressButtons('Request deletion');
    await confirmDeletion('DELETE');

    await waitFor(() => expect(store.getState().session.status).toBe('signedOut'));
    expect(server.getRequests('POST /deletion-requests')[0]?.body).toEqual({ kind: 'delete' });
  });
});

it('saves a new account name', async () => {
  const { server } = await renderScreen(AccountEditorScreen, {
    handlers: { 'PATCH /account': createTestAccount() },
  });

  await fireEventAsync.changeText(screen.getByLabelText('Name'), ' Awa  Traoré ');
  await pressButtons('Save');

  await screen.findByText('Account details saved');
  expect(server.getRequests('PATCH /account')[0]?.body).toMatchObject({
    displayName: 'Awa Traoré',
  });
});

it.each([
  [{ regions: ['ML'], bio: 'Youth scout' }, { organisation: 'AS Pikine' }],
  [
    { regions: [], bio: '' },
    { organisation: 'AS Pikine', regions: ['SN'] },
  ],
])(
  'from the profile %j, saves the organisation of a scout in Senegal as %j',
  async (fields, expectedBody) => {
    const profile = { organisation: null, ...fields };
    const { server } = await renderScreen(ScoutAgentProfileEditorScreen, {
      account: createTestAccount({ role: 'scout', country: 'SN' }),
      handlers: { 'GET /profile': profile, 'PUT /profile': profile },
    });

    await fireEventAsync.changeText(await screen.findByLabelText('Organisation'), 'AS Pikine');
    await pressButtons('Save');

    await screen.findByText('Profile saved');
    expect(server.getRequests('PUT /profile')[0]?.body).toEqual(expectedBody);
  },
);

describe('the settings of a club', () => {
  beforeEach(() =>
    renderScreen(SettingsScreen, {
      account: createTestAccount({ role: 'club', displayName: 'Old name' }),
      handlers: { 'GET /club': createTestClub({ name: 'New name' }) },
    }),
  );

  it('show its current name', async () => {
    expect(await screen.findByText('New name')).toBeOnTheScreen();
  });

  it('have no upload setting', () => {
    expect(screen.queryByText(/Wi-Fi only|only on Wi-Fi/)).toBeNull();
  });
});

it('opens the page that changes the password', async () => {
  const { device } = await renderScreen(SettingsScreen);

  await pressButtons('Change password');

  expect(device.browser.openPage).toHaveBeenCalledWith(
    expect.stringContaining('/auth/change-password'),
  );
});

it('removes an unblocked user from the list', async () => {
  const users = [{ id: 'agent-1', role: 'agent', displayName: 'Marc', blockedAt: '2026-02-01' }];
  await renderScreen(BlockedUsersScreen, {
    handlers: {
      'GET /blocks': () => createTestPage(users),
      'DELETE /blocks/agent-1': () => users.pop(),
    },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Unblock' }));
  await pressButtons('Unblock account');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

it('goes back from an empty list of blocked users', async () => {
  const { getRoute } = await renderScreen(BlockedUsersScreen, {
    handlers: { 'GET /blocks': createTestPage([]) },
  });

  await pressButtons('Go back');

  expect(getRoute().name).toBe('Previous');
});

it('links the city data credit to its licence', async () => {
  const { device } = await renderScreen(CreditsScreen);

  await fireEventAsync.press(screen.getByText('CC BY 4.0'));

  expect(device.browser.openPage).toHaveBeenCalledWith(
    'https://creativecommons.org/licenses/by/4.0/',
  );
});
