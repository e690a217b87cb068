import { describe, expect, it } from 'vitest';

import { getPageText, openPage, submitForm } from '../../testing/hosted-pages';
import { createAuthorizeUrl, createCredentials } from '../../testing/oauth';
import { setUpTestServer } from '../../testing/set-up-test-server';
import { createApp } from '../app';

const server = await setUpTestServer();

describe('page language', () => {
  it.each([
    ['fr', 'en', 'fr'],
    ['de FR-ci en', 'en', 'fr'],
    ['de', 'fr-SN,fr;q=0.9', 'fr'],
    ['', 'pt', 'en'],
  ])('resolves ui_locales %j and Accept-Language %j to %s', async (locales, header, expected) => {
    const url = createAuthorizeUrl(server, { ui_locales: locales });

    const page = await openPage(url, { 'accept-language': header });

    expect(page.document.querySelector('html')?.getAttribute('lang')).toBe(expected);
  });

  it('keeps the query in the language switch', async () => {
    const englishPage = await openPage(createAuthorizeUrl(server, { prompt: 'create' }));
    const link = englishPage.document.querySelector('a[lang="fr"]')?.getAttribute('href') ?? '';

    const frenchPage = await openPage(new URL(link, englishPage.url));

    expect(getPageText(frenchPage, 'h1')).toBe('Créez votre compte');
  });
});

describe('Content-Security-Policy', () => {
  it('allows the redirect to the app after a form submission', async () => {
    const { headers } = await openPage(createAuthorizeUrl(server));

    expect(headers.get('content-security-policy')).toContain("form-action 'self' lucarne:;");
  });

  it('does not upgrade HTTP requests', async () => {
    const { headers } = await openPage(createAuthorizeUrl(server));

    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  });
});

describe('CSRF protection', () => {
  it('refuses a form submitted without its cookie', async () => {
    const form = await openPage(createAuthorizeUrl(server));

    const page = await submitForm({ ...form, cookie: '' }, createCredentials());

    expect(page.status).toBe(403);
    expect(getPageText(page, 'h1')).toBe('This page has expired');
  });

  it('refuses the token of another browser', async () => {
    const form = await openPage(createAuthorizeUrl(server));
    const { cookie } = await openPage(createAuthorizeUrl(server));

    const page = await submitForm({ ...form, cookie }, createCredentials());

    expect(page.status).toBe(403);
  });

  it('uses a Secure, host-only cookie when PUBLIC_URL is HTTPS', async () => {
    const config = { ...server.config, publicUrl: 'https://lucarne.example' };
    const app = await createApp({ ...server, config });

    const response = await app.inject('/auth/forgot-password');

    expect(response.cookies).toMatchObject([{ name: '__Host-csrf', secure: true, httpOnly: true }]);
  });
});

it('serves every asset that a page refers to, with a cache lifetime', async () => {
  const page = await openPage(createAuthorizeUrl(server));
  const paths = page.document.toString().match(/\/assets\/[\w.-]+/g) ?? [];

  const responses = await Promise.all(paths.map((path) => server.anonymousClient.get(path)));

  expect(responses.map(({ headers }) => headers.get('cache-control'))).toEqual(
    Array(3).fill('public, max-age=2592000'),
  );
});

it('shows a browser a page for an unknown address', async () => {
  const page = await openPage(`${server.config.publicUrl}/unknown`, { accept: 'text/html' });

  expect([page.status, page.headers.get('content-type')]).toEqual([
    404,
    'text/html; charset=utf-8',
  ]);
});
