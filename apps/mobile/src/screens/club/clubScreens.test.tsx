import { screen, userEvent } from '@testing-library/react-native';

import { createTestAccount } from '../../../testing/fixtures/account';
import { createTestClubOpportunity } from '../../../testing/fixtures/application';
import { createTestClub, createTestOpportunity } from '../../../testing/fixtures/opportunity';
import { createTestPage } from '../../../testing/fixtures/page';
import { renderScreen } from '../../../testing/renderScreen';
import { ClubOpportunitiesScreen } from '../opportunities/ClubOpportunitiesScreen';
import { ClubEditorScreen } from './ClubEditorScreen';
import { ClubPageScreen } from './ClubPageScreen';
import { ClubScreen } from './ClubScreen';

const account = createTestAccount({ role: 'club' });

it('asks a club that never saved its profile to complete it', async () => {
  const handlers = { 'GET /club': createTestClub({ kind: null, level: null }) };

  await renderScreen(ClubScreen, { account, handlers });

  expect(await screen.findByText('Complete your club profile')).toBeOnTheScreen();
});

it('does not save a club without a level', async () => {
  const handlers = { 'GET /club': createTestClub({ level: null }) };
  const { server } = await renderScreen(ClubEditorScreen, { account, handlers });

  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
  expect(server.getRequests('PUT /club')).toEqual([]);
});

it('shows the response rate on the club page as a percentage', async () => {
  const handlers = { 'GET /clubs/club': createTestClub({ responseRate: 0.857 }) };

  await renderScreen(ClubPageScreen, { params: { clubId: 'club' }, handlers });

  expect(await screen.findByText('86%')).toBeOnTheScreen();
});

it('requests only that club’s opportunities for its page', async () => {
  const { server } = await renderScreen(ClubPageScreen, {
    params: { clubId: 'club' },
    handlers: {
      'GET /clubs/club': createTestClub({ id: 'club' }),
      'GET /opportunities': createTestPage([createTestOpportunity({ title: 'U19 trial' })]),
    },
  });

  await screen.findByText('U19 trial');
  expect(server.getRequests('GET /opportunities')[0]?.query.get('clubId')).toBe('club');
});

it('shows the filled places of each of the club’s opportunities', async () => {
  const opportunity = createTestClubOpportunity({ accepted: 6, places: 20 });
  const handlers = { 'GET /club/opportunities': createTestPage([opportunity]) };

  await renderScreen(ClubOpportunitiesScreen, { account, handlers });

  expect(await screen.findByText('6 / 20')).toBeOnTheScreen();
});
