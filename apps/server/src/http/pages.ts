import { randomBytes } from 'node:crypto';

import { LANGUAGES, type Language } from '@lucarne/contracts';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Config } from '../config';
import type { AppContext } from '../context';
import { LAYOUT_TEXT } from '../locales/layout';
import { renderView } from '../view-engine';
import { getRequestLanguage } from './language';

interface MessagePage {
  title: string;
  message?: string;
  link?: { label: string; url: string };
}

// `request.query` has only the keys of the route's schema.
function getSearchParams(request: FastifyRequest): URLSearchParams {
  return new URL(request.url, 'http://localhost').searchParams;
}

/** The first supported language of `ui_locales`, or else of `Accept-Language`. */
export function getPageLanguage(request: FastifyRequest): Language {
  const tags = getSearchParams(request).get('ui_locales')?.toLowerCase().split(' ') ?? [];
  const [language] = tags.flatMap((tag) => LANGUAGES.filter((code) => code === tag.split('-')[0]));
  return language ?? getRequestLanguage(request);
}

/** The query string of `request` with `changes` applied. A null value removes its parameter. */
export function createPageQuery(
  request: FastifyRequest,
  changes: Record<string, string | null> = {},
): string {
  const searchParams = getSearchParams(request);
  for (const [name, value] of Object.entries(changes)) {
    if (value === null) searchParams.delete(name);
    else searchParams.set(name, value);
  }
  return `?${searchParams.toString()}`;
}

/** It omits `upgrade-insecure-requests`, which breaks a page served over HTTP on a local network. */
function createContentSecurityPolicy(config: Config, nonce: string): string {
  // Chrome applies `form-action` to the redirect that follows a submission.
  const redirectSources = config.oauthRedirectUris
    .map((uri) => new URL(uri))
    .map((url) => (url.protocol.startsWith('http') ? url.origin : url.protocol));
  return [
    "default-src 'none'",
    `style-src 'nonce-${nonce}'`,
    `script-src 'nonce-${nonce}'`,
    "font-src 'self'",
    `img-src 'self' data: ${config.publicUrl}`,
    `media-src 'self' ${config.publicUrl}`,
    `form-action 'self' ${redirectSources.join(' ')}`,
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** The view receives `data`, and also `language`, `supportEmail`, `nonce` and `layoutText`. */
export function sendPage(
  context: AppContext,
  reply: FastifyReply,
  viewName: string,
  data: object,
): FastifyReply {
  const language = getPageLanguage(reply.request);
  const nonce = randomBytes(16).toString('base64url');
  const html = renderView(viewName, {
    ...data,
    language,
    nonce,
    supportEmail: context.config.supportEmail,
    layoutText: LAYOUT_TEXT[language],
    languageLinks: LANGUAGES.map((code) => ({
      code,
      name: LAYOUT_TEXT[code].languageName,
      url: createPageQuery(reply.request, { ui_locales: code }),
    })),
  });
  return reply
    .header('content-security-policy', createContentSecurityPolicy(context.config, nonce))
    .header('content-language', language)
    .type('text/html; charset=utf-8')
    .send(html);
}

/** Adds `csrfToken`, which the view's form includes through `/partials/csrf-field`. */
export function sendFormPage(
  context: AppContext,
  reply: FastifyReply,
  viewName: string,
  data: object,
): FastifyReply {
  return sendPage(context, reply, viewName, { ...data, csrfToken: reply.generateCsrf() });
}

export function sendMessagePage(
  context: AppContext,
  reply: FastifyReply,
  page: MessagePage,
): FastifyReply {
  return sendPage(context, reply, 'message', page);
}
