import type { Application } from '@lucarne/contracts';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { PlayerOverview } from '@/components/players/PlayerOverview';

import { failWithTimeout, type Handlers } from '../../../testing/fakeServer';
import { createTestAccount } from '../../../testing/fixtures/account';
import {
  createTestApplicant,
  createTestApplicationOpportunity,
  createTestClubOpportunity,
} from '../../../testing/fixtures/application';
import { createTestPage } from '../../../testing/fixtures/page';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { ApplicantDetailScreen } from './ApplicantDetailScreen';
import { ApplicantsScreen } from './ApplicantsScreen';
import { OpportunityApplicantsScreen } from './OpportunityApplicantsScreen';

jest.mock('@/components/players/PlayerOverview', () => {
  const actual = jest.requireActual<{ PlayerOverview: typeof PlayerOverview }>(
    '@/components/players/PlayerOverview',
  );
  return { PlayerOverview: jest.fn(actual.PlayerOverview) };
});

const account = createTestAccount({ role: 'club' });

function renderList(applicants: Application[], handlers?: Handlers) {
  return renderScreen(OpportunityApplicantsScreen, {
    account,
    params: { opportunityId: 'trial' },
    handlers: {
      'GET /club/opportunities/trial': createTestClubOpportunity({ submitted: applicants.length }),
      'GET /applications': createTestPage(applicants),
      'GET /applications/states': { items: applicants },
      ...handlers,
    },
  });
}

function renderDetail(overrides: Partial<Application>) {
  return renderScreen(ApplicantDetailScreen, {
    account,
    params: { applicationId: 'Awa' },
    handlers: { 'GET /applications/Awa': createTestApplicant('Awa', overrides) },
  });
}

it('shows the counts of each opportunity', async () => {
  const page = createTestPage([createTestClubOpportunity({ submitted: 12 })]);
  await renderScreen(ApplicantsScreen, { account, handlers: { 'GET /club/opportunities': page } });

  expect(await screen.findByText('New · 12')).toBeOnTheScreen();
});

it('re-renders no other row when one is selected', async () => {
  await renderList(['Awa', 'Binta', 'Coumba'].map((name) => createTestApplicant(name)));
  await pressButtons('Select applicants');
  const row = await screen.findByText('Binta');
  jest.mocked(PlayerOverview).mockClear();

  await fireEventAsync.press(row);

  expect(jest.mocked(PlayerOverview).mock.calls.map(([{ player }]) => player.id)).toEqual([
    'Binta',
  ]);
});

it('reports the applicants that a bulk decision skipped', async () => {
  await renderList(
    [createTestApplicant('Awa'), createTestApplicant('Binta', { status: 'withdrawn' })],
    {
      'POST /applications/decisions': { updatedCount: 1, skippedIds: [] },
    },
  );
  await pressButtons('Select applicants', 'Select all');
  await screen.findByText('2 selected');

  await pressButtons('Accept', 'Accept applicant');

  expect(await screen.findByText(/^1 applicant accepted\. 1 skipped/)).toBeOnTheScreen();
});

it('leaves an applicant who arrived after the list was loaded out of Select all', async () => {
  const [awa, binta] = [createTestApplicant('Awa'), createTestApplicant('Binta')];
  await renderList([awa], { 'GET /applications/states': { items: [binta, awa] } });
  await screen.findByText('Awa');

  await pressButtons('Select applicants', 'Select all');

  expect(await screen.findByText('1 selected')).toBeOnTheScreen();
});

it('retries a bulk decision with the same id', async () => {
  const { server } = await renderList([createTestApplicant('Awa')], {
    'POST /applications/decisions': failWithTimeout,
  });
  await fireEventAsync(await screen.findByText('Awa'), 'longPress');
  await pressButtons('Reject', 'Reject applicant');
  await screen.findByText(/taking too long/);

  await pressButtons('Reject applicant');

  await waitFor(() => expect(server.getRequests('POST /applications/decisions')).toHaveLength(2));
  const [firstRequest, secondRequest] = server.getRequests('POST /applications/decisions');
  expect(firstRequest?.body).toHaveProperty('id');
  expect(secondRequest?.body).toEqual(firstRequest?.body);
});

it('clears the selection when the status tab changes', async () => {
  await renderList([createTestApplicant('Awa')]);
  await fireEventAsync(await screen.findByText('Awa'), 'longPress');
  await screen.findByText('1 selected');

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Accepted (0)' }));

  expect(screen.getByText('0 selected')).toBeOnTheScreen();
});

it('enables only the decisions that the current status allows', async () => {
  await renderDetail({ status: 'rejected' });

  expect(await screen.findByRole('button', { name: 'Review' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Shortlist' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
});

it('leaves accepted players out of a bulk rejection', async () => {
  const { server } = await renderList([
    createTestApplicant('Awa'),
    createTestApplicant('Binta', { status: 'accepted' }),
  ]);
  await pressButtons('Select applicants', 'Select all');
  await screen.findByText('2 selected');

  await pressButtons('Reject', 'Reject applicant');

  expect(server.getRequests('POST /applications/decisions')).toMatchObject([
    { body: { applicationIds: ['Awa'], shouldSkipAccepted: true } },
  ]);
});

it('measures the distance of applicants from the venue', async () => {
  const { server } = await renderList([createTestApplicant('Awa')]);
  await pressButtons('Newest');

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Nearest' }));

  const query = server.getRequests('GET /applications').at(-1)?.query ?? [];
  expect(Object.fromEntries(query)).toMatchObject({
    sort: 'distance',
    lat: String(createTestClubOpportunity().geo?.lat),
  });
});

it('offers no decision for a cancelled event', async () => {
  await renderDetail({ opportunity: createTestApplicationOpportunity({ isCancelled: true }) });

  await screen.findByText('Event cancelled');

  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

it('keeps the private note of a player who is no longer visible', async () => {
  await renderDetail({ player: null, privateNote: 'Seen in March' });

  expect(await screen.findByText('Profile unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Seen in March')).toBeOnTheScreen();
});
