import type { PlayerProfile } from '@lucarne/contracts';
import { describe, expect, it } from 'vitest';

import { uploadTestImage } from '../../../testing/images';
import { createTestPlayer, PROFILE_INPUT, saveTestProfile } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';

const server = await setUpTestServer();

describe('GET /profile', () => {
  it('returns empty fields before the first save', async () => {
    const { client } = await createTestUser(server, { role: 'player' });

    const { body } = await client.get('/profile');

    expect(body).toMatchObject({ isSaved: false, birthDate: null, level: null, positions: [] });
  });

  it('returns 403 for a club', async () => {
    const { client } = await createTestUser(server, { role: 'club' });

    expect((await client.get('/profile')).status).toBe(403);
  });
});

describe('PUT /profile for a player', () => {
  it('stores every field', async () => {
    const { client } = await createTestUser(server, { role: 'player' });
    const input = {
      birthDate: '2012-09-30',
      nationality: 'CI',
      secondNationality: 'FR',
      genderCategory: 'women',
      positions: ['W', 'ST', 'AM'],
      strongFoot: 'left',
      heightCm: 168,
      weightKg: 59,
      level: 'academy',
      objectives: 'Signer pro.\nJouer la CAN.',
      available: false,
      visibility: 'hidden',
      careerEntries: [
        { clubName: 'ASEC', fromYear: 2028, toYear: null, positions: ['W'], goalCount: 14 },
        { clubName: 'Juventus de Yopougon', fromYear: 2025, toYear: 2028, country: 'CI' },
      ],
    };

    await client.put('/profile', input);

    expect((await client.get('/profile')).body).toMatchObject({ ...input, isSaved: true, age: 17 });
  });

  it('replaces the career entries', async () => {
    const { client } = await createTestPlayer(server, {
      careerEntries: [{ clubName: 'Old FC', fromYear: 2020 }],
    });

    const profile = await saveTestProfile(client, {
      careerEntries: [{ clubName: 'New FC', fromYear: 2024 }],
    });

    expect(profile.careerEntries).toMatchObject([{ clubName: 'New FC' }]);
  });

  it('saves nothing when one field is invalid', async () => {
    const { client, profile } = await createTestPlayer(server);

    const response = await client.put('/profile', { ...profile, level: 'pro', heightCm: 250 });

    expect(response.body.fieldErrors).toEqual({
      heightCm: 'Height must be between 120 and 230 cm.',
    });
    expect((await client.get('/profile')).body).toEqual(profile);
  });

  it("refuses another user's photoId", async () => {
    const { client } = await createTestPlayer(server);
    const image = await uploadTestImage((await createTestPlayer(server)).client);

    const response = await client.put('/profile', { ...PROFILE_INPUT, photoId: image.id });

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors).toHaveProperty('photoId');
  });
});

describe('expectedUpdatedAt', () => {
  it('returns 409 when another save came first', async () => {
    const { client, profile } = await createTestPlayer(server);
    await saveTestProfile(client, { objectives: 'Saved on another phone' });

    const response = await client.put('/profile', {
      ...profile,
      expectedUpdatedAt: profile.updatedAt,
    });

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('profile_modified');
  });

  it('accepts exactly one of several concurrent saves', async () => {
    const { client, profile } = await createTestPlayer(server);
    const input = { ...PROFILE_INPUT, expectedUpdatedAt: profile.updatedAt };

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => client.put('/profile', input)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  });

  it('increases updatedAt even when the clock is behind the previous save', async () => {
    const { client, profile } = await createTestPlayer(server);
    server.clock.advanceTime(-1000);

    const { body } = await client.put<PlayerProfile>('/profile', PROFILE_INPUT);

    expect(Date.parse(body.updatedAt)).toBeGreaterThan(Date.parse(profile.updatedAt));
  });
});
