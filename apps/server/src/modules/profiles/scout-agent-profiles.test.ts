import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../../testing/set-up-test-server';
import { createTestUser } from '../../../testing/users';

const server = await setUpTestServer();

describe('PUT /profile for a scout or agent', () => {
  it.each(['scout', 'agent'] as const)('stores the fields for the role %s', async (role) => {
    const { client } = await createTestUser(server, { role });
    const input = { organisation: 'Sahel Talents', regions: ['SN', 'ML'], bio: 'U19 defenders' };

    await client.put('/profile', input);

    expect((await client.get('/profile')).body).toMatchObject(input);
  });

  it('accepts null for every field', async () => {
    const { client } = await createTestUser(server, { role: 'scout' });

    const response = await client.put('/profile', { organisation: null, regions: null, bio: null });

    expect(response.body).toMatchObject({ organisation: null, regions: [], bio: '' });
  });

  it('reports a bio over the limit as a field error', async () => {
    const { client } = await createTestUser(server, { role: 'scout' });

    const response = await client.put('/profile', { bio: 'x'.repeat(1001) });

    expect(response.body.fieldErrors).toEqual({ bio: 'Use at most 1000 characters.' });
  });
});
