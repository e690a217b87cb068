import type { ClubOpportunity } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import {
  submitTestApplication,
  updateTestApplication,
  type TestApplication,
} from '../../../testing/applications';
import { createTestClub } from '../../../testing/clubs';
import { blockTestUser } from '../../../testing/connections';
import { listTestNotifications } from '../../../testing/notifications';
import { createTestOpportunity } from '../../../testing/opportunities';
import { createTestPlayer, updateTestProfile } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();

/** A confirmed player of 15 who holds the only place. */
async function createConfirmedApplication(): Promise<TestApplication> {
  const club = await createTestClub(server, { isVerified: true });
  const opportunity = await createTestOpportunity(club, { places: 1 });
  const player = await createTestPlayer(server, {
    birthDate: '2015-01-10',
    guardianConsent: { guardianName: 'Awa Diop' },
  });
  const application = await submitTestApplication(player, opportunity.id);
  await updateTestApplication(club, application.id, { status: 'accepted' });
  await updateTestApplication(player, application.id, { attendanceStatus: 'confirmed' });
  return { club, player, opportunity, application };
}

async function acceptAnotherPlayer({
  club,
  opportunity,
}: TestApplication): Promise<TestApplication> {
  const player = await createTestPlayer(server);
  const { id } = await submitTestApplication(player, opportunity.id);
  const application = await updateTestApplication(club, id, { status: 'accepted' });
  return { club, player, opportunity, application };
}

function sendAttendance({ player, application }: TestApplication, attendanceStatus: string) {
  return player.client.patch(`/applications/${application.id}`, { attendanceStatus });
}

async function countFilledPlaces({ club, opportunity }: TestApplication): Promise<number> {
  const response = await club.client.get<ClubOpportunity>(`/club/opportunities/${opportunity.id}`);
  return response.body.applicantCounts.filledPlaceCount;
}

describe('confirming', () => {
  it('returns 409 after the declined place has been refilled', async () => {
    const trial = await createConfirmedApplication();
    await sendAttendance(trial, 'declined');
    await acceptAnotherPlayer(trial);

    const response = await sendAttendance(trial, 'confirmed');

    expect(response.body).toMatchObject({ status: 409, code: 'places_filled' });
  });

  it('gives the last place to one of two players who take it back at once', async () => {
    const first = await createConfirmedApplication();
    const trials = [first, await acceptAnotherPlayer(first)];
    for (const trial of trials) await sendAttendance(trial, 'declined');

    const responses = await Promise.all(trials.map((trial) => sendAttendance(trial, 'confirmed')));

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('succeeds for a player whom the club overbooked', async () => {
    const overbooked = await acceptAnotherPlayer(await createConfirmedApplication());

    expect((await sendAttendance(overbooked, 'confirmed')).status).toBe(200);
  });

  it('returns 409 while the player blocks the club', async () => {
    const trial = await createConfirmedApplication();
    await blockTestUser(trial.player, trial.club);

    const response = await sendAttendance(trial, 'confirmed');

    expect(response.body).toMatchObject({ status: 409, code: 'application_hidden' });
  });
});

describe.each<[string, (trial: TestApplication) => Promise<unknown>]>([
  ['blocks the club', ({ player, club }) => blockTestUser(player, club)],
  ['is blocked by the club', ({ player, club }) => blockTestUser(club, player)],
  ['loses consent', ({ player }) => updateTestProfile(player.client, { guardianConsent: null })],
  ['deletes the account', ({ player }) => player.client.delete('/account')],
])('a confirmed player who %s', (_description, removePlayer) => {
  it('frees the place', async () => {
    const trial = await createConfirmedApplication();

    await removePlayer(trial);

    expect(await countFilledPlaces(trial)).toBe(0);
  });

  it('leaves the club a notification that names nobody', async () => {
    const trial = await createConfirmedApplication();

    await removePlayer(trial);
    await server.runJobs();

    expect(await listTestNotifications(trial.club, 'place_released')).toMatchObject([
      { opportunityId: trial.opportunity.id, senderName: null, applicationId: null, detail: null },
    ]);
  });
});

it('keeps the place of a player who blocks another club', async () => {
  const trial = await createConfirmedApplication();

  await blockTestUser(trial.player, await createTestClub(server, { isVerified: true }));

  expect(await countFilledPlaces(trial)).toBe(1);
});

it('keeps the place of a child who edits the profile', async () => {
  const trial = await createConfirmedApplication();

  await updateTestProfile(trial.player.client, { heightCm: 170 });

  expect(await countFilledPlaces(trial)).toBe(1);
});
