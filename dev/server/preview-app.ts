import { AsyncLocalStorage } from 'node:async_hooks';

import cors from '@fastify/cors';
import { createApp } from '@lucarne/server/app';
import type { AppContext } from '@lucarne/server/context';
import type { App } from '@lucarne/server/http/app-type';

export function getPreviewRedirectUri(previewOrigin: string): string {
  return `${previewOrigin}/auth/callback`;
}

/** The API, with CORS for each origin whose redirect URI is in `config.oauthRedirectUris`. */
export function createPreviewApp(context: AppContext): Promise<App> {
  const isPreviewOrigin = (origin = '') =>
    context.config.oauthRedirectUris.includes(getPreviewRedirectUri(origin));

  return createApp(context, (app) =>
    app.register(cors, {
      origin: (origin, callback) => callback(null, isPreviewOrigin(origin)),
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      logLevel: 'silent',
    }),
  );
}

/**
 * Phones reach the API on the local network, and the preview on loopback, so each response has
 * URLs on the origin of its request.
 */
export async function createDevelopmentApp(context: AppContext): Promise<App> {
  const requestOrigin = new AsyncLocalStorage<string>();
  const config = {
    ...context.config,
    get publicUrl() {
      return requestOrigin.getStore() ?? context.config.publicUrl;
    },
  };
  const app = await createPreviewApp({ ...context, config });
  app.addHook('preHandler', (request, _reply, done) => {
    requestOrigin.run(`${request.protocol}://${request.host}`, done);
  });
  return app;
}
