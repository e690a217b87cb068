import { randomUUID } from 'node:crypto';

import type { Opportunity } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { CITY_IDS } from '../../../testing/cities';
import { createTestClub } from '../../../testing/clubs';
import {
  closeTestOpportunity,
  createTestDraft,
  createTestOpportunity,
} from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';

const server = await setUpTestServer();
const club = await createTestClub(server);

describe('POST /opportunities', () => {
  it('creates a draft from a title and a type', async () => {
    const response = await club.client.post('/opportunities', { title: 'U17', type: 'event' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ status: 'draft', geo: null, isDeadlinePassed: false });
  });

  it('updates the draft when the request repeats its id', async () => {
    const id = randomUUID();
    await club.client.post('/opportunities', { id, title: 'U17', type: 'trial' });

    const response = await club.client.post('/opportunities', { id, title: 'U19', type: 'trial' });

    expect(response.body).toMatchObject({ id, title: 'U19' });
  });

  it('returns 404 for the id of another club’s opportunity', async () => {
    const { id } = await createTestOpportunity(await createTestClub(server));

    const response = await club.client.post('/opportunities', { id, title: 'U19', type: 'trial' });

    expect(response.status).toBe(404);
  });

  it('uses the coordinates of the city when there is no map pin', async () => {
    const draft = await createTestDraft(club, { cityId: club.profile.cityId, geo: null });

    expect(draft).toMatchObject({ geo: club.profile.geo, hasMapPin: false });
  });

  it('stores a map pin', async () => {
    const draft = await createTestDraft(club, { geo: { lat: 45.7238, lng: 4.8322 } });

    expect(draft).toMatchObject({ geo: { lat: 45.7238, lng: 4.8322 }, hasMapPin: true });
  });

  it('reports an unknown cityId as a field error', async () => {
    const response = await club.client.post('/opportunities', {
      title: 'U17',
      type: 'trial',
      cityId: 1,
    });

    expect(response.body.fieldErrors).toHaveProperty('cityId');
  });
});

describe('DELETE /opportunities/:id', () => {
  it('deletes a draft', async () => {
    const draft = await createTestDraft(club);

    const response = await club.client.delete(`/opportunities/${draft.id}`);

    expect(response.status).toBe(204);
    expect((await club.client.get(`/opportunities/${draft.id}`)).status).toBe(404);
  });

  it('refuses a published opportunity', async () => {
    const opportunity = await createTestOpportunity(club);

    const response = await club.client.delete(`/opportunities/${opportunity.id}`);

    expect(response.body).toMatchObject({ status: 409, code: 'opportunity_already_published' });
  });
});

describe('POST /opportunities/:id/publish', () => {
  it('opens a complete draft', async () => {
    const draft = await createTestDraft(club);

    const response = await club.client.post<Opportunity>(`/opportunities/${draft.id}/publish`);

    expect(response.body.status).toBe('open');
  });

  it('succeeds on a retry that arrives after the deadline', async () => {
    const { id } = await createTestOpportunity(club, { deadline: '2030-06-15' });
    server.clock.setTime('2030-06-16T12:00:00Z');

    const response = await club.client.post<Opportunity>(`/opportunities/${id}/publish`);

    expect(response.body.status).toBe('open');
  });

  it('names every missing field', async () => {
    const draft = await club.client.post<Opportunity>('/opportunities', {
      title: 'U17',
      type: 'trial',
    });

    const response = await club.client.post(`/opportunities/${draft.body.id}/publish`);

    expect(Object.keys(response.body.fieldErrors ?? {}).sort()).toEqual([
      'cityId',
      'deadline',
      'description',
      'eventDate',
      'genderCategory',
      'levels',
    ]);
  });

  it.each([
    [200, 'Dakar', CITY_IDS.dakar],
    [400, 'Auckland', CITY_IDS.auckland],
  ])(
    'returns %i at 20:00 UTC for a deadline of that date in %s',
    async (expectedStatus, _description, cityId) => {
      server.clock.setTime('2030-06-15T20:00:00Z');
      const draft = await createTestDraft(club, { cityId, deadline: '2030-06-15' });

      const response = await club.client.post(`/opportunities/${draft.id}/publish`);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('opens the draft of a club whose profile is not saved', async () => {
    const unsavedClub = await createTestUser(server, { role: 'club' });
    const draft = await createTestDraft(unsavedClub);

    const response = await unsavedClub.client.post(`/opportunities/${draft.id}/publish`);

    expect(response.body).toMatchObject({ status: 'open' });
  });

  it('does not reopen a closed opportunity', async () => {
    const { id } = await createTestOpportunity(club);
    await closeTestOpportunity(club, id);

    const response = await club.client.post(`/opportunities/${id}/publish`);

    expect(response.body).toMatchObject({ status: 409, code: 'opportunity_closed' });
  });
});
