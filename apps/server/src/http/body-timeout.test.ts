import { once } from 'node:events';
import { request } from 'node:http';

import Fastify from 'fastify';
import { afterAll, expect, it } from 'vitest';

import { createBodyTimeoutHook } from './body-timeout';

const app = Fastify({ forceCloseConnections: true })
  .addHook('onRequest', createBodyTimeoutHook(100))
  .post('/limited', () => 'received')
  .post('/unlimited', { config: { hasUnlimitedBodyTime: true } }, () => 'received');
const url = await app.listen({ host: '127.0.0.1', port: 0 });
afterAll(() => app.close());

/** Returns once the server has received the first of the body's two bytes. */
async function openRequest(path: string) {
  const headers = { 'content-type': 'text/plain', 'content-length': 2 };
  const pendingRequest = request(url + path, { method: 'POST', headers });
  pendingRequest.write('a');
  await once(app.server, 'request');
  return pendingRequest;
}

it('closes the connection of a body that is incomplete at the timeout', async () => {
  const limitedRequest = await openRequest('/limited');

  await expect(once(limitedRequest, 'response')).rejects.toMatchObject({ code: 'ECONNRESET' });
});

it('accepts a body after the timeout on a route with hasUnlimitedBodyTime', async () => {
  const unlimitedRequest = await openRequest('/unlimited');
  await once(await openRequest('/limited'), 'error');

  const responses = await once(unlimitedRequest.end('b'), 'response');

  expect(responses).toMatchObject([{ statusCode: 200 }]);
});
