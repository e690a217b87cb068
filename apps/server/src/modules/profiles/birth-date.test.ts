import { describe, expect, it } from 'vitest';

import { createTestPlayer, PROFILE_INPUT, updateTestProfile } from '../../../testing/players';
import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';

const server = await setUpTestServer();
const scout = await createTestUser(server, { role: 'scout' });

describe('PUT /profile around the 13th birthday', () => {
  it.each([
    ['2017-06-15', '2030-06-14T23:59:00Z', 400],
    ['2017-06-15', '2030-06-15T00:00:00Z', 200],
    ['2020-02-29', '2033-02-28T23:59:00Z', 400],
    ['2020-02-29', '2033-03-01T00:00:00Z', 200],
  ])('answers birthDate %s at %s with %i', async (birthDate, time, expected) => {
    const { client } = await createTestUser(server, { role: 'player' });
    server.clock.setTime(time);

    const response = await client.put('/profile', { ...PROFILE_INPUT, birthDate });

    expect(response.status).toBe(expected);
  });
});

describe('GET /players/:id around the 16th birthday, without consent', () => {
  it.each([
    ['2015-06-15', '2031-06-14T23:59:00Z', 404],
    ['2015-06-15', '2031-06-15T00:00:00Z', 200],
    ['2016-02-29', '2032-02-28T23:59:00Z', 404],
    ['2016-02-29', '2032-02-29T00:00:00Z', 200],
  ])(
    'answers a request for a player born on %s, sent at %s, with %i',
    async (birthDate, time, expected) => {
      const { profile } = await createTestPlayer(server, { birthDate });
      server.clock.setTime(time);

      const response = await scout.client.get(`/players/${profile.id}`);

      expect(response.status).toBe(expected);
    },
  );
});

describe('a birth date edit', () => {
  it('is refused when it makes a minor older', async () => {
    const { client } = await createTestPlayer(server, { birthDate: '2014-01-02' });

    const response = await client.put('/profile', { birthDate: '2014-01-01' });

    expect(response.status).toBe(400);
    expect(response.body.fieldErrors?.birthDate).toContain('Contact support');
  });

  it('is accepted when it makes a minor younger', async () => {
    const { client } = await createTestPlayer(server, { birthDate: '2013-01-01' });

    const profile = await updateTestProfile(client, { birthDate: '2014-01-01' });

    expect(profile.age).toBe(16);
  });
});
