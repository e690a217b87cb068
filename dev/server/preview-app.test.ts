import { randomUUID } from 'node:crypto';

import { createAccessToken } from '@lucarne/server/access/access-tokens';
import { setUpTestServer } from '@lucarne/server/testing/set-up-test-server';
import { createTestUser } from '@lucarne/server/testing/users';
import { afterAll, expect, it } from 'vitest';

import { createDevelopmentApp } from './preview-app';

const server = await setUpTestServer();
const app = await createDevelopmentApp(server);
afterAll(() => app.close());

it.each([
  ['the preview', '127.0.0.1:3000'],
  ['a phone', '192.168.1.20:3000'],
])('gives %s URLs on the address that it uses', async (_client, host) => {
  const { sessionId } = await createTestUser(server, { role: 'player' });
  const id = randomUUID();

  const response = await app.inject({
    method: 'POST',
    url: '/videos',
    headers: { host, authorization: `Bearer ${createAccessToken(server, sessionId)}` },
    body: { id, title: 'Highlights', sizeBytes: 1000 },
  });

  expect(response.json()).toMatchObject({ uploadUrl: `http://${host}/uploads/${id}` });
});
