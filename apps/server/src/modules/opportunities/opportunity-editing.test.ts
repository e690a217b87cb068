import { describe, expect, it } from 'vitest';

import { createTestApplication, type TestApplication } from '../../../testing/applications';
import { CITY_IDS } from '../../../testing/cities';
import { createTestClub } from '../../../testing/clubs';
import { listTestNotifications } from '../../../testing/notifications';
import {
  closeTestOpportunity,
  createTestDraft,
  createTestOpportunity,
  type OpportunityFields,
} from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { requireSuccess } from '../../../testing/test-client';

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

describe('an edit of a published opportunity', () => {
  async function listNotificationsAfterEdit(
    { club, player, opportunity }: TestApplication,
    changes: OpportunityFields,
  ) {
    await requireSuccess(
      club.client.put(`/opportunities/${opportunity.id}`, { ...opportunity, ...changes }),
    );
    return listTestNotifications(player, 'opportunity_changed');
  }

  it.each([
    ['the date', { eventDate: '2090-07-21' }],
    ['the time', { startTime: '15:00' }],
    ['the city', { cityId: CITY_IDS.paris }],
    ['the map pin', { geo: { lat: 45.72, lng: 4.83 } }],
    ['the address', { venueAddress: 'Stade de Gerland' }],
    ['the date and the time', { eventDate: '2090-07-21', startTime: '15:00' }],
  ])('notifies an applicant once when it changes %s', async (_description, changes) => {
    const testApplication = await createTestApplication(server);

    expect(await listNotificationsAfterEdit(testApplication, changes)).toHaveLength(1);
  });

  it.each([
    ['only the description', { description: 'Bring boots.' }],
    ['nothing', {}],
  ])('does not notify an applicant when it changes %s', async (_description, changes) => {
    const testApplication = await createTestApplication(server);

    expect(await listNotificationsAfterEdit(testApplication, changes)).toEqual([]);
  });

  it.each(['submitted', 'in_review', 'shortlisted', 'accepted'] as const)(
    'notifies an applicant whose status is %s',
    async (status) => {
      const testApplication = await createTestApplication(server, { status });

      const items = await listNotificationsAfterEdit(testApplication, { startTime: '15:00' });

      expect(items).toHaveLength(1);
    },
  );

  it.each(['rejected', 'withdrawn'] as const)(
    'does not notify an applicant whose status is %s',
    async (status) => {
      const testApplication = await createTestApplication(server, { status });

      const items = await listNotificationsAfterEdit(testApplication, { startTime: '15:00' });

      expect(items).toEqual([]);
    },
  );

  it('notifies an accepted player after the opportunity is closed', async () => {
    const testApplication = await createTestApplication(server, { status: 'accepted' });
    await closeTestOpportunity(testApplication.club, testApplication.opportunity.id);

    const items = await listNotificationsAfterEdit(testApplication, { startTime: '15:00' });

    expect(items).toHaveLength(1);
  });
});
