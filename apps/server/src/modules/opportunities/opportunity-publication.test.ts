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

  it('reopens a closed opportunity once its deadline is later', async () => {
    const { id } = await createTestOpportunity(club, { deadline: '2030-06-16' });
    await closeTestOpportunity(club, id);
    server.clock.setTime('2030-06-20T12:00:00.000Z');
    await club.client.put(`/opportunities/${id}`, { deadline: '2030-06-30' });

    const response = await club.client.post(`/opportunities/${id}/publish`);

    expect(response.body).toMatchObject({ status: 'open' });
  });

  it('does not reopen after the deadline', async () => {
    const { id } = await createTestOpportunity(club, { deadline: '2030-06-16' });
    await closeTestOpportunity(club, id);
    server.clock.setTime('2030-06-20T12:00:00.000Z');

    const response = await club.client.post(`/opportunities/${id}/publish`);

    expect(response.body).toMatchObject({ status: 409, code: 'deadline_passed' });
  });

  it('does not reopen a cancelled opportunity', async () => {
    const { id } = await createTestOpportunity(club);
    await closeTestOpportunity(club, id, 'The pitch is flooded.');

    const response = await club.client.post(`/opportunities/${id}/publish`);

    expect(response.body).toMatchObject({ status: 409, code: 'opportunity_closed' });
  });
});
