import { describe, expect, it } from 'vitest';

import { createTestApplication } from '../../../testing/applications';
import { CITY_IDS } from '../../../testing/cities';
import { createTestClub } from '../../../testing/clubs';
import { listTestNotifications } from '../../../testing/notifications';
import {
  closeTestOpportunity,
  createTestDraft,
  createTestOpportunity,
} from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';

const server = await setUpTestServer();

describe('PUT /opportunities/:id', async () => {
  const club = await createTestClub(server);

  it('lets a draft lose a field that publishing requires', async () => {
    const draft = await createTestDraft(club);

    const response = await club.client.put(`/opportunities/${draft.id}`, {
      ...draft,
      description: '',
    });

    expect(response.body).toMatchObject({ status: 'draft', description: null });
  });

  it('keeps an open opportunity publishable', async () => {
    const trial = await createTestOpportunity(club);

    const response = await club.client.put(`/opportunities/${trial.id}`, {
      ...trial,
      cityId: null,
    });

    expect(response.body.fieldErrors).toEqual({ cityId: 'This field is required.' });
  });

  it('accepts an edit that keeps a passed deadline', async () => {
    const trial = await createTestOpportunity(club, { deadline: '2030-06-20' });
    server.clock.setTime('2030-06-25T12:00:00Z');

    const response = await club.client.put(`/opportunities/${trial.id}`, {
      ...trial,
      startTime: '09:30',
    });

    expect(response.body).toMatchObject({ status: 'open', startTime: '09:30' });
  });

  it('refuses to move the deadline to another past date', async () => {
    const trial = await createTestOpportunity(club, { deadline: '2030-06-20' });
    server.clock.setTime('2030-06-25T12:00:00Z');

    const response = await club.client.put(`/opportunities/${trial.id}`, {
      ...trial,
      deadline: '2030-06-22',
    });

    expect(response.body.fieldErrors).toEqual({ deadline: 'This date has already passed.' });
  });

  it('does not reopen a closed opportunity', async () => {
    const trial = await createTestOpportunity(club);
    await closeTestOpportunity(club, trial.id);

    const response = await club.client.put(`/opportunities/${trial.id}`, { ...trial, places: 30 });

    expect(response.body).toMatchObject({ status: 'closed', places: 30 });
  });

  it('refuses a cancelled opportunity', async () => {
    const trial = await createTestOpportunity(club);
    await closeTestOpportunity(club, trial.id, 'Flooded pitch');

    const response = await club.client.put(`/opportunities/${trial.id}`, trial);

    expect(response.body).toMatchObject({ status: 409, code: 'opportunity_cancelled' });
  });

  it('refuses a closed opportunity whose event has passed', async () => {
    const trial = await createTestOpportunity(club, {
      eventDate: '2030-06-20',
      deadline: '2030-06-20',
    });
    await closeTestOpportunity(club, trial.id);
    server.clock.setTime('2030-06-21T12:00:00Z');

    const response = await club.client.put(`/opportunities/${trial.id}`, trial);

    expect(response.body).toMatchObject({ status: 409, code: 'opportunity_closed' });
  });
});

describe('the notification of an edit', () => {
  it.each([
    { change: { eventDate: '2090-07-21' }, expectedCount: 1 },
    { change: { startTime: '15:00' }, expectedCount: 1 },
    { change: { cityId: CITY_IDS.paris }, expectedCount: 1 },
    { change: { geo: { lat: 45.72, lng: 4.83 } }, expectedCount: 1 },
    { change: { venueAddress: 'Stade de Gerland' }, expectedCount: 1 },
    { change: { eventDate: '2090-07-21', startTime: '15:00' }, expectedCount: 1 },
    { change: { description: 'Bring boots.' }, expectedCount: 0 },
    { change: {}, expectedCount: 0 },
  ])('is sent $expectedCount times for $change', async ({ change, expectedCount }) => {
    const { club, player, opportunity } = await createTestApplication(server);

    const response = await club.client.put(`/opportunities/${opportunity.id}`, {
      ...opportunity,
      ...change,
    });

    expect(response.status).toBe(200);
    expect(await listTestNotifications(player, 'opportunity_changed')).toHaveLength(expectedCount);
  });

  it('reaches an accepted player after closing', async () => {
    const { club, player, opportunity } = await createTestApplication(server, {
      status: 'accepted',
    });
    await closeTestOpportunity(club, opportunity.id);

    await club.client.put(`/opportunities/${opportunity.id}`, {
      ...opportunity,
      startTime: '15:00',
    });

    expect(await listTestNotifications(player, 'opportunity_changed')).toHaveLength(1);
  });

  it.each([
    ['submitted', 1],
    ['in_review', 1],
    ['shortlisted', 1],
    ['accepted', 1],
    ['rejected', 0],
    ['withdrawn', 0],
  ] as const)('reaches a %s applicant %i times', async (status, expectedCount) => {
    const { club, player, opportunity } = await createTestApplication(server, { status });

    await club.client.put(`/opportunities/${opportunity.id}`, {
      ...opportunity,
      startTime: '15:00',
    });

    expect(await listTestNotifications(player, 'opportunity_changed')).toHaveLength(expectedCount);
  });
});
