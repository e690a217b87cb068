import { screen } from '@testing-library/react-native';

import { createProblemReply, type Handlers } from '../../../../testing/fakeServer';
import { createTestAccount } from '../../../../testing/fixtures/account';
import { createTestPlayer } from '../../../../testing/fixtures/player';
import { pressButtons } from '../../../../testing/pressButtons';
import { renderScreen } from '../../../../testing/renderScreen';
import { InviteButton } from './InviteButton';

const OPTION = {
  opportunityId: 'trial',
  title: 'U19 trial',
  eventDate: '2099-06-20',
  state: 'available',
};

async function openDialog(handlers: Handlers) {
  await renderScreen(() => <InviteButton player={createTestPlayer({ id: 'awa' })} />, {
    account: createTestAccount({ role: 'club' }),
    handlers: { 'GET /players/awa/invitation-options': { items: [OPTION] }, ...handlers },
  });
  await pressButtons('Invite to apply');
}

it('marks the opportunity once the player is invited', async () => {
  await openDialog({
    'POST /opportunities/trial/invitations': { opportunityId: 'trial', playerProfileId: 'awa' },
  });

  await pressButtons('Invite to U19 trial');

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
});

it('shows the wait after the daily limit', async () => {
  await openDialog({ 'POST /opportunities/trial/invitations': createProblemReply('rate_limited') });

  await pressButtons('Invite to U19 trial');

  expect(await screen.findByText('Detail of rate_limited')).toBeOnTheScreen();
});

it('says why the club cannot contact the player', async () => {
  await openDialog({
    'GET /players/awa/invitation-options': createProblemReply('invitation_not_allowed'),
  });

  expect(await screen.findByText('Detail of invitation_not_allowed')).toBeOnTheScreen();
});
