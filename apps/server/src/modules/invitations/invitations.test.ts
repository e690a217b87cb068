import type { InvitationOption } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { submitTestApplication } from '../../../testing/applications';
import { createTestClub, type TestClub } from '../../../testing/clubs';
import { blockTestUser } from '../../../testing/connections';
import { listTestNotifications } from '../../../testing/notifications';
import {
  closeTestOpportunity,
  createTestDraft,
  createTestOpportunity,
  getTestOpportunity,
  updateTestOpportunity,
} from '../../../testing/opportunities';
import {
  createTestPlayer,
  type TestPlayer,
  type TestPlayerOptions,
} from '../../../testing/players';
import { exhaustRateLimit } from '../../../testing/rate-limits';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();

const CHILD = { birthDate: '2015-01-10', guardianConsent: { guardianName: 'Awa Diop' } };
const MINOR = { birthDate: '2012-06-16' };

async function createParties(playerOptions: TestPlayerOptions = {}, isVerified = false) {
  const club = await createTestClub(server, { isVerified });
  const player = await createTestPlayer(server, playerOptions);
  return { club, player, opportunity: await createTestOpportunity(club) };
}

function sendInvitation(parties: {
  club: TestClub;
  player: TestPlayer;
  opportunity: { id: string };
}) {
  const input = { playerProfileId: parties.player.profile.id };
  return parties.club.client.post(`/opportunities/${parties.opportunity.id}/invitations`, input);
}

describe('an invitation', () => {
  it('notifies the player once, even when it is repeated', async () => {
    const parties = await createParties();

    await sendInvitation(parties);
    await sendInvitation(parties);

    expect(await listTestNotifications(parties.player)).toMatchObject([
      {
        type: 'opportunity_invitation',
        senderName: 'FC Confluence',
        opportunityId: parties.opportunity.id,
        eventCount: 1,
      },
    ]);
  });

  it('marks the opportunity for that player alone', async () => {
    const parties = await createParties();
    const { id } = parties.opportunity;

    await sendInvitation(parties);

    expect((await getTestOpportunity(parties.player, id)).isInvited).toBe(true);
    expect((await getTestOpportunity(await createTestPlayer(server), id)).isInvited).toBe(false);
  });

  it.each([
    [201, 'an unverified club and a player of 18', false, { birthDate: '2012-06-15' }],
    [403, 'an unverified club and a player of 17', false, MINOR],
    [404, 'an unverified club and a player of 15', false, CHILD],
    [201, 'a verified club and a player of 17', true, MINOR],
    [201, 'a verified club and a player of 15', true, CHILD],
    [404, 'a player of 15 without consent', true, { birthDate: CHILD.birthDate }],
    [404, 'a hidden profile', true, { visibility: 'hidden' }],
  ] as const)(
    'returns %i for %s',
    async (expectedStatus, _description, isVerified, playerOptions) => {
      const response = await sendInvitation(await createParties(playerOptions, isVerified));

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('returns 404 for a player who blocked the club', async () => {
    const parties = await createParties();
    await blockTestUser(parties.player, parties.club);

    expect((await sendInvitation(parties)).status).toBe(404);
  });

  it('returns 404 for the opportunity of another club', async () => {
    const parties = { ...(await createParties()), club: await createTestClub(server) };

    expect((await sendInvitation(parties)).status).toBe(404);
  });

  it('returns 409 for a closed opportunity', async () => {
    const parties = await createParties();
    await closeTestOpportunity(parties.club, parties.opportunity.id);

    expect((await sendInvitation(parties)).body.code).toBe('opportunity_closed');
  });

  it('returns 409 for a player outside the age range', async () => {
    const parties = await createParties();
    await updateTestOpportunity(parties.club, parties.opportunity.id, { maxAge: 19 });

    expect((await sendInvitation(parties)).body.code).toBe('invitee_age_out_of_range');
  });

  it('returns 429 over the daily limit', async () => {
    const parties = await createParties();
    await exhaustRateLimit(server, 'invitation', parties.club.account.id);

    expect((await sendInvitation(parties)).status).toBe(429);
  });
});

it('lists the open opportunities by date, with the state of the player', async () => {
  const { club, player } = await createParties();
  const invited = await createTestOpportunity(club, { eventDate: '2090-08-01' });
  await sendInvitation({ club, player, opportunity: invited });
  const applied = await createTestOpportunity(club, { eventDate: '2090-08-02' });
  await submitTestApplication(player, applied.id);
  await createTestOpportunity(club, { eventDate: '2090-08-03', minBirthYear: 2012 });
  await createTestDraft(club);

  const response = await club.client.get<{ items: InvitationOption[] }>(
    `/players/${player.profile.id}/invitation-options`,
  );

  expect(response.body.items.map(({ state }) => state)).toEqual([
    'available',
    'invited',
    'applied',
    'age_out_of_range',
  ]);
});
