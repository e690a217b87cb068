import { createRequire } from 'node:module';
import path from 'node:path';

import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import { ERROR_STATUSES } from '@lucarne/contracts';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { AppContext } from '../context';
import type { AppError } from '../errors';
import { DAY_MS } from '../infrastructure/clock';
import { consumeRateLimit } from '../infrastructure/rate-limiter';
import { formatErrorMessage } from '../locales/errors';
import { LAYOUT_TEXT } from '../locales/layout';
import { VIEWS_DIRECTORY } from '../view-engine';
import type { App } from './app-type';
import { convertToAppError } from './error-handler';
import { createPageQuery, getPageLanguage, sendMessagePage } from './pages';

const ASSET_MAX_AGE_MS = 30 * DAY_MS;

const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve(
    '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
  ),
);

export function getCookieSettings({ config }: AppContext, baseName: string) {
  const isHttps = config.publicUrl.startsWith('https:');
  return {
    name: isHttps ? `__Host-${baseName}` : baseName,
    options: { path: '/', sameSite: 'lax', httpOnly: true, secure: isHttps } as const,
  };
}

/** A random value that only the requesting browser has. Every POST to a hosted page carries it. */
export function getBrowserSecret(context: AppContext, request: FastifyRequest): string {
  return request.cookies[getCookieSettings(context, 'csrf').name] ?? '';
}

export function sendErrorPage(
  context: AppContext,
  reply: FastifyReply,
  error: FastifyError | AppError,
) {
  const language = getPageLanguage(reply.request);
  const text = LAYOUT_TEXT[language];
  const retryLink = { label: text.retry, url: createPageQuery(reply.request) };
  if (['FST_CSRF_MISSING_SECRET', 'FST_CSRF_INVALID_TOKEN'].includes(error.code)) {
    return sendMessagePage(context, reply.code(403), { ...text.formExpired, link: retryLink });
  }

  const appError = convertToAppError(error);
  const { code, extensions } = appError;
  const status = ERROR_STATUSES[code];
  if (status >= 500) reply.log.error({ err: error }, 'request failed');
  if (code === 'rate_limited') reply.header('retry-after', extensions.retryAfterSec);
  return sendMessagePage(context, reply.code(status), {
    title: formatErrorMessage(appError, language),
    link: status === 404 ? undefined : retryLink,
  });
}

/**
 * Creates a scope for hosted pages. In it, bodies are form-encoded, every POST needs a CSRF token
 * and is limited per IP address, and a thrown error becomes an HTML page.
 */
export async function registerPages(
  app: App,
  context: AppContext,
  registerPageRoutes: (pages: App) => void,
): Promise<void> {
  const csrfCookie = getCookieSettings(context, 'csrf');

  await app.register(async (pages: App) => {
    pages.removeAllContentTypeParsers();
    await pages.register(formBody);
    await pages.register(cookie);
    await pages.register(csrfProtection, {
      cookieKey: csrfCookie.name,
      cookieOpts: csrfCookie.options,
    });
    pages.addHook('preValidation', (request, reply, done) => {
      if (request.method === 'POST') pages.csrfProtection(request, reply, done);
      else done();
    });
    pages.addHook('preHandler', async (request) => {
      if (request.method === 'POST') await consumeRateLimit(context, 'formPerIp', request.ip);
    });
    pages.setErrorHandler((error: FastifyError, _request, reply) =>
      sendErrorPage(context, reply, error),
    );
    registerPageRoutes(pages);
  });
}

export function registerPageAssetRoutes(app: App): void {
  const assetDirectories = {
    'inter-latin-wght-normal.woff2': FONT_DIRECTORY,
    'inter-latin-ext-wght-normal.woff2': FONT_DIRECTORY,
    'mark.svg': path.join(VIEWS_DIRECTORY, 'assets'),
    'link-preview.png': path.join(VIEWS_DIRECTORY, 'assets'),
  };
  for (const [fileName, directory] of Object.entries(assetDirectories)) {
    app.get(`/assets/${fileName}`, {
      config: { access: 'public' },
      schema: { hide: true },
      handler: (_request, reply) =>
        reply.sendFile(fileName, directory, { maxAge: ASSET_MAX_AGE_MS }),
    });
  }
}
