import { screen, userEvent } from '@testing-library/react-native';

import { sessionStarted } from '@/store/sessionSlice';

import { readCityAsset } from '../../../testing/cityAssets';
import { createTestStore } from '../../../testing/createTestStore';
import { createProblemReply, failWithTimeout, type Handlers } from '../../../testing/fakeServer';
import { createTestAccount } from '../../../testing/fixtures/account';
import { pressButtons } from '../../../testing/pressButtons';
import { renderApp } from '../../../testing/renderApp';
import { selectPickerOption } from '../../../testing/selectPickerOption';

function mockScreen() {
  return jest.requireActual<{ RouteStub: unknown }>('../../../testing/RouteStub').RouteStub;
}

jest.mock('@/screens/club/ClubEditorScreen', () => ({ ClubEditorScreen: mockScreen() }));
jest.mock('@/screens/profile/ProfileEditorScreen', () => ({
  ProfileEditorScreen: mockScreen(),
}));
jest.mock('@/screens/settings/ScoutAgentProfileEditorScreen', () => ({
  ScoutAgentProfileEditorScreen: mockScreen(),
}));

async function renderRolePicker(handlers: Handlers = {}) {
  const context = await createTestStore({
    account: null,
    handlers: { 'GET /account': createProblemReply('not_found'), ...handlers },
  });
  jest.mocked(context.device.assets.readText).mockResolvedValue(readCityAsset('SN'));
  context.store.dispatch(sessionStarted());
  return renderApp({ context });
}

async function fillForm(roleName: string) {
  await userEvent.press(await screen.findByRole('radio', { name: roleName }));
  await userEvent.paste(screen.getByLabelText(/name$/), '  Awa  Koné ');
  await selectPickerOption(/^Country/, 'Senegal');
  await selectPickerOption(/^City/, 'Touba');
}

it('sends the role, the normalized name, the city and the language', async () => {
  const { server } = await renderRolePicker();

  await fillForm('Agent');
  await pressButtons('Continue');

  expect(server.getRequests('POST /account')[0]?.body).toEqual({
    role: 'agent',
    displayName: 'Awa Koné',
    cityId: 2244322,
    language: 'en',
  });
});

it.each([
  ['ProfileEditor', 'player', 'Player'],
  ['ScoutAgentProfileEditor', 'scout', 'Scout'],
  ['ClubEditor', 'club', 'Club'],
] as const)('opens %s for a new %s', async (expectedRoute, role, roleName) => {
  await renderRolePicker({ 'POST /account': createTestAccount({ role }) });

  await fillForm(roleName);
  await pressButtons('Continue');

  expect(await screen.findByText(expectedRoute)).toBeOnTheScreen();
});

it('sends nothing without a role', async () => {
  const { server } = await renderRolePicker();

  await pressButtons('Continue');

  expect(await screen.findByText('Choose your role.')).toBeOnTheScreen();
  expect(server.getRequests('POST /account')).toEqual([]);
});

it('opens the tabs when the response to an earlier attempt was lost', async () => {
  const { server } = await renderRolePicker({
    'POST /account': createProblemReply('account_already_exists'),
  });
  await fillForm('Scout');
  server.setHandlers({ 'GET /account': createTestAccount({ role: 'scout' }) });

  await pressButtons('Continue');

  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeOnTheScreen();
});

it('offers Retry instead of the form when the account request times out', async () => {
  await renderRolePicker({ 'GET /account': failWithTimeout });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('returns to Welcome on sign-out', async () => {
  await renderRolePicker();

  await pressButtons('Sign out');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('keeps the input and sends the language after a change of language', async () => {
  const { server } = await renderRolePicker();
  await fillForm('Agent');
  server.setHandlers({ 'GET /account': failWithTimeout });

  await userEvent.press(screen.getByRole('radio', { name: 'Français' }));
  await pressButtons('Continuer');

  expect(server.getRequests('POST /account')[0]?.body).toMatchObject({
    displayName: 'Awa Koné',
    language: 'fr',
  });
});
