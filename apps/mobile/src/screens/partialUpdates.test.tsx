import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { api } from '@/services/http/api';

import { failWithTimeout, type FakeServer, type RecordedRequest } from '../../testing/fakeServer';
import { createTestAccount } from '../../testing/fixtures/account';
import { createTestClub, createTestOpportunity } from '../../testing/fixtures/opportunity';
import { pressButtons } from '../../testing/pressButtons';
import { renderScreen } from '../../testing/renderScreen';
import { ClubEditorScreen } from './club/ClubEditorScreen';
import { OpportunityEditorScreen } from './opportunities/OpportunityEditorScreen';
import { AccountEditorScreen } from './settings/AccountEditorScreen';
import { ScoutAgentProfileEditorScreen } from './settings/ScoutAgentProfileEditorScreen';

const account = createTestAccount({ role: 'club' });
const club = createTestClub({ description: 'Founded in 1921.', isVerified: false });

async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Returns the body that the server receives. */
async function saveForm(server: FakeServer, route: RecordedRequest['route']): Promise<unknown> {
  const requestCount = server.getRequests(route).length;
  await pressButtons('Save');
  await waitFor(() => expect(server.getRequests(route)).toHaveLength(requestCount + 1));
  await act(() => jest.advanceTimersByTimeAsync(0));
  return server.getRequests(route).at(-1)?.body;
}

function renderClubEditor(savedClub = club) {
  const handlers = { 'GET /club': savedClub, 'PUT /club': savedClub };
  return renderScreen(ClubEditorScreen, { account, handlers });
}

it('sends only the edited field of an account', async () => {
  const handlers = { 'PATCH /account': createTestAccount() };
  const { server } = await renderScreen(AccountEditorScreen, { handlers });

  await enterText('Name', 'Awa Diallo');

  expect(await saveForm(server, 'PATCH /account')).toEqual({ displayName: 'Awa Diallo' });
});

it('sends only the edited field of a scout’s profile', async () => {
  const profile = {
    id: 'profile',
    userId: 'scout',
    organisation: null,
    regions: ['SN'],
    bio: 'U19',
  };
  const { server } = await renderScreen(ScoutAgentProfileEditorScreen, {
    account: createTestAccount({ role: 'scout' }),
    handlers: { 'GET /profile': profile, 'PUT /profile': profile },
  });

  await enterText('Organisation', 'Sahel Talents');

  expect(await saveForm(server, 'PUT /profile')).toEqual({ organisation: 'Sahel Talents' });
});

it('sends only the edited field of an opportunity', async () => {
  const opportunity = createTestOpportunity({ id: 'trial', status: 'open' });
  const { server } = await renderScreen(OpportunityEditorScreen, {
    account,
    params: { opportunityId: 'trial' },
    handlers: {
      'GET /club': club,
      'GET /opportunities/trial': opportunity,
      'PUT /opportunities/trial': opportunity,
    },
  });

  await enterText('Title', 'U19 trial');

  expect(await saveForm(server, 'PUT /opportunities/trial')).toEqual({ title: 'U19 trial' });
});

it('sends only the edited field of a club, also after a refetch has changed another', async () => {
  const { server, store } = await renderClubEditor();
  await enterText('Description', 'Founded in 1922.');
  server.setHandlers({ 'GET /club': { ...club, name: 'AS Pikine' } });

  act(() => void store.dispatch(api.util.invalidateTags(['OwnClub'])));
  await screen.findByDisplayValue('AS Pikine');

  expect(await saveForm(server, 'PUT /club')).toEqual({ description: 'Founded in 1922.' });
});

it('sends the preselected kind with the first save of a club', async () => {
  const { server } = await renderClubEditor({ ...club, kind: null });

  expect(await saveForm(server, 'PUT /club')).toEqual({ kind: 'club' });
});

it('sends a field that is changed back after a lost response', async () => {
  const { server } = await renderClubEditor();
  await enterText('Description', 'Founded in 1922.');
  server.setHandlers({ 'GET /club': failWithTimeout, 'PUT /club': failWithTimeout });
  await saveForm(server, 'PUT /club');

  await enterText('Description', 'Founded in 1921.');

  expect(await saveForm(server, 'PUT /club')).toEqual({ description: 'Founded in 1921.' });
});
