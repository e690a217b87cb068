import type { AlertFilters, OpportunitySummary } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { CITY_IDS } from '../../../testing/cities';
import { createTestClub } from '../../../testing/clubs';
import { listTestNotifications } from '../../../testing/notifications';
import {
  closeTestOpportunity,
  createTestOpportunity,
  type OpportunityFields,
} from '../../../testing/opportunities';
import { listAllItems } from '../../../testing/pages';
import {
  createTestPlayer,
  type TestPlayer,
  type TestPlayerOptions,
} from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';

const server = await setUpTestServer();

async function createSubscriber(filters: AlertFilters, options?: TestPlayerOptions) {
  const player = await createTestPlayer(server, options);
  await requireSuccess(player.client.put('/opportunity-alert', filters));
  return player;
}

async function listMatches(player: TestPlayer) {
  await server.runJobs();
  return listTestNotifications(player, 'opportunity_matched');
}

describe('for a woman of 25, born in 2005, who lives in Lyon', () => {
  it.each<[AlertFilters, OpportunityFields, boolean]>([
    [{}, { genderCategory: 'men' }, true],
    [{ fitsProfile: true }, { genderCategory: 'men' }, false],
    [{ fitsProfile: true }, { genderCategory: 'mixed', levels: ['pro'] }, true],
    [{ fitsProfile: true }, { genderCategory: 'women', minAge: 25, maxAge: 25 }, true],
    [{ fitsProfile: true }, { maxAge: 24 }, false],
    [{ fitsProfile: true }, { minBirthYear: 2005, maxBirthYear: 2005 }, true],
    [{ fitsProfile: true }, { maxBirthYear: 2004 }, false],
    [{ country: ['SN', 'ML'] }, { cityId: CITY_IDS.dakar }, true],
    [{ country: ['SN', 'ML'] }, {}, false],
    [{ type: ['event'] }, { type: 'trial' }, false],
    [{ position: ['GK'] }, { positions: [] }, true],
    [{ position: ['GK'] }, { positions: ['ST'] }, false],
    [{ level: ['pro'] }, { levels: ['semi-pro', 'pro'] }, true],
    [{ level: ['pro'] }, { levels: ['amateur'] }, false],
    [{ genderCategory: ['women'] }, { genderCategory: 'mixed' }, false],
    [{ maxAge: 18 }, { minAge: 19 }, false],
    [{ minAge: 18 }, { minBirthYear: 2013 }, false],
    [{ minAge: 18 }, { minBirthYear: 2012 }, true],
    [{ radiusKm: 50 }, { cityId: CITY_IDS.lyon }, true],
    [{ radiusKm: 50 }, { cityId: CITY_IDS.dakar }, false],
  ])('matches %j with %j, in the list and in the alert: %s', async (filters, fields, expected) => {
    const player = await createSubscriber(filters, {
      birthDate: '2005-03-10',
      genderCategory: 'women',
    });

    const { clubId } = await createTestOpportunity(await createTestClub(server), fields);

    const query = { ...filters, clubId };
    const listed = await listAllItems<OpportunitySummary>(player.client, '/opportunities', query);
    expect(listed).toHaveLength(Number(expected));
    expect(await listMatches(player)).toHaveLength(Number(expected));
  });
});

it('adds a later match of the same day to a notification that was read', async () => {
  const player = await createSubscriber({});
  const club = await createTestClub(server);
  await createTestOpportunity(club);
  await server.runJobs();
  await requireSuccess(player.client.post('/notifications/read', {}));

  await createTestOpportunity(club);

  expect(await listMatches(player)).toMatchObject([{ eventCount: 2, isRead: false }]);
});

it('does not notify again when an opportunity is reopened', async () => {
  const player = await createSubscriber({});
  const club = await createTestClub(server);
  const { id } = await createTestOpportunity(club);
  await server.runJobs();
  await closeTestOpportunity(club, id);

  await requireSuccess(club.client.post(`/opportunities/${id}/publish`));

  expect(await listMatches(player)).toMatchObject([{ eventCount: 1 }]);
});

it('does not notify a child of an unverified club’s opportunity', async () => {
  const guardianConsent = { guardianName: 'Mariam Keïta' };
  const child = await createSubscriber({}, { birthDate: '2016-01-01', guardianConsent });

  await createTestOpportunity(await createTestClub(server, { isVerified: false }));

  expect(await listMatches(child)).toEqual([]);
});

it('keeps only the latest filters', async () => {
  const { client } = await createSubscriber({ country: ['SN'] });

  await client.put('/opportunity-alert', { level: ['pro'] });

  expect((await client.get('/opportunity-alert')).body).toEqual({ filters: { level: ['pro'] } });
});

it('stops notifying once the alert is deleted', async () => {
  const player = await createSubscriber({});
  await requireSuccess(player.client.delete('/opportunity-alert'));

  await createTestOpportunity(await createTestClub(server));

  expect(await listMatches(player)).toEqual([]);
});
