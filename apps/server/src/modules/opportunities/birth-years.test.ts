import type { OpportunitySummary } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { createTestClub } from '../../../testing/clubs';
import {
  createTestDraft,
  createTestOpportunity,
  OPPORTUNITY_INPUT,
} from '../../../testing/opportunities';
import { listAllItems } from '../../../testing/pages';
import { createTestPlayer } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();

const BORN_IN_2012 = { minBirthYear: 2012, maxBirthYear: 2012 };

describe('applying to a trial for players born in 2012', () => {
  it.each([
    { birthDate: '2011-12-31', expectedStatus: 409 },
    { birthDate: '2012-01-01', expectedStatus: 201 },
    { birthDate: '2012-12-31', expectedStatus: 201 },
    { birthDate: '2013-01-01', expectedStatus: 409 },
  ])('returns $expectedStatus for $birthDate', async ({ birthDate, expectedStatus }) => {
    const opportunity = await createTestOpportunity(await createTestClub(server), BORN_IN_2012);
    const player = await createTestPlayer(server, { birthDate });

    const response = await player.client.post('/applications', { opportunityId: opportunity.id });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('saving an opportunity', () => {
  it.each([
    { fields: { minBirthYear: 2012, maxAge: 18 }, invalidField: 'minBirthYear' },
    { fields: { minBirthYear: 2013, maxBirthYear: 2012 }, invalidField: 'maxBirthYear' },
    { fields: { maxBirthYear: 12 }, invalidField: 'maxBirthYear' },
  ])('refuses $fields', async ({ fields, invalidField }) => {
    const club = await createTestClub(server);

    const response = await club.client.post('/opportunities', { ...OPPORTUNITY_INPUT, ...fields });

    expect(Object.keys(response.body.fieldErrors ?? {})).toEqual([invalidField]);
  });

  it('refuses to publish for players who are too young to have an account', async () => {
    const club = await createTestClub(server);
    const draft = await createTestDraft(club, { minBirthYear: 2018 });

    const response = await club.client.post(`/opportunities/${draft.id}/publish`);

    expect(response.body.fieldErrors).toEqual({ minBirthYear: 'Enter a value from 1900 to 2017.' });
  });
});

describe('the list, in 2030', () => {
  it.each([
    { limits: BORN_IN_2012, query: { minBirthYear: 2012, maxBirthYear: 2012 }, expectedCount: 1 },
    { limits: BORN_IN_2012, query: { maxBirthYear: 2011 }, expectedCount: 0 },
    { limits: BORN_IN_2012, query: { minBirthYear: 2013 }, expectedCount: 0 },
    { limits: BORN_IN_2012, query: { maxAge: 17 }, expectedCount: 1 },
    { limits: BORN_IN_2012, query: { maxAge: 16 }, expectedCount: 0 },
    { limits: BORN_IN_2012, query: { minAge: 18 }, expectedCount: 1 },
    { limits: BORN_IN_2012, query: { minAge: 19 }, expectedCount: 0 },
    { limits: { maxAge: 17 }, query: { maxBirthYear: 2012 }, expectedCount: 1 },
    { limits: { maxAge: 17 }, query: { maxBirthYear: 2011 }, expectedCount: 0 },
    { limits: { minAge: 18 }, query: { minBirthYear: 2013 }, expectedCount: 0 },
    { limits: {}, query: BORN_IN_2012, expectedCount: 1 },
  ])('has $expectedCount of $limits for $query', async ({ limits, query, expectedCount }) => {
    const club = await createTestClub(server);
    await createTestOpportunity(club, limits);

    const opportunities = await listAllItems<OpportunitySummary>(club.client, '/opportunities', {
      ...query,
      clubId: club.profile.id,
    });

    expect(opportunities).toHaveLength(expectedCount);
  });
});
