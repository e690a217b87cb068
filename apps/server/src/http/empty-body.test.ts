import { expect, it } from 'vitest';

import { createTestPlayer } from '../../testing/players';
import { setUpTestServer } from '../../testing/set-up-test-server';

const server = await setUpTestServer();

it.each(['application/json', 'application/x-www-form-urlencoded'])(
  'accepts a request with no body and the Content-Type %s',
  async (contentType) => {
    const { client } = await createTestPlayer(server);

    const response = await client
      .withHeaders({ 'content-type': contentType })
      .post('/profile/share-link');

    expect(response.status).toBe(200);
  },
);
