import type { Opportunity } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { createTestApplication } from '../../../testing/applications';
import { CITY_IDS } from '../../../testing/cities';
import { createTestClub } from '../../../testing/clubs';
import {
  closeTestOpportunity,
  createTestDraft,
  createTestOpportunity,
} from '../../../testing/opportunities';
import { listAllItems } from '../../../testing/pages';
import { createTestPlayer } from '../../../testing/players';
import { RESTRICTIONS, restrictTestUser } from '../../../testing/restrictions';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser, type TestUser } from '../../../testing/users';

const server = await setUpTestServer();
const club = await createTestClub(server, { isVerified: true });
const adultPlayer = await createTestPlayer(server);

function postApplication(player: TestUser, opportunity: Opportunity, message?: string) {
  return player.client.post('/applications', { opportunityId: opportunity.id, message });
}

describe('POST /applications', () => {
  it('creates a submitted application with one history entry', async () => {
    const opportunity = await createTestOpportunity(club);

    const response = await postApplication(adultPlayer, opportunity, ' Je suis disponible. ');

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      opportunityId: opportunity.id,
      playerProfileId: adultPlayer.profile.id,
      message: 'Je suis disponible.',
      status: 'submitted',
      history: [{ status: 'submitted', at: expect.stringMatching(/^2030-06-15T/), note: null }],
    });
  });

  it('creates one row for twenty concurrent requests', async () => {
    const opportunity = await createTestOpportunity(club);

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => postApplication(adultPlayer, opportunity)),
    );

    const statuses = responses.map((response) => response.status).sort();
    expect(statuses).toEqual([201, ...Array<number>(19).fill(409)]);
    expect(
      await listAllItems(club.client, '/applications', { opportunityId: opportunity.id }),
    ).toHaveLength(1);
  });

  it('identifies the existing application to a retry, even after the deadline', async () => {
    const { player, opportunity, application } = await createTestApplication(server, {
      opportunity: { deadline: '2030-06-15' },
    });
    server.clock.setTime('2030-06-16T12:00:00Z');

    const response = await postApplication(player, opportunity);

    expect(response.body).toMatchObject({
      status: 409,
      code: 'application_already_exists',
      applicationId: application.id,
    });
  });

  it('refuses a second application after a withdrawal', async () => {
    const { player, opportunity } = await createTestApplication(server, { status: 'withdrawn' });

    const response = await postApplication(player, opportunity);

    expect(response.body.code).toBe('application_already_exists');
  });

  it('returns 404 for a draft', async () => {
    const response = await postApplication(adultPlayer, await createTestDraft(club));

    expect(response.status).toBe(404);
  });

  it.each(RESTRICTIONS)('returns 404 for the opportunity of a %s club', async (restriction) => {
    const hiddenClub = await createTestClub(server);
    const opportunity = await createTestOpportunity(hiddenClub);
    await restrictTestUser(server, hiddenClub, restriction, adultPlayer);

    expect((await postApplication(adultPlayer, opportunity)).status).toBe(404);
  });
});

describe('an application', () => {
  async function expectRefusal(player: TestUser, opportunity: Opportunity, reason: string) {
    const detail = await player.client.get<Opportunity>(`/opportunities/${opportunity.id}`);
    const response = await postApplication(player, opportunity);

    expect(detail.body.ineligibilityReason).toBe(reason);
    expect(response.body).toMatchObject({ status: 409, code: reason });
  }

  it('is refused for a closed opportunity', async () => {
    const opportunity = await createTestOpportunity(club);
    await closeTestOpportunity(club, opportunity.id);

    await expectRefusal(adultPlayer, opportunity, 'opportunity_closed');
  });

  it('is refused for an unsaved profile', async () => {
    const player = await createTestUser(server, { role: 'player' });

    await expectRefusal(player, await createTestOpportunity(club), 'profile_incomplete');
  });

  it.each(['2012-06-16', '2010-06-15'])(
    'is refused on 2030-06-15 for birthDate %s when the age range is 18 to 19',
    async (birthDate) => {
      const player = await createTestPlayer(server, { birthDate });
      const opportunity = await createTestOpportunity(club, { minAge: 18, maxAge: 19 });

      await expectRefusal(player, opportunity, 'age_out_of_range');
    },
  );

  it.each(['2012-06-15', '2010-06-16'])(
    'is created on 2030-06-15 for birthDate %s when the age range is 18 to 19',
    async (birthDate) => {
      const opportunity = await createTestOpportunity(club, { minAge: 18, maxAge: 19 });

      const response = await postApplication(
        await createTestPlayer(server, { birthDate }),
        opportunity,
      );

      expect(response.status).toBe(201);
    },
  );

  it('is refused for a player under 16 without guardian consent', async () => {
    const player = await createTestPlayer(server, { birthDate: '2015-01-01' });

    await expectRefusal(player, await createTestOpportunity(club), 'guardian_consent_required');
  });

  it('is created for a player under 16 with guardian consent', async () => {
    const player = await createTestPlayer(server, {
      birthDate: '2015-01-01',
      guardianConsent: { guardianName: 'Fatou Diop' },
    });

    expect((await postApplication(player, await createTestOpportunity(club))).status).toBe(201);
  });

  it('is created when position, level and gender category do not match', async () => {
    const player = await createTestPlayer(server, {
      positions: ['ST'],
      level: 'amateur',
      genderCategory: 'men',
    });
    const opportunity = await createTestOpportunity(club, {
      positions: ['GK'],
      levels: ['pro'],
      genderCategory: 'women',
    });

    expect((await postApplication(player, opportunity)).status).toBe(201);
  });

  describe.each([
    { city: 'dakar', deadline: '2030-07-10', midnight: '2030-07-11T00:00:00Z' },
    { city: 'paris', deadline: '2030-07-10', midnight: '2030-07-10T22:00:00Z' },
    { city: 'paris', deadline: '2030-12-10', midnight: '2030-12-10T23:00:00Z' },
    { city: 'auckland', deadline: '2030-07-10', midnight: '2030-07-10T12:00:00Z' },
    { city: 'auckland', deadline: '2030-12-10', midnight: '2030-12-10T11:00:00Z' },
  ] as const)('with a deadline of $deadline in $city', ({ city, deadline, midnight }) => {
    const fields = { cityId: CITY_IDS[city], deadline };

    it(`is created one second before ${midnight}`, async () => {
      const opportunity = await createTestOpportunity(club, fields);
      server.clock.setTime(midnight);
      server.clock.advanceTime(-1000);

      expect((await postApplication(adultPlayer, opportunity)).status).toBe(201);
    });

    it(`is refused at ${midnight}`, async () => {
      const opportunity = await createTestOpportunity(club, fields);
      server.clock.setTime(midnight);

      await expectRefusal(adultPlayer, opportunity, 'deadline_passed');
    });
  });
});
