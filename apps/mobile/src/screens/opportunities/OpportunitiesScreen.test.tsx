import type { Opportunity, PlayerProfile } from '@lucarne/contracts';
import { screen, userEvent } from '@testing-library/react-native';

import { createTestOpportunity } from '../../../testing/fixtures/opportunity';
import { createTestPage } from '../../../testing/fixtures/page';
import { createTestProfile } from '../../../testing/fixtures/player';
import { renderScreen } from '../../../testing/renderScreen';
import { OpportunitiesScreen } from './OpportunitiesScreen';

function renderList(opportunity: Partial<Opportunity>, profile: Partial<PlayerProfile>) {
  return renderScreen(OpportunitiesScreen, {
    handlers: {
      'GET /opportunities': createTestPage([createTestOpportunity(opportunity)]),
      'GET /profile': createTestProfile(profile),
    },
  });
}

it.each<[string, Partial<Opportunity>]>([
  ['Matches your profile', { maxAge: 19 }],
  ['Not your age group', { maxAge: 18 }],
  ['Deadline passed', { isDeadlinePassed: true }],
  ['Applied', { application: { id: 'application', status: 'submitted' } }],
])('marks a card "%s" for %j', async (expectedText, opportunity) => {
  await renderList(opportunity, { age: 19 });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('sets the filters from the profile', async () => {
  const { server } = await renderList({}, { age: 17, positions: ['GK'], level: 'academy' });

  await userEvent.press(await screen.findByRole('button', { name: 'For my profile' }));

  const query = server.getRequests('GET /opportunities').at(-1)?.query ?? [];
  expect(Object.fromEntries(query)).toEqual({
    minAge: '17',
    maxAge: '17',
    position: 'GK',
    level: 'academy',
  });
});

it('removes the radius when the largest one has no result', async () => {
  const { server } = await renderScreen(OpportunitiesScreen, {
    handlers: { 'GET /opportunities': createTestPage([]) },
    preloadedState: { savedSearches: { players: {}, opportunities: { radiusKm: 500 } } },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Search at any distance' }));

  const radii = server.getRequests('GET /opportunities').map(({ query }) => query.get('radiusKm'));
  expect(radii).toEqual(['500', null]);
});
