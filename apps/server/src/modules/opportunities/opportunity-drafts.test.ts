import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createTestClub } from '../../../testing/clubs';
import { createTestDraft, createTestOpportunity } from '../../../testing/opportunities';
import { setUpTestServer } from '../../../testing/set-up-test-server';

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
