import type { Role } from '@lucarne/contracts';
import type { FastifyRequest } from 'fastify';

import { authenticateAccessToken } from '../access/access-tokens';
import type { Actor, Caller, ClubActor, PlayerActor } from '../access/actor';
import type { AppContext } from '../context';
import { AppError } from '../errors';
import type { App } from './app-type';
import { getRequestLanguage } from './language';

/**
 * - `public`: needs no access token. A route with its own credential (signed URL, upload token,
 *   share token) verifies it in the handler.
 * - `identity`: signed in, whether or not a role has been selected.
 * - A list of roles: signed in with one of them.
 */
export type AccessPolicy = 'public' | 'identity' | readonly Role[];

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: AccessPolicy;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (token === undefined) throw new AppError('unauthenticated');
  return token;
}

export function enforceAccessPolicies(app: App, context: AppContext): void {
  app.decorateRequest('caller', null);

  app.addHook('onRoute', (route) => {
    if (route.config?.access === undefined) {
      throw new Error(`Route ${String(route.method)} ${route.url} has no config.access policy`);
    }
  });

  app.addHook('onRequest', async (request, reply) => {
    // Phones are shared, so a response reaches an HTTP cache only when its route allows it.
    reply.header('cache-control', 'no-store');

    const { access = [] } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;

    const language = getRequestLanguage(request);
    request.caller = await authenticateAccessToken(context, getBearerToken(request), language);
    if (access !== 'identity' && !access.includes(getActor(request).role)) {
      throw new AppError('role_forbidden');
    }
  });
}

export function getCaller(request: FastifyRequest): Caller {
  if (request.caller === null) throw new AppError('unauthenticated');
  return request.caller;
}

export function getActor(request: FastifyRequest): Actor {
  const { actor } = getCaller(request);
  if (actor === null) throw new AppError('account_required');
  return actor;
}

export function getPlayerActor(request: FastifyRequest): PlayerActor {
  const actor = getActor(request);
  if (actor.role !== 'player') throw new AppError('role_forbidden');
  return actor;
}

export function getClubActor(request: FastifyRequest): ClubActor {
  const actor = getActor(request);
  if (actor.role !== 'club') throw new AppError('role_forbidden');
  return actor;
}

/** For a `public` route that also applies the caller's blocks. A token that is sent must be valid. */
export async function findOptionalActor(
  context: AppContext,
  request: FastifyRequest,
): Promise<Actor | null> {
  if (request.headers.authorization === undefined) return null;
  const language = getRequestLanguage(request);
  const { actor } = await authenticateAccessToken(context, getBearerToken(request), language);
  return actor;
}
