import { pino } from 'pino';
import { expect, it } from 'vitest';
import { z } from 'zod';

import { createTestEnvironment } from '../../testing/test-environment';
import { createApp } from '../app';
import { parseConfig } from '../config';
import { createContext } from '../context';
import { AppError } from '../errors';

// No route below queries the database, and the pool connects only on demand.
const context = createContext(
  parseConfig(createTestEnvironment('unused', 'unused')),
  pino({ level: 'silent' }),
);

async function createTestApp(error = new Error('unused')) {
  const app = await createApp(context);
  app.get('/failure', { config: { access: 'public' } }, () => Promise.reject(error));
  app.post('/items/:id', {
    config: { access: 'public' },
    schema: {
      params: z.object({ id: z.coerce.number() }),
      body: z.object({ tags: z.array(z.string().max(3)) }),
    },
    handler: () => ({}),
  });
  return app;
}

it('sends an AppError as a problem document in the request language', async () => {
  const app = await createTestApp(new AppError('upload_offset_mismatch', { offset: 5 }));

  const response = await app.inject({ url: '/failure', headers: { 'accept-language': 'fr' } });

  expect(response.headers['content-type']).toContain('application/problem+json');
  expect(response.json()).toEqual({
    title: 'Conflict',
    status: 409,
    code: 'upload_offset_mismatch',
    detail: 'Il manque une partie précédente de la vidéo.',
    offset: 5,
  });
});

it('sets Retry-After on rate_limited', async () => {
  const app = await createTestApp(new AppError('rate_limited', { retryAfterSec: 30 }));

  expect((await app.inject('/failure')).headers['retry-after']).toBe('30');
});

it('hides the message of an unexpected error', async () => {
  const app = await createTestApp(new Error('private detail'));

  const response = await app.inject('/failure');

  expect(response.statusCode).toBe(500);
  expect(response.body).not.toContain('private detail');
});

it.each([
  ['ECONNREFUSED', 503],
  ['ENOSPC', 507],
])('answers the system error %s with %i', async (code, expectedStatus) => {
  const app = await createTestApp(Object.assign(new Error(code), { code }));

  expect((await app.inject('/failure')).statusCode).toBe(expectedStatus);
});

it('answers 503 while the host name of the database does not resolve', async () => {
  const error = Object.assign(new Error('unused'), { code: 'ENOTFOUND', syscall: 'getaddrinfo' });
  const app = await createTestApp(error);

  expect((await app.inject('/failure')).statusCode).toBe(503);
});

it('keys fieldErrors by dotted path', async () => {
  const app = await createTestApp();

  const response = await app
    .inject()
    .post('/items/1')
    .body({ tags: ['ok', 'too long'] });

  expect(response.json()).toMatchObject({ fieldErrors: { 'tags.1': 'Use at most 3 characters.' } });
});

it('keeps the connection open when it refuses an oversized body', async () => {
  const app = await createTestApp();

  const response = await app
    .inject()
    .post('/items/1')
    .body({ tags: ['x'.repeat(300_000)] });

  expect(response.statusCode).toBe(413);
  expect(response.headers.connection).not.toBe('close');
});

it.each([
  ['malformed JSON', 'invalid_input', 'application/json', '{"tags":'],
  ['a body of 300 kB', 'body_too_large', 'application/json', `"${'x'.repeat(300_000)}"`],
  ['XML', 'unsupported_media_type', 'application/xml', '<tags/>'],
])('answers %s with %s', async (_description, expectedCode, contentType, body) => {
  const app = await createTestApp();

  const response = await app
    .inject()
    .post('/items/1')
    .headers({ 'content-type': contentType })
    .body(body);

  expect(response.json()).toMatchObject({ code: expectedCode });
});

it.each([
  ['an unknown route', '/unknown'],
  ['a malformed ID', '/items/text'],
])('answers %s with not_found', async (_description, path) => {
  const app = await createTestApp();

  const response = await app.inject().post(path).body({ tags: [] });

  expect(response.json()).toMatchObject({ status: 404, code: 'not_found' });
});

it('answers invalid percent-encoding in the path with a problem document', async () => {
  const app = await createTestApp();

  const response = await app.inject().post('/items/%E0%A4%A');

  expect(response.json()).toMatchObject({ status: 400, code: 'invalid_input' });
});
