import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { CITY_IDS } from '../testing/cities';
import { createTestClub } from '../testing/clubs';
import { createTestDraft, createTestOpportunity } from '../testing/opportunities';
import { createTestPlayer, updateTestProfile } from '../testing/players';
import { setUpTestServer } from '../testing/set-up-test-server';
import { createTestUser } from '../testing/users';

const server = await setUpTestServer();

describe('PUT /profile for a player', () => {
  const careerEntry = { id: randomUUID(), clubName: 'AS Pikine', fromYear: 2024 };

  it('keeps the omitted fields', async () => {
    const { client, profile } = await createTestPlayer(server, {
      weightKg: 70,
      objectives: 'A trial in Belgium',
      careerEntries: [careerEntry],
    });

    const response = await client.put('/profile', { heightCm: 183 });

    expect(response.body).toEqual({ ...profile, heightCm: 183, updatedAt: expect.any(String) });
  });

  it('clears the null fields', async () => {
    const { client } = await createTestPlayer(server, {
      weightKg: 70,
      objectives: 'A trial in Belgium',
      careerEntries: [careerEntry],
    });

    const changes = { weightKg: null, objectives: null, careerEntries: null };
    const response = await client.put('/profile', changes);

    expect(response.body).toMatchObject({ weightKg: null, objectives: '', careerEntries: [] });
  });

  it('refuses null for a required field', async () => {
    const { client } = await createTestPlayer(server);

    const response = await client.put('/profile', { level: null });

    expect(response.body.fieldErrors).toEqual({ level: expect.any(String) });
  });

  it('requires every required field at the first save', async () => {
    const { client } = await createTestUser(server, { role: 'player' });

    const response = await client.put('/profile', { heightCm: 183 });

    expect(response.body.fieldErrors).toHaveProperty('birthDate');
  });

  it('keeps the id of a career entry, even one that another player uses', async () => {
    await createTestPlayer(server, { careerEntries: [careerEntry] });
    const { client } = await createTestPlayer(server);

    const profile = await updateTestProfile(client, { careerEntries: [careerEntry] });

    expect(profile.careerEntries).toMatchObject([careerEntry]);
  });

  it('refuses two career entries with one id', async () => {
    const { client } = await createTestPlayer(server);

    const response = await client.put('/profile', { careerEntries: [careerEntry, careerEntry] });

    expect(response.body.fieldErrors).toEqual({ careerEntries: expect.any(String) });
  });
});

describe('PUT /profile for a scout', () => {
  it.each([{ bio: 'U19 defenders' }, {}])('keeps the fields that %j omits', async (changes) => {
    const { client } = await createTestUser(server, { role: 'scout' });
    await client.put('/profile', { organisation: 'Sahel Talents', regions: ['SN'] });

    const { body } = await client.put('/profile', changes);

    expect(body).toMatchObject({ organisation: 'Sahel Talents', regions: ['SN'], ...changes });
  });
});

describe('PUT /club', () => {
  it('keeps both of two concurrent changes to different fields', async () => {
    const { client, profile } = await createTestClub(server);

    await Promise.all([
      client.put('/club', { description: 'Founded in 1921.' }),
      client.put('/club', { level: 'pro' }),
    ]);

    const { body } = await client.get('/club');
    expect(body).toEqual({ ...profile, description: 'Founded in 1921.', level: 'pro' });
  });

  it('requires the kind and the level at the first save', async () => {
    const { client } = await createTestUser(server, { role: 'club' });

    const { body } = await client.put('/club', { description: 'Founded in 1921.' });

    expect(body.fieldErrors).toEqual({ kind: expect.any(String), level: expect.any(String) });
  });
});

describe('PUT /opportunities/:id', async () => {
  const club = await createTestClub(server);
  const geo = { lat: 45.7238, lng: 4.8322 };

  it('keeps the omitted fields and the map pin', async () => {
    const opportunity = await createTestOpportunity(club, { geo, places: 12 });

    const { body } = await club.client.put(`/opportunities/${opportunity.id}`, { title: 'U19' });

    expect(body).toEqual({ ...opportunity, title: 'U19' });
  });

  it.each([geo, null])('moves a venue with the pin %j to a new city', async (pin) => {
    const { id } = await createTestDraft(club, { geo: pin });

    const { body } = await club.client.put(`/opportunities/${id}`, { cityId: CITY_IDS.dakar });

    expect(body).toMatchObject({ city: 'Dakar', hasMapPin: false });
  });

  it('validates a field against the stored ones', async () => {
    const { id } = await createTestDraft(club, { minAge: 18, maxAge: 21 });

    const { body } = await club.client.put(`/opportunities/${id}`, { minAge: 23 });

    expect(body.fieldErrors).toEqual({ maxAge: expect.any(String) });
  });

  it('refuses to clear a field that publication requires', async () => {
    const { id } = await createTestOpportunity(club);

    const { body } = await club.client.put(`/opportunities/${id}`, { description: null });

    expect(body.fieldErrors).toEqual({ description: expect.any(String) });
  });
});
