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

it('opens on those that fit the profile, and shows the others with one chip', async () => {
  const { server } = await renderList({}, {});

  await userEvent.press(await screen.findByRole('checkbox', { name: 'For me' }));

  expect(
    server.getRequests('GET /opportunities').map(({ query }) => query.get('fitsProfile')),
  ).toEqual(['true', null]);
});

it.each([
  ['2026-03-01T00:00:00.000Z', 1],
  ['2026-03-02T00:00:00.000Z', 0],
  [null, 0],
])(
  'after a visit that showed the publications up to %s, marks %i as new',
  async (latestPublishedAt, expectedCount) => {
    const opportunity = createTestOpportunity({ publishedAt: '2026-03-02T00:00:00.000Z' });
    await renderScreen(OpportunitiesScreen, {
      handlers: { 'GET /opportunities': createTestPage([opportunity]) },
      preloadedState: { seenOpportunities: { latestPublishedAt } },
    });

    await screen.findByText(opportunity.title);

    expect(screen.queryAllByText('New')).toHaveLength(expectedCount);
  },
);

it('saves the filters as the alert, without the phone’s position', async () => {
  const { server } = await renderScreen(OpportunitiesScreen, {
    handlers: {
      'GET /opportunities': createTestPage([]),
      'GET /opportunity-alert': { filters: null },
      'PUT /opportunity-alert': {},
    },
    preloadedState: {
      savedSearches: { players: {}, opportunities: { radiusKm: 50, position: ['GK'] } },
    },
  });

  await userEvent.press(
    await screen.findByRole('button', { name: /^Notify me when/, disabled: false }),
  );

  expect(server.getRequests('PUT /opportunity-alert')[0]?.body).toEqual({
    radiusKm: 50,
    position: ['GK'],
    fitsProfile: true,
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
