import { describe, expect, it } from 'vitest';

import { createTestApplication, updateTestApplication } from '../../../testing/applications';
import { createTestClub } from '../../../testing/clubs';
import { connectTestUsers, sendTestMessage } from '../../../testing/connections';
import { createTestOpportunity } from '../../../testing/opportunities';
import { listAllItems } from '../../../testing/pages';
import { createTestPlayer } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';
import { postAnnouncement } from '../../../testing/trial-day';
import { createTestUser, type TestUser } from '../../../testing/users';

const server = await setUpTestServer();

const MONEY_REQUEST = 'Send 300 € for the visa';
const MINOR = { birthDate: '2012-06-16' };
const ADULT = { birthDate: '2012-06-15' };

function listReportsAbout({ account }: TestUser) {
  return server.database
    .selectFrom('reports')
    .selectAll()
    .where('reportedUserId', '=', account.id)
    .execute();
}

async function createThread(profile: { birthDate: string }) {
  const scout = await createTestUser(server, { role: 'scout', isVerified: true });
  const player = await createTestPlayer(server, profile);
  return { scout, player, connectionId: (await connectTestUsers(scout, player)).id };
}

describe('hasSafetyWarning', () => {
  it.each([
    ['scout', true],
    ['player', false],
  ] as const)('on a request for money from a %s is %s', async (sender, hasSafetyWarning) => {
    const { connectionId, ...users } = await createThread(ADULT);

    await sendTestMessage(users[sender], connectionId, MONEY_REQUEST);

    expect(await listAllItems(users.player.client, '/messages', { connectionId })).toMatchObject([
      { hasSafetyWarning },
    ]);
  });

  it('is false between two professionals', async () => {
    const scout = await createTestUser(server, { role: 'scout' });
    const { id } = await connectTestUsers(scout, await createTestUser(server, { role: 'agent' }));

    expect(await sendTestMessage(scout, id, MONEY_REQUEST)).toMatchObject({
      hasSafetyWarning: false,
    });
  });

  it('is true on the history entry of a note', async () => {
    const { club, player, application } = await createTestApplication(server);

    await updateTestApplication(club, application.id, { status: 'accepted', note: MONEY_REQUEST });

    expect((await player.client.get(`/applications/${application.id}`)).body).toMatchObject({
      history: [{ hasSafetyWarning: false }, { hasSafetyWarning: true }],
    });
  });

  it.each(['title', 'description', 'requirements', 'venueAddress'])(
    'is true for the %s of an opportunity',
    async (field) => {
      const { player, opportunity } = await createTestApplication(server, {
        opportunity: { [field]: MONEY_REQUEST },
      });

      expect(
        (await player.client.get(`/opportunities/${opportunity.id}`)).body.hasSafetyWarning,
      ).toBe(true);
    },
  );

  it('is true on an application for the cancellation reason', async () => {
    const { club, player, opportunity, application } = await createTestApplication(server);

    await club.client.post(`/opportunities/${opportunity.id}/close`, {
      cancellationReason: MONEY_REQUEST,
    });

    expect((await player.client.get(`/applications/${application.id}`)).body).toMatchObject({
      hasSafetyWarning: true,
    });
  });

  it('is true for the description of a club', async () => {
    const { club, player } = await createTestApplication(server);

    await club.client.put('/club', { description: MONEY_REQUEST });

    expect((await player.client.get(`/clubs/${club.profile.id}`)).body.hasSafetyWarning).toBe(true);
  });

  it('is true for the bio of a scout', async () => {
    const { scout, player } = await createThread(ADULT);

    await scout.client.put('/profile', { bio: 'Find me on WhatsApp' });

    expect(
      (await player.client.get(`/professionals/${scout.account.id}`)).body.hasSafetyWarning,
    ).toBe(true);
  });
});

describe('an automatic report', () => {
  it.each([
    ['money from a minor', MINOR, MONEY_REQUEST, [{ reason: 'asked_for_money' }]],
    ['secrecy from a minor', MINOR, 'Ne dis rien à tes parents', [{ reason: 'child_safety' }]],
    ['another app from a minor', MINOR, 'Add me on WhatsApp', []],
    ['money from an adult', ADULT, MONEY_REQUEST, []],
  ])('depends on a message that asks %s', async (_description, profile, body, expectedReports) => {
    const { scout, connectionId } = await createThread(profile);

    await sendTestMessage(scout, connectionId, body);

    expect(await listReportsAbout(scout)).toMatchObject(expectedReports);
  });

  it('follows a note to a minor', async () => {
    const { club, application } = await createTestApplication(server, { player: MINOR });

    await updateTestApplication(club, application.id, { status: 'accepted', note: MONEY_REQUEST });

    expect(await listReportsAbout(club)).toMatchObject([
      { targetId: application.id, reportedText: MONEY_REQUEST },
    ]);
  });

  it('follows the note of a bulk decision', async () => {
    const { club, opportunity } = await createTestApplication(server, { player: MINOR });

    await club.client.post(`/opportunities/${opportunity.id}/reject-remaining`, {
      note: MONEY_REQUEST,
    });

    expect(await listReportsAbout(club)).toHaveLength(1);
  });

  it.each([
    [{ minAge: 17 }, 1],
    [{ minAge: 18 }, 0],
  ])('for an opportunity with %j is filed %i times', async (ages, expectedCount) => {
    const club = await createTestClub(server);

    await createTestOpportunity(club, { ...ages, description: MONEY_REQUEST });

    expect(await listReportsAbout(club)).toHaveLength(expectedCount);
  });

  it('is filed when a minor is accepted after an announcement to everyone', async () => {
    const trial = await createTestApplication(server, { player: MINOR });
    await postAnnouncement(trial, { body: MONEY_REQUEST });

    await updateTestApplication(trial.club, trial.application.id, { status: 'accepted' });

    expect(await listReportsAbout(trial.club)).toMatchObject([{ reportedText: MONEY_REQUEST }]);
  });

  it('is filed once for two edits that keep the text', async () => {
    const club = await createTestClub(server);
    const path = `/opportunities/${(await createTestOpportunity(club)).id}`;

    await requireSuccess(club.client.put(path, { description: MONEY_REQUEST }));
    await requireSuccess(club.client.put(path, { places: 12 }));

    expect(await listReportsAbout(club)).toHaveLength(1);
  });
});
