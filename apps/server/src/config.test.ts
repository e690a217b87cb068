import { expect, it } from 'vitest';

import { parseConfig } from './config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/lucarne',
  PUBLIC_URL: 'https://lucarne.example',
  SECRET_KEY: 'k'.repeat(32),
  MEDIA_DIRECTORY: '/srv/media',
  SUPPORT_EMAIL: 'support@lucarne.example',
};

it('defaults to loopback, a trusted loopback proxy and only the redirect URI of the app', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({
    host: '127.0.0.1',
    trustProxy: 'loopback',
    oauthRedirectUris: ['lucarne://auth/callback'],
  });
});

it.each(Object.keys(ENVIRONMENT))('requires %s', (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

it.each([
  ['PUBLIC_URL', 'http://lucarne.example'],
  ['PUBLIC_URL', 'https://lucarne.example/api'],
  ['PUBLIC_URL', 'lucarne.example'],
  ['SECRET_KEY', 'k'.repeat(31)],
  ['PORT', '65536'],
  ['TRUST_PROXY', '1'],
  ['SMTP_URL', 'https://mail.example'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

it('names every invalid variable in one line, without its value', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, SECRET_KEY: 'secret', PORT: 'http' })).toThrow(
    'Invalid configuration: SECRET_KEY must have at least 32 characters; PORT must be a port number.',
  );
});

it.each([
  ['http://localhost:3000', 'http://localhost:3000'],
  ['https://lucarne.example/', 'https://lucarne.example'],
])('reads PUBLIC_URL %s as %s', (value, expected) => {
  expect(parseConfig({ ...ENVIRONMENT, PUBLIC_URL: value }).publicUrl).toBe(expected);
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ ...ENVIRONMENT, PORT: '' }).port).toBe(3000);
});

it.each([
  ['true', true],
  ['false', false],
  ['127.0.0.1,::1', '127.0.0.1,::1'],
])('reads TRUST_PROXY %s as %j', (value, expected) => {
  expect(parseConfig({ ...ENVIRONMENT, TRUST_PROXY: value }).trustProxy).toBe(expected);
});
