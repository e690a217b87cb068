import type { IneligibilityReason, Opportunity, PlayerProfile } from '@lucarne/contracts';
import { screen, userEvent, within } from '@testing-library/react-native';

import { createTestAccount } from '../../../testing/fixtures/account';
import { createTestClub, createTestOpportunity } from '../../../testing/fixtures/opportunity';
import { createTestProfile } from '../../../testing/fixtures/player';
import { pressButtons } from '../../../testing/pressButtons';
import { renderScreen } from '../../../testing/renderScreen';
import { OpportunityDetailScreen } from './OpportunityDetailScreen';

function renderForPlayer(opportunity: Partial<Opportunity>, profile: Partial<PlayerProfile> = {}) {
  return renderScreen(OpportunityDetailScreen, {
    params: { opportunityId: 'trial' },
    handlers: {
      'GET /opportunities/trial': createTestOpportunity(opportunity),
      'GET /profile': createTestProfile(profile),
    },
  });
}

function renderForClub(clubId: string, opportunity: Partial<Opportunity> = {}) {
  return renderScreen(OpportunityDetailScreen, {
    account: createTestAccount({ role: 'club' }),
    params: { opportunityId: 'trial' },
    handlers: {
      'GET /opportunities/trial': createTestOpportunity({
        id: 'trial',
        clubId: 'owner',
        ...opportunity,
      }),
      'GET /club': createTestClub({ id: clubId }),
      'POST /opportunities/trial/close': createTestOpportunity(),
    },
  });
}

it('shows the player’s own value beside a criterion that differs', async () => {
  await renderForPlayer({ positions: ['GK'] }, { positions: ['ST', 'W'] });

  expect(await screen.findByText('You: Striker, Winger')).toBeOnTheScreen();
});

it.each<[IneligibilityReason, RegExp]>([
  ['opportunity_closed', /no longer takes applications/],
  ['deadline_passed', /deadline to apply has passed/],
  ['age_out_of_range', /age is outside the range/],
  ['profile_incomplete', /needs your profile/],
  ['guardian_consent_required', /guardian’s consent/],
])('disables Apply with the reason %s', async (ineligibilityReason, reasonText) => {
  await renderForPlayer({ ineligibilityReason });

  expect(await screen.findByText(reasonText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
});

it.each<[string, IneligibilityReason]>([
  ['See other trials', 'opportunity_closed'],
  ['Complete my profile', 'profile_incomplete'],
  ['Add consent', 'guardian_consent_required'],
])('offers "%s" for the reason %s', async (expectedLabel, ineligibilityReason) => {
  await renderForPlayer({ ineligibilityReason });

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeEnabled();
});

it('shows the FIFA notice to a minor who applies abroad', async () => {
  await renderForPlayer({ country: 'FR' }, { age: 17, country: 'CI' });

  await userEvent.press(await screen.findByRole('button', { name: 'Apply' }));

  expect(screen.getByText(/^FIFA bans/)).toBeOnTheScreen();
});

it('tells a hidden player that the club will see the profile', async () => {
  await renderForPlayer({}, { visibility: 'hidden' });

  await userEvent.press(await screen.findByRole('button', { name: 'Apply' }));

  expect(screen.getByText(/This club will see it/)).toBeOnTheScreen();
});

it('offers no Edit button to another club', async () => {
  await renderForClub('other');
  await screen.findByText('Who the club is looking for');

  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});

it('sends the owner’s reason with a cancellation', async () => {
  const { server } = await renderForClub('owner');

  await userEvent.press(await screen.findByRole('button', { name: 'More actions' }));
  await userEvent.press(screen.getByText('Cancel the event'));
  await userEvent.paste(await screen.findByLabelText('Reason'), 'The pitch is flooded.');
  await userEvent.press(screen.getByRole('button', { name: 'Cancel and notify applicants' }));

  await screen.findByText('Event cancelled');
  expect(server.getRequests('POST /opportunities/trial/close')).toMatchObject([
    { body: { cancellationReason: 'The pitch is flooded.' } },
  ]);
});

it('offers the owner only a copy after the event', async () => {
  const { getRoute } = await renderForClub('owner', { status: 'closed', isEventPast: true });

  await pressButtons('Duplicate');

  expect(getRoute()).toEqual({
    name: 'OpportunityEditor',
    params: { opportunityId: 'trial', isCopy: true },
  });
  expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
});

it('reopens a closed opportunity', async () => {
  const { server } = await renderForClub('owner', { status: 'closed' });
  server.setHandlers({ 'POST /opportunities/trial/publish': createTestOpportunity() });

  await pressButtons('Reopen applications');
  await userEvent.press(
    within(screen.getByLabelText('Reopen applications?')).getByText('Reopen applications'),
  );

  expect(await screen.findByText('Applications reopened')).toBeOnTheScreen();
});

it('states the criteria in one line when they all match', async () => {
  await renderForPlayer(
    { positions: [], levels: [], minBirthYear: 2010, maxBirthYear: 2010 },
    { birthYear: 2010 },
  );

  expect(await screen.findByText('You match every criterion')).toBeOnTheScreen();
  expect(screen.getByText('Born in 2010 · Mixed')).toBeOnTheScreen();
});

it('shows what the club covers, and its contact', async () => {
  await renderForPlayer({
    coveredCosts: ['housing'],
    contactName: 'Awa Diop',
    contactPhone: '77 123 45 67',
  });

  expect(await screen.findByText('Housing')).toBeOnTheScreen();
  expect(screen.getByText('Awa Diop · 77 123 45 67')).toBeOnTheScreen();
});

it('does not show "Accepted" on a cancelled opportunity', async () => {
  await renderForPlayer({
    status: 'closed',
    isCancelled: true,
    application: { id: 'application', status: 'accepted' },
  });

  await screen.findByText('Your application');
  expect(screen.queryByText('Accepted')).not.toBeOnTheScreen();
});
