import type { ConnectionState } from '@lucarne/contracts';
import {
  fireEvent,
  fireEventAsync,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import { createProblemReply, type RecordedRequest } from '../../../testing/fakeServer';
import { createTestConnection, createTestUserSummary } from '../../../testing/fixtures/network';
import { createTestPage } from '../../../testing/fixtures/page';
import { pressButtonAtIndex, pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { DirectoryScreen } from './DirectoryScreen';
import { NetworkScreen } from './NetworkScreen';
import { ProfessionalDetailScreen } from './ProfessionalDetailScreen';

describe('Network', () => {
  function renderIncomingRequest() {
    const connection = createTestConnection({ status: 'pending' });
    return renderScreen(NetworkScreen, {
      params: { tab: 'incoming' },
      handlers: {
        'GET /connections': ({ query }: RecordedRequest) =>
          createTestPage(query.get('status') === connection.status ? [connection] : []),
        'PATCH /connections/connection-1': ({ body }: RecordedRequest) =>
          Object.assign(connection, body),
      },
    });
  }

  it('moves an accepted request to the contacts', async () => {
    await renderIncomingRequest();

    await pressButtons('Accept');
    await screen.findByText('No requests to answer');
    await fireEventAsync.press(screen.getByRole('tab', { name: 'Contacts' }));

    expect(await screen.findByText('Inès Diallo')).toBeOnTheScreen();
  });

  it('removes an accepted request although the list cannot be refetched', async () => {
    const connection = createTestConnection({ status: 'pending' });
    await renderScreen(NetworkScreen, {
      params: { tab: 'incoming' },
      handlers: {
        'GET /connections': () =>
          connection.status === 'pending'
            ? createTestPage([connection])
            : createProblemReply('service_unavailable'),
        'PATCH /connections/connection-1': () => Object.assign(connection, { status: 'accepted' }),
      },
    });

    await pressButtons('Accept');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Decline' })).toBeNull());
  });

  it('does not accept the next request with the second tap of a double tap', async () => {
    const requests = ['Awa', 'Binta'].map((id) =>
      createTestConnection({
        id,
        status: 'pending',
        otherUser: createTestUserSummary({ displayName: id }),
      }),
    );
    const { server } = await renderScreen(NetworkScreen, {
      params: { tab: 'incoming' },
      handlers: {
        'GET /connections': () => createTestPage([...requests]),
        'PATCH /connections/Awa': () => ({ ...requests.shift(), status: 'accepted' }),
      },
    });
    await pressButtonAtIndex('Accept', 0);
    await waitFor(() => expect(screen.queryByText('Awa')).toBeNull());

    await pressButtons('Accept');

    expect(server.getRequests('PATCH /connections/Binta')).toEqual([]);
  });

  it('withdraws a sent request', async () => {
    const connection = createTestConnection({ status: 'pending', fromUserId: 'own-user' });
    await renderScreen(NetworkScreen, {
      params: { tab: 'outgoing' },
      handlers: {
        'GET /connections': createTestPage([connection]),
        'DELETE /connections/connection-1': {},
      },
    });

    await pressButtons('Withdraw request', 'Withdraw');

    expect(await screen.findByText('Request withdrawn')).toBeOnTheScreen();
  });

  it('declines a request after a confirmation', async () => {
    const { server } = await renderIncomingRequest();

    fireEvent.press(await screen.findByRole('button', { name: 'Decline' }));
    await pressButtons('Decline request');

    await screen.findByText('No requests to answer');
    expect(server.getRequests('PATCH /connections/connection-1')).toMatchObject([
      { body: { status: 'declined' } },
    ]);
  });
});

describe('Directory', () => {
  const club = createTestUserSummary({ role: 'club', displayName: 'AS Pikine', clubId: 'club-1' });

  it('filters by role', async () => {
    await renderScreen(DirectoryScreen, {
      handlers: {
        'GET /professionals': ({ query }: RecordedRequest) =>
          createTestPage(query.get('role') === 'agent' ? [] : [club]),
      },
    });

    await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Agents' }));

    expect(await screen.findByText('Nobody matches')).toBeOnTheScreen();
  });

  it('searches for a name without its surrounding spaces', async () => {
    const { server } = await renderScreen(DirectoryScreen);

    await userEvent.type(screen.getByLabelText('Name or organisation'), ' Diallo\u00a0', {
      submitEditing: true,
    });

    expect(server.getRequests('GET /professionals').at(-1)?.query.get('displayName')).toBe(
      'Diallo',
    );
  });

  it('goes back from an empty directory', async () => {
    const { getRoute } = await renderScreen(DirectoryScreen, {
      handlers: { 'GET /professionals': createTestPage([]) },
    });

    await pressButtons('Go back');

    expect(getRoute().name).toBe('Previous');
  });

  it('opens the club page for a club', async () => {
    const { getRoute } = await renderScreen(DirectoryScreen, {
      handlers: { 'GET /professionals': createTestPage([club]) },
    });

    await fireEventAsync.press(await screen.findByText('AS Pikine'));

    expect(getRoute()).toEqual({ name: 'ClubPage', params: { clubId: 'club-1' } });
  });
});

describe('Professional detail', () => {
  function renderProfessional(state: Partial<ConnectionState> = {}, isOnline = true) {
    const professional = { ...createTestUserSummary(), city: 'Dakar', regions: [], bio: '' };
    return renderScreen(ProfessionalDetailScreen, {
      params: { userId: 'scout-1' },
      isOnline,
      handlers: {
        'GET /professionals/scout-1': professional,
        'GET /connections/state': { state: 'none', connectionId: null, resendAt: null, ...state },
        'POST /reports': {},
        'POST /blocks': {},
      },
    });
  }

  it('gives the date from which a declined request can be sent again', async () => {
    await renderProfessional({ state: 'declined', resendAt: '2026-03-14T11:00:00.000Z' });

    expect(await screen.findByText(/send a new one from 14 March 2026/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Connect' })).toBeNull();
  });

  it('fails Connect offline without sending a request', async () => {
    const { server } = await renderProfessional({ state: 'none' }, false);
    await screen.findByRole('button', { name: 'Connect', busy: false });

    await pressButtons('Connect');

    expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
    expect(server.getRequests('POST /connections')).toEqual([]);
  });

  it('reports the user with the selected reason', async () => {
    const { server } = await renderProfessional();

    await pressButtons('Report or block', 'Report this account');
    await fireEventAsync.press(await screen.findByRole('radio', { name: 'Asked me for money' }));
    await pressButtons('Send report');

    await screen.findByText('Report sent. Thank you.');
    expect(server.getRequests('POST /reports')).toMatchObject([
      { body: { targetType: 'user', targetId: 'scout-1', reason: 'asked_for_money' } },
    ]);
  });

  it('closes the profile after a block', async () => {
    const { server, getRoute } = await renderProfessional();
    await pressButtons('Report or block', 'Block this account');
    server.setHandlers({
      'GET /professionals/scout-1': createProblemReply('not_found'),
      'GET /connections/state': createProblemReply('not_found'),
    });

    await pressButtons('Block');

    await waitFor(() => expect(getRoute().name).toBe('Previous'));
  });
});
