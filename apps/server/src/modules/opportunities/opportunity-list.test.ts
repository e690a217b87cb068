import type { ParsedUrlQueryInput } from 'node:querystring';

import type { OpportunitySummary } from '@lucarne/contracts';
import { beforeEach, describe, expect, it } from 'vitest';

import { submitTestApplication } from '../../../testing/applications';
import { CITY_IDS } from '../../../testing/cities';
import { createTestClub } from '../../../testing/clubs';
import {
  closeTestOpportunity,
  createTestDraft,
  createTestOpportunity,
  type OpportunityFields,
} from '../../../testing/opportunities';
import { listAllItems } from '../../../testing/pages';
import { createTestPlayer } from '../../../testing/players';
import { RESTRICTIONS, restrictTestUser } from '../../../testing/restrictions';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();
const club = await createTestClub(server);
const player = await createTestPlayer(server, { cityId: CITY_IDS.lyon });

beforeEach(() => server.database.deleteFrom('opportunities').execute());

function listOpportunities(query?: ParsedUrlQueryInput) {
  return listAllItems<OpportunitySummary>(player.client, '/opportunities', query);
}

describe('the pagination of GET /opportunities', () => {
  it('sorts by event date, then distance', async () => {
    await createTestOpportunity(club, { eventDate: '2090-08-02', cityId: CITY_IDS.lyon });
    await createTestOpportunity(club, { eventDate: '2090-08-01', cityId: CITY_IDS.dakar });
    await createTestOpportunity(club, { eventDate: '2090-08-01', cityId: CITY_IDS.paris });

    const items = await listOpportunities();

    expect(items.map((item) => item.city)).toEqual(['Paris', 'Dakar', 'Lyon']);
  });

  it('keeps the order across pages when dates and distances are equal', async () => {
    for (const cityId of [CITY_IDS.paris, CITY_IDS.lyon, CITY_IDS.paris, CITY_IDS.paris]) {
      await createTestOpportunity(club, { cityId, eventDate: '2090-08-01' });
      await createTestOpportunity(club, { cityId, eventDate: '2090-08-02' });
    }

    const pagedItems = await listOpportunities({ limit: 3 });

    expect(pagedItems).toHaveLength(8);
    expect(pagedItems).toEqual(await listOpportunities({ limit: 100 }));
  });

  it('returns 400 for a cursor that is not a sort key', async () => {
    const response = await player.client.get('/opportunities', { cursor: 'abc' });

    expect(response.body).toMatchObject({ status: 400, code: 'invalid_cursor' });
  });
});

describe('an item of GET /opportunities', () => {
  it('has its distance from the caller’s city', async () => {
    await createTestOpportunity(club, { cityId: CITY_IDS.paris });

    expect(await listOpportunities()).toMatchObject([{ distanceKm: expect.closeTo(393, -1) }]);
  });

  it('has the distance from lat and lng to its map pin', async () => {
    await createTestOpportunity(club, { geo: { lat: 46, lng: 5 } });

    expect(await listOpportunities({ lat: 45, lng: 5 })).toMatchObject([{ distanceKm: 111.2 }]);
  });

  it('has the caller’s application, not that of another player', async () => {
    const { id } = await createTestOpportunity(club);
    await submitTestApplication(await createTestPlayer(server), id);
    const application = await submitTestApplication(player, id);

    expect(await listOpportunities()).toMatchObject([
      { application: { id: application.id, status: 'submitted' } },
    ]);
  });

  it('has isDeadlinePassed set once its deadline has passed', async () => {
    await createTestOpportunity(club, { deadline: '2030-06-20' });
    server.clock.setTime('2030-06-21T12:00:00Z');

    expect(await listOpportunities()).toMatchObject([{ isDeadlinePassed: true }]);
  });
});

describe('GET /opportunities', () => {
  it('omits a draft', async () => {
    await createTestDraft(club);

    expect(await listOpportunities()).toEqual([]);
  });

  it('omits a closed opportunity', async () => {
    await closeTestOpportunity(club, (await createTestOpportunity(club)).id);

    expect(await listOpportunities()).toEqual([]);
  });

  it('omits a past event that the job has not closed yet', async () => {
    await createTestOpportunity(club, { eventDate: '2030-06-20', deadline: '2030-06-20' });
    server.clock.setTime('2030-06-20T22:00:00Z');

    expect(await listOpportunities()).toEqual([]);
  });

  it.each(RESTRICTIONS)('omits an opportunity of a %s club', async (restriction) => {
    const hiddenClub = await createTestClub(server);
    await createTestOpportunity(hiddenClub);
    await restrictTestUser(server, hiddenClub, restriction, player);

    expect(await listOpportunities()).toEqual([]);
  });
});

describe('the filters of GET /opportunities', () => {
  const { dakar, bamako, lyon, paris, saintEtienne } = CITY_IDS;

  it.each<[ParsedUrlQueryInput, OpportunityFields, OpportunityFields]>([
    [{ type: ['event', 'recruitment'] }, { type: 'event' }, { type: 'trial' }],
    [{ position: ['CB', 'ST'] }, { positions: ['GK', 'ST'] }, { positions: ['GK'] }],
    [{ position: 'CB' }, { positions: [] }, { positions: ['GK'] }],
    [{ minAge: 17 }, { maxAge: 17 }, { maxAge: 16 }],
    [{ maxAge: 17 }, { minAge: 17 }, { minAge: 18 }],
    [
      { minAge: 16, maxAge: 18 },
      { minAge: 18, maxAge: 23 },
      { minAge: 19, maxAge: 23 },
    ],
    [{ minAge: 16, maxAge: 18 }, { minAge: null, maxAge: null }, { maxAge: 15 }],
    [{ level: ['pro', 'academy'] }, { levels: ['amateur', 'pro'] }, { levels: ['semi-pro'] }],
    [{ genderCategory: 'women' }, { genderCategory: 'women' }, { genderCategory: 'men' }],
    [{ country: ['SN', 'ML'] }, { cityId: bamako }, { cityId: lyon }],
    [{ radiusKm: 100 }, { cityId: saintEtienne }, { cityId: paris }],
    [{ radiusKm: 25, lat: 14.7, lng: -17.4 }, { cityId: dakar }, { cityId: lyon }],
    [{ country: 'SN', type: 'event' }, { cityId: dakar, type: 'event' }, { cityId: dakar }],
  ])(
    'the query %j matches an opportunity with %j, not one with %j',
    async (query, matchingFields, otherFields) => {
      const { id } = await createTestOpportunity(club, matchingFields);
      await createTestOpportunity(club, otherFields);

      expect(await listOpportunities(query)).toMatchObject([{ id }]);
    },
  );

  it('clubId matches the opportunities of that club', async () => {
    const { id } = await createTestOpportunity(club);
    await createTestOpportunity(await createTestClub(server));

    expect(await listOpportunities({ clubId: club.profile.id })).toMatchObject([{ id }]);
  });
});
