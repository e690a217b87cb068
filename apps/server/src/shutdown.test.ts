import { once } from 'node:events';
import { Agent, request, type IncomingMessage } from 'node:http';

import { pino } from 'pino';
import { expect, it, vi } from 'vitest';

import { createTestEnvironment } from '../testing/test-environment';
import { createApp } from './app';
import { parseConfig } from './config';
import { createContext } from './context';
import { HOUR_MS } from './infrastructure/clock';
import { closeApp } from './shutdown';

/** Sends the first half of the body `{}` on a keep-alive connection. */
async function startPartialRequest() {
  const config = parseConfig(createTestEnvironment('unused', 'unused'));
  const app = await createApp(createContext(config, pino({ level: 'silent' })));
  app.post('/items', { config: { access: 'public' } }, () => ({}));
  const url = await app.listen({ host: config.host, port: config.port });

  const agent = new Agent({ keepAlive: true });
  const headers = { 'content-type': 'application/json' };
  const partialRequest = request(`${url}/items`, { method: 'POST', agent, headers });
  partialRequest.write('{');
  await once(app.server, 'request');
  return { app, partialRequest };
}

it('answers a request in flight, then closes without waiting for its connection', async () => {
  const { app, partialRequest } = await startPartialRequest();

  const closing = closeApp(app, HOUR_MS);
  await vi.waitUntil(() => !app.server.listening, { timeout: 10_000 });
  const [response] = (await once(partialRequest.end('}'), 'response')) as [IncomingMessage];
  await closing;

  expect(response.statusCode).toBe(200);
});

it('closes a stalled request after the grace period', async () => {
  const { app, partialRequest } = await startPartialRequest();
  const failure = once(partialRequest, 'error');

  await closeApp(app, 0);

  expect(await failure).toMatchObject([{ code: 'ECONNRESET' }]);
});
